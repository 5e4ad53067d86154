import { buildSharedDay, type DayLog, type LocalDate } from "@twotide/domain";

import type { Repositories } from "../../infra/database/repositories";
import { rebuildDerivedData } from "./rebuildDerivedData";
import type { TrackerRow } from "./trackerRepository";

const HISTORY_DERIVED_FIELDS = ["phase", "isPeriodNear", "periodDay", "patternAlerts"];

/**
 * Gives the same SharedDay as `rebuildDerivedData` without loading the history. Only for edits that
 * changed none of the `HISTORY_FIELDS`.
 */
export async function updateLoggedFields(
  repositories: Repositories,
  tracker: TrackerRow,
  today: LocalDate,
  savedDayLogs: DayLog[],
): Promise<void> {
  const { id: trackerId, cycleSettings, sharingSettings, linkedAt } = tracker;
  if (linkedAt === null) return;

  const stored = await repositories.sharedDay.findSharedDay(trackerId);
  if (stored?.date !== today) {
    await rebuildDerivedData(repositories, tracker, today, savedDayLogs);
    return;
  }
  if (!savedDayLogs.some(({ date }) => date === today)) return;

  const derivedEntries = Object.entries(stored.fields ?? {}).filter(([name]) =>
    HISTORY_DERIVED_FIELDS.includes(name),
  );
  const loggedFields = buildSharedDay({
    dayLogs: savedDayLogs,
    cycleSettings,
    sharingSettings: { ...sharingSettings, cycle: false },
    linkedAt,
    today,
  });
  const fields =
    derivedEntries.length > 0
      ? { ...Object.fromEntries(derivedEntries), ...loggedFields }
      : loggedFields;
  await repositories.sharedDay.saveSharedDay({ trackerId, date: today, fields });
}
