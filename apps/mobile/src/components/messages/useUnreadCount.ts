import { MINUTE_MS } from "@twotide/domain";

import { useLatestMessages } from "../../api/useLatestMessages";

export function useUnreadCount(): number {
  return useLatestMessages(MINUTE_MS).data?.unreadCount ?? 0;
}
