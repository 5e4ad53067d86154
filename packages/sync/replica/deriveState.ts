import type { LocalDate, SharingCategory } from "@twotide/domain";

import { isLogEdit, isNoteEdit, type QueuedEdit, type QueuedNoteEdit } from "../queue/queuedEdit";
import type { PendingNoteEdit, SyncState } from "../syncStore";
import { compareAnniversaries, removeAnniversary, upsertAnniversary } from "./anniversaryList";
import { applyLogEdit, listDayLogs } from "./dayLogsByMonth";
import type { LocalData } from "./localData";

type DerivedState = Omit<SyncState, "connectionStatus" | "isSyncing" | "hasStorageFailure">;

function sortUniqueDates(dates: LocalDate[]): LocalDate[] {
  return [...new Set(dates)].sort();
}

function summarizeQueue(
  queuedEdits: QueuedEdit[],
): Pick<SyncState, "pendingDates" | "pendingEditCount"> {
  const logEdits = queuedEdits.filter(isLogEdit);
  const pendingDates = sortUniqueDates(logEdits.map(({ date }) => date));
  const otherEditCount = queuedEdits.length - logEdits.length;
  return { pendingDates, pendingEditCount: pendingDates.length + otherEditCount };
}

function toPendingNoteEdit(edit: QueuedNoteEdit): PendingNoteEdit {
  const { id, noteId, isOverLimit = false } = edit;
  return { id, noteId, fields: edit.type === "savePartnerNote" ? edit.fields : null, isOverLimit };
}

/** Applies the queue on top of the snapshot. */
export function deriveState(data: LocalData): DerivedState {
  const dayLogsByMonth = new Map(data.dayLogsByMonth);
  const sharingSettings = { ...data.sharingSettings };
  const pendingRestrictions = new Set<SharingCategory>();
  const pendingHiddenDates: LocalDate[] = [];
  let { cycleSettings, anniversaries } = data;
  let { user } = data.account;

  for (const edit of data.queuedEdits) {
    switch (edit.type) {
      case "editDayLog":
        applyLogEdit(dayLogsByMonth, edit);
        break;
      case "updateCycleSettings":
        cycleSettings = { ...cycleSettings, ...edit.changes };
        break;
      case "updateProfile":
        user = { ...user, ...edit.changes };
        break;
      case "saveAnniversary":
        anniversaries = upsertAnniversary(anniversaries, edit.anniversary);
        break;
      case "deleteAnniversary":
        anniversaries = removeAnniversary(anniversaries, edit.anniversaryId);
        break;
      case "disableSharing":
        sharingSettings[edit.category] = false;
        pendingRestrictions.add(edit.category);
        break;
      case "hideDate":
        sharingSettings.hiddenDates = sortUniqueDates([...sharingSettings.hiddenDates, edit.date]);
        pendingHiddenDates.push(edit.date);
        break;
    }
  }

  return {
    ...data.account,
    ...summarizeQueue(data.queuedEdits),
    user,
    dayLogs: listDayLogs(dayLogsByMonth),
    cycleSettings,
    sharingSettings,
    anniversaries: [...anniversaries].sort(compareAnniversaries),
    intimateDates: data.intimateDays.map(({ date }) => date).sort(),
    hasCompletedPull: data.cursor.hasCompletedPull,
    pendingHiddenDates: sortUniqueDates(pendingHiddenDates),
    pendingRestrictions: [...pendingRestrictions],
    pendingNoteEdits: data.queuedEdits.filter(isNoteEdit).map(toPendingNoteEdit),
    rejectedEdits: data.rejectedEdits.map(({ id, date, changedFields }) => ({
      id: String(id),
      date,
      changedFields,
    })),
  };
}
