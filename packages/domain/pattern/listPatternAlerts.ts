import { getCycleDay, isCycleStale } from "../cycle/findCycle";
import { addDays, countDaysBetween, type LocalDate } from "../date";
import { listPatterns, type Pattern, type PatternInput } from "./listPatterns";

export type PatternAlert = Pattern & {
  /** The next `cycleDay` from today on, or `null` while the period is late. */
  expectedDate: LocalDate | null;
};

export function listPatternAlerts(input: PatternInput & { nextStart: LocalDate }): PatternAlert[] {
  const { cycles, nextStart, today } = input;
  const currentCycle = cycles.at(-1);
  if (!currentCycle || isCycleStale(currentCycle, today)) return [];

  const patterns = listPatterns(input);
  if (today > nextStart) return patterns.map((pattern) => ({ ...pattern, expectedDate: null }));

  const currentCycleDay = getCycleDay(currentCycle, today);
  return patterns
    .map((pattern) => {
      const startDate = pattern.cycleDay >= currentCycleDay ? currentCycle.startDate : nextStart;
      return { ...pattern, expectedDate: addDays(startDate, pattern.cycleDay - 1) };
    })
    .sort((left, right) => countDaysBetween(right.expectedDate, left.expectedDate));
}
