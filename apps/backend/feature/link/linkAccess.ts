import { isEntitled } from "@twotide/domain";

import { AppError } from "../../appError";
import type { AppDependencies } from "../../dependencies";
import type { Repositories } from "../../infra/database/repositories";
import type { UserRow } from "../account/accountRepository";
import { getLinkEntitlement } from "../subscription/entitlement";
import type { TrackerRow } from "../tracker/trackerRepository";
import type { ActiveLink } from "./linkRepository";

type LockedLink = { link: ActiveLink; tracker: TrackerRow };

function createNotLinkedError(): AppError {
  return new AppError("not_linked", "The user has no active link");
}

function assertEntitled(link: ActiveLink, user: UserRow, now: Date): void {
  if (isEntitled(getLinkEntitlement(link, user, now), now)) return;
  throw new AppError("subscription_required", "Neither linked user has a trial or a subscription");
}

/** Locks the tracker of the user's active link, so the link stays active until the commit. */
export async function lockActiveLink(
  repositories: Repositories,
  userId: string,
): Promise<LockedLink | undefined> {
  const linkBeforeLock = await repositories.link.findActiveLink(userId);
  if (!linkBeforeLock) return undefined;
  const tracker = await repositories.tracker.lockTracker(linkBeforeLock.tracker.id);
  // The link can end while this transaction waits for the lock.
  const link = await repositories.link.findActiveLink(userId);
  return tracker && link?.id === linkBeforeLock.id ? { link, tracker } : undefined;
}

/** Guards a read of the couple's data: throws `not_linked` or `subscription_required`. */
export async function requireEntitledLink(
  { repositories, clock }: AppDependencies,
  user: UserRow,
): Promise<ActiveLink> {
  const link = await repositories.link.findActiveLink(user.id);
  if (!link) throw createNotLinkedError();
  assertEntitled(link, user, clock.getNow());
  return link;
}

/** Guards a write in the same way, under the tracker's lock, so no row outlives an unlink. */
export async function runLinkTransaction<Result>(
  { runTransaction, clock }: AppDependencies,
  user: UserRow,
  operation: (repositories: Repositories, lockedLink: LockedLink) => Promise<Result>,
): Promise<Result> {
  return runTransaction(async (repositories) => {
    const lockedLink = await lockActiveLink(repositories, user.id);
    if (!lockedLink) throw createNotLinkedError();
    assertEntitled(lockedLink.link, user, clock.getNow());
    return operation(repositories, lockedLink);
  });
}
