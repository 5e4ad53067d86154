import { createEmptyDayLog, type DayLog, dayLogSchema, gynSchema, MIN_DATE } from "@twotide/domain";
import * as z from "zod";

import { pickDifferences } from "../replica/mergeChanges";

const EMPTY_DAY_LOG = createEmptyDayLog(MIN_DATE);

/** A DayLog without its empty fields. */
const storedDayLogSchema = dayLogSchema
  .partial()
  .extend({ date: dayLogSchema.shape.date, gyn: gynSchema.partial().optional() });
type StoredDayLog = z.infer<typeof storedDayLogSchema>;

export function encodeDayLog(dayLog: DayLog): StoredDayLog {
  const { gyn, ...fields } = pickDifferences(EMPTY_DAY_LOG, dayLog);
  return { ...fields, date: dayLog.date, gyn: gyn && pickDifferences(EMPTY_DAY_LOG.gyn, gyn) };
}

function decodeDayLog(storedLog: StoredDayLog): DayLog {
  return { ...EMPTY_DAY_LOG, ...storedLog, gyn: { ...EMPTY_DAY_LOG.gyn, ...storedLog.gyn } };
}

export const storedMonthSchema = z
  .array(storedDayLogSchema)
  .transform((storedLogs) => storedLogs.map(decodeDayLog));
