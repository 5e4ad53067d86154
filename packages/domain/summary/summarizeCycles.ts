import { type Cycle, isValidCycle } from "../cycle";
import type { LocalDate } from "../date";

export type SummaryCycle = Pick<Cycle, "startDate" | "endDate" | "cycleLength"> & {
  /** `null` without an End: a doctor is shown no assumed length. */
  periodLength: number | null;
  /** Why `cycleLength` is left out of the statistics; `null` when it counts. */
  exclusion: Cycle["exclusion"] | "outOfRange";
};

/** In days. `average` is rounded half up. */
export type LengthStatistics = {
  count: number;
  average: number;
  shortest: number;
  longest: number;
};

export type CycleSummary = {
  /** Every cycle with a day in the range, oldest first. */
  cycles: SummaryCycle[];
  cycleLengths: LengthStatistics | null;
  periodLengths: LengthStatistics | null;
};

function calculateStatistics(values: (number | null)[]): LengthStatistics | null {
  const lengths = values.filter((length) => length !== null);
  if (lengths.length === 0) return null;
  return {
    count: lengths.length,
    average: Math.round(lengths.reduce((sum, length) => sum + length) / lengths.length),
    shortest: Math.min(...lengths),
    longest: Math.max(...lengths),
  };
}

function summarizeCycle(cycle: Cycle): SummaryCycle {
  const { startDate, endDate, cycleLength } = cycle;
  return {
    startDate,
    endDate,
    cycleLength,
    periodLength: endDate === null ? null : cycle.periodLength,
    exclusion: isValidCycle(cycle) ? null : (cycle.exclusion ?? "outOfRange"),
  };
}

export function summarizeCycles(allCycles: readonly Cycle[], startDate: LocalDate): CycleSummary {
  const cycles = allCycles
    .filter(({ lastCycleDate }) => lastCycleDate === null || lastCycleDate >= startDate)
    .map(summarizeCycle);
  const countedCycles = cycles.filter(({ exclusion }) => exclusion === null);
  return {
    cycles,
    cycleLengths: calculateStatistics(countedCycles.map(({ cycleLength }) => cycleLength)),
    periodLengths: calculateStatistics(cycles.map(({ periodLength }) => periodLength)),
  };
}
