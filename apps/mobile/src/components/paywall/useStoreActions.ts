import type { Plan } from "@twotide/domain";
import { useTranslation } from "react-i18next";

import { type AsyncAction, useAsyncAction } from "../../hooks/useAsyncAction";
import type { PurchaseService } from "../../services/purchaseService";
import { useShowToast } from "../common/ToastProvider";
import { usePurchaseDelivery } from "./usePurchaseDelivery";

type StoreActions = {
  purchase: AsyncAction<[plan: Plan]>;
  restore: AsyncAction;
  errorMessage: string | undefined;
};

export function useStoreActions(purchases: PurchaseService): StoreActions {
  const { t } = useTranslation("paywall");
  const { deliveryStatus, deliverPurchase } = usePurchaseDelivery();
  const showToast = useShowToast();

  const purchase = useAsyncAction(async (plan: Plan) => {
    restore.clearError();
    const result = await purchases.purchasePlan(plan);
    if (result.status !== "cancelled") await deliverPurchase(result);
  });

  const restore = useAsyncAction(async () => {
    purchase.clearError();
    const status = await deliverPurchase(await purchases.restorePurchases());
    if (status === "none" || status === "expired") showToast({ message: t(`restore.${status}`) });
  });

  function getErrorMessage(): string | undefined {
    if (purchase.error || restore.error) return t("store.failed");
    const isRefused = deliveryStatus === "inUse" || deliveryStatus === "invalid";
    return isRefused ? t(`refused.${deliveryStatus}`) : undefined;
  }

  return { purchase, restore, errorMessage: getErrorMessage() };
}
