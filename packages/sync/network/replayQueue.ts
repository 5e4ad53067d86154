import { hasErrorCode, MAX_BATCH_EDIT_COUNT } from "@twotide/contracts";

import { isLogEdit, isNoteEdit, isRestriction } from "../queue/queuedEdit";
import { selectBatch } from "../queue/selectBatch";
import { isRejectionError } from "./apiErrors";
import { pullDayLogPage } from "./pullChanges";
import { sendLogBatch } from "./sendLogBatch";
import { sendNoteEdit } from "./sendNoteEdit";
import { sendSettingEdit } from "./sendSettingEdit";
import type { SyncContext } from "./syncContext";

function isTimeZoneStale({ replica, clock }: SyncContext): boolean {
  const { role, timeZone } = replica.getData().account.user;
  return role === "tracker" && timeZone !== clock.getTimeZone();
}

async function sendTimeZone({ api, replica, clock }: SyncContext): Promise<void> {
  try {
    const user = await api.updateProfile({ timeZone: clock.getTimeZone() });
    await replica.updateData({ account: { ...replica.getData().account, user } });
  } catch (error) {
    // A zone that the server does not know must not block the logs.
    if (!isRejectionError(error)) throw error;
  }
}

/** Adopts the new epoch after a `records_deleted` error, and rethrows any other `error`. */
async function handleStaleEpoch(context: SyncContext, error: unknown): Promise<void> {
  if (!hasErrorCode(error, "records_deleted")) throw error;
  const staleEpoch = context.replica.getData().cursor.recordsEpoch;
  await pullDayLogPage(context);
  if (context.replica.getData().cursor.recordsEpoch === staleEpoch) throw error;
}

/**
 * Sends restrictions, then the time zone, then the other sendable edits. Each request is chosen
 * anew, so a restriction queued meanwhile goes next. Rejects with the ApiError that stopped it.
 */
export async function replayQueue(context: SyncContext): Promise<void> {
  const { queue, connection } = context;
  let needsTimeZone = isTimeZoneStale(context);
  let maxEditCount = MAX_BATCH_EDIT_COUNT;

  async function sendNextLogBatch(): Promise<void> {
    const batch = selectBatch(queue.listSendableEdits(), maxEditCount);
    const { needsSplit } = await sendLogBatch(context, batch);
    // Halving isolates a rejected edit; doubling returns to full batches after it.
    maxEditCount = needsSplit
      ? Math.ceil(batch.length / 2)
      : Math.min(maxEditCount * 2, MAX_BATCH_EDIT_COUNT);
  }

  async function sendNextRequest(): Promise<void> {
    const [edit] = queue.listSendableEdits();
    if (edit && isRestriction(edit)) return sendSettingEdit(context, edit);
    if (needsTimeZone) {
      needsTimeZone = false;
      return sendTimeZone(context);
    }
    if (!edit) return;
    if (isLogEdit(edit)) return sendNextLogBatch();
    return isNoteEdit(edit) ? sendNoteEdit(context, edit) : sendSettingEdit(context, edit);
  }

  while (needsTimeZone || queue.listSendableEdits().length > 0) {
    await connection.runTask(() =>
      sendNextRequest().catch((error) => handleStaleEpoch(context, error)),
    );
  }
}
