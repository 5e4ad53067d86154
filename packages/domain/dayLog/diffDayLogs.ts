import { MIN_DATE } from "../date";
import { type ChangedFields, changedFieldsSchema } from "./dayLogEditSchema";
import { SYMPTOM_IDS } from "./dayLogOptions";
import { createEmptyDayLog, type DayLog, gynSchema } from "./dayLogSchema";

const TOP_LEVEL_FIELDS = changedFieldsSchema
  .keyof()
  .exclude(["symptoms", "gyn", "dismissedNote"]).options;
const GYN_FIELDS = gynSchema.keyof().options;
const EMPTY_DAY_LOG = createEmptyDayLog(MIN_DATE);

function isEqualValue(left: unknown, right: unknown): boolean {
  if (!Array.isArray(left) || !Array.isArray(right)) return left === right;
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

function diffFields<Fields, Key extends keyof Fields>(
  before: Fields,
  after: Fields,
  keys: readonly Key[],
): { [Field in Key]?: Fields[Field] | null } {
  const difference: { [Field in Key]?: Fields[Field] | null } = {};
  for (const key of keys) {
    if (!isEqualValue(before[key], after[key])) difference[key] = after[key] ?? null;
  }
  return difference;
}

/** Returns the fields that turn `before` into `after`, except `conflictingNotes` and `updatedAt`. */
export function diffDayLogs(before: DayLog, after: DayLog): ChangedFields {
  const changedFields: ChangedFields = diffFields(before, after, TOP_LEVEL_FIELDS);
  const symptoms = diffFields(before.symptoms, after.symptoms, SYMPTOM_IDS);
  const gyn = diffFields(before.gyn, after.gyn, GYN_FIELDS);
  if (Object.keys(symptoms).length > 0) changedFields.symptoms = symptoms;
  if (Object.keys(gyn).length > 0) changedFields.gyn = gyn;
  return changedFields;
}

export function isDayLogEmpty(dayLog: DayLog): boolean {
  return (
    TOP_LEVEL_FIELDS.every((field) => isEqualValue(dayLog[field], EMPTY_DAY_LOG[field])) &&
    GYN_FIELDS.every((field) => dayLog.gyn[field] === EMPTY_DAY_LOG.gyn[field]) &&
    Object.keys(dayLog.symptoms).length === 0 &&
    dayLog.conflictingNotes.length === 0
  );
}
