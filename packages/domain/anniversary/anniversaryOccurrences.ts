import {
  compareByDate,
  createLocalDate,
  getDayOfMonth,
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

/** Returns each anniversary's next occurrence from `startDate` on, soonest first. */
export function listUpcomingAnniversaries(
  anniversaries: readonly Anniversary[],
  startDate: LocalDate,
): AnniversaryOccurrence[] {
  const year = getYear(startDate);
  return anniversaries
    .map((anniversary) => {
      const date = getOccurrenceDate(anniversary, year);
      return {
        date: date >= startDate ? date : getOccurrenceDate(anniversary, year + 1),
        anniversary,
      };
    })
    .sort(compareByDate);
}

/** Like the next occurrence, except that February 29 advances to the next leap year. */
export function getNextExactDate(anniversary: Anniversary, today: LocalDate): LocalDate {
  for (let year = getYear(today); ; year++) {
    const date = getOccurrenceDate(anniversary, year);
    if (date >= today && getDayOfMonth(date) === anniversary.day) return date;
  }
}

export function getMonthAndDay(date: LocalDate): Pick<Anniversary, "month" | "day"> {
  return { month: Number(date.slice(5, 7)), day: getDayOfMonth(date) };
}

export function isLeapDay(date: LocalDate): boolean {
  return date.endsWith("-02-29");
}
