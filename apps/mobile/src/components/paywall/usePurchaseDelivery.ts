import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "@twotide/contracts";
import type { SyncStore } from "@twotide/sync";

import { useServices } from "../../contexts/ServicesContext";
import { useSyncStore } from "../../contexts/SyncContext";
import type { StoreStatus } from "../../services/purchaseService";

const DELIVERY_QUERY_KEY = ["purchaseDelivery"];

/** `undelivered`, `inUse` and `invalid` are paid purchases that the server has not accepted. */
export type DeliveryStatus = StoreStatus["status"] | "undelivered" | "inUse" | "invalid";

async function submitStoreStatus(
  syncStore: SyncStore,
  storeStatus: StoreStatus,
): Promise<DeliveryStatus> {
  try {
    if ("receipt" in storeStatus) await syncStore.submitReceipt(storeStatus.receipt);
    return storeStatus.status;
  } catch (error) {
    if (storeStatus.status === "expired") return "expired";
    if (hasErrorCode(error, "receipt_in_use")) return "inUse";
    return hasErrorCode(error, "invalid_receipt") ? "invalid" : "undelivered";
  }
}

/**
 * Sends the store's latest receipt to the server on mount, foreground and reconnect. This recovers
 * a receipt that failed to arrive, a pending purchase that completed, and a renewal.
 */
export function usePurchaseDelivery(): DeliveryStatus {
  const { purchases } = useServices();
  const syncStore = useSyncStore();
  const { data } = useQuery({
    queryKey: DELIVERY_QUERY_KEY,
    queryFn: purchases
      ? async () => submitStoreStatus(syncStore, await purchases.getStatus())
      : skipToken,
  });
  return data ?? "none";
}

/** The returned function sends `storeStatus` at once, and updates `usePurchaseDelivery`. */
export function useDeliverPurchase(): (storeStatus: StoreStatus) => Promise<DeliveryStatus> {
  const syncStore = useSyncStore();
  const queryClient = useQueryClient();

  return async (storeStatus) => {
    const status = await submitStoreStatus(syncStore, storeStatus);
    // A check that started before the purchase would overwrite its result.
    await queryClient.cancelQueries({ queryKey: DELIVERY_QUERY_KEY });
    queryClient.setQueryData(DELIVERY_QUERY_KEY, status);
    return status;
  };
}
