import { type ReactNode, useEffect } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { useSyncStore } from "../../contexts/SyncContext";
import { ignoreError } from "../../utils/ignoreError";
import { OfferView } from "./OfferView";
import { PendingView } from "./PendingView";
import { SubscribedView } from "./SubscribedView";
import { usePurchaseDelivery } from "./usePurchaseDelivery";
import { useSubscriptionStatus } from "./useSubscriptionStatus";

export function PaywallScreen(): ReactNode {
  const { purchases } = useServices();
  const syncStore = useSyncStore();
  const { status } = useSubscriptionStatus();
  const deliveryStatus = usePurchaseDelivery();

  // The linked person may just have subscribed. Offline, the stored entitlement stands.
  useEffect(() => void syncStore.refreshAccount().catch(ignoreError), [syncStore]);

  if (status === "subscribed" || status === "covered") {
    return <SubscribedView isOwner={status === "subscribed"} />;
  }
  if (purchases && (deliveryStatus === "pending" || deliveryStatus === "undelivered")) {
    return <PendingView purchases={purchases} status={deliveryStatus} />;
  }
  return <OfferView deliveryStatus={deliveryStatus} />;
}
