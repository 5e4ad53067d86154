import * as z from "zod";

import type { LocalDate } from "./localDate";

export type Clock = { getNow: () => Date };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Normalizes an ISO instant to UTC with milliseconds, so string order is chronological order. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString());

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  const formatter =
    formatterByTimeZone.get(cacheKey) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  formatterByTimeZone.set(cacheKey, formatter);
  return formatter;
}

/** The only conversion from an instant to a calendar day. */
export function getDateInTimeZone(instant: Date, timeZone: string): LocalDate {
  const [month, day, year] = getDateFormatter(timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
}

function isTimeZone(timeZone: string): boolean {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, "Expected an IANA time zone");
