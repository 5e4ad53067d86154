import { countRemainingDays, TRIAL_DAY_COUNT } from "@twotide/domain";

import { useNow } from "../../contexts/ClockContext";
import { useSyncState } from "../../contexts/SyncContext";

const STATUSES_BY_SOURCE = {
  signupTrial: { current: "trial", ended: "trialEnded" },
  ownSubscription: { current: "subscribed", ended: "subscriptionEnded" },
  linkedSubscription: { current: "covered", ended: "subscriptionEnded" },
} as const;

type SubscriptionStatus = {
  /** `covered` is access through the linked person's subscription. */
  status:
    | "trial"
    | "subscribed"
    | "covered"
    | "trialEnded"
    | "subscriptionEnded"
    | "neverSubscribed";
  /** The days left while `status` is `trial`. */
  trialDayCount: number;
};

export function useSubscriptionStatus(): SubscriptionStatus {
  const entitlement = useSyncState((state) => state.entitlement);
  const remainingDayCount = countRemainingDays(entitlement, useNow());
  // Just after signup, a clock behind the server's would round the trial up by a day.
  const trialDayCount = Math.min(remainingDayCount, TRIAL_DAY_COUNT);
  if (entitlement.source === null) return { status: "neverSubscribed", trialDayCount };

  const { current, ended } = STATUSES_BY_SOURCE[entitlement.source];
  return { status: remainingDayCount > 0 ? current : ended, trialDayCount };
}
