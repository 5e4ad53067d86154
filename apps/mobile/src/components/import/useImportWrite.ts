import { MAX_BATCH_EDIT_COUNT } from "@twotide/contracts";
import type { ImportPlan } from "@twotide/import-export";
import { useState } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useSyncStore } from "../../contexts/SyncContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";

type ImportWrite = {
  writePlan: (plan: ImportPlan) => void;
  isWriting: boolean;
  /** From 0 to 1. */
  progress: number;
  isDone: boolean;
  hasFailed: boolean;
};

/** Writes to the phone a batch at a time, so that progress can be drawn. Sync follows by itself. */
export function useImportWrite(): ImportWrite {
  const { device } = useServices();
  const syncStore = useSyncStore();
  const [progress, setProgress] = useState(0);
  const [isDone, setIsDone] = useState(false);

  const { runAction, isPending, error } = useAsyncAction(async (plan: ImportPlan) => {
    const { dayLogChanges, newAnniversaries, cycleSettingsChanges } = plan;
    for (let index = 0; index < dayLogChanges.length; index += MAX_BATCH_EDIT_COUNT) {
      setProgress(index / dayLogChanges.length);
      await syncStore.editDayLogs(dayLogChanges.slice(index, index + MAX_BATCH_EDIT_COUNT));
    }
    await Promise.all(newAnniversaries.map(syncStore.saveAnniversary));
    if (cycleSettingsChanges) await syncStore.updateCycleSettings(cycleSettingsChanges);
    device.playHaptic();
    setIsDone(true);
  });

  return {
    writePlan: runAction,
    isWriting: isPending,
    progress,
    isDone,
    hasFailed: error !== null,
  };
}
