import { countDaysBetween, type LocalDate, listDates } from "../date";
import type { CycleLog, Period } from "./cycleTypes";
import { getCycleDay } from "./findCycle";

const PERIOD_EXPIRY_CYCLE_DAY = 10;
const MAX_UNMARKED_DAY_COUNT = 2;

/** Whether an `ongoing` or `end` mark on `date` would extend `period`. */
export function isPeriodOpen(period: Period, date: LocalDate): boolean {
  if (period.endDate !== null) return false;
  return (
    getCycleDay(period, date) <= PERIOD_EXPIRY_CYCLE_DAY ||
    countDaysBetween(period.lastMarkedDate, date) - 1 <= MAX_UNMARKED_DAY_COUNT
  );
}

export function listPeriodDates({ startDate, lastMarkedDate }: Period): LocalDate[] {
  return listDates(startDate, lastMarkedDate);
}

/** Returns one period per start, oldest first. Marks with no open period are ignored. */
export function listPeriods(sortedDayLogs: readonly CycleLog[]): Period[] {
  const periods: Period[] = [];
  for (const { date, periodFlag, isOneDayPeriod } of sortedDayLogs) {
    if (periodFlag === "none") continue;
    const period = periods.at(-1);
    if (periodFlag === "start") {
      periods.push({
        startDate: date,
        endDate: isOneDayPeriod ? date : null,
        lastMarkedDate: date,
      });
    } else if (period && isPeriodOpen(period, date)) {
      period.lastMarkedDate = date;
      if (periodFlag === "end") period.endDate = date;
    }
  }
  return periods;
}
