import type { CoachingDone } from "@twotide/contracts";

import { useApi } from "../contexts/SessionContext";
import { useLinkQuery } from "./useLinkQuery";

const NO_RECORDS: CoachingDone[] = [];

/** The link's latest "I did this" records, newest first. Empty until they have loaded. */
export function useCoachingRecords(): CoachingDone[] {
  const api = useApi();
  return useLinkQuery("coachingRecords", api.getCoachingRecords).data?.records ?? NO_RECORDS;
}
