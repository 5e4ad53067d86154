import type { Link } from "@twotide/contracts";
import { getDateInTimeZone, HOUR_MS } from "@twotide/domain";

import { AppError, createSessionEndedError } from "../../appError";
import type { AppDependencies } from "../../dependencies";
import type { Repositories } from "../../infra/database/repositories";
import { limitFailures, type RateLimit } from "../rateLimit/rateLimitUsecase";
import { rebuildDerivedData } from "../tracker/rebuildDerivedData";
import { lockActiveLink } from "./linkAccess";
import type { ActiveLink } from "./linkRepository";

const JOIN_FAILURE_LIMIT: RateLimit = { name: "linkCodeFailures", maxCount: 5, windowMs: HOUR_MS };

function createInvalidCodeError(): AppError {
  return new AppError("invalid_code", "code: invalid, used or expired");
}

export function toLinkResponse({
  id,
  linkedAt,
  tracker,
  partner,
}: Pick<ActiveLink, "id" | "linkedAt" | "tracker" | "partner">): Link {
  return {
    id,
    status: "active",
    linkedAt,
    trackerName: tracker.displayName,
    partnerName: partner.displayName,
  };
}

async function activateLink(
  repositories: Repositories,
  partnerId: string,
  code: string,
  now: Date,
): Promise<Link> {
  const partner = await repositories.account.lockUser(partnerId);
  if (!partner) throw createSessionEndedError();
  if (await repositories.link.findActiveLink(partnerId)) {
    throw new AppError("already_linked", "The partner has an active link");
  }

  const link = await repositories.link.findLinkByCode(code);
  if (!link || link.codeExpiresAt <= now) throw createInvalidCodeError();
  const tracker = await repositories.tracker.lockTracker(link.trackerId);
  const trackerUser = await repositories.account.findUser(link.trackerId);
  // The code can be used or replaced while this transaction waits for the lock.
  const isStillPending = (await repositories.link.findLinkByCode(code))?.id === link.id;
  if (!tracker || !trackerUser || !isStillPending) throw createInvalidCodeError();

  const linkedAt = getDateInTimeZone(now, trackerUser.timeZone);
  await repositories.link.updateLink(link.id, {
    status: "active",
    partnerId,
    code: null,
    linkedAt,
  });
  await repositories.tracker.updateTracker(tracker.id, { linkedAt });
  await rebuildDerivedData(repositories, { ...tracker, linkedAt }, linkedAt);
  return toLinkResponse({ id: link.id, linkedAt, tracker: trackerUser, partner });
}

export async function joinLink(
  dependencies: AppDependencies,
  partnerId: string,
  code: string,
): Promise<Link> {
  const { runTransaction, clock } = dependencies;
  return limitFailures(dependencies, JOIN_FAILURE_LIMIT, partnerId, () =>
    runTransaction((repositories) => activateLink(repositories, partnerId, code, clock.getNow())),
  );
}

/** Must run in a transaction. Does nothing when the user has no link, so a retry is harmless. */
export async function endActiveLink(repositories: Repositories, userId: string): Promise<void> {
  const lockedLink = await lockActiveLink(repositories, userId);
  if (!lockedLink) return;

  const { link, tracker } = lockedLink;
  await repositories.link.updateLink(link.id, { status: "unlinked" });
  await repositories.tracker.updateTracker(tracker.id, {
    linkedAt: null,
    sharingSettings: { ...tracker.sharingSettings, gynecology: false, notes: false },
  });
  await repositories.sharedDay.deleteSharedDay(tracker.id);
  await repositories.message.deleteMessages(link.id);
  await repositories.coaching.deleteRecords(link.id);
}
