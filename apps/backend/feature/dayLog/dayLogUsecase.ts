import type { DayLogBatchRequest, DayLogsResponse, RecordsEpochResponse } from "@twotide/contracts";
import {
  addDays,
  type DayLog,
  type DayLogEdit,
  DEFAULT_CYCLE_SETTINGS,
  getDateInTimeZone,
  type LocalDate,
} from "@twotide/domain";

import { AppError } from "../../appError";
import type { AppDependencies } from "../../dependencies";
import type { UserRow } from "../account/accountRepository";
import { EMPTY_EDIT_TIMES } from "../tracker/editTimes";
import { rebuildDerivedData } from "../tracker/rebuildDerivedData";
import { assertCurrentEpoch, requireTracker } from "../tracker/trackerRow";
import { updateLoggedFields } from "../tracker/updateLoggedFields";
import { applyEdits } from "./applyEdits";

const PAGE_SIZE = 500;
const ALLOWED_SKEW_DAY_COUNT = 1;

function assertNoFutureDate(edits: DayLogEdit[], today: LocalDate): void {
  const latestDate = addDays(today, ALLOWED_SKEW_DAY_COUNT);
  const futureEdit = edits.find(({ date }) => date > latestDate);
  if (!futureEdit) return;
  throw new AppError(
    "invalid_request",
    `date: expected ${latestDate} or earlier, received ${futureEdit.date}`,
  );
}

/** Applies all of `edits` in order, or none. Returns one merged log per edited date. */
export async function saveDayLogEdits(
  { runTransaction, clock }: AppDependencies,
  user: UserRow,
  { edits, recordsEpoch }: DayLogBatchRequest,
): Promise<DayLog[]> {
  const now = clock.getNow();
  const today = getDateInTimeZone(now, user.timeZone);
  assertNoFutureDate(edits, today);

  return runTransaction(async (repositories) => {
    const tracker = requireTracker(
      await repositories.tracker.reserveRevisions(user.id, edits.length),
    );
    assertCurrentEpoch(tracker, recordsEpoch);

    const dates = edits.map(({ date }) => date);
    const { editedLogs, isHistoryChanged } = applyEdits({
      storedLogs: await repositories.dayLog.listDayLogs(user.id, dates),
      edits,
      firstRevision: tracker.revision - edits.length + 1,
      now,
    });
    await repositories.dayLog.saveDayLogs(user.id, editedLogs);

    const dayLogs = editedLogs.map(({ dayLog }) => dayLog);
    if (isHistoryChanged) await rebuildDerivedData(repositories, tracker, today, dayLogs);
    else await updateLoggedFields(repositories, tracker, today, dayLogs);
    return dayLogs;
  });
}

export async function listChangedDayLogs(
  { repositories, clock }: AppDependencies,
  user: UserRow,
  sinceRevision: number,
): Promise<DayLogsResponse> {
  // The tracker is read first: a write between the two queries is then sent twice, never skipped.
  const tracker = requireTracker(await repositories.tracker.findTracker(user.id));
  const rows = await repositories.dayLog.listChangedDayLogs(user.id, sinceRevision, PAGE_SIZE + 1);
  const firstRowOfNextPage = rows[PAGE_SIZE];
  return {
    dayLogs: rows.slice(0, PAGE_SIZE).map(({ dayLog }) => dayLog),
    revision: firstRowOfNextPage ? firstRowOfNextPage.revision - 1 : tracker.revision,
    hasMore: firstRowOfNextPage !== undefined,
    recordsEpoch: tracker.recordsEpoch,
    recordsDeletedAt: tracker.recordsDeletedAt?.toISOString() ?? null,
    serverTime: clock.getNow().toISOString(),
  };
}

/** Cycle settings hold period dates and lengths, so they are reset too. Sharing settings stay. */
export async function deleteRecords(
  { runTransaction, clock }: AppDependencies,
  user: UserRow,
): Promise<RecordsEpochResponse> {
  return runTransaction(async (repositories) => {
    const tracker = requireTracker(await repositories.tracker.lockTracker(user.id));
    const now = clock.getNow();
    const { isFertileWindowHidden } = tracker.cycleSettings;
    const changes = {
      recordsEpoch: tracker.recordsEpoch + 1,
      recordsDeletedAt: now,
      cycleSettings: { ...DEFAULT_CYCLE_SETTINGS, isFertileWindowHidden },
      cycleSettingsEditTimes: EMPTY_EDIT_TIMES,
    };
    await repositories.dayLog.deleteDayLogs(user.id);
    await repositories.tracker.updateTracker(user.id, changes);
    await rebuildDerivedData(
      repositories,
      { ...tracker, ...changes },
      getDateInTimeZone(now, user.timeZone),
    );
    return { recordsEpoch: changes.recordsEpoch, recordsDeletedAt: now.toISOString() };
  });
}
