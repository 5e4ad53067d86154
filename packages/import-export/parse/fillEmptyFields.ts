import {
  applyChangedFields,
  type ChangedFields,
  createEmptyDayLog,
  type DayLog,
  diffDayLogs,
} from "@twotide/domain";

export function getLoggedFields(dayLog: DayLog): ChangedFields {
  return diffDayLogs(createEmptyDayLog(dayLog.date), dayLog);
}

/** Values in `dayLog` win. `hasConflict` is true when one of them differs from `fields`. */
export function fillEmptyFields(
  dayLog: DayLog,
  fields: ChangedFields,
): { filledLog: DayLog; hasConflict: boolean } {
  const overwrittenLog = applyChangedFields(dayLog, fields);
  const filledLog = applyChangedFields(overwrittenLog, getLoggedFields(dayLog));
  const hasConflict = Object.keys(diffDayLogs(overwrittenLog, filledLog)).length > 0;
  return { filledLog, hasConflict };
}
