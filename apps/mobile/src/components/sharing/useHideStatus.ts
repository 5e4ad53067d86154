import { useToday } from "../../contexts/ClockContext";
import { useSyncState } from "../../contexts/SyncContext";

/** `pending` is a hide that the server has not confirmed. */
export type HideStatus = "shared" | "pending" | "hidden";

export function useHideStatus(): HideStatus {
  const today = useToday();
  return useSyncState(({ pendingHiddenDates, sharingSettings }) => {
    if (pendingHiddenDates.includes(today)) return "pending";
    return sharingSettings.hiddenDates.includes(today) ? "hidden" : "shared";
  });
}
