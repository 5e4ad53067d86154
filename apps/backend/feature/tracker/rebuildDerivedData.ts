import { isDeepStrictEqual } from "node:util";

import {
  addDays,
  analyzeCycles,
  buildSharedDay,
  createEmptyDayLog,
  type DayLog,
  isHistoryWindowSufficient,
  type LocalDate,
  MIN_DATE,
  type PatternAlert,
  type SharedDay,
} from "@twotide/domain";

import type { Repositories } from "../../infra/database/repositories";
import type { TrackerRow } from "./trackerRepository";

/** Seven cycles of a typical length, then seven of the longest valid length. */
const HISTORY_WINDOW_DAY_COUNTS = [240, 480];

/** Loads the shortest window that gives the same derived data as the whole history. */
async function loadHistory(
  repositories: Repositories,
  { id, cycleSettings }: TrackerRow,
  today: LocalDate,
): Promise<DayLog[]> {
  async function loadWindow(windowStart: LocalDate): Promise<DayLog[]> {
    const entries = await repositories.dayLog.listHistory(id, windowStart);
    return entries.map((entry) => Object.assign(createEmptyDayLog(entry.date), entry));
  }

  for (const dayCount of HISTORY_WINDOW_DAY_COUNTS) {
    const windowStart = addDays(today, -dayCount);
    const dayLogs = await loadWindow(windowStart);
    if (isHistoryWindowSufficient({ dayLogs, windowStart, cycleSettings, today })) return dayLogs;
  }
  return loadWindow(MIN_DATE);
}

async function storePatternAlerts(
  repositories: Repositories,
  trackerId: string,
  alerts: PatternAlert[],
): Promise<void> {
  const rows = alerts.map(({ symptomId, severity, cycleDay, cyclesMatched, expectedDate }) => ({
    trackerId,
    symptomId,
    severity,
    cycleDay,
    cyclesMatched,
    expectedDate,
  }));
  const storedRows = await repositories.patternAlert.listAlerts(trackerId);
  const isUnchanged =
    rows.length === storedRows.length &&
    rows.every((row) => storedRows.some((storedRow) => isDeepStrictEqual(row, storedRow)));
  if (!isUnchanged) await repositories.patternAlert.replaceAlerts(trackerId, rows);
}

/**
 * Stores the pattern alerts and, for a linked tracker, the SharedDay of `today`, which it returns.
 * The transaction must hold the tracker's lock, and `tracker` must include its changes.
 * `savedDayLogs` are logs that it has just written; today's among them saves a query.
 */
export async function rebuildDerivedData(
  repositories: Repositories,
  tracker: TrackerRow,
  today: LocalDate,
  savedDayLogs: DayLog[] = [],
): Promise<SharedDay | null> {
  const { id: trackerId, cycleSettings, sharingSettings, linkedAt } = tracker;
  const history = await loadHistory(repositories, tracker, today);
  const { patternAlerts } = analyzeCycles({ dayLogs: history, cycleSettings, today });
  await storePatternAlerts(repositories, trackerId, patternAlerts);
  if (linkedAt === null) return null;

  const todayLog =
    savedDayLogs.find(({ date }) => date === today) ??
    (await repositories.dayLog.findDayLog(trackerId, today))?.dayLog ??
    createEmptyDayLog(today);
  const dayLogs = [...history.filter(({ date }) => date < today), todayLog];
  const fields = buildSharedDay({ dayLogs, cycleSettings, sharingSettings, linkedAt, today });
  await repositories.sharedDay.saveSharedDay({ trackerId, date: today, fields });
  return fields;
}
