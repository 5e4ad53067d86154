import { isRestriction, type QueuedSettingEdit } from "../queue/queuedEdit";
import { removeAnniversary, upsertAnniversary } from "../replica/anniversaryList";
import type { LocalData } from "../replica/localData";
import { isRejectionError } from "./apiErrors";
import type { SyncContext } from "./syncContext";

/** Returns the part of the snapshot that the server confirmed. */
async function requestChange(
  { api, replica }: SyncContext,
  edit: QueuedSettingEdit,
): Promise<Partial<LocalData>> {
  const { account, anniversaries, cursor } = replica.getData();
  switch (edit.type) {
    case "disableSharing":
      return { sharingSettings: await api.putSharing({ [edit.category]: false }) };
    case "hideDate":
      return {
        sharingSettings: await api.putSharing({ hideDate: edit.date, timeZone: edit.timeZone }),
      };
    case "updateCycleSettings":
      return {
        cycleSettings: await api.putCycleSettings({
          ...edit.changes,
          editedAt: edit.editedAt,
          recordsEpoch: cursor.recordsEpoch,
        }),
      };
    case "updateProfile":
      return { account: { ...account, user: await api.updateProfile(edit.changes) } };
    case "saveAnniversary":
      return {
        anniversaries: upsertAnniversary(anniversaries, await api.putAnniversary(edit.anniversary)),
      };
    case "deleteAnniversary":
      await api.deleteAnniversary(edit.anniversaryId);
      return { anniversaries: removeAnniversary(anniversaries, edit.anniversaryId) };
  }
}

/** A rejected setting reverts. A rejected restriction stays queued, so that logs keep waiting. */
export async function sendSettingEdit(
  context: SyncContext,
  edit: QueuedSettingEdit,
): Promise<void> {
  try {
    await context.queue.removeEdits([edit], await requestChange(context, edit));
  } catch (error) {
    if (!isRejectionError(error) || isRestriction(edit)) throw error;
    await context.queue.removeEdits([edit]);
  }
}
