import type { LocalDate } from "../date";
import type { CycleSettings } from "./cycleSettings";

export function isPaused({ pauseRanges }: CycleSettings): boolean {
  return pauseRanges.some(({ endDate }) => endDate === null);
}

export function pausePredictions(cycleSettings: CycleSettings, today: LocalDate): CycleSettings {
  if (isPaused(cycleSettings)) return cycleSettings;
  const pauseRanges = [...cycleSettings.pauseRanges, { startDate: today, endDate: null }];
  return { ...cycleSettings, pauseRanges };
}

/** A pause that ends on the day it began is removed, so it excludes no cycle. */
export function resumePredictions(cycleSettings: CycleSettings, today: LocalDate): CycleSettings {
  const pauseRanges = cycleSettings.pauseRanges
    .map(({ startDate, endDate }) => ({ startDate, endDate: endDate ?? today }))
    .filter(({ startDate, endDate }) => startDate < endDate);
  return { ...cycleSettings, pauseRanges };
}
