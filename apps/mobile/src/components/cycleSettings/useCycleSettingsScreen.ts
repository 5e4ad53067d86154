import {
  type CycleAverages,
  type CycleSettings,
  type LocalDate,
  pausePredictions,
  resumePredictions,
} from "@twotide/domain";

import { getToday } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSyncStore } from "../../contexts/SyncContext";
import { useCycleContext } from "../../hooks/useCycleContext";

type CycleSettingsScreenModel = {
  cycleSettings: CycleSettings;
  averages: CycleAverages;
  /** `undefined` unless predictions are paused. */
  pauseStartDate: LocalDate | undefined;
  updateSettings: (changes: Partial<CycleSettings>) => void;
  setPaused: (isPaused: boolean) => void;
};

export function useCycleSettingsScreen(): CycleSettingsScreenModel {
  const { clock } = useServices();
  const syncStore = useSyncStore();
  const { analysis, cycleSettings } = useCycleContext();

  function updateSettings(changes: Partial<CycleSettings>): void {
    void syncStore.updateCycleSettings(changes);
  }

  return {
    cycleSettings,
    averages: analysis.averages,
    pauseStartDate: cycleSettings.pauseRanges.find(({ endDate }) => endDate === null)?.startDate,
    updateSettings,
    setPaused(isPaused) {
      const changePause = isPaused ? pausePredictions : resumePredictions;
      updateSettings({ pauseRanges: changePause(cycleSettings, getToday(clock)).pauseRanges });
    },
  };
}
