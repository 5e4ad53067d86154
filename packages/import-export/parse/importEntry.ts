import { type ChangedFields, countDaysBetween, listDates, localDateSchema } from "@twotide/domain";

import type { EntryPosition, SkipReason } from "./skippedEntry";

/** In a spreadsheet, a longer range is a whole cycle or has a mistyped month. */
export const MAX_TYPED_PERIOD_LENGTH = 20;

export type EntryContent = { fields: ChangedFields } | { skipReason: SkipReason };

/** `date` is a LocalDate, or the original text when the reader could not convert it. */
export type EntryOrigin = { position: EntryPosition; date: string };

/** One fact about one day. Every format's reader produces these. */
export type ImportEntry = EntryOrigin & EntryContent & { value: string };

export function isLocalDate(text: string): boolean {
  return localDateSchema.safeParse(text).success;
}

/** Expands a period into an entry a day. An empty or unusable `endDate` leaves only the start. */
export function listPeriodEntries(
  origin: EntryOrigin,
  endDate: string,
  maxDayCount: number,
): ImportEntry[] {
  const startDate = origin.date;
  function createEntry(date: string, fields: ChangedFields): ImportEntry {
    return { ...origin, date, value: date, fields };
  }

  const startEntry = createEntry(startDate, { periodFlag: "start" });
  if (!isLocalDate(startDate) || endDate === "") return [startEntry];
  if (endDate === startDate) {
    return [createEntry(startDate, { periodFlag: "start", isOneDayPeriod: true })];
  }

  const isEndUsable =
    isLocalDate(endDate) &&
    endDate > startDate &&
    countDaysBetween(startDate, endDate) < maxDayCount;
  if (!isEndUsable) {
    return [startEntry, { ...origin, value: endDate, skipReason: "invalidEndDate" }];
  }

  const innerDates = listDates(startDate, endDate).slice(1, -1);
  return [
    startEntry,
    ...innerDates.map((date) => createEntry(date, { periodFlag: "ongoing" })),
    createEntry(endDate, { periodFlag: "end" }),
  ];
}
