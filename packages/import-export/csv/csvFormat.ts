import type { EntryOrigin, ImportEntry } from "../parse/importEntry";
import type { ImportSource } from "../parse/parseResult";

/** `column` is the format's ID for `header`, or `undefined` when the format does not know it. */
export type CsvCell = { header: string; column: string | undefined; text: string };

/** The non-blank cells of a row, without the `date` cell. An `endDate` cell is already converted. */
export type CsvRecord = { origin: EntryOrigin; cells: CsvCell[] };

export type CsvFormat = {
  source: ImportSource;
  /** Whether a header row with these column IDs has this format. */
  acceptsColumns: (columns: Set<string>) => boolean;
  /** The columns with the IDs `date` and `endDate` accept every date spelling. */
  identifyColumn: (header: string) => string | undefined;
  readRecord: (record: CsvRecord) => ImportEntry[];
};

export function describeCell({ header, text }: CsvCell): string {
  return header === "" ? text.trim() : `${header}: ${text.trim()}`;
}
