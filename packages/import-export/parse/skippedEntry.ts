import type { LocalDate } from "@twotide/domain";

/** In the order that the preview lists them. */
export const SKIP_REASONS = [
  // Faults that the user can correct in the file.
  "invalidDate",
  "invalidEndDate",
  "invalidValue",
  // Readable records that a DayLog cannot hold.
  "futureDate",
  "excludedBleeding",
  "secondValue",
  "noteTooLong",
  // Record types without a DayLog field.
  "sex",
  "temperature",
  "weight",
  "cervicalFluid",
  "contraception",
  "otherRecord",
  // Added by planImport.
  "alreadyLogged",
  "conflictingNote",
  "anniversaryLimit",
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** One-based: `line` in a CSV file, `entryNumber` in the list of a JSON file. */
export type EntryPosition = { line?: number; entryNumber?: number };

export type SkippedEntry = EntryPosition & {
  reason: SkipReason;
  /** Absent when the entry has no readable date. */
  date?: LocalDate;
  /** The skipped content in the file's own words. */
  value: string;
};
