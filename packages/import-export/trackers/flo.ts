import { MAX_CYCLE_LENGTH } from "@twotide/domain";
import * as z from "zod";

import { type ImportEntry, listPeriodEntries } from "../parse/importEntry";
import { readNote, skipUnsupportedRecord } from "../parse/vocabulary";
import { readJsonList, trackerDateSchema } from "./readJsonList";
import { readTrackerOption } from "./readTrackerOption";

const listSchema = z.array(z.unknown()).nullish();

const fileSchema = z.object({
  operationalData: z.looseObject({
    cycles: listSchema,
    notes: listSchema,
    point_events_manual_v2: listSchema,
  }),
  pointEventsManualData: z.object({ point_events_manual_v2: listSchema }).nullish(),
});

const cycleSchema = z.object({
  period_start_date: trackerDateSchema,
  period_end_date: trackerDateSchema.nullish(),
});

const eventSchema = z.object({
  local_date: trackerDateSchema.nullish(),
  date: trackerDateSchema.nullish(),
  category: z.string(),
  subcategory: z.string().nullish(),
});

const noteSchema = z.object({ date: trackerDateSchema, text: z.string() });

function readCycles(cycles: z.infer<typeof listSchema>): ImportEntry[] {
  return readJsonList(cycles, cycleSchema, (cycle, position) => {
    const origin = { position, date: cycle.period_start_date };
    return listPeriodEntries(origin, cycle.period_end_date ?? "", MAX_CYCLE_LENGTH);
  });
}

function readEvents(events: z.infer<typeof listSchema>): ImportEntry[] {
  return readJsonList(events, eventSchema, (event, position) => {
    const origin = { position, date: event.local_date || event.date || "" };
    return [readTrackerOption(origin, event.category, event.subcategory ?? "")];
  });
}

function skipOtherLists(otherData: Record<string, unknown>): ImportEntry[] {
  return Object.entries(otherData).flatMap(([name, items]) =>
    readJsonList(Array.isArray(items) ? items : [], z.unknown(), (_item, position) => [
      { position, date: "", value: name, ...skipUnsupportedRecord(name) },
    ]),
  );
}

/** Returns `null` when `json` is not a Flo export. */
export function readFloEntries(json: unknown): ImportEntry[] | null {
  const file = fileSchema.safeParse(json).data;
  if (!file) return null;

  const { cycles, notes, point_events_manual_v2: events, ...otherData } = file.operationalData;
  return [
    ...readCycles(cycles),
    ...readEvents(events),
    ...readEvents(file.pointEventsManualData?.point_events_manual_v2),
    ...readJsonList(notes, noteSchema, ({ date, text }, position) => [
      { position, date, value: text, ...readNote(text) },
    ]),
    ...skipOtherLists(otherData),
  ];
}
