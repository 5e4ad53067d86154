import type { CsvFormat, CsvRecord } from "../csv/csvFormat";
import type { EntryOrigin, ImportEntry } from "../parse/importEntry";
import { readBleeding } from "../parse/readBleeding";
import { parseNumber, readNote } from "../parse/vocabulary";
import { readTrackerOption } from "./readTrackerOption";

const COLUMN_NAME = /^(date|[a-z]+\.[a-z]+)$/;
const NOTE_COLUMNS = ["note.value", "pain.note", "mood.note"];
const OPTION_GROUPS = ["pain", "mood"];
const SPOTTING_LEVEL = 0;

function readBleedingLevel(origin: EntryOrigin, level: string, isExcluded: boolean): ImportEntry {
  const value = `bleeding: ${level}`;
  if (isExcluded) return { ...origin, value, skipReason: "excludedBleeding" };
  return {
    ...origin,
    value,
    ...readBleeding(parseNumber(level) === SPOTTING_LEVEL ? "spotting" : level),
  };
}

function readRecord({ origin, cells }: CsvRecord): ImportEntry[] {
  const setCells = cells.filter(({ text }) => text.trim().toLowerCase() !== "false");
  const isExcluded = setCells.some(({ column }) => column === "bleeding.exclude");
  const entries: ImportEntry[] = [];
  // One temperature reading fills several columns, and counts once.
  const unsupportedGroups = new Set<string>();

  for (const { header, column = header, text } of setCells) {
    const [group = "", option = ""] = column.split(".");
    if (column === "bleeding.value") {
      entries.push(readBleedingLevel(origin, text.trim(), isExcluded));
    } else if (NOTE_COLUMNS.includes(column)) {
      entries.push({ ...origin, value: text, ...readNote(text) });
    } else if (OPTION_GROUPS.includes(group)) {
      entries.push(readTrackerOption(origin, group, option));
    } else if (group !== "bleeding") {
      unsupportedGroups.add(group);
    }
  }
  for (const group of unsupportedGroups) entries.push(readTrackerOption(origin, group, ""));
  return entries;
}

export const dripFormat: CsvFormat = {
  source: "drip",
  acceptsColumns: (columns) => columns.has("date") && columns.has("bleeding.value"),
  identifyColumn: (header) => COLUMN_NAME.exec(header.toLowerCase())?.[0],
  readRecord,
};
