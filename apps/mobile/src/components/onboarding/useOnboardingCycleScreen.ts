import { useNavigation } from "@react-navigation/native";
import type { DayLogChange, LocalDate } from "@twotide/domain";
import { useState } from "react";

import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import type { TypicalLengths } from "../common/TypicalLengthFields";

type OnboardingCycleScreenState = {
  /** The latest start of an imported history. The screen then asks for no date. */
  importedStartDate: LocalDate | null;
  startDate: LocalDate | null;
  lengths: TypicalLengths;
  selectStartDate: (date: LocalDate) => void;
  changeLengths: (changes: Partial<TypicalLengths>) => void;
  saveAnswers: () => void;
  openNextStep: () => void;
  openImport: () => void;
};

export function useOnboardingCycleScreen(): OnboardingCycleScreenState {
  const navigation = useNavigation();
  const syncStore = useSyncStore();
  const cycleSettings = useSyncState((state) => state.cycleSettings);
  // This step writes one log at most, so any more came from an import.
  const hasImportedLogs = useSyncState((state) => state.dayLogs.length > 1);
  const savedStartDate = useCycleAnalysis().cycles.at(-1)?.startDate ?? null;
  const importedStartDate = hasImportedLogs ? savedStartDate : null;

  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [changedLengths, setChangedLengths] = useState<Partial<TypicalLengths>>({});

  /** A user who comes back to this step moves the saved start instead of adding another. */
  function saveStart(date: LocalDate): void {
    if (date === savedStartDate) return;
    const changes: DayLogChange[] = [{ date, changedFields: { periodFlag: "start" } }];
    if (savedStartDate) {
      changes.push({ date: savedStartDate, changedFields: { periodFlag: "none" } });
    }
    void syncStore.editDayLogs(changes);
  }

  function openNextStep(): void {
    navigation.navigate("OnboardingReminders");
  }

  function saveAnswers(): void {
    if (selectedDate && !importedStartDate) saveStart(selectedDate);
    if (Object.keys(changedLengths).length > 0) void syncStore.updateCycleSettings(changedLengths);
    openNextStep();
  }

  return {
    importedStartDate,
    startDate: selectedDate ?? savedStartDate,
    lengths: { ...cycleSettings, ...changedLengths },
    selectStartDate: setSelectedDate,
    changeLengths: (changes) => setChangedLengths({ ...changedLengths, ...changes }),
    saveAnswers,
    openNextStep,
    openImport: () => navigation.navigate("Import"),
  };
}
