import { useNavigation } from "@react-navigation/native";
import {
  applyPeriodEdits,
  createPeriodSelection,
  type DayLogChange,
  diffPeriodSelections,
  type EditedRange,
  type LocalDate,
  listEditedRanges,
  type PeriodEdits,
  type PeriodPlan,
  type PeriodSelection,
  planPeriodSelection,
  togglePeriodDay,
} from "@twotide/domain";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSyncState } from "../../contexts/SyncContext";
import { useCycleContext } from "../../hooks/useCycleContext";
import { useSaveLogChanges } from "../../hooks/useSaveLogChanges";

type SameOrNewQuestion = Extract<PeriodPlan, { kind: "askSameOrNew" }>;

type EditPeriodsScreenModel = {
  selection: PeriodSelection;
  editedRanges: EditedRange[];
  hasChanges: boolean;
  question: SameOrNewQuestion | null;
  toggleDay: (date: LocalDate) => void;
  submitSelection: () => void;
  saveChanges: (changes: DayLogChange[]) => void;
  dismissQuestion: () => void;
};

/** A period from `suggestedStartDate` is selected at first, and stored only on Save. */
export function useEditPeriodsScreen(suggestedStartDate: LocalDate | null): EditPeriodsScreenModel {
  const { t } = useTranslation("cycle");
  const navigation = useNavigation();
  const saveLogChanges = useSaveLogChanges();
  const { analysis, today } = useCycleContext();
  const sortedDayLogs = useSyncState((state) => state.dayLogs);
  const storedSelection = useMemo(() => createPeriodSelection(analysis.cycles), [analysis]);

  function getEditsAfterToggle(selection: PeriodSelection, date: LocalDate): PeriodEdits {
    const { avgPeriod } = analysis.averages;
    return diffPeriodSelections(
      storedSelection,
      togglePeriodDay({ selection, date, avgPeriod, today }),
    );
  }

  // Only the edits are state, so Save keeps a period that a sync adds while this screen is open.
  const [edits, setEdits] = useState<PeriodEdits>(() =>
    suggestedStartDate ? getEditsAfterToggle(storedSelection, suggestedStartDate) : new Map(),
  );
  const [question, setQuestion] = useState<SameOrNewQuestion | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const selection = applyPeriodEdits(storedSelection, edits);

  // DiscardChangesGuard must render without changes before it lets the screen close.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function saveChanges(changes: DayLogChange[]): void {
    saveLogChanges(changes, t("editPeriods.saved"));
    setQuestion(null);
    setIsSaved(true);
  }

  return {
    selection,
    editedRanges: listEditedRanges(edits),
    hasChanges: edits.size > 0 && !isSaved,
    question,
    toggleDay: (date) => setEdits(getEditsAfterToggle(selection, date)),
    submitSelection() {
      const plan = planPeriodSelection({ sortedDayLogs, analysis, selection, today });
      if (plan.kind === "askSameOrNew") setQuestion(plan);
      else if (plan.kind === "apply") saveChanges(plan.changes);
      else setIsSaved(true);
    },
    saveChanges,
    dismissQuestion: () => setQuestion(null),
  };
}
