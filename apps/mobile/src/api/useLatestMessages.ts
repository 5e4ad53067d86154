import type { MessagesResponse } from "@twotide/contracts";

import { useApi } from "../contexts/SessionContext";
import { type LinkQuery, useLinkQuery } from "./useLinkQuery";

/** The newest page of the thread, which is the only page that is cached. */
export function useLatestMessages(refetchIntervalMs?: number): LinkQuery<MessagesResponse> {
  const api = useApi();
  return useLinkQuery("messages", api.getMessages, refetchIntervalMs);
}
