import { combineLogEdits } from "../queue/combineLogEdits";
import { omitSupersededFields } from "../queue/omitSupersededFields";
import { isLogEdit, type QueuedLogEdit } from "../queue/queuedEdit";
import { upsertDayLogs } from "../replica/dayLogsByMonth";
import { isRejectionError } from "./apiErrors";
import type { SyncContext } from "./syncContext";

/** A date has one rejected edit, so that a retry cannot restore a draft or a corrected tap. */
function moveToRejectedEdits({ replica, queue }: SyncContext, edit: QueuedLogEdit): Promise<void> {
  const { rejectedEdits } = replica.getData();
  const earlierEdits = rejectedEdits.filter(({ date }) => date === edit.date);
  const otherEdits = rejectedEdits.filter(({ date }) => date !== edit.date);
  const combinedEdit = [...earlierEdits, edit].reduce(combineLogEdits);
  return queue.removeEdits([edit], { rejectedEdits: [...otherEdits, combinedEdit] });
}

/**
 * Returns `needsSplit` when the server rejected a `batch` of several edits, which all stay queued.
 * A single rejected edit moves to the rejected list.
 */
export async function sendLogBatch(
  context: SyncContext,
  batch: QueuedLogEdit[],
): Promise<{ needsSplit: boolean }> {
  const { api, replica, queue } = context;
  const { queuedEdits, dayLogsByMonth, cursor } = replica.getData();
  const deferredEdits = queuedEdits
    .filter(isLogEdit)
    .filter(({ firstDeferredId }) => firstDeferredId !== undefined);
  try {
    const { dayLogs } = await api.putDayLogBatch({
      edits: batch.map((edit) => omitSupersededFields(edit, deferredEdits)),
      recordsEpoch: cursor.recordsEpoch,
    });
    await queue.removeEdits(batch, { dayLogsByMonth: upsertDayLogs(dayLogsByMonth, dayLogs) });
  } catch (error) {
    if (!isRejectionError(error)) throw error;
    if (batch.length > 1) return { needsSplit: true };
    if (batch[0]) await moveToRejectedEdits(context, batch[0]);
  }
  return { needsSplit: false };
}
