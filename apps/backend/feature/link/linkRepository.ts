import { links, sharedDays, subscriptions, users } from "@twotide/drizzle";
import { and, eq, lte, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { QueryExecutor } from "../../infra/database/queryExecutor";
import type { UserRow } from "../account/accountRepository";
import type { SharedDayRow } from "../sharing/sharedDayRepository";
import type { SubscriptionTerm } from "../subscription/subscriptionRepository";

type LinkRow = typeof links.$inferSelect;
type Member = Pick<UserRow, "id" | "displayName">;

/** Everything that authorizes and answers `GET /shared/today`, read in one snapshot. */
export type ActiveLink = {
  id: string;
  linkedAt: string;
  tracker: Member & Pick<UserRow, "timeZone" | "trialEndsAt">;
  partner: Member;
  trackerSubscription: SubscriptionTerm | null;
  partnerSubscription: SubscriptionTerm | null;
  sharedDay: Pick<SharedDayRow, "date" | "fields"> | null;
};

export type LinkRepository = {
  /** Returns false, and changes nothing, when another link has the same `code`. */
  insertLink: (link: LinkRow) => Promise<boolean>;
  /** `userId` is the tracker's or the partner's. */
  findActiveLink: (userId: string) => Promise<ActiveLink | undefined>;
  /** Returns a link with an expired code too, as does `findLinkByCode`. */
  findPendingLink: (trackerId: string) => Promise<LinkRow | undefined>;
  findLinkByCode: (code: string) => Promise<LinkRow | undefined>;
  updateLink: (id: string, changes: Partial<LinkRow>) => Promise<void>;
  deletePendingLink: (trackerId: string) => Promise<void>;
  deleteExpiredPendingLinks: (now: Date) => Promise<void>;
};

const tracker = alias(users, "tracker");
const partner = alias(users, "partner");
const trackerSubscription = alias(subscriptions, "tracker_subscription");
const partnerSubscription = alias(subscriptions, "partner_subscription");
const isPending = eq(links.status, "pending");

export function createLinkRepository(database: QueryExecutor): LinkRepository {
  const memberId = sql.placeholder("userId");
  const activeLinkQuery = database
    .select({
      id: links.id,
      linkedAt: sql<string>`${links.linkedAt}`,
      tracker: {
        id: tracker.id,
        displayName: tracker.displayName,
        timeZone: tracker.timeZone,
        trialEndsAt: tracker.trialEndsAt,
      },
      partner: { id: partner.id, displayName: partner.displayName },
      trackerSubscription: {
        plan: trackerSubscription.plan,
        status: trackerSubscription.status,
        expiresAt: trackerSubscription.expiresAt,
      },
      partnerSubscription: {
        plan: partnerSubscription.plan,
        status: partnerSubscription.status,
        expiresAt: partnerSubscription.expiresAt,
      },
      sharedDay: { date: sharedDays.date, fields: sharedDays.fields },
    })
    .from(links)
    .innerJoin(tracker, eq(tracker.id, links.trackerId))
    .innerJoin(partner, eq(partner.id, links.partnerId))
    .leftJoin(trackerSubscription, eq(trackerSubscription.ownerId, links.trackerId))
    .leftJoin(partnerSubscription, eq(partnerSubscription.ownerId, links.partnerId))
    .leftJoin(sharedDays, eq(sharedDays.trackerId, links.trackerId))
    .where(
      and(
        sql`${links.status} = 'active'`,
        or(eq(links.trackerId, memberId), eq(links.partnerId, memberId)),
      ),
    )
    .prepare("find_active_link");

  return {
    async insertLink(link) {
      const rows = await database
        .insert(links)
        .values(link)
        .onConflictDoNothing({ target: links.code })
        .returning();
      return rows.length > 0;
    },
    async findActiveLink(userId) {
      const [link] = await activeLinkQuery.execute({ userId });
      return link;
    },
    async findPendingLink(trackerId) {
      const [link] = await database
        .select()
        .from(links)
        .where(and(isPending, eq(links.trackerId, trackerId)));
      return link;
    },
    async findLinkByCode(code) {
      const [link] = await database.select().from(links).where(eq(links.code, code));
      return link;
    },
    async updateLink(id, changes) {
      await database.update(links).set(changes).where(eq(links.id, id));
    },
    async deletePendingLink(trackerId) {
      await database.delete(links).where(and(isPending, eq(links.trackerId, trackerId)));
    },
    async deleteExpiredPendingLinks(now) {
      await database.delete(links).where(and(isPending, lte(links.codeExpiresAt, now)));
    },
  };
}
