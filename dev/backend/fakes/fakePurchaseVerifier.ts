import type { PurchaseVerifier } from "@twotide/backend/dependencies";
import { type Clock, DAY_MS, PLANS, type Plan, TRIAL_DAY_COUNT } from "@twotide/domain";
import * as z from "zod";

const DAY_COUNT_BY_PLAN: Record<Plan, number> = { monthly: 30, yearly: 365 };

const receiptPartsSchema = z.tuple([
  z.literal("dev"),
  z.enum(PLANS),
  z.enum(["trial", "active", "expired"]),
  z.string().min(1),
]);

/** Accepts `dev:<plan>:<trial|active|expired>:<transactionId>`. The term starts at verification. */
export function createFakePurchaseVerifier(clock: Clock): PurchaseVerifier {
  return {
    async verifyReceipt({ receipt }) {
      const parts = receiptPartsSchema.safeParse(receipt.split(":")).data;
      if (!parts) return null;

      const [, plan, status, storeSubscriptionId] = parts;
      const dayCountByStatus = {
        trial: TRIAL_DAY_COUNT,
        active: DAY_COUNT_BY_PLAN[plan],
        expired: -1,
      };
      const expiresAt = new Date(clock.getNow().getTime() + dayCountByStatus[status] * DAY_MS);
      return { plan, status, expiresAt, storeSubscriptionId };
    },
  };
}
