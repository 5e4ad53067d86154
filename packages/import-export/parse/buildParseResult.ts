import type { LocalDate } from "@twotide/domain";

import { collectDayLogs } from "./collectDayLogs";
import type { ImportEntry } from "./importEntry";
import { inferPeriodMarks } from "./inferPeriodMarks";
import { type ImportSource, type ParseResult, refuseFile } from "./parseResult";

export function buildParseResult(
  source: ImportSource,
  entries: ImportEntry[],
  today: LocalDate,
): ParseResult {
  const { dayLogs, skippedEntries } = collectDayLogs(entries, today);
  if (dayLogs.length === 0 && skippedEntries.length === 0) return refuseFile("empty");
  return {
    status: "parsed",
    source,
    dayLogs: source === "twotide" ? dayLogs : inferPeriodMarks(dayLogs, today),
    skippedEntries,
  };
}
