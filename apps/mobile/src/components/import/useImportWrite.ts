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
  /** `null` until a write has completed. */
  writtenPlan: ImportPlan | null;
  hasFailed: boolean;
};

/** Writes to the phone a batch at a time, so that progress can be drawn. Sync follows by itself. */
export function useImportWrite(): ImportWrite {
  const { device } = useServices();
  const syncStore = useSyncStore();
  const [progress, setProgress] = useState(0);
  const [writtenPlan, setWrittenPlan] = useState<ImportPlan | null>(null);

  const { runAction, isPending, error } = useAsyncAction(async (plan: ImportPlan) => {
    const { dayLogChanges, newAnniversaries, cycleSettingsChanges } = plan;
    for (let index = 0; index < dayLogChanges.length; index += MAX_BATCH_EDIT_COUNT) {
      setProgress(index / dayLogChanges.length);
      await syncStore.importDayLogs(dayLogChanges.slice(index, index + MAX_BATCH_EDIT_COUNT));
    }
    await Promise.all(newAnniversaries.map(syncStore.saveAnniversary));
    if (cycleSettingsChanges) await syncStore.updateCycleSettings(cycleSettingsChanges);
    device.playHaptic();
    setWrittenPlan(plan);
  });

  return {
    writePlan: (plan) => void runAction(plan),
    isWriting: isPending,
    progress,
    writtenPlan,
    hasFailed: error !== null,
  };
}
