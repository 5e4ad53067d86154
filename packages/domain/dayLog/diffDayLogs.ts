import { type ChangedFields, changedFieldsSchema } from "./dayLogEditSchema";
import { SYMPTOM_IDS } from "./dayLogOptions";
import { createEmptyDayLog, type DayLog, gynSchema } from "./dayLogSchema";

const TOP_LEVEL_FIELDS = changedFieldsSchema
  .keyof()
  .exclude(["symptoms", "gyn", "dismissedNote"]).options;
const GYN_FIELDS = gynSchema.keyof().options;

function diffFields<Fields, Key extends keyof Fields>(
  before: Fields,
  after: Fields,
  keys: readonly Key[],
): { [Field in Key]?: Fields[Field] | null } {
  const difference: { [Field in Key]?: Fields[Field] | null } = {};
  for (const key of keys) {
    const isEqual =
      before[key] === after[key] || JSON.stringify(before[key]) === JSON.stringify(after[key]);
    if (!isEqual) difference[key] = after[key] ?? null;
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
  const loggedFields = diffDayLogs(createEmptyDayLog(dayLog.date), dayLog);
  return Object.keys(loggedFields).length === 0 && dayLog.conflictingNotes.length === 0;
}
