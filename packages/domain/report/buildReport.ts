import {
  AVERAGED_CYCLE_COUNT,
  type CycleAnalysis,
  type CycleAverages,
  calculateVariation,
} from "../cycle";
import type { LocalDate } from "../date";
import { type DayLog, type SymptomId, sliceDayLogs } from "../dayLog";
import { listPatterns, type Pattern } from "../pattern";
import { buildCycleChart, type CycleChart } from "./cycleChart";
import { buildMoodDistribution, type MoodShare } from "./moodDistribution";
import { buildSymptomChart, type SymptomChart } from "./symptomChart";

export const MIN_REPORT_START_COUNT = 2;

/** The first kind that applies leads the Report. */
export type ReportFinding =
  /** `isPeriodDay`: `cycleDay` is within the usual period length. */
  | { kind: "pattern"; symptomId: SymptomId; cycleDay: number; isPeriodDay: boolean }
  | { kind: "lengthRange"; shortestLength: number; longestLength: number }
  /** One averaged cycle, or several of equal length. */
  | { kind: "constantLength"; cycleLength: number; cycleCount: number }
  | { kind: "noValidCycle" };

export type Report = {
  finding: ReportFinding;
  averages: CycleAverages;
  /** The longest averaged length minus the shortest; `null` with fewer than two. */
  variation: number | null;
  cycleChart: CycleChart;
  symptomChart: SymptomChart;
  moodDistribution: MoodShare[];
  /** Most repeated first. */
  patterns: Pattern[];
};

function selectFinding([pattern]: Pattern[], averages: CycleAverages): ReportFinding {
  const { averagedLengths, avgCycle, avgPeriod } = averages;
  if (pattern) {
    const { symptomId, cycleDay } = pattern;
    return { kind: "pattern", symptomId, cycleDay, isPeriodDay: cycleDay <= avgPeriod };
  }
  if (averagedLengths.length === 0) return { kind: "noValidCycle" };
  const shortestLength = Math.min(...averagedLengths);
  const longestLength = Math.max(...averagedLengths);
  if (shortestLength < longestLength) return { kind: "lengthRange", shortestLength, longestLength };
  return { kind: "constantLength", cycleLength: avgCycle, cycleCount: averagedLengths.length };
}

/** Covers the current cycle and the six before it. Returns `null` with fewer than two starts. */
export function buildReport(input: {
  sortedDayLogs: readonly DayLog[];
  analysis: CycleAnalysis;
  today: LocalDate;
}): Report | null {
  const { sortedDayLogs, analysis, today } = input;
  const { averages } = analysis;
  const { averagedLengths, avgCycle } = averages;
  const cycles = analysis.cycles.slice(-(AVERAGED_CYCLE_COUNT + 1));
  const [firstCycle] = cycles;
  if (!firstCycle || cycles.length < MIN_REPORT_START_COUNT) return null;

  const patterns = listPatterns({ sortedDayLogs, cycles, today }).sort(
    (left, right) => right.cyclesMatched - left.cyclesMatched,
  );
  return {
    finding: selectFinding(patterns, averages),
    averages,
    variation: averagedLengths.length > 1 ? calculateVariation(averagedLengths) : null,
    cycleChart: buildCycleChart(cycles, avgCycle),
    symptomChart: buildSymptomChart({ sortedDayLogs, cycles, today }, avgCycle, patterns),
    moodDistribution: buildMoodDistribution(
      sliceDayLogs(sortedDayLogs, firstCycle.startDate, today),
    ),
    patterns,
  };
}
