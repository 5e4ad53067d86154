import type { ChangedFields } from "@twotide/domain";

import type { QueuedLogEdit } from "./queuedEdit";

function combineFields(earlier: ChangedFields, later: ChangedFields): ChangedFields {
  const fields = { ...earlier, ...later };
  if (earlier.symptoms) fields.symptoms = { ...earlier.symptoms, ...later.symptoms };
  if (earlier.gyn) fields.gyn = { ...earlier.gyn, ...later.gyn };
  return fields;
}

/** Returns one edit with the effect of two edits of the same date. */
export function combineLogEdits(earlier: QueuedLogEdit, later: QueuedLogEdit): QueuedLogEdit {
  return {
    ...later,
    changedFields: combineFields(earlier.changedFields, later.changedFields),
    replacedText: { ...later.replacedText, ...earlier.replacedText },
  };
}
