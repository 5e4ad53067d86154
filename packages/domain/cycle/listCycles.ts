import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
  MAX_DATE,
} from "../date";
import { sliceDayLogs } from "../dayLog";
import { calculateAverages } from "./cycleLengths";
import type { CycleSettings } from "./cycleSettings";
import type { Cycle, CycleAverages, CycleLog, FertileWindow, Period } from "./cycleTypes";
import { estimateFertileWindow } from "./fertileWindow";
import { getCycleDay } from "./findCycle";
import { listPeriods } from "./listPeriods";
import { isPaused } from "./pause";
import { resolveStoredStarts } from "./storedStarts";

/** The part of a cycle that does not depend on the averages. */
type MeasuredCycle = Omit<Cycle, "lastPeriodDate" | "fertileWindow">;

type Exclusions = Pick<CycleSettings, "pauseRanges" | "excludedCycleStarts">;

function getExclusion(
  startDate: LocalDate,
  nextStart: LocalDate,
  { pauseRanges, excludedCycleStarts }: Exclusions,
): Cycle["exclusion"] {
  const overlapsPause = pauseRanges.some(
    (pause) => pause.startDate < nextStart && (pause.endDate ?? MAX_DATE) > startDate,
  );
  if (overlapsPause) return "pause";
  return excludedCycleStarts.includes(startDate) ? "manual" : null;
}

function measureCycle(
  period: Period,
  nextStart: LocalDate | undefined,
  exclusions: Exclusions,
): MeasuredCycle {
  const { startDate, endDate, lastMarkedDate } = period;
  return {
    startDate,
    endDate,
    lastMarkedDate,
    periodLength: getCycleDay(period, lastMarkedDate),
    cycleLength: nextStart ? countDaysBetween(startDate, nextStart) : null,
    lastCycleDate: nextStart ? addDays(nextStart, -1) : null,
    exclusion: getExclusion(startDate, nextStart ?? MAX_DATE, exclusions),
  };
}

function getLastPeriodDate(cycle: MeasuredCycle, avgPeriod: number): LocalDate {
  if (cycle.endDate !== null) return cycle.endDate;
  const assumedEnd = getLaterDate(addDays(cycle.startDate, avgPeriod - 1), cycle.lastMarkedDate);
  return getEarlierDate(assumedEnd, cycle.lastCycleDate ?? MAX_DATE);
}

function getFertileWindow(
  { startDate, cycleLength, lastCycleDate }: MeasuredCycle,
  avgCycle: number,
  positiveTestLogs: readonly CycleLog[],
): FertileWindow | null {
  const lastDate = lastCycleDate ?? MAX_DATE;
  const fertileWindow = estimateFertileWindow(
    startDate,
    addDays(startDate, cycleLength ?? avgCycle),
    sliceDayLogs(positiveTestLogs, startDate, lastDate).at(-1)?.date,
  );
  if (fertileWindow.fertileEnd < startDate) return null;
  return { ...fertileWindow, fertileEnd: getEarlierDate(fertileWindow.fertileEnd, lastDate) };
}

export function listCycles(
  sortedDayLogs: readonly CycleLog[],
  cycleSettings: CycleSettings,
): { cycles: Cycle[]; averages: CycleAverages } {
  const periods = listPeriods(sortedDayLogs);
  const exclusions = {
    pauseRanges: cycleSettings.pauseRanges,
    excludedCycleStarts: resolveStoredStarts(cycleSettings.excludedCycleStarts, periods),
  };
  const measuredCycles = periods.map((period, index) =>
    measureCycle(period, periods[index + 1]?.startDate, exclusions),
  );
  const averages = calculateAverages(measuredCycles, cycleSettings);
  const positiveTestLogs = sortedDayLogs.filter(
    ({ ovulationTest }) => ovulationTest === "positive",
  );
  const cycles = measuredCycles.map((cycle) => {
    // The current cycle is predicted again as soon as the pause ends.
    const isSuppressed =
      cycle.cycleLength === null ? isPaused(cycleSettings) : cycle.exclusion === "pause";
    return {
      lastPeriodDate: getLastPeriodDate(cycle, averages.avgPeriod),
      fertileWindow: isSuppressed
        ? null
        : getFertileWindow(cycle, averages.avgCycle, positiveTestLogs),
      ...cycle,
    };
  });
  return { cycles, averages };
}
