import { type Entitlement, resolveEntitlement, type Subscription } from "@twotide/domain";

import type { AppDependencies } from "../../dependencies";
import type { UserRow } from "../account/accountRepository";
import type { ActiveLink } from "../link/linkRepository";
import type { SubscriptionTerm } from "./subscriptionRepository";

function toSubscription(row: SubscriptionTerm | null | undefined): Subscription | null {
  if (!row) return null;
  return { plan: row.plan, status: row.status, expiresAt: row.expiresAt.toISOString() };
}

export function getLinkEntitlement(link: ActiveLink, user: UserRow, now: Date): Entitlement {
  const isTracker = user.role === "tracker";
  const trackerSubscription = toSubscription(link.trackerSubscription);
  const partnerSubscription = toSubscription(link.partnerSubscription);
  return resolveEntitlement({
    trialEndsAt: link.tracker.trialEndsAt?.toISOString() ?? null,
    ownSubscription: isTracker ? trackerSubscription : partnerSubscription,
    linkedSubscription: isTracker ? partnerSubscription : trackerSubscription,
    now,
  });
}

export async function getEntitlement(
  { repositories, clock }: AppDependencies,
  user: UserRow,
  link: ActiveLink | undefined,
): Promise<Entitlement> {
  if (link) return getLinkEntitlement(link, user, clock.getNow());
  return resolveEntitlement({
    trialEndsAt: user.trialEndsAt?.toISOString() ?? null,
    ownSubscription: toSubscription(await repositories.subscription.findSubscription(user.id)),
    linkedSubscription: null,
    now: clock.getNow(),
  });
}
