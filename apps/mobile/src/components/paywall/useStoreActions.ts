import type { Plan } from "@twotide/domain";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { PurchaseService } from "../../services/purchaseService";
import { useShowToast } from "../common/ToastProvider";
import { useDeliverPurchase } from "./usePurchaseDelivery";

type StoreAction<Args extends unknown[] = []> = {
  runAction: (...args: Args) => void;
  isPending: boolean;
};

/** Reports an unreachable store in a toast, which is visible at any scroll offset. */
function useStoreAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): StoreAction<Args> {
  const { t } = useTranslation("paywall");
  const showToast = useShowToast();
  return useAsyncAction((...args: Args) =>
    action(...args).catch(() => showToast({ message: t("store.failed") })),
  );
}

type StoreActions = {
  purchase: StoreAction<[plan: Plan]>;
  restore: StoreAction;
  statusCheck: StoreAction;
};

export function useStoreActions(purchases: PurchaseService): StoreActions {
  const { t } = useTranslation("paywall");
  const deliverPurchase = useDeliverPurchase();
  const showToast = useShowToast();

  const purchase = useStoreAction(async (plan: Plan) => {
    const result = await purchases.purchasePlan(plan);
    if (result.status !== "cancelled") await deliverPurchase(result);
  });

  const restore = useStoreAction(async () => {
    const status = await deliverPurchase(await purchases.restorePurchases());
    if (status === "none" || status === "expired") showToast({ message: t(`restore.${status}`) });
  });

  const statusCheck = useStoreAction(async () => {
    const status = await deliverPurchase(await purchases.getStatus());
    if (status === "pending" || status === "undelivered") showToast({ message: t("noChange") });
  });

  return { purchase, restore, statusCheck };
}
