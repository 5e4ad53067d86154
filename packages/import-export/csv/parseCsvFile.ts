import type { LocalDate } from "@twotide/domain";

import { buildParseResult } from "../parse/buildParseResult";
import type { ImportEntry } from "../parse/importEntry";
import type { DateOrder, ParseResult } from "../parse/parseResult";
import { dripFormat } from "../trackers/drip";
import { twotideCsvFormat } from "../twotide/csvExport";
import type { CsvFormat } from "./csvFormat";
import { omitNegativeMarks } from "./omitNegativeMarks";
import { readTable, type TableRow } from "./readTable";
import { resolveDates } from "./resolveDates";
import { rowPerDayFormat, rowPerPeriodFormat } from "./spreadsheetFormats";

/** The earlier format wins when two know equally many columns. */
const CSV_FORMATS = [twotideCsvFormat, dripFormat, rowPerDayFormat, rowPerPeriodFormat];

function readRow(
  { line, cells }: TableRow,
  format: CsvFormat,
  dateByValue: Map<string, LocalDate>,
): ImportEntry[] {
  const dateCells = cells.filter(({ column }) => column === "date");
  // A sheet can have a "Day" column of weekdays beside its "Date" column.
  const dateCell = dateCells.find(({ text }) => dateByValue.has(text.trim())) ?? dateCells[0];
  const dateText = dateCell?.text.trim() ?? "";
  const date = dateByValue.get(dateText);
  const origin = { position: { line }, date: date ?? dateText };
  if (!date) return [{ ...origin, value: dateText, skipReason: "invalidDate" }];

  const recordCells = cells
    .filter((cell) => cell !== dateCell)
    .map((cell) => {
      const endDate = cell.column === "endDate" && dateByValue.get(cell.text.trim());
      return endDate ? { ...cell, text: endDate } : cell;
    });
  return format.readRecord({ origin, cells: recordCells });
}

export function parseCsvFile(
  text: string,
  today: LocalDate,
  dateOrder: DateOrder | undefined,
): ParseResult {
  const table = readTable(text, CSV_FORMATS);
  if ("status" in table) return table;

  const dateCells = table.rows.flatMap(({ line, cells }) =>
    cells
      .filter(({ column }) => column === "date" || column === "endDate")
      .map((cell) => ({ line, value: cell.text.trim() })),
  );
  const dateByValue = resolveDates(dateCells, dateOrder);
  if ("status" in dateByValue) return dateByValue;

  const entries = omitNegativeMarks(table.rows).flatMap((row) =>
    readRow(row, table.format, dateByValue),
  );
  return buildParseResult(table.format.source, entries, today);
}
