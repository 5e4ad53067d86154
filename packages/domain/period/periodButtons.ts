import { type Cycle, findCycle, getCycleDay } from "../cycle";
import { addDays, type LocalDate } from "../date";
import { findDayLog } from "../dayLog";
import type { PeriodAction, PeriodContext } from "./periodTypes";

export type PeriodButtonState = {
  /** The marks that count on this date. A one-day period has both `start` and `end`. */
  loggedActions: PeriodAction[];
  /** The likely next tap, or `null` on a date that is a period day already. */
  suggestedAction: PeriodAction | null;
  /** `null` unless the date is a logged period day. */
  periodDay: number | null;
  /** A period day with or without a mark of its own. */
  isBetweenMarks: boolean;
  /** After the latest mark of a period with no End, and within the usual period length. */
  isAssumed: boolean;
};

function suggestAction(cycle: Cycle | undefined, date: LocalDate): PeriodAction {
  if (!cycle || cycle.endDate !== null || date > addDays(cycle.lastPeriodDate, 1)) return "start";
  return date < cycle.lastPeriodDate ? "ongoing" : "end";
}

export function getPeriodButtonState({
  sortedDayLogs,
  analysis,
  date,
}: PeriodContext & { date: LocalDate }): PeriodButtonState {
  const cycle = findCycle(analysis.cycles, date);
  if (!cycle || date > cycle.lastMarkedDate) {
    return {
      loggedActions: [],
      suggestedAction: suggestAction(cycle, date),
      periodDay: null,
      isBetweenMarks: false,
      isAssumed: cycle !== undefined && date <= cycle.lastPeriodDate,
    };
  }
  const loggedActions: PeriodAction[] = [];
  if (date === cycle.startDate) loggedActions.push("start");
  if (findDayLog(sortedDayLogs, date)?.periodFlag === "ongoing") loggedActions.push("ongoing");
  if (date === cycle.endDate) loggedActions.push("end");
  return {
    loggedActions,
    suggestedAction: null,
    periodDay: getCycleDay(cycle, date),
    isBetweenMarks: date > cycle.startDate && date < cycle.lastMarkedDate,
    isAssumed: false,
  };
}
