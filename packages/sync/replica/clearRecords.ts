import { DEFAULT_CYCLE_SETTINGS } from "@twotide/domain";

import type { Origin, QueuedEdit } from "../queue/queuedEdit";
import type { LocalData } from "./localData";

function isRecordEdit({ type }: QueuedEdit): boolean {
  return type === "editDayLog" || type === "updateCycleSettings";
}

/** Moves `data` to `recordsEpoch`, keeping only the local records that pass `isAfterDeletion`. */
export function clearRecords(
  data: LocalData,
  recordsEpoch: number,
  isAfterDeletion: (record: Origin) => boolean,
): LocalData {
  return {
    ...data,
    cursor: { ...data.cursor, recordsEpoch, revision: 0 },
    dayLogsByMonth: new Map(),
    cycleSettings: DEFAULT_CYCLE_SETTINGS,
    queuedEdits: data.queuedEdits.filter((edit) => !isRecordEdit(edit) || isAfterDeletion(edit)),
    rejectedEdits: data.rejectedEdits.filter(isAfterDeletion),
    intimateDays: data.intimateDays.filter(isAfterDeletion),
  };
}
