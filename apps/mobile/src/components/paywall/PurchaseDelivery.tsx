import type { ReactNode } from "react";

import { usePurchaseDelivery } from "./usePurchaseDelivery";

/** Keeps receipts reaching the server while the paywall is closed. */
export function PurchaseDelivery(): ReactNode {
  usePurchaseDelivery();
  return null;
}
