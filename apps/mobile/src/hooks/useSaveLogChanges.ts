import { type DayLogChange, invertChanges } from "@twotide/domain";

import { useShowToast } from "../components/common/ToastProvider";
import { useServices } from "../contexts/ServicesContext";
import { useSyncStore } from "../contexts/SyncContext";

/** The returned function stores `changes` and shows `message` in a toast with Undo. */
export function useSaveLogChanges(): (changes: DayLogChange[], message: string) => void {
  const { device } = useServices();
  const syncStore = useSyncStore();
  const showToast = useShowToast();

  return (changes, message) => {
    const undoChanges = invertChanges(syncStore.state.getState().dayLogs, changes);
    void syncStore.editDayLogs(changes);
    device.playHaptic();
    showToast({ message, onUndo: () => void syncStore.editDayLogs(undoChanges) });
  };
}
