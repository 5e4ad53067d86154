import type { Anniversary, CycleSettings, DayLog, LocalDate } from "@twotide/domain";

import type { SkippedEntry } from "./skippedEntry";

export type ImportSource = "flo" | "clue" | "drip" | "spreadsheet" | "twotide";

export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst";

export type ParsedFile = {
  status: "parsed";
  source: ImportSource;
  /** One log a date, ascending, and none after `today`. */
  dayLogs: DayLog[];
  skippedEntries: SkippedEntry[];
  /** Only Twotide's JSON has anniversaries and cycle settings. */
  anniversaries?: Anniversary[];
  cycleSettings?: CycleSettings;
};

/** `value` on `line` has two or three `readings`. */
export type DateOrderQuestion = {
  status: "needsDateOrder";
  line: number;
  value: string;
  readings: { order: DateOrder; date: LocalDate }[];
};

export type RefusalCause =
  "unknownFormat" | "damaged" | "zip" | "xlsx" | "notUtf8" | "tooLarge" | "empty" | "newerVersion";

/** `line` locates the broken quote of a `damaged` CSV file. */
export type ImportRefusal = { status: "refused"; cause: RefusalCause; line?: number };

export type ParseResult = ParsedFile | DateOrderQuestion | ImportRefusal;

export function refuseFile(cause: RefusalCause): ImportRefusal {
  return { status: "refused", cause };
}
