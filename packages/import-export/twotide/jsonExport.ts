import {
  type Anniversary,
  anniversarySchema,
  type CycleSettings,
  compareByDate,
  cycleSettingsSchema,
  type DayLog,
  dayLogSchema,
  isDayLogEmpty,
  type LocalDate,
} from "@twotide/domain";
import * as z from "zod";

import { type ParseResult, refuseFile } from "../parse/parseResult";
import type { SkippedEntry } from "../parse/skippedEntry";

const FORMAT_NAME = "twotide";
const FORMAT_VERSION = 1;

export type TrackerRecords = {
  /** Sorted by ascending date. */
  dayLogs: DayLog[];
  cycleSettings: CycleSettings;
  anniversaries: Anniversary[];
};

const envelopeSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

const contentSchema = z.object({
  cycleSettings: cycleSettingsSchema,
  anniversaries: z.array(anniversarySchema),
  dayLogs: z.array(z.unknown()),
});

// An import is a new edit, so an unreadable `updatedAt` is no reason to skip the day.
const exportedLogSchema = dayLogSchema.extend({
  updatedAt: dayLogSchema.shape.updatedAt.catch(null),
});

/** Copies the three named parts only, so passing the whole sync state exports no intimate days. */
export function createJsonExport({
  dayLogs,
  cycleSettings,
  anniversaries,
}: TrackerRecords): string {
  const file = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    cycleSettings,
    anniversaries,
    dayLogs: dayLogs.filter((dayLog) => !isDayLogEmpty(dayLog)),
  };
  // `decodeImportFile` replaces a literal U+FFFD, so one in user text is escaped.
  return `${JSON.stringify(file, null, 2).replaceAll("\uFFFD", "\\ufffd")}\n`;
}

/** Returns `null` when `json` is not a Twotide export. */
export function parseJsonExport(json: unknown, today: LocalDate): ParseResult | null {
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return null;
  if (envelope.version > FORMAT_VERSION) return refuseFile("newerVersion");
  const content = contentSchema.safeParse(json).data;
  if (!content) return refuseFile("damaged");

  const dayLogByDate = new Map<LocalDate, DayLog>();
  const skippedEntries: SkippedEntry[] = [];
  for (const [index, item] of content.dayLogs.entries()) {
    const entryNumber = index + 1;
    const dayLog = exportedLogSchema.safeParse(item).data;
    if (!dayLog || dayLogByDate.has(dayLog.date)) {
      skippedEntries.push({ entryNumber, reason: "invalidValue", value: JSON.stringify(item) });
    } else if (dayLog.date > today) {
      const { date } = dayLog;
      skippedEntries.push({ entryNumber, reason: "futureDate", date, value: date });
    } else {
      dayLogByDate.set(dayLog.date, dayLog);
    }
  }

  const dayLogs = [...dayLogByDate.values()].sort(compareByDate);
  return { status: "parsed", source: "twotide", ...content, dayLogs, skippedEntries };
}
