import type { LocalDate } from "@twotide/domain";

import { parseCsvFile } from "../csv/parseCsvFile";
import { readClueEntries } from "../trackers/clue";
import { readFloEntries } from "../trackers/flo";
import { parseJsonExport } from "../twotide/jsonExport";
import { buildParseResult } from "./buildParseResult";
import { type DateOrder, type ParseResult, refuseFile } from "./parseResult";

/** Check the file's size against this before reading it. */
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

const ZIP_SIGNATURE = "PK\u0003\u0004";
const XLSX_MEMBER_PATH = "xl/workbook.xml";
/** Stricter than a first bracket, because a spreadsheet's title can be "[My periods]". */
const JSON_OPENING = /^(\{|\[\s*([{\]]|$))/;

function parseJsonFile(text: string, today: LocalDate): ParseResult {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return refuseFile("damaged");
  }

  const floEntries = readFloEntries(json);
  if (floEntries) return buildParseResult("flo", floEntries, today);
  const clueEntries = readClueEntries(json);
  if (clueEntries) return buildParseResult("clue", clueEntries, today);
  return parseJsonExport(json, today) ?? refuseFile("unknownFormat");
}

/** An encoding other than UTF-8 shows in `text` as U+FFFD or NUL. */
export function parseImportFile({
  text,
  today,
  dateOrder,
}: {
  text: string;
  today: LocalDate;
  dateOrder?: DateOrder;
}): ParseResult {
  if (text.length > MAX_IMPORT_BYTES) return refuseFile("tooLarge");
  if (text.startsWith(ZIP_SIGNATURE)) {
    return refuseFile(text.includes(XLSX_MEMBER_PATH) ? "xlsx" : "zip");
  }
  if (text.includes("\uFFFD") || text.includes("\0")) return refuseFile("notUtf8");

  const trimmedText = text.trim();
  if (trimmedText === "") return refuseFile("empty");
  return JSON_OPENING.test(trimmedText)
    ? parseJsonFile(trimmedText, today)
    : parseCsvFile(text, today, dateOrder);
}
