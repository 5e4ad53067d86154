import type { PurchaseReceipt } from "@twotide/contracts";
import type { Plan } from "@twotide/domain";

export type StorePlan = {
  plan: Plan;
  /** The price of one period in the major unit of `currencyCode`, such as 3.99. */
  price: number;
  /** An ISO 4217 code. */
  currencyCode: string;
  /** 0 when this store account has already used the store's trial. */
  trialDayCount: number;
};

/** The store's view of a subscription. Only the server grants access, from `receipt`. */
export type StoreStatus =
  | { status: "none" }
  | { status: "pending" }
  | { status: "purchased" | "expired"; receipt: PurchaseReceipt };

/** The app store's billing. Each method rejects when the store is unreachable. */
export type PurchaseService = {
  getPlans: () => Promise<StorePlan[]>;
  purchasePlan: (plan: Plan) => Promise<StoreStatus | { status: "cancelled" }>;
  /** Refreshes the store account's purchases, which may ask for the store's password. */
  restorePurchases: () => Promise<StoreStatus>;
  /** Reads the latest transaction that this phone knows of, without any prompt. */
  getStatus: () => Promise<StoreStatus>;
};
