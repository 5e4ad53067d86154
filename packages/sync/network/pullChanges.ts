import type { DayLogsResponse } from "@twotide/contracts";

import { clearRecords } from "../replica/clearRecords";
import { upsertDayLogs } from "../replica/dayLogsByMonth";
import type { LocalData } from "../replica/localData";
import type { SyncContext } from "./syncContext";

/** Drops what was recorded before the deletion that `page` reports. */
function adoptEpoch(data: LocalData, page: DayLogsResponse): LocalData {
  const deletedAtMs = page.recordsDeletedAt === null ? 0 : Date.parse(page.recordsDeletedAt);
  return clearRecords(
    data,
    page.recordsEpoch,
    ({ recordsEpoch, createdAtMs }) =>
      recordsEpoch >= page.recordsEpoch || createdAtMs + data.cursor.clockOffsetMs > deletedAtMs,
  );
}

function applyPage(data: LocalData, page: DayLogsResponse): LocalData {
  return {
    ...data,
    cursor: { ...data.cursor, revision: page.revision },
    dayLogsByMonth: upsertDayLogs(data.dayLogsByMonth, page.dayLogs),
  };
}

/**
 * The server read its clock between request and response, which bounds the clock offset. The
 * previous offset stands while it is within those bounds, so latency alone never changes it.
 */
async function fetchPage({
  api,
  clock,
  replica,
}: SyncContext): Promise<{ page: DayLogsResponse; clockOffsetMs: number }> {
  const { revision, clockOffsetMs } = replica.getData().cursor;
  const requestedAtMs = clock.getNow().getTime();
  const page = await api.getDayLogs(revision);
  const serverTimeMs = Date.parse(page.serverTime);
  const minOffsetMs = serverTimeMs - clock.getNow().getTime();
  const maxOffsetMs = serverTimeMs - requestedAtMs;
  return { page, clockOffsetMs: Math.min(Math.max(clockOffsetMs, minOffsetMs), maxOffsetMs) };
}

export async function pullDayLogPage(context: SyncContext): Promise<{ hasMore: boolean }> {
  const { replica } = context;
  const { page, clockOffsetMs } = await fetchPage(context);
  const data = { ...replica.getData(), cursor: { ...replica.getData().cursor, clockOffsetMs } };
  const isNewEpoch = page.recordsEpoch !== data.cursor.recordsEpoch;
  await replica.updateData(isNewEpoch ? adoptEpoch(data, page) : applyPage(data, page));
  return { hasMore: isNewEpoch || page.hasMore };
}

async function fetchTrackerSettings({ api }: SyncContext): Promise<Partial<LocalData>> {
  const [cycleSettings, sharingSettings, { anniversaries }] = await Promise.all([
    api.getCycleSettings(),
    api.getSharing(),
    api.getAnniversaries(),
  ]);
  return { cycleSettings, sharingSettings, anniversaries };
}

/** Pulls everything except logs, as the last step of a sync. */
export async function pullSettings(context: SyncContext): Promise<void> {
  const { api, replica } = context;
  const isTracker = replica.getData().account.user.role === "tracker";
  const [account, trackerSettings] = await Promise.all([
    api.getAccount(),
    isTracker ? fetchTrackerSettings(context) : {},
  ]);
  const cursor = { ...replica.getData().cursor, hasCompletedPull: true };
  await replica.updateData({ ...trackerSettings, account, cursor });
}
