import { changedFieldsSchema, type DayLog, isDayLogEmpty } from "@twotide/domain";
import Papa from "papaparse";

import { type CsvCell, type CsvFormat, describeCell } from "../csv/csvFormat";
import type { EntryOrigin, ImportEntry } from "../parse/importEntry";
import { createTermLookup, skipUnsupportedRecord } from "../parse/vocabulary";
import { CSV_COLUMNS } from "./csvColumns";
import { escapeFormulas, unescapeFormulas } from "./formulaEscape";

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const HEADERS = ["date", ...CSV_COLUMNS.map(({ header }) => header), "conflictingNotes"];

/**
 * Returns a row a day. `decimalSeparator` is that of the phone's region: where it is a comma,
 * Excel expects semicolons between cells.
 */
export function createCsvExport({
  dayLogs,
  decimalSeparator = ".",
}: {
  dayLogs: DayLog[];
  decimalSeparator?: string | null;
}): string {
  const hasDecimalComma = decimalSeparator === ",";
  function formatValue(value: string | number | null): string {
    if (typeof value !== "number") return escapeFormulas(value ?? "");
    return hasDecimalComma ? String(value).replace(".", ",") : String(value);
  }

  const rows = dayLogs
    .filter((dayLog) => !isDayLogEmpty(dayLog))
    .map((dayLog) => [
      dayLog.date,
      ...CSV_COLUMNS.map(({ formatCell }) => formatValue(formatCell(dayLog))),
      formatValue(dayLog.conflictingNotes.map(({ text }) => text).join("\n\n")),
    ]);
  const delimiter = hasDecimalComma ? ";" : ",";
  return `${BYTE_ORDER_MARK}${Papa.unparse([HEADERS, ...rows], { delimiter })}\r\n`;
}

function readCell(origin: EntryOrigin, cell: CsvCell): ImportEntry {
  const text = unescapeFormulas(cell.text);
  if (cell.column === "conflictingNotes") {
    return { ...origin, value: text, skipReason: "conflictingNote" };
  }

  const value = describeCell(cell);
  const column = CSV_COLUMNS.find(({ header }) => header === cell.column);
  if (!column) return { ...origin, value, ...skipUnsupportedRecord(cell.header) };
  const fields = changedFieldsSchema.safeParse(column.parseCell(text)).data;
  return fields ? { ...origin, value, fields } : { ...origin, value, skipReason: "invalidValue" };
}

export const twotideCsvFormat: CsvFormat = {
  source: "twotide",
  acceptsColumns: (columns) => columns.has("date") && columns.has("periodFlag"),
  identifyColumn: createTermLookup(HEADERS.map((header) => [header, header])),
  readRecord: ({ origin, cells }) => cells.map((cell) => readCell(origin, cell)),
};
