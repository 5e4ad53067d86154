import { type AnniversaryOccurrence, listUpcomingAnniversaries } from "@twotide/domain";
import { useMemo } from "react";

import { useToday } from "../../contexts/ClockContext";
import { useSyncState } from "../../contexts/SyncContext";

export function useUpcomingAnniversaries(): AnniversaryOccurrence[] {
  const today = useToday();
  const anniversaries = useSyncState((state) => state.anniversaries);
  return useMemo(() => listUpcomingAnniversaries(anniversaries, today), [anniversaries, today]);
}
