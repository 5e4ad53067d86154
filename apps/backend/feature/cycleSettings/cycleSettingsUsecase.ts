import type { PutCycleSettingsRequest } from "@twotide/contracts";
import { type CycleSettings, getDateInTimeZone } from "@twotide/domain";

import type { AppDependencies } from "../../dependencies";
import type { UserRow } from "../account/accountRepository";
import { getNextEditTime, resolveEditTime } from "../tracker/editTimes";
import { rebuildDerivedData } from "../tracker/rebuildDerivedData";
import type { TrackerRow } from "../tracker/trackerRepository";
import { assertCurrentEpoch, requireTracker } from "../tracker/trackerRow";

type VersionedSettings = Pick<TrackerRow, "cycleSettings" | "cycleSettingsEditTimes">;

/** The latest edit wins per field. */
function mergeSettings(
  stored: VersionedSettings,
  changedSettings: Partial<CycleSettings>,
  claimedAt: string,
  now: Date,
): VersionedSettings {
  const { editedAt, adjustments } = resolveEditTime(stored.cycleSettingsEditTimes, claimedAt, now);
  const cycleSettings = { ...stored.cycleSettings };
  const fields = { ...stored.cycleSettingsEditTimes.fields };
  for (const [field, value] of Object.entries(changedSettings)) {
    if (editedAt < (fields[field] ?? "")) continue;
    Object.assign(cycleSettings, { [field]: value });
    fields[field] = editedAt;
  }
  return { cycleSettings, cycleSettingsEditTimes: { fields, adjustments } };
}

export async function getCycleSettings(
  { repositories }: AppDependencies,
  user: UserRow,
): Promise<CycleSettings> {
  return requireTracker(await repositories.tracker.findTracker(user.id)).cycleSettings;
}

export async function updateCycleSettings(
  { runTransaction, clock }: AppDependencies,
  user: UserRow,
  { editedAt, recordsEpoch, ...changedSettings }: PutCycleSettingsRequest,
): Promise<CycleSettings> {
  return runTransaction(async (repositories) => {
    const tracker = requireTracker(await repositories.tracker.lockTracker(user.id));
    if (recordsEpoch !== undefined) assertCurrentEpoch(tracker, recordsEpoch);

    const now = clock.getNow();
    const claimedAt = editedAt ?? getNextEditTime(tracker.cycleSettingsEditTimes.fields, now);
    const changes = mergeSettings(tracker, changedSettings, claimedAt, now);
    await repositories.tracker.updateTracker(user.id, changes);
    await rebuildDerivedData(
      repositories,
      { ...tracker, ...changes },
      getDateInTimeZone(now, user.timeZone),
    );
    return changes.cycleSettings;
  });
}
