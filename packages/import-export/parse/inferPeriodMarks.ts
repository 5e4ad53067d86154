import {
  compareByDate,
  countDaysBetween,
  createEmptyDayLog,
  type DayLog,
  isNearbyStart,
  isPeriodOpen,
  type LocalDate,
  listDates,
  type PeriodFlag,
} from "@twotide/domain";

import { MAX_TYPED_PERIOD_LENGTH } from "./importEntry";

type BleedingRun = { firstLog: DayLog; lastLog: DayLog };

function isRunOpen({ firstLog, lastLog }: BleedingRun, date: LocalDate): boolean {
  return isPeriodOpen(
    { startDate: firstLog.date, endDate: null, lastMarkedDate: lastLog.date },
    date,
  );
}

function belongsToRun(run: BleedingRun, { date, periodFlag }: DayLog): boolean {
  // An explicit start holds, unless its range overlaps or touches the previous one.
  if (periodFlag === "start") return countDaysBetween(run.lastLog.date, date) === 1;
  const isExplicitEnd =
    periodFlag === "end" && countDaysBetween(run.firstLog.date, date) < MAX_TYPED_PERIOD_LENGTH;
  return isExplicitEnd || isNearbyStart(run.firstLog.date, date) || isRunOpen(run, date);
}

function hasEnded(run: BleedingRun, today: LocalDate): boolean {
  const { periodFlag, isOneDayPeriod } = run.lastLog;
  // An explicit start without an end says nothing about the period's length.
  if (periodFlag === "start") return isOneDayPeriod;
  return periodFlag === "end" || !isRunOpen(run, today);
}

/** Groups the bleeding days of the ascending `dayLogs` into periods, and marks each start and end. */
export function inferPeriodMarks(dayLogs: DayLog[], today: LocalDate): DayLog[] {
  const dayLogByDate = new Map(dayLogs.map((dayLog) => [dayLog.date, dayLog]));
  function markDate(date: LocalDate, periodFlag: PeriodFlag, isOneDayPeriod = false): void {
    const dayLog = dayLogByDate.get(date) ?? createEmptyDayLog(date);
    dayLogByDate.set(date, { ...dayLog, periodFlag, isOneDayPeriod });
  }

  const runs: BleedingRun[] = [];
  for (const dayLog of dayLogs) {
    if (dayLog.periodFlag === "none" && dayLog.flow === null) continue;
    const run = runs.at(-1);
    if (run && belongsToRun(run, dayLog)) {
      // Without marks on the days between, analysis would expire the period and ignore this day.
      const ongoingDates = isRunOpen(run, dayLog.date)
        ? [dayLog.date]
        : listDates(run.lastLog.date, dayLog.date).slice(1);
      for (const date of ongoingDates) markDate(date, "ongoing");
      run.lastLog = dayLog;
    } else {
      runs.push({ firstLog: dayLog, lastLog: dayLog });
    }
  }

  for (const run of runs) {
    const isEnded = hasEnded(run, today);
    if (isEnded) markDate(run.lastLog.date, "end");
    markDate(run.firstLog.date, "start", isEnded && run.firstLog === run.lastLog);
  }
  return [...dayLogByDate.values()].sort(compareByDate);
}
