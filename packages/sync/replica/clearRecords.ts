import { DEFAULT_CYCLE_SETTINGS } from "@twotide/domain";

import { isLogEdit, type Origin, type QueuedEdit } from "../queue/queuedEdit";
import type { LocalData } from "./localData";

/** Logs and cycle settings are records, except the preference `isFertileWindowHidden`. */
function isRecordEdit(edit: QueuedEdit): boolean {
  if (edit.type !== "updateCycleSettings") return isLogEdit(edit);
  return Object.keys(edit.changes).some((key) => key !== "isFertileWindowHidden");
}

/** Moves `data` to `recordsEpoch`, keeping only the local records that pass `isAfterDeletion`. */
export function clearRecords(
  data: LocalData,
  recordsEpoch: number,
  isAfterDeletion: (record: Origin) => boolean,
): LocalData {
  const { isFertileWindowHidden } = data.cycleSettings;
  return {
    ...data,
    cursor: { ...data.cursor, recordsEpoch, revision: 0 },
    dayLogsByMonth: new Map(),
    cycleSettings: { ...DEFAULT_CYCLE_SETTINGS, isFertileWindowHidden },
    queuedEdits: data.queuedEdits.filter((edit) => !isRecordEdit(edit) || isAfterDeletion(edit)),
    rejectedEdits: data.rejectedEdits.filter(isAfterDeletion),
    intimateDays: data.intimateDays.filter(isAfterDeletion),
  };
}
