import { DEFAULT_CYCLE_SETTINGS, DEFAULT_SHARING_SETTINGS } from "@twotide/domain";

import { AppError, createSessionEndedError } from "../../appError";
import { EMPTY_EDIT_TIMES } from "./editTimes";
import type { TrackerRow } from "./trackerRepository";

export function createTrackerRow(id: string): TrackerRow {
  return {
    id,
    revision: 0,
    recordsEpoch: 0,
    recordsDeletedAt: null,
    cycleSettings: DEFAULT_CYCLE_SETTINGS,
    cycleSettingsEditTimes: EMPTY_EDIT_TIMES,
    sharingSettings: DEFAULT_SHARING_SETTINGS,
    linkedAt: null,
  };
}

/** An authenticated tracker's row is missing only if the account was deleted during the request. */
export function requireTracker(tracker: TrackerRow | undefined): TrackerRow {
  if (!tracker) throw createSessionEndedError();
  return tracker;
}

/** Refuses an edit from a device that has not yet seen the latest deletion of records. */
export function assertCurrentEpoch(tracker: TrackerRow, editEpoch: number): void {
  const { recordsEpoch, recordsDeletedAt } = tracker;
  if (editEpoch >= recordsEpoch) return;
  throw new AppError(
    "records_deleted",
    `recordsEpoch: expected ${recordsEpoch}, received ${editEpoch}`,
    {
      details: { recordsEpoch, recordsDeletedAt: recordsDeletedAt?.toISOString() },
    },
  );
}
