import { type Entitlement, PLANS, type Plan, TRIAL_DAY_COUNT } from "@twotide/domain";
import type { PurchaseService, StoreStatus } from "@twotide/mobile/src/services/purchaseService";

type FakeSubscription = { id: string; plan: Plan; status: Entitlement["status"] | "pending" };

type FakePurchaseState = {
  /** A `stalled` store never answers. */
  connectionStatus: "reachable" | "unreachable" | "stalled";
  purchaseOutcome: "purchased" | "pending" | "cancelled";
  priceByPlan: Partial<Record<Plan, number>>;
  /** The store account's subscription. Change its status to complete, renew or expire it. */
  subscription: FakeSubscription | null;
  /** While true, this phone learns of `subscription` only through `restorePurchases`. */
  needsRestore: boolean;
};

export type FakePurchaseService = PurchaseService & { state: FakePurchaseState };

function toStoreStatus(subscription: FakeSubscription | null): StoreStatus {
  if (!subscription) return { status: "none" };
  const { id, plan, status } = subscription;
  if (status === "pending") return { status };
  return {
    status: status === "expired" ? "expired" : "purchased",
    receipt: { store: "appStore", receipt: `dev:${plan}:${status}:${id}` },
  };
}

export function createFakePurchaseService(
  initialState?: Partial<FakePurchaseState>,
): FakePurchaseService {
  const state: FakePurchaseState = {
    connectionStatus: "reachable",
    purchaseOutcome: "purchased",
    priceByPlan: { yearly: 29.99, monthly: 3.99 },
    subscription: null,
    needsRestore: false,
    ...initialState,
  };

  async function connectToStore(): Promise<void> {
    if (state.connectionStatus === "unreachable") throw new Error("The fake store is unreachable");
    if (state.connectionStatus === "stalled") await new Promise(() => undefined);
  }

  return {
    state,
    async getPlans() {
      await connectToStore();
      const trialDayCount = state.subscription ? 0 : TRIAL_DAY_COUNT;
      return PLANS.flatMap((plan) => {
        const price = state.priceByPlan[plan];
        return price === undefined ? [] : [{ plan, price, currencyCode: "USD", trialDayCount }];
      });
    },
    async purchasePlan(plan) {
      await connectToStore();
      if (state.purchaseOutcome === "cancelled") return { status: "cancelled" };
      const paidStatus = state.subscription ? "active" : "trial";
      const status = state.purchaseOutcome === "pending" ? "pending" : paidStatus;
      state.subscription = { id: Math.random().toString(36).slice(2), plan, status };
      return toStoreStatus(state.subscription);
    },
    async restorePurchases() {
      await connectToStore();
      state.needsRestore = false;
      return toStoreStatus(state.subscription);
    },
    async getStatus() {
      await connectToStore();
      return toStoreStatus(state.needsRestore ? null : state.subscription);
    },
  };
}
