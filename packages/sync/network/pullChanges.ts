import type { DayLogsResponse } from "@twotide/contracts";

import { clearRecords } from "../replica/clearRecords";
import { upsertDayLogs } from "../replica/dayLogsByMonth";
import type { LocalData } from "../replica/localData";
import type { SyncContext } from "./syncContext";

/** A smaller change of the measured offset can be request latency, and is not worth a write. */
const CLOCK_OFFSET_TOLERANCE_MS = 15_000;

/** Drops what was recorded before the deletion that `page` reports. */
function adoptEpoch(data: LocalData, page: DayLogsResponse, clockOffsetMs: number): LocalData {
  const deletedAtMs = page.recordsDeletedAt === null ? 0 : Date.parse(page.recordsDeletedAt);
  return clearRecords(
    data,
    page.recordsEpoch,
    ({ recordsEpoch, createdAtMs }) =>
      recordsEpoch >= page.recordsEpoch || createdAtMs + clockOffsetMs > deletedAtMs,
  );
}

function applyPage(data: LocalData, page: DayLogsResponse, clockOffsetMs: number): LocalData {
  const cursor = { ...data.cursor, revision: page.revision };
  if (Math.abs(clockOffsetMs - cursor.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
    cursor.clockOffsetMs = clockOffsetMs;
  }
  return { ...data, cursor, dayLogsByMonth: upsertDayLogs(data.dayLogsByMonth, page.dayLogs) };
}

export async function pullDayLogPage(context: SyncContext): Promise<{ hasMore: boolean }> {
  const { api, clock, replica } = context;
  const requestedAtMs = clock.getNow().getTime();
  const page: DayLogsResponse & { serverTime?: string } = await api.getDayLogs(
    replica.getData().cursor.revision,
  );
  const clockOffsetMs = page.serverTime ? Date.parse(page.serverTime) - requestedAtMs : 0;

  const data = replica.getData();
  if (page.recordsEpoch !== data.cursor.recordsEpoch) {
    await replica.updateData(adoptEpoch(data, page, clockOffsetMs));
    return { hasMore: true };
  }
  await replica.updateData(applyPage(data, page, clockOffsetMs));
  return { hasMore: page.hasMore };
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
