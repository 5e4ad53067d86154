import { type Cycle, findCycle, getCycleDay } from "../cycle";
import type { LocalDate } from "../date";

/** On a logged period day, `cycleDay` is also the period day. */
export type CyclePosition = { cycleDay: number; isPeriodDay: boolean };

/** Returns `null` for a date before the first start. */
export function getCyclePosition(cycles: readonly Cycle[], date: LocalDate): CyclePosition | null {
  const cycle = findCycle(cycles, date);
  if (!cycle) return null;
  return { cycleDay: getCycleDay(cycle, date), isPeriodDay: date <= cycle.lastMarkedDate };
}
