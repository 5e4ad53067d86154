import { compareByDate, type LocalDate } from "../date";
import { listPatternAlerts, type PatternAlert } from "../pattern/listPatternAlerts";
import type { CycleSettings } from "./cycleSettings";
import type { Cycle, CycleAverages, CycleLog, Prediction } from "./cycleTypes";
import { listCycles } from "./listCycles";
import { predictNextPeriod } from "./predictNextPeriod";

export type CycleAnalysisInput = {
  /** At most one log per date, in any order. Logs dated after `today` are ignored. */
  dayLogs: readonly CycleLog[];
  cycleSettings: CycleSettings;
  today: LocalDate;
};

export type CycleAnalysis = {
  /** Oldest first. The last entry is the current cycle. */
  cycles: Cycle[];
  averages: CycleAverages;
  /** `null` with no start, or while predictions are paused. */
  prediction: Prediction | null;
  /** Soonest first. */
  patternAlerts: PatternAlert[];
};

/** An analysis with the settings and the date for which it was made. */
export type CycleContext = {
  analysis: CycleAnalysis;
  cycleSettings: CycleSettings;
  today: LocalDate;
};

export function analyzeCycles({
  dayLogs,
  cycleSettings,
  today,
}: CycleAnalysisInput): CycleAnalysis {
  const sortedDayLogs = dayLogs.filter(({ date }) => date <= today).sort(compareByDate);
  const { cycles, averages } = listCycles(sortedDayLogs, cycleSettings);
  const currentCycle = cycles.at(-1);
  const prediction = currentCycle ? predictNextPeriod(currentCycle, averages) : null;
  const patternAlerts = prediction
    ? listPatternAlerts({ sortedDayLogs, cycles, nextStart: prediction.nextStart, today })
    : [];
  return { cycles, averages, prediction, patternAlerts };
}
