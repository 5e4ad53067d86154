import { applyChangedFields } from "./applyChangedFields";
import type { ChangedFields, DayLogEdit } from "./dayLogEditSchema";
import type { DayLog } from "./dayLogSchema";
import { diffDayLogs } from "./diffDayLogs";
import { getNoteEditKey, listConflictingNotes } from "./noteConflicts";

export type VersionedDayLog = {
  dayLog: DayLog;
  /**
   * The latest `editedAt` by field path (`mood`, `symptoms.cramps`, `gyn.notes`). Each merged notes
   * edit also has an entry, because its replay is otherwise identical to a concurrent edit.
   */
  fieldEditedAt: Record<string, string>;
};

type FieldChange = { path: string; change: ChangedFields };

function splitByField(changedFields: ChangedFields): FieldChange[] {
  const { symptoms = {}, gyn = {}, dismissedNote: _, ...topLevelFields } = changedFields;
  return [
    ...listEntries(topLevelFields).map(([key, value]) => ({ path: key, change: { [key]: value } })),
    ...Object.entries({ symptoms, gyn }).flatMap(([group, fields]) =>
      listEntries(fields).map(([key, value]) => ({
        path: `${group}.${key}`,
        change: { [group]: { [key]: value } },
      })),
    ),
  ];
}

function listEntries(fields: object): [string, unknown][] {
  return Object.entries(fields).filter(([, value]) => value !== undefined);
}

/** On equal `editedAt` the greater serialized value wins, whichever edit arrives first. */
function breakTie(storedLog: DayLog, editedLog: DayLog): DayLog {
  const editedValue = JSON.stringify(diffDayLogs(storedLog, editedLog));
  const storedValue = JSON.stringify(diffDayLogs(editedLog, storedLog));
  return editedValue > storedValue ? editedLog : storedLog;
}

/** The latest edit wins per field. Merging an edit a second time changes nothing. */
export function mergeDayLogEdit(stored: VersionedDayLog, edit: DayLogEdit): VersionedDayLog {
  const { changedFields, editedAt } = edit;
  const fieldEditedAt = { ...stored.fieldEditedAt };
  let dayLog = { ...stored.dayLog };
  if (editedAt > (dayLog.updatedAt ?? "")) dayLog.updatedAt = editedAt;

  for (const { path, change } of splitByField(changedFields)) {
    const storedEditedAt = fieldEditedAt[path] ?? "";
    if (editedAt < storedEditedAt) continue;
    const editedLog = applyChangedFields(dayLog, change);
    dayLog = editedAt === storedEditedAt ? breakTie(dayLog, editedLog) : editedLog;
    fieldEditedAt[path] = editedAt;
  }

  const noteEditKey = getNoteEditKey(edit);
  if (noteEditKey !== null && fieldEditedAt[noteEditKey] !== editedAt) {
    dayLog = applyChangedFields(dayLog, { dismissedNote: changedFields.dismissedNote });
    dayLog.conflictingNotes = listConflictingNotes(stored.dayLog, dayLog, edit);
    fieldEditedAt[noteEditKey] = editedAt;
  }
  return { dayLog, fieldEditedAt };
}
