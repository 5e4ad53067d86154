import { type CycleSettings, MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from "./cycleSettings";
import type { Cycle, CycleAverages } from "./cycleTypes";

export const AVERAGED_CYCLE_COUNT = 6;

type CycleLengths = Pick<Cycle, "endDate" | "periodLength" | "cycleLength" | "exclusion">;

export function isValidCycleLength(cycleLength: number): boolean {
  return cycleLength >= MIN_CYCLE_LENGTH && cycleLength <= MAX_CYCLE_LENGTH;
}

/** Whether a cycle counts toward averages and patterns: neither excluded nor out of range. */
export function isValidCycle({ cycleLength, exclusion }: CycleLengths): boolean {
  return exclusion === null && (cycleLength === null || isValidCycleLength(cycleLength));
}

/** Returns the lengths of the latest valid completed cycles, oldest first. */
export function listAveragedLengths(cycles: readonly CycleLengths[]): number[] {
  return cycles
    .filter(isValidCycle)
    .map(({ cycleLength }) => cycleLength)
    .filter((cycleLength) => cycleLength !== null)
    .slice(-AVERAGED_CYCLE_COUNT);
}

/** Returns the longest minus the shortest of `lengths`, which must not be empty. */
export function calculateVariation(lengths: readonly number[]): number {
  return Math.max(...lengths) - Math.min(...lengths);
}

function calculateAverageLength(lengths: readonly number[], fallbackLength: number): number {
  if (lengths.length === 0) return fallbackLength;
  return Math.round(lengths.reduce((sum, length) => sum + length) / lengths.length);
}

export function calculateAverages(
  cycles: readonly CycleLengths[],
  { typicalCycleLength, typicalPeriodLength }: CycleSettings,
): CycleAverages {
  const averagedLengths = listAveragedLengths(cycles);
  const periodLengths = cycles
    .filter(({ endDate }) => endDate !== null)
    .slice(-AVERAGED_CYCLE_COUNT)
    .map(({ periodLength }) => periodLength);
  const assumedReason = cycles.length > 1 ? "noValidCycle" : "noCompletedCycle";
  return {
    avgCycle: calculateAverageLength(averagedLengths, typicalCycleLength),
    averagedLengths,
    assumedReason: averagedLengths.length === 0 ? assumedReason : null,
    avgPeriod: calculateAverageLength(periodLengths, typicalPeriodLength),
    averagedPeriodCount: periodLengths.length,
  };
}
