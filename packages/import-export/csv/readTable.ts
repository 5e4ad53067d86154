import { MAX_NOTES_LENGTH } from "@twotide/domain";
import Papa from "papaparse";

import { type ImportRefusal, refuseFile } from "../parse/parseResult";
import type { CsvCell, CsvFormat } from "./csvFormat";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LINE_COUNT = 30;
const MAX_HEADER_LENGTH = 5000;
const LINE_BREAK = /\r\n|\r|\n/;
/** The repetition is bounded, because an unbounded one can overflow the regex engine's stack. */
const QUOTED_FIELD = `"[^"]*(?:""[^"]*){0,${MAX_NOTES_LENGTH}}"`;

type Header = {
  format: CsvFormat;
  delimiter: string;
  lineIndex: number;
  columns: Omit<CsvCell, "text">[];
  knownColumnCount: number;
};

/** `cells` omits blank cells. `line` is the one-based line on which the row starts. */
export type TableRow = { line: number; cells: CsvCell[] };

function parseRows(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // Papa Parse takes a quote after a padding space as literal text.
  const paddedQuotedField = new RegExp(`(^|[${delimiter}]) *(${QUOTED_FIELD})`, "gm");
  const unpaddedText = text.replace(paddedQuotedField, "$1$2");
  return Papa.parse<string[]>(`${unpaddedText}\n`, { delimiter, newline: "\n" });
}

function listHeaderCandidates(line: string, lineIndex: number, formats: CsvFormat[]): Header[] {
  if (line.length > MAX_HEADER_LENGTH) return [];
  return DELIMITERS.flatMap((delimiter) => {
    const headers = (parseRows(line, delimiter).data[0] ?? []).map((header) => header.trim());
    return formats.flatMap((format) => {
      const columns = headers.map((header) => ({ header, column: format.identifyColumn(header) }));
      const knownColumns = new Set(columns.flatMap(({ column }) => column ?? []));
      if (!format.acceptsColumns(knownColumns)) return [];
      return [{ format, delimiter, lineIndex, columns, knownColumnCount: knownColumns.size }];
    });
  });
}

/** A title such as "Period start" also reads as a header, so the best candidate wins. */
function findHeader(text: string, formats: CsvFormat[]): Header | undefined {
  return text
    .split(LINE_BREAK, HEADER_SEARCH_LINE_COUNT)
    .flatMap((line, lineIndex) => listHeaderCandidates(line, lineIndex, formats))
    .sort(
      (left, right) =>
        right.knownColumnCount - left.knownColumnCount ||
        right.columns.length - left.columns.length ||
        left.lineIndex - right.lineIndex ||
        formats.indexOf(left.format) - formats.indexOf(right.format),
    )[0];
}

/** Finds the delimiter, the header row and its format, and returns the non-blank rows below it. */
export function readTable(
  text: string,
  formats: CsvFormat[],
): { format: CsvFormat; rows: TableRow[] } | ImportRefusal {
  const header = findHeader(text, formats);
  if (!header) return refuseFile("unknownFormat");

  const body = text
    .split(LINE_BREAK)
    .slice(header.lineIndex + 1)
    .join("\n");
  const { data, errors } = parseRows(body, header.delimiter);
  const rows: TableRow[] = [];
  let line = header.lineIndex + 2;
  for (const [rowIndex, fields] of data.entries()) {
    // A broken quote merges the following rows into one cell.
    if (rowIndex === errors[0]?.row) return { ...refuseFile("damaged"), line };
    const cells = fields
      .map((field, index) => ({
        header: "",
        column: undefined,
        ...header.columns[index],
        text: field,
      }))
      .filter((cell) => cell.text.trim() !== "");
    if (cells.length > 0) rows.push({ line, cells });
    line += fields.join("").split("\n").length;
  }
  return { format: header.format, rows };
}
