import { isDeepStrictEqual } from "node:util";

import { buildSharedDay, type DayLog, type LocalDate, type SharedDay } from "@twotide/domain";

import type { Repositories } from "../../infra/database/repositories";
import { loadHistory } from "./loadHistory";
import type { TrackerRow } from "./trackerRepository";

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

  const patternAlerts = history.patternAlerts.map(({ records, ...alert }) => alert);
  if (!isDeepStrictEqual(patternAlerts, tracker.patternAlerts)) {
    await repositories.tracker.updateTracker(trackerId, { patternAlerts });
  }
  if (linkedAt === null) return null;

  const todayLog =
    savedDayLogs.find(({ date }) => date === today) ??
    (await repositories.dayLog.listDayLogs(trackerId, [today]))[0]?.dayLog;
  const dayLogs = history.dayLogs.filter(({ date }) => date < today).concat(todayLog ?? []);
  const fields = buildSharedDay({ dayLogs, cycleSettings, sharingSettings, linkedAt, today });
  await repositories.sharedDay.saveSharedDay({ trackerId, date: today, fields });
  return fields;
}
