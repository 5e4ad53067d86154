import { SLEEP_HOURS_STEP } from "@twotide/domain";
import * as z from "zod";

import type { EntryOrigin, ImportEntry } from "../parse/importEntry";
import { readNote } from "../parse/vocabulary";
import { readJsonList, trackerDateSchema } from "./readJsonList";
import { readTrackerOption } from "./readTrackerOption";

const measurementSchema = z.object({
  type: z.string(),
  date: trackerDateSchema,
  value: z.unknown(),
});
const backupSchema = z.object({ data: z.array(z.unknown()) });
const backupDaySchema = z.looseObject({ day: trackerDateSchema });

const optionSchema = z.union([
  z.string(),
  z.object({ option: z.string() }).transform(({ option }) => option),
]);
const noteSchema = z.union([
  z.string(),
  z.object({ text: z.string() }).transform(({ text }) => text),
]);
const sleepSchema = z.object({ minutes: z.number() });

function readMeasurement(origin: EntryOrigin, type: string, value: unknown): ImportEntry[] {
  const note = type === "notes" ? noteSchema.safeParse(value).data : undefined;
  if (note !== undefined) return [{ ...origin, value: note, ...readNote(note) }];

  const sleep = type === "sleep_duration" ? sleepSchema.safeParse(value).data : undefined;
  if (sleep) {
    const sleepHours = Math.round(sleep.minutes / 60 / SLEEP_HOURS_STEP) * SLEEP_HOURS_STEP;
    return [{ ...origin, value: `${type}: ${sleep.minutes}`, fields: { sleepHours } }];
  }

  const options: unknown[] = Array.isArray(value) ? value : [value];
  return options.map((option) =>
    readTrackerOption(origin, type, optionSchema.safeParse(option).data ?? ""),
  );
}

function isListOf(items: unknown, itemSchema: z.ZodType): items is unknown[] {
  if (!Array.isArray(items)) return false;
  return items.length === 0 || items.some((item) => itemSchema.safeParse(item).success);
}

/** Reads `measurements.json` or a `.cluedata` backup. Returns `null` when `json` is neither. */
export function readClueEntries(json: unknown): ImportEntry[] | null {
  if (isListOf(json, measurementSchema)) {
    return readJsonList(json, measurementSchema, ({ type, date, value }, position) =>
      readMeasurement({ position, date }, type, value),
    );
  }

  const days = backupSchema.safeParse(json).data?.data;
  if (!isListOf(days, backupDaySchema)) return null;
  return readJsonList(days, backupDaySchema, ({ day, ...valueByType }, position) =>
    Object.entries(valueByType).flatMap(([type, value]) =>
      readMeasurement({ position, date: day }, type, value),
    ),
  );
}
