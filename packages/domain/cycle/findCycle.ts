import { countDaysBetween, type LocalDate } from "../date";
import { MAX_CYCLE_LENGTH } from "./cycleSettings";
import type { Cycle, Period } from "./cycleTypes";

/** Returns the cycle that contains `date`. The current cycle contains every later date. */
export function findCycle(cycles: readonly Cycle[], date: LocalDate): Cycle | undefined {
  return cycles.findLast(({ startDate }) => startDate <= date);
}

/** `startDate` is cycle day 1. */
export function getCycleDay({ startDate }: Period, date: LocalDate): number {
  return countDaysBetween(startDate, date) + 1;
}

/** A stale cycle has run past the longest valid length, so a start is probably missing. */
export function isCycleStale(cycle: Cycle, today: LocalDate): boolean {
  return getCycleDay(cycle, today) > MAX_CYCLE_LENGTH;
}
