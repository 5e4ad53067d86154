import type { ChangedFields, DayLogEdit } from "@twotide/domain";

import type { QueuedLogEdit } from "./queuedEdit";

function omitDefinedKeys<Fields extends object>(fields: Fields, laterFields: Fields): Fields {
  const result = { ...fields };
  for (const key in laterFields) {
    if (laterFields[key] !== undefined) delete result[key];
  }
  return result;
}

function subtractFields(fields: ChangedFields, laterFields: ChangedFields): ChangedFields {
  // Each `dismissedNote` names a different note, so one never supersedes another.
  const { symptoms = {}, gyn = {}, dismissedNote, ...scalarFields } = laterFields;
  const result = omitDefinedKeys<ChangedFields>(fields, scalarFields);
  if (result.symptoms) result.symptoms = omitDefinedKeys(result.symptoms, symptoms);
  if (result.gyn) result.gyn = omitDefinedKeys(result.gyn, gyn);
  return result;
}

function isSupersededBy(
  edit: QueuedLogEdit,
  { id, date, firstDeferredId }: QueuedLogEdit,
): boolean {
  return date === edit.date && edit.id < id && edit.id >= (firstDeferredId ?? id);
}

/**
 * Returns the request form of `edit`, without the fields that one of `deferredEdits` changed again
 * in the same deferral. A corrected value thus never reaches the server, however batches are split.
 */
export function omitSupersededFields(
  edit: QueuedLogEdit,
  deferredEdits: QueuedLogEdit[],
): DayLogEdit {
  const changedFields = deferredEdits
    .filter((laterEdit) => isSupersededBy(edit, laterEdit))
    .map((laterEdit) => laterEdit.changedFields)
    .reduce(subtractFields, edit.changedFields);
  const { date, editedAt, replacedText } = edit;
  return { date, changedFields, editedAt, replacedText };
}
