import type { Period } from "../cycle";
import { countDaysBetween, getEarlierDate, type LocalDate } from "../date";
import type { DayLogChange } from "../dayLog";
import { diffPeriods } from "./diffPeriods";
import type { PeriodContext, PeriodPlan } from "./periodTypes";

const NEARBY_START_DAY_COUNT = 10;

export function isNearbyStart(earlierDate: LocalDate, laterDate: LocalDate): boolean {
  return countDaysBetween(earlierDate, laterDate) <= NEARBY_START_DAY_COUNT;
}

/** Spans both periods and the days between them. If both stop on one day, `left` gives the End. */
export function mergePeriods(left: Period, right: Period): Period {
  const { endDate, lastMarkedDate } = right.lastMarkedDate > left.lastMarkedDate ? right : left;
  return { startDate: getEarlierDate(left.startDate, right.startDate), endDate, lastMarkedDate };
}

export function planChanges(changes: DayLogChange[]): PeriodPlan {
  return changes.length > 0 ? { kind: "apply", changes } : { kind: "unchanged" };
}

/** Replaces `removedPeriods`, which are entries of `analysis.cycles`, with `addedPeriods`. */
export function planPeriods(
  { sortedDayLogs, analysis: { cycles } }: PeriodContext,
  removedPeriods: readonly Period[],
  addedPeriods: readonly Period[],
): PeriodPlan {
  const separatePeriods = [
    ...cycles.filter((cycle) => !removedPeriods.includes(cycle)),
    ...addedPeriods,
  ].sort((left, right) => countDaysBetween(right.startDate, left.startDate));

  const storedStarts = new Set(cycles.map(({ startDate }) => startDate));
  const mergedPeriods: Period[] = [];
  let nearbyStartDate: LocalDate | undefined;
  for (const period of separatePeriods) {
    const previous = mergedPeriods.at(-1);
    const isStored = storedStarts.has(period.startDate);
    // Two stored starts were already confirmed as separate periods.
    const isConfirmed = previous && isStored && storedStarts.has(previous.startDate);
    if (previous && !isConfirmed && isNearbyStart(previous.startDate, period.startDate)) {
      nearbyStartDate = isStored ? period.startDate : previous.startDate;
      mergedPeriods.splice(-1, 1, mergePeriods(previous, period));
    } else {
      mergedPeriods.push(period);
    }
  }

  const newPeriodChanges = diffPeriods(sortedDayLogs, cycles, separatePeriods);
  if (nearbyStartDate === undefined) return planChanges(newPeriodChanges);
  const samePeriodChanges = diffPeriods(sortedDayLogs, cycles, mergedPeriods);
  return { kind: "askSameOrNew", nearbyStartDate, samePeriodChanges, newPeriodChanges };
}
