import type { PurchaseReceipt } from "@twotide/contracts";
import { subscriptions } from "@twotide/drizzle";
import { and, eq } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

export type SubscriptionRow = typeof subscriptions.$inferSelect;
export type SubscriptionTerm = Pick<SubscriptionRow, "plan" | "status" | "expiresAt">;

export type SubscriptionRepository = {
  findSubscription: (ownerId: string) => Promise<SubscriptionRow | undefined>;
  findStoreSubscription: (
    store: PurchaseReceipt["store"],
    storeSubscriptionId: string,
  ) => Promise<SubscriptionRow | undefined>;
  /** Inserts the subscription, or replaces the owner's. */
  saveSubscription: (subscription: SubscriptionRow) => Promise<void>;
};

export function createSubscriptionRepository(database: QueryExecutor): SubscriptionRepository {
  return {
    async findSubscription(ownerId) {
      const [subscription] = await database
        .select()
        .from(subscriptions)
        .where(eq(subscriptions.ownerId, ownerId));
      return subscription;
    },
    async findStoreSubscription(store, storeSubscriptionId) {
      const [subscription] = await database
        .select()
        .from(subscriptions)
        .where(
          and(
            eq(subscriptions.store, store),
            eq(subscriptions.storeSubscriptionId, storeSubscriptionId),
          ),
        );
      return subscription;
    },
    async saveSubscription(subscription) {
      await database
        .insert(subscriptions)
        .values(subscription)
        .onConflictDoUpdate({ target: subscriptions.ownerId, set: subscription });
    },
  };
}
