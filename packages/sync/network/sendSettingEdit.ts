import type { LocalDate, SharingSettings } from "@twotide/domain";

import { isRestriction, type QueuedSettingEdit } from "../queue/queuedEdit";
import { removeAnniversary, upsertAnniversary } from "../replica/anniversaryList";
import type { LocalData } from "../replica/localData";
import { isRejectionError } from "./apiErrors";
import type { SyncContext } from "./syncContext";

async function requestHide(
  { api, replica }: SyncContext,
  hideDate: LocalDate,
  timeZone: string,
): Promise<SharingSettings> {
  try {
    return await api.putSharing({ hideDate, timeZone });
  } catch (error) {
    if (!isRejectionError(error)) throw error;
    // A `timeZone` that the server does not know would otherwise block the queue forever.
    return api.putSharing({ hideDate, timeZone: replica.getData().account.user.timeZone });
  }
}

/** Returns the part of the snapshot that the server confirmed. */
async function requestChange(
  context: SyncContext,
  edit: QueuedSettingEdit,
): Promise<Partial<LocalData>> {
  const { api, replica } = context;
  const { account, anniversaries, cursor } = replica.getData();
  switch (edit.type) {
    case "disableSharing":
      return { sharingSettings: await api.putSharing({ [edit.category]: false }) };
    case "hideDate":
      return { sharingSettings: await requestHide(context, edit.date, edit.timeZone) };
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
