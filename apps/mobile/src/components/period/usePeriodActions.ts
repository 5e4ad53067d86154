import {
  type DayLogChange,
  type LocalDate,
  type PeriodFlag,
  type PeriodPlan,
  planPastPeriod,
  planPeriodAction,
} from "@twotide/domain";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSyncState } from "../../contexts/SyncContext";
import { useSaveLogChanges } from "../../hooks/useSaveLogChanges";
import { UNDO_TOAST_DURATION_MS, useShowToast } from "../common/ToastProvider";

type PeriodQuestion = Extract<PeriodPlan, { kind: "askSameOrNew" | "askStartDate" }> & {
  /** The tap that raised the question. */
  action: PeriodFlag;
};

export type PeriodActions = {
  /** PeriodQuestionSheet shows it. Nothing is stored until it is answered. */
  question: PeriodQuestion | null;
  logAction: (action: PeriodFlag, date: LocalDate) => void;
  logPeriod: (startDate: LocalDate, endDate: LocalDate) => void;
  saveChanges: (changes: DayLogChange[], action: PeriodFlag) => void;
  dismissQuestion: () => void;
};

/** Stores a period tap with an Undo toast, or holds the question that it raises. */
export function usePeriodActions(): PeriodActions {
  const { t } = useTranslation("home");
  const { clock } = useServices();
  const saveLogChanges = useSaveLogChanges();
  const showToast = useShowToast();
  const sortedDayLogs = useSyncState((state) => state.dayLogs);
  const analysis = useCycleAnalysis();
  const [question, setQuestion] = useState<PeriodQuestion | null>(null);
  const lastSaveRef = useRef<{ action: PeriodFlag; timeMs: number } | null>(null);

  function isUndoOffered(action: PeriodFlag): boolean {
    if (lastSaveRef.current?.action !== action) return false;
    return clock.getNow().getTime() - lastSaveRef.current.timeMs < UNDO_TOAST_DURATION_MS;
  }

  function saveChanges(changes: DayLogChange[], action: PeriodFlag): void {
    setQuestion(null);
    if (changes.length > 0) {
      lastSaveRef.current = { action, timeMs: clock.getNow().getTime() };
      saveLogChanges(changes, t(`period.saved.${action}`));
    } else if (!isUndoOffered(action)) {
      // After a double tap, this toast would replace the one with Undo.
      showToast({ message: t("period.alreadyLogged") });
    }
  }

  function executePlan(plan: PeriodPlan, action: PeriodFlag): void {
    if (plan.kind === "unchanged") saveChanges([], action);
    else if (plan.kind === "apply") saveChanges(plan.changes, action);
    else setQuestion({ ...plan, action });
  }

  return {
    question,
    logAction: (action, date) =>
      executePlan(planPeriodAction({ sortedDayLogs, analysis, date, action }), action),
    logPeriod: (startDate, endDate) =>
      executePlan(planPastPeriod({ sortedDayLogs, analysis, startDate, endDate }), "end"),
    saveChanges,
    dismissQuestion: () => setQuestion(null),
  };
}
