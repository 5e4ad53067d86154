import { addDays, type LocalDate } from "@twotide/domain";

import {
  type EntryContent,
  type EntryOrigin,
  type ImportEntry,
  listPeriodEntries,
  MAX_TYPED_PERIOD_LENGTH,
} from "../parse/importEntry";
import { readBleeding } from "../parse/readBleeding";
import { parseNumber, readNote, skipUnsupportedRecord } from "../parse/vocabulary";
import { type CsvCell, type CsvFormat, type CsvRecord, describeCell } from "./csvFormat";
import { identifyDayColumn, identifyPeriodColumn } from "./spreadsheetHeaders";

/** A day count with an optional unit, such as "5 days". */
const PERIOD_LENGTH = /^([1-9]\d?)\D*$/;

function readContent({ header, column, text }: CsvCell): EntryContent {
  switch (column) {
    case "flow":
      return readBleeding(text);
    case "periodMark":
      // Under "Period", 1 is a yes or a day number, and not a light flow.
      return readBleeding(parseNumber(text) > 0 ? "yes" : text);
    case "notes":
      return readNote(text);
    default:
      return skipUnsupportedRecord(header);
  }
}

function readCells(origin: EntryOrigin, cells: CsvCell[]): ImportEntry[] {
  return cells.map((cell) => ({ ...origin, value: describeCell(cell), ...readContent(cell) }));
}

/** Returns the text of `endCell` unchanged when it gives no date. */
function getEndDate(startDate: LocalDate, endCell: CsvCell | undefined): string {
  const text = endCell?.text.trim() ?? "";
  const dayCount = endCell?.column === "periodLength" ? PERIOD_LENGTH.exec(text)?.[1] : undefined;
  return dayCount ? addDays(startDate, Number(dayCount) - 1) : text;
}

/** The row's flow and notes go to the period's first day. */
function readPeriodRecord({ origin, cells }: CsvRecord): ImportEntry[] {
  const endCell =
    cells.find(({ column }) => column === "endDate") ??
    cells.find(({ column }) => column === "periodLength");
  const otherCells = cells.filter((cell) => cell !== endCell);
  return [
    ...listPeriodEntries(origin, getEndDate(origin.date, endCell), MAX_TYPED_PERIOD_LENGTH),
    ...readCells(origin, otherCells),
  ];
}

export const rowPerDayFormat: CsvFormat = {
  source: "spreadsheet",
  acceptsColumns: (columns) =>
    columns.has("date") && (columns.has("flow") || columns.has("periodMark")),
  identifyColumn: identifyDayColumn,
  readRecord: ({ origin, cells }) => readCells(origin, cells),
};

export const rowPerPeriodFormat: CsvFormat = {
  source: "spreadsheet",
  acceptsColumns: (columns) => columns.has("date"),
  identifyColumn: identifyPeriodColumn,
  readRecord: readPeriodRecord,
};
