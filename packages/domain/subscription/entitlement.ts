import * as z from "zod";

import { DAY_MS } from "../date";

export const TRIAL_DAY_COUNT = 7;

export const PLANS = ["yearly", "monthly"] as const;
export type Plan = (typeof PLANS)[number];

/** The server's decision on access to sharing, messages, coaching and the report. */
export const entitlementSchema = z.object({
  status: z.enum(["trial", "active", "expired"]),
  /** What grants or last granted access. `null` when nothing ever did, as for a new partner. */
  source: z.enum(["signupTrial", "ownSubscription", "linkedSubscription"]).nullable(),
  plan: z.enum(PLANS).nullable(),
  expiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Rounds up, and returns 0 once `entitlement` has expired. */
export function countRemainingDays({ status, expiresAt }: Entitlement, now: Date): number {
  if (status === "expired" || expiresAt === null) return 0;
  return Math.max(0, Math.ceil((Date.parse(expiresAt) - now.getTime()) / DAY_MS));
}

export function isEntitled(entitlement: Entitlement, now: Date): boolean {
  return countRemainingDays(entitlement, now) > 0;
}
