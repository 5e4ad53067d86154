import { addDays } from "../date";
import { calculateVariation } from "./cycleLengths";
import type { Cycle, CycleAverages, Prediction } from "./cycleTypes";

const MAX_MARGIN_DAY_COUNT = 10;

/** Returns the number of days on each side of `nextStart` that form the likely range. */
function calculateMargin(averagedLengths: readonly number[]): number {
  if (averagedLengths.length <= 1) return 5;
  if (averagedLengths.length === 2) return 4;
  return Math.min(MAX_MARGIN_DAY_COUNT, 2 + Math.floor(calculateVariation(averagedLengths) / 4));
}

/** Returns `null` while predictions are paused, when `currentCycle` has no fertile window. */
export function predictNextPeriod(currentCycle: Cycle, averages: CycleAverages): Prediction | null {
  if (currentCycle.fertileWindow === null) return null;
  const nextStart = addDays(currentCycle.startDate, averages.avgCycle);
  const margin = calculateMargin(averages.averagedLengths);
  return {
    nextStart,
    earliestStart: addDays(nextStart, -margin),
    latestStart: addDays(nextStart, margin),
    ...currentCycle.fertileWindow,
    ...averages,
  };
}
