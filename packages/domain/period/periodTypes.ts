import type { CycleAnalysis } from "../cycle";
import type { LocalDate } from "../date";
import type { DayLog, DayLogChange, PeriodFlag } from "../dayLog";

export type PeriodAction = Exclude<PeriodFlag, "none">;

/** `analysis` must be the result of `analyzeCycles` for `sortedDayLogs`. */
export type PeriodContext = { sortedDayLogs: readonly DayLog[]; analysis: CycleAnalysis };

/** The outcome of a tap as data. Planning stores nothing. */
export type PeriodPlan =
  | { kind: "unchanged" }
  | { kind: "apply"; changes: DayLogChange[] }
  /** A new start lies within 10 days of `nearbyStartDate`. `samePeriodChanges` can be empty. */
  | {
      kind: "askSameOrNew";
      nearbyStartDate: LocalDate;
      samePeriodChanges: DayLogChange[];
      newPeriodChanges: DayLogChange[];
    }
  /** End with no open period. Pass the answer and `endDate` to `planPastPeriod`. */
  | {
      kind: "askStartDate";
      endDate: LocalDate;
      suggestedStartDate: LocalDate;
      minStartDate: LocalDate;
    };
