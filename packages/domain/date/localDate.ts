import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import * as z from "zod";

import { DAY_MS } from "./clock";

dayjs.extend(utc);

/** A calendar day as `YYYY-MM-DD`, without a time zone. String order is chronological order. */
export type LocalDate = string;

/** A calendar month as `YYYY-MM`. */
export type LocalMonth = string;

export const MIN_DATE: LocalDate = "1950-01-01";
export const MAX_DATE: LocalDate = "2199-12-31";

export const localDateSchema = z.iso
  .date()
  .refine(
    (date) => date >= MIN_DATE && date <= MAX_DATE,
    `Expected a date from ${MIN_DATE} to ${MAX_DATE}`,
  );

/** `month` is 1 for January. */
export function createLocalDate(year: number, month: number, day: number): LocalDate {
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

// Cycle analysis calls addDays and countDaysBetween for every cycle, so they bypass dayjs.
// Date.parse reads a date-only string as UTC midnight, where every day lasts DAY_MS.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const midnight = new Date(Date.parse(date) + dayCount * DAY_MS);
  return createLocalDate(
    midnight.getUTCFullYear(),
    midnight.getUTCMonth() + 1,
    midnight.getUTCDate(),
  );
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

/** Sorts records from the earliest `date` to the latest. */
export function compareByDate(left: { date: LocalDate }, right: { date: LocalDate }): number {
  if (left.date > right.date) return 1;
  return left.date < right.date ? -1 : 0;
}

/** Both bounds are inclusive. Returns an empty array when `endDate` precedes `startDate`. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return dayjs.utc(month).add(monthCount, "month").format("YYYY-MM");
}

export function getFirstDate(month: LocalMonth): LocalDate {
  return `${month}-01`;
}

export function getLastDate(month: LocalMonth): LocalDate {
  return dayjs.utc(month).endOf("month").format("YYYY-MM-DD");
}

/** Returns the seven dates of the week that contains `date`. `firstWeekday` is 0 for Sunday. */
export function listWeekDates(date: LocalDate, firstWeekday: number): LocalDate[] {
  const weekStart = addDays(date, -((dayjs.utc(date).day() - firstWeekday + 7) % 7));
  return listDates(weekStart, addDays(weekStart, 6));
}

/** Returns the full weeks that cover `month`, including days of the adjacent months. */
export function listMonthWeeks(month: LocalMonth, firstWeekday: number): LocalDate[][] {
  const sixWeeks = Array.from({ length: 6 }, (_, weekIndex) =>
    listWeekDates(addDays(getFirstDate(month), weekIndex * 7), firstWeekday),
  );
  return sixWeeks.filter((week) => week.some((date) => getMonth(date) === month));
}
