import { type Clock, type DayLogChange, getDateInTimeZone } from "@twotide/domain";

import type { SyncContext } from "../network/syncContext";
import { createOrigin } from "../queue/createEditQueue";
import { createEditedAt, createLogEdits } from "../queue/createLogEdits";
import type { NewEdit, NewLogEdit, QueuedLogEdit } from "../queue/queuedEdit";
import { intimateDaySchema, type LocalData } from "../replica/localData";
import type { LocalActions } from "../syncStore";

/** With this clock, `editedAt` is the earliest value that follows the edits seen for the day. */
const UNIX_EPOCH_CLOCK: Clock = { getNow: () => new Date(0) };

export function createLocalActions(
  { clock, replica, queue }: SyncContext,
  syncChanges: () => Promise<void>,
): LocalActions {
  let settingsEditedAt: string | null = null;

  async function submitEdits(edits: NewEdit[], otherChanges?: Partial<LocalData>): Promise<void> {
    const storageWrite = queue.addEdits(edits, otherChanges);
    void syncChanges();
    await storageWrite;
  }

  function prepareLogEdits(changes: DayLogChange[]): NewLogEdit[] {
    const firstDeferredId = queue.getFirstDeferredId();
    return createLogEdits(changes, { data: replica.getData(), clock, firstDeferredId });
  }

  function omitRejectedEdit(id: string): QueuedLogEdit[] {
    return replica.getData().rejectedEdits.filter((edit) => edit.id !== Number(id));
  }

  return {
    editDayLogs: async (changes) => {
      const edits = prepareLogEdits(changes);
      const isDeferred = queue.getFirstDeferredId() !== undefined;
      await (isDeferred ? queue.addEdits(edits) : submitEdits(edits));
    },
    importDayLogs: async (changes) =>
      submitEdits(createLogEdits(changes, { data: replica.getData(), clock: UNIX_EPOCH_CLOCK })),
    updateCycleSettings: (changes) => {
      settingsEditedAt = createEditedAt(replica.getData(), clock, settingsEditedAt);
      return submitEdits([{ type: "updateCycleSettings", changes, editedAt: settingsEditedAt }]);
    },
    saveAnniversary: (anniversary) => submitEdits([{ type: "saveAnniversary", anniversary }]),
    deleteAnniversary: (id) => submitEdits([{ type: "deleteAnniversary", anniversaryId: id }]),
    savePartnerNote: ({ id, ...fields }) =>
      submitEdits([{ type: "savePartnerNote", noteId: id, fields }]),
    deletePartnerNote: (id) => submitEdits([{ type: "deletePartnerNote", noteId: id }]),
    updateProfile: (changes) => submitEdits([{ type: "updateProfile", changes }]),
    disableSharing: (category) => submitEdits([{ type: "disableSharing", category }]),
    hideToday: () => {
      const timeZone = clock.getTimeZone();
      const date = getDateInTimeZone(clock.getNow(), timeZone);
      return submitEdits([{ type: "hideDate", date, timeZone }]);
    },
    setIntimateDay: async (date, isIntimate) => {
      const data = replica.getData();
      const otherDays = data.intimateDays.filter((day) => day.date !== date);
      const day = intimateDaySchema.parse({ ...createOrigin(data, clock), date });
      await replica.updateData({ intimateDays: isIntimate ? [...otherDays, day] : otherDays });
    },
    retryRejectedEdit: async (id) => {
      const rejectedEdit = replica.getData().rejectedEdits.find((edit) => edit.id === Number(id));
      if (!rejectedEdit) return;
      // With the original `replacedText`, a note written since then is kept as a conflict.
      const { replacedText } = rejectedEdit;
      const edits = prepareLogEdits([rejectedEdit]).map((edit) => ({ ...edit, replacedText }));
      await submitEdits(edits, { rejectedEdits: omitRejectedEdit(id) });
    },
    discardRejectedEdit: (id) => replica.updateData({ rejectedEdits: omitRejectedEdit(id) }),
  };
}
