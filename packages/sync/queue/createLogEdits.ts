import type { ChangedFields, Clock, DayLog, DayLogChange, DayLogEdit } from "@twotide/domain";

import { applyLogEdit, getDayLog } from "../replica/dayLogsByMonth";
import type { LocalData } from "../replica/localData";
import { isLogEdit, type NewLogEdit } from "./queuedEdit";

/** Returns the estimated server time, or 1 ms after `previousEditedAt` if that is later. */
export function createEditedAt(
  { cursor }: LocalData,
  clock: Clock,
  previousEditedAt: string | null,
): string {
  const serverTimeMs = clock.getNow().getTime() + cursor.clockOffsetMs;
  const earliestTimeMs = previousEditedAt === null ? 0 : Date.parse(previousEditedAt) + 1;
  return new Date(Math.max(serverTimeMs, earliestTimeMs)).toISOString();
}

/**
 * Only the final text of a deferral is sent, so it replaces what the first of `deferredEdits`
 * replaced, not the draft in `dayLog`.
 */
function getReplacedText(
  changedFields: ChangedFields,
  dayLog: DayLog,
  deferredEdits: NewLogEdit[],
): DayLogEdit["replacedText"] {
  const hasNotes = changedFields.notes !== undefined;
  const hasGynNotes = changedFields.gyn?.notes !== undefined;
  if (!hasNotes && !hasGynNotes) return undefined;

  const texts = { notes: dayLog.notes, gynNotes: dayLog.gyn.notes };
  for (const { date, replacedText } of deferredEdits) {
    if (date === dayLog.date) Object.assign(texts, replacedText);
  }
  return {
    ...(hasNotes && { notes: texts.notes }),
    ...(hasGynNotes && { gynNotes: texts.gynNotes }),
  };
}

/** Adds `editedAt` and `replacedText` to each of `changes`. */
export function createLogEdits(
  changes: DayLogChange[],
  { data, clock, firstDeferredId }: { data: LocalData; clock: Clock; firstDeferredId?: number },
): NewLogEdit[] {
  const isDeferred = firstDeferredId !== undefined;
  const logEdits = data.queuedEdits.filter(isLogEdit);
  const deferredEdits: NewLogEdit[] = logEdits.filter(
    ({ id }) => isDeferred && id >= firstDeferredId,
  );
  const dayLogsByMonth = new Map(data.dayLogsByMonth);
  for (const edit of logEdits) applyLogEdit(dayLogsByMonth, edit);

  return changes.map(({ date, changedFields }) => {
    const dayLog = getDayLog(dayLogsByMonth, date);
    const edit: NewLogEdit = {
      type: "editDayLog",
      date,
      changedFields,
      editedAt: createEditedAt(data, clock, dayLog.updatedAt),
      replacedText: getReplacedText(changedFields, dayLog, deferredEdits),
      firstDeferredId,
    };
    applyLogEdit(dayLogsByMonth, edit);
    if (isDeferred) deferredEdits.push(edit);
    return edit;
  });
}
