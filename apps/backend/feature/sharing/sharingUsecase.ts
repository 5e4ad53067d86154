import type { PutSharingRequest, SharedTodayResponse } from "@twotide/contracts";
import { getDateInTimeZone, type SharingSettings } from "@twotide/domain";

import type { AppDependencies } from "../../dependencies";
import type { UserRow } from "../account/accountRepository";
import { requireEntitledLink, runLinkTransaction } from "../link/linkAccess";
import { rebuildDerivedData } from "../tracker/rebuildDerivedData";
import { requireTracker } from "../tracker/trackerRow";

export async function getSharingSettings(
  { repositories }: AppDependencies,
  user: UserRow,
): Promise<SharingSettings> {
  return requireTracker(await repositories.tracker.findTracker(user.id)).sharingSettings;
}

export async function updateSharingSettings(
  { runTransaction, clock }: AppDependencies,
  user: UserRow,
  { hideDate, timeZone, unhideDate, ...switches }: PutSharingRequest,
): Promise<SharingSettings> {
  const now = clock.getNow();
  // The zone of the tap replaces a stale one, so the day that the tracker hid is the day served.
  // A hide that arrives after its day has ended says nothing about where the tracker is now.
  const isHideCurrent = hideDate && timeZone && hideDate >= getDateInTimeZone(now, timeZone);
  const today = getDateInTimeZone(now, isHideCurrent ? timeZone : user.timeZone);

  return runTransaction(async (repositories) => {
    if (isHideCurrent) await repositories.account.updateUser(user.id, { timeZone });
    const tracker = requireTracker(await repositories.tracker.lockTracker(user.id));

    const hiddenDates = new Set(tracker.sharingSettings.hiddenDates);
    if (unhideDate) hiddenDates.delete(unhideDate);
    if (hideDate) hiddenDates.add(hideDate);
    const sharingSettings = {
      ...tracker.sharingSettings,
      ...switches,
      hiddenDates: [...hiddenDates].sort(),
    };

    await repositories.tracker.updateTracker(user.id, { sharingSettings });
    await rebuildDerivedData(repositories, { ...tracker, sharingSettings }, today);
    return sharingSettings;
  });
}

/** Gives both roles the same response. The first read of a day builds that day's SharedDay. */
export async function getSharedToday(
  dependencies: AppDependencies,
  user: UserRow,
): Promise<SharedTodayResponse> {
  const { sharedDay, tracker } = await requireEntitledLink(dependencies, user);
  const today = getDateInTimeZone(dependencies.clock.getNow(), tracker.timeZone);
  if (sharedDay?.date === today) return { date: today, sharedDay: sharedDay.fields };
  return buildSharedToday(dependencies, user);
}

async function buildSharedToday(
  dependencies: AppDependencies,
  user: UserRow,
): Promise<SharedTodayResponse> {
  return runLinkTransaction(dependencies, user, async (repositories, { link, tracker }) => {
    const today = getDateInTimeZone(dependencies.clock.getNow(), link.tracker.timeZone);
    return { date: today, sharedDay: await rebuildDerivedData(repositories, tracker, today) };
  });
}
