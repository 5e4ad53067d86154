export { decodeImportFile } from "./parse/decodeImportFile";
export { MAX_IMPORT_BYTES, parseImportFile } from "./parse/parseImportFile";
export type {
  DateOrder,
  DateOrderQuestion,
  ImportRefusal,
  ImportSource,
  ParsedFile,
  ParseResult,
  RefusalCause,
} from "./parse/parseResult";
export type { SkippedEntry, SkipReason } from "./parse/skippedEntry";
export {
  type ImportPlan,
  type ImportPreview,
  planImport,
  type SkippedGroup,
} from "./plan/planImport";
export type { PeriodConflict } from "./plan/reconcilePeriods";
export { createCsvExport } from "./twotide/csvExport";
export { createJsonExport, type TrackerRecords } from "./twotide/jsonExport";
