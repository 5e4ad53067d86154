import {
  compareByDate,
  createLocalDate,
  getEarlierDate,
  getLastDate,
  getMonth,
  type LocalDate,
} from "../date";
import type { Anniversary } from "./anniversarySchema";

export type AnniversaryOccurrence = { date: LocalDate; anniversary: Anniversary };

function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** February 29 falls on the 28th in a common year. */
function getOccurrenceDate({ month, day }: Anniversary, year: number): LocalDate {
  const date = createLocalDate(year, month, day);
  return getEarlierDate(date, getLastDate(getMonth(date)));
}

/** Both bounds are inclusive. Sorted by date. */
export function listAnniversaryOccurrences(
  anniversaries: readonly Anniversary[],
  startDate: LocalDate,
  endDate: LocalDate,
): AnniversaryOccurrence[] {
  const occurrences: AnniversaryOccurrence[] = [];
  for (let year = getYear(startDate); year <= getYear(endDate); year++) {
    for (const anniversary of anniversaries) {
      const date = getOccurrenceDate(anniversary, year);
      if (date >= startDate && date <= endDate) occurrences.push({ date, anniversary });
    }
  }
  return occurrences.sort(compareByDate);
}

/** Returns each anniversary's next occurrence from `today` on, soonest first. */
export function listUpcomingAnniversaries(
  anniversaries: readonly Anniversary[],
  today: LocalDate,
): AnniversaryOccurrence[] {
  const year = getYear(today);
  return anniversaries
    .map((anniversary) => {
      const date = getOccurrenceDate(anniversary, year);
      return { date: date >= today ? date : getOccurrenceDate(anniversary, year + 1), anniversary };
    })
    .sort(compareByDate);
}
