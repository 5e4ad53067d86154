import {
  type CycleSettings,
  confirmCycleLength,
  type LocalDate,
  setCycleExcluded,
} from "@twotide/domain";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";

type Undo = () => void;

type CycleAnswers = {
  setExcluded: (startDate: LocalDate, isExcluded: boolean) => Undo;
  confirmLength: (startDate: LocalDate) => Undo;
};

/** Stores whether a cycle counts. The other settings are not sent, so a concurrent edit survives. */
export function useCycleAnswers(): CycleAnswers {
  const syncStore = useSyncStore();
  const cycleSettings = useSyncState((state) => state.cycleSettings);

  function storeAnswers({ excludedCycleStarts, confirmedCycleStarts }: CycleSettings): Undo {
    void syncStore.updateCycleSettings({ excludedCycleStarts, confirmedCycleStarts });
    return () => storeAnswers(cycleSettings);
  }

  return {
    setExcluded: (startDate, isExcluded) =>
      storeAnswers(setCycleExcluded(cycleSettings, startDate, isExcluded)),
    confirmLength: (startDate) => storeAnswers(confirmCycleLength(cycleSettings, startDate)),
  };
}
