import { type ApiClient, hasErrorCode } from "@twotide/contracts";

import { isNoteEdit, type QueuedEdit, type QueuedNoteEdit } from "../queue/queuedEdit";
import { isRejectionError } from "./apiErrors";
import type { SyncContext } from "./syncContext";

/** A save is an upsert, so its text survives a deletion of the note on another device. */
async function requestNoteChange(api: ApiClient, edit: QueuedNoteEdit): Promise<void> {
  if (edit.type === "deletePartnerNote") return api.deletePartnerNote(edit.noteId);

  const note = { id: edit.noteId, ...edit.fields };
  try {
    await api.updatePartnerNote(note);
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
    await api.createPartnerNote(note);
  }
}

function setOverLimit(
  { replica }: SyncContext,
  isOverLimit: boolean,
  isAffected: (edit: QueuedEdit) => boolean,
): Promise<void> {
  const { queuedEdits } = replica.getData();
  return replica.updateData({
    queuedEdits: queuedEdits.map((edit) => (isAffected(edit) ? { ...edit, isOverLimit } : edit)),
  });
}

/** Removes `settledEdit` with the over-limit saves of the same note, which it supersedes. */
function removeSettledEdit(
  { replica, queue }: SyncContext,
  settledEdit: QueuedNoteEdit,
): Promise<void> {
  const noteEdits = replica.getData().queuedEdits.filter(isNoteEdit);
  return queue.removeEdits(
    noteEdits.filter(({ id, noteId }) => noteId === settledEdit.noteId && id <= settledEdit.id),
  );
}

/** A save past the note limit stays queued, and is sent again after the next deletion. */
export async function sendNoteEdit(context: SyncContext, edit: QueuedNoteEdit): Promise<void> {
  try {
    await requestNoteChange(context.api, edit);
  } catch (error) {
    if (hasErrorCode(error, "limit_reached")) {
      return setOverLimit(context, true, ({ id }) => id === edit.id);
    }
    if (!isRejectionError(error)) throw error;
  }
  await removeSettledEdit(context, edit);
  if (edit.type === "deletePartnerNote") await setOverLimit(context, false, isNoteEdit);
}
