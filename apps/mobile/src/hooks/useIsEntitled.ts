import { isEntitled } from "@twotide/domain";

import { useNow } from "../contexts/ClockContext";
import { useSyncState } from "../contexts/SyncContext";

/** Uses the stored entitlement, so it also works offline. */
export function useIsEntitled(): boolean {
  const now = useNow();
  return useSyncState((state) => isEntitled(state.entitlement, now));
}
