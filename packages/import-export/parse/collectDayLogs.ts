import {
  type ChangedFields,
  changedFieldsSchema,
  compareByDate,
  createEmptyDayLog,
  type DayLog,
  isDayLogEmpty,
  type LocalDate,
  MAX_NOTES_LENGTH,
  removeUnstorableCharacters,
} from "@twotide/domain";

import { fillEmptyFields } from "./fillEmptyFields";
import { type ImportEntry, isLocalDate } from "./importEntry";
import type { SkippedEntry, SkipReason } from "./skippedEntry";

/** `skippedValue` is set when only that part of the entry was skipped. */
type MergeResult = { dayLog: DayLog; skipReason?: SkipReason; skippedValue?: string };

function appendNote(dayLog: DayLog, note: string): MergeResult {
  if (`\n${dayLog.notes}\n`.includes(`\n${note}\n`)) return { dayLog };
  const fullText = removeUnstorableCharacters(dayLog.notes ? `${dayLog.notes}\n${note}` : note);
  // The cut can split a surrogate pair.
  const notes = removeUnstorableCharacters(fullText.slice(0, MAX_NOTES_LENGTH));
  if (notes === fullText) return { dayLog: { ...dayLog, notes } };
  const skippedValue = fullText.slice(notes.length);
  return { dayLog: { ...dayLog, notes }, skipReason: "noteTooLong", skippedValue };
}

/** Notes and cravings accumulate. For every other field, the first value of the day wins. */
function mergeFields(dayLog: DayLog, fields: ChangedFields): MergeResult {
  if (fields.notes) return appendNote(dayLog, fields.notes);

  const cravings = [...new Set([...dayLog.cravings, ...(fields.cravings ?? [])])];
  const validation = changedFieldsSchema.safeParse({ ...fields, cravings });
  if (!validation.success) return { dayLog, skipReason: "invalidValue" };

  const { filledLog, hasConflict } = fillEmptyFields({ ...dayLog, cravings }, validation.data);
  return { dayLog: filledLog, skipReason: hasConflict ? "secondValue" : undefined };
}

function mergeEntry(dayLog: DayLog, entry: ImportEntry, today: LocalDate): MergeResult {
  if ("skipReason" in entry) return { dayLog, skipReason: entry.skipReason };
  if (entry.date > today) return { dayLog, skipReason: "futureDate" };
  return mergeFields(dayLog, entry.fields);
}

/** Each of `entries` ends up in `dayLogs` or in `skippedEntries`. */
export function collectDayLogs(
  entries: ImportEntry[],
  today: LocalDate,
): { dayLogs: DayLog[]; skippedEntries: SkippedEntry[] } {
  const dayLogByDate = new Map<LocalDate, DayLog>();
  const skippedEntries: SkippedEntry[] = [];

  for (const entry of entries) {
    const { position, date, value } = entry;
    if (!dayLogByDate.has(date) && !isLocalDate(date)) {
      skippedEntries.push(
        "skipReason" in entry
          ? { ...position, reason: entry.skipReason, value }
          : { ...position, reason: "invalidDate", value: date },
      );
      continue;
    }
    const previousLog = dayLogByDate.get(date) ?? createEmptyDayLog(date);
    const { dayLog, skipReason, skippedValue = value } = mergeEntry(previousLog, entry, today);
    dayLogByDate.set(date, dayLog);
    if (skipReason) {
      skippedEntries.push({ ...position, reason: skipReason, date, value: skippedValue });
    }
  }

  const dayLogs = [...dayLogByDate.values()]
    .sort(compareByDate)
    .filter((dayLog) => !isDayLogEmpty(dayLog));
  return { dayLogs, skippedEntries };
}
