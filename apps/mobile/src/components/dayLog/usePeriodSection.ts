import { getPeriodButtonState, type LocalDate, type PeriodFlag } from "@twotide/domain";
import { useTranslation } from "react-i18next";

import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { useSyncState } from "../../contexts/SyncContext";
import { useShowToast } from "../common/ToastProvider";
import { type PeriodActions, usePeriodActions } from "../period/usePeriodActions";

type PeriodSectionState = {
  periodDay: number | null;
  /** `null` on an assumed period day, which is neither confirmed nor ruled out. */
  selectedFlag: PeriodFlag | null;
  hint: string | null;
  periodActions: PeriodActions;
  selectFlag: (flag: PeriodFlag) => void;
};

export function usePeriodSection(date: LocalDate): PeriodSectionState {
  const { t } = useTranslation("dayLog");
  const showToast = useShowToast();
  const periodActions = usePeriodActions();
  const { loggedActions, periodDay, isAssumed, isBetweenMarks } = getPeriodButtonState({
    sortedDayLogs: useSyncState((state) => state.dayLogs),
    analysis: useCycleAnalysis(),
    date,
  });

  function getSelectedFlag(): PeriodFlag | null {
    if (isAssumed) return null;
    return isBetweenMarks ? "ongoing" : (loggedActions[0] ?? "none");
  }

  function getHint(): string | null {
    if (isAssumed) return t("period.assumed");
    const isOneDayPeriod = loggedActions.includes("start") && loggedActions.includes("end");
    return isOneDayPeriod ? t("period.oneDay") : null;
  }

  function selectFlag(flag: PeriodFlag): void {
    if (flag === "none" && isBetweenMarks) showToast({ message: t("period.betweenMarks") });
    else periodActions.logAction(flag, date);
  }

  return { periodDay, selectedFlag: getSelectedFlag(), hint: getHint(), periodActions, selectFlag };
}
