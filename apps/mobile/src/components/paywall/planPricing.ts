import type { Plan } from "@twotide/domain";

import type { StorePlan } from "../../services/purchaseService";

const MONTH_COUNT_BY_PLAN: Record<Plan, number> = { yearly: 12, monthly: 1 };

export function calculateMonthlyPrice({ plan, price }: StorePlan): number {
  return price / MONTH_COUNT_BY_PLAN[plan];
}

/** Compares with the highest monthly price in `storePlans`. Rounds down, so it never overstates. */
export function calculateSavingPercent(storePlan: StorePlan, storePlans: StorePlan[]): number {
  const highestPrice = Math.max(...storePlans.map(calculateMonthlyPrice));
  return Math.floor((100 * (highestPrice - calculateMonthlyPrice(storePlan))) / highestPrice);
}
