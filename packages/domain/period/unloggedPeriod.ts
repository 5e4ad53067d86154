import {
  AVERAGED_CYCLE_COUNT,
  type Cycle,
  type CycleSettings,
  listAveragedLengths,
} from "../cycle";
import { removeStoredStart, resolveStoredStarts } from "../cycle/storedStarts";
import { addDays, type LocalDate } from "../date";

const MIN_LENGTH_RATIO = 1.7;

export type UnloggedPeriodQuestion = {
  /** The start of the cycle that probably hides a period. */
  startDate: LocalDate;
  cycleLength: number;
  /** `cycleLength` as a multiple of the usual length, rounded; at least 2. */
  estimatedCycleCount: number;
  /** The first missing start, if the cycle is divided into equal parts. */
  suggestedStartDate: LocalDate;
};

function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  const middleValues = sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return middleValues.reduce((sum, value) => sum + value) / middleValues.length;
}

/** Returns the question for the latest unusually long recent cycle that has no answer yet. */
export function findUnloggedPeriod(
  cycles: readonly Cycle[],
  { confirmedCycleStarts }: CycleSettings,
): UnloggedPeriodQuestion | null {
  const confirmedStarts = resolveStoredStarts(confirmedCycleStarts, cycles);
  const recentCycles = cycles
    .filter(({ cycleLength, exclusion }) => cycleLength !== null && exclusion === null)
    .slice(-AVERAGED_CYCLE_COUNT);
  for (const cycle of recentCycles.reverse()) {
    const { startDate, cycleLength } = cycle;
    if (cycleLength === null || confirmedStarts.includes(startDate)) continue;
    const otherLengths = listAveragedLengths(cycles.filter((other) => other !== cycle));
    if (otherLengths.length < 2) continue;
    const lengthRatio = cycleLength / calculateMedian(otherLengths);
    if (lengthRatio < MIN_LENGTH_RATIO) continue;

    const estimatedCycleCount = Math.round(lengthRatio);
    const suggestedStartDate = addDays(startDate, Math.floor(cycleLength / estimatedCycleCount));
    return { startDate, cycleLength, estimatedCycleCount, suggestedStartDate };
  }
  return null;
}

/** Keeps the cycle in the average and stops the unlogged-period question for it. */
export function confirmCycleLength(
  cycleSettings: CycleSettings,
  startDate: LocalDate,
): CycleSettings {
  const confirmedCycleStarts = [...new Set([...cycleSettings.confirmedCycleStarts, startDate])];
  return { ...cycleSettings, confirmedCycleStarts };
}

/** Either choice answers the unlogged-period question for the cycle. */
export function setCycleExcluded(
  cycleSettings: CycleSettings,
  startDate: LocalDate,
  isExcluded: boolean,
): CycleSettings {
  const storedStarts = cycleSettings.excludedCycleStarts;
  if (isExcluded) {
    return { ...cycleSettings, excludedCycleStarts: [...new Set([...storedStarts, startDate])] };
  }
  const excludedCycleStarts = removeStoredStart(storedStarts, startDate);
  return confirmCycleLength({ ...cycleSettings, excludedCycleStarts }, startDate);
}
