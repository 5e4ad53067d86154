import { isDeepStrictEqual } from "node:util";

import {
  buildSharedDay,
  type DayLog,
  type LocalDate,
  type PatternAlert,
  type SharedDay,
} from "@twotide/domain";

import type { Repositories } from "../../infra/database/repositories";
import { loadHistory } from "./loadHistory";
import type { TrackerRow } from "./trackerRepository";

async function storePatternAlerts(
  repositories: Repositories,
  trackerId: string,
  alerts: PatternAlert[],
): Promise<void> {
  const rows = alerts.map(({ records, ...alert }) => ({ trackerId, ...alert }));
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
  const history = await loadHistory(repositories.history, tracker, today);
  await storePatternAlerts(repositories, trackerId, history.patternAlerts);
  if (linkedAt === null) return null;

  const todayLog =
    savedDayLogs.find(({ date }) => date === today) ??
    (await repositories.dayLog.listDayLogs(trackerId, [today]))[0]?.dayLog;
  const dayLogs = history.dayLogs.filter(({ date }) => date < today).concat(todayLog ?? []);
  const fields = buildSharedDay({ dayLogs, cycleSettings, sharingSettings, linkedAt, today });
  await repositories.sharedDay.saveSharedDay({ trackerId, date: today, fields });
  return fields;
}
