import { addDays, countDaysBetween, type LocalDate } from "../date";
import { MIN_CYCLE_LENGTH } from "./cycleSettings";
import type { Period } from "./cycleTypes";

/** Under half of the shortest valid cycle, so no date is this close to both ends of one. */
const MAX_CORRECTION_DAY_COUNT = Math.floor(MIN_CYCLE_LENGTH / 2);

/**
 * Cycle settings identify a cycle by its start, which the tracker can correct afterwards. Returns
 * the present start of each cycle in `storedStarts` that still exists.
 */
export function resolveStoredStarts(
  storedStarts: readonly LocalDate[],
  periods: readonly Period[],
): LocalDate[] {
  const startDates = periods.map(({ startDate }) => startDate);
  return storedStarts.flatMap((storedStart) => {
    if (startDates.includes(storedStart)) return storedStart;
    const minDate = addDays(storedStart, -MAX_CORRECTION_DAY_COUNT);
    const maxDate = addDays(storedStart, MAX_CORRECTION_DAY_COUNT);
    return startDates.findLast((date) => date >= minDate && date <= maxDate) ?? [];
  });
}

/** Removes `startDate`, or else the date from which it was corrected. */
export function removeStoredStart(
  storedStarts: readonly LocalDate[],
  startDate: LocalDate,
): LocalDate[] {
  if (storedStarts.includes(startDate)) return storedStarts.filter((date) => date !== startDate);
  return storedStarts.filter(
    (date) => Math.abs(countDaysBetween(date, startDate)) > MAX_CORRECTION_DAY_COUNT,
  );
}
