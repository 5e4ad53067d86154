import { type Cycle, findCycle, getCycleDay, isPeriodOpen, type Period } from "../cycle";
import { addDays, type LocalDate, MIN_DATE } from "../date";
import type { ChangedFields, PeriodFlag } from "../dayLog";
import { listMinimalChanges } from "./diffPeriods";
import type { PeriodContext, PeriodPlan } from "./periodTypes";
import { isNearbyStart, mergePeriods, planChanges, planPeriods } from "./planPeriods";

type PeriodTap = PeriodContext & { date: LocalDate };

/** Returns the period that contains `date` or is still open on it. */
function findActivePeriod({ analysis, date }: PeriodTap): Cycle | undefined {
  const cycle = findCycle(analysis.cycles, date);
  return cycle && (date <= cycle.lastMarkedDate || isPeriodOpen(cycle, date)) ? cycle : undefined;
}

function planSingleDay({ sortedDayLogs, date }: PeriodTap, fields: ChangedFields): PeriodPlan {
  return planChanges(listMinimalChanges(sortedDayLogs, new Map([[date, fields]])));
}

function planStart(tap: PeriodTap): PeriodPlan {
  const { date } = tap;
  const newPeriod: Period = { startDate: date, endDate: null, lastMarkedDate: date };
  const period = findActivePeriod(tap);
  if (!period || date > period.lastMarkedDate) return planPeriods(tap, [], [newPeriod]);
  if (date === period.startDate) return { kind: "unchanged" };

  const earlierPart = { ...period, endDate: null, lastMarkedDate: addDays(date, -1) };
  const laterPart = mergePeriods(newPeriod, { ...period, startDate: date });
  return planPeriods(tap, [period], [earlierPart, laterPart]);
}

function planOngoing(tap: PeriodTap): PeriodPlan {
  const period = findActivePeriod(tap);
  if (!period) return planStart(tap);
  if (tap.date === period.startDate) return { kind: "unchanged" };
  return planSingleDay(tap, { periodFlag: "ongoing" });
}

function planEndOfPeriod(context: PeriodContext, period: Period, endDate: LocalDate): PeriodPlan {
  return planPeriods(context, [period], [{ ...period, endDate, lastMarkedDate: endDate }]);
}

function planEnd(tap: PeriodTap): PeriodPlan {
  const { analysis, date } = tap;
  const period = findActivePeriod(tap);
  if (period) return planEndOfPeriod(tap, period, date);

  const minStartDate = findCycle(analysis.cycles, date)?.startDate ?? MIN_DATE;
  const usualStartDate = addDays(date, 1 - analysis.averages.avgPeriod);
  const isSamePeriod = isNearbyStart(minStartDate, usualStartDate);
  const suggestedStartDate = isSamePeriod ? minStartDate : usualStartDate;
  return { kind: "askStartDate", endDate: date, suggestedStartDate, minStartDate };
}

/** Whether `date`, once unmarked, counts as an assumed day of `period` until an End precedes it. */
function isAssumedWithoutMark(period: Period, { analysis, date }: PeriodTap): boolean {
  return (
    period.endDate === null &&
    date >= period.lastMarkedDate &&
    getCycleDay(period, date) <= analysis.averages.avgPeriod
  );
}

/** Clearing a Start or an End moves it inward by a day, so the other period days remain. */
function planClear(tap: PeriodTap): PeriodPlan {
  const { analysis, date } = tap;
  const period = findCycle(analysis.cycles, date);
  if (date === period?.startDate) {
    const laterPart = { ...period, startDate: addDays(date, 1) };
    return planPeriods(tap, [period], date === period.lastMarkedDate ? [] : [laterPart]);
  }
  if (period && (date === period.endDate || isAssumedWithoutMark(period, tap))) {
    return planEndOfPeriod(tap, period, addDays(date, -1));
  }
  return planSingleDay(tap, { periodFlag: null, flow: null });
}

const PLANNER_BY_ACTION = { start: planStart, ongoing: planOngoing, end: planEnd, none: planClear };

/** Plans Start, Ongoing or End on `date`, which is today or earlier. `none` clears the mark. */
export function planPeriodAction(tap: PeriodTap & { action: PeriodFlag }): PeriodPlan {
  return PLANNER_BY_ACTION[tap.action](tap);
}

/**
 * Adds a period and merges it with those that it overlaps. With `endDate` `null` only the start is
 * stored, and the rest of the usual period length is assumed.
 */
export function planPastPeriod(
  input: PeriodContext & { startDate: LocalDate; endDate: LocalDate | null },
): PeriodPlan {
  const { analysis, startDate, endDate } = input;
  if (endDate === null) return planStart({ ...input, date: startDate });
  if (endDate < startDate) throw new RangeError("Expected endDate on or after startDate");

  const overlappingPeriods = analysis.cycles.filter(
    (cycle) => cycle.startDate <= endDate && cycle.lastMarkedDate >= startDate,
  );
  const newPeriod: Period = { startDate, endDate, lastMarkedDate: endDate };
  return planPeriods(input, overlappingPeriods, [
    overlappingPeriods.reduce(mergePeriods, newPeriod),
  ]);
}
