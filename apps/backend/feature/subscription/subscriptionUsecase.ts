import type { PurchaseReceipt } from "@twotide/contracts";
import { DAY_MS, type Entitlement, type Plan } from "@twotide/domain";

import { AppError, callExternalService, createSessionEndedError } from "../../appError";
import type { AppDependencies } from "../../dependencies";
import type { UserRow } from "../account/accountRepository";
import { getEntitlement } from "./entitlement";
import type { SubscriptionRow } from "./subscriptionRepository";

const GRANTED_DAY_COUNT_BY_PLAN: Record<Plan, number> = { monthly: 31, yearly: 366 };

function getAccessEndTime(subscription: SubscriptionRow | undefined): number {
  return subscription && subscription.status !== "expired" ? subscription.expiresAt.getTime() : 0;
}

/** A store can shorten its own subscription, as on a refund, but not a different one. */
function shouldReplaceSubscription(
  stored: SubscriptionRow | undefined,
  verified: SubscriptionRow,
): boolean {
  return (
    stored?.storeSubscriptionId === verified.storeSubscriptionId ||
    getAccessEndTime(verified) >= getAccessEndTime(stored)
  );
}

async function saveVerifiedSubscription(
  { runTransaction }: AppDependencies,
  verified: SubscriptionRow,
): Promise<void> {
  await runTransaction(async (repositories) => {
    if (!(await repositories.account.lockUser(verified.ownerId))) throw createSessionEndedError();
    const stored = await repositories.subscription.findSubscription(verified.ownerId);
    if (shouldReplaceSubscription(stored, verified)) {
      await repositories.subscription.saveSubscription(verified);
    }
  });
}

export async function submitReceipt(
  dependencies: AppDependencies,
  user: UserRow,
  receipt: PurchaseReceipt,
): Promise<Entitlement> {
  const { repositories, purchaseVerifier } = dependencies;
  if (!purchaseVerifier) {
    throw new AppError("invalid_receipt", "receipt: this server cannot verify purchases");
  }
  const purchase = await callExternalService("store", () =>
    purchaseVerifier.verifyReceipt(receipt),
  );
  if (!purchase) throw new AppError("invalid_receipt", "receipt: refused by the store");

  const { store } = receipt;
  const claimed = await repositories.subscription.findStoreSubscription(
    store,
    purchase.storeSubscriptionId,
  );
  if (claimed && claimed.ownerId !== user.id) {
    throw new AppError("receipt_in_use", "receipt: the subscription belongs to another account");
  }

  await saveVerifiedSubscription(dependencies, { ...purchase, store, ownerId: user.id });
  return getEntitlement(dependencies, user, await repositories.link.findActiveLink(user.id));
}

/**
 * Adds one period of `plan` to the user's remaining subscription time and returns the new expiry,
 * or `null` when no user has the address `email`.
 */
export async function grantSubscription(
  { repositories, clock }: Pick<AppDependencies, "repositories" | "clock">,
  email: string,
  plan: Plan,
): Promise<Date | null> {
  const account = await repositories.account.findAccountByEmail(email);
  const user = account && (await repositories.account.findUser(account.id));
  if (!user) return null;

  const stored = await repositories.subscription.findSubscription(user.id);
  const startTime = Math.max(clock.getNow().getTime(), getAccessEndTime(stored));
  const expiresAt = new Date(startTime + GRANTED_DAY_COUNT_BY_PLAN[plan] * DAY_MS);
  await repositories.subscription.saveSubscription({
    ownerId: user.id,
    plan,
    status: "active",
    expiresAt,
    store: null,
    storeSubscriptionId: null,
  });
  return expiresAt;
}
