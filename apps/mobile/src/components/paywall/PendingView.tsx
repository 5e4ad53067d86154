import Hourglass from "lucide-react-native/icons/hourglass";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { PurchaseService } from "../../services/purchaseService";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ErrorText } from "../common/ErrorText";
import { Screen } from "../common/Screen";
import { useShowToast } from "../common/ToastProvider";
import { PaywallHeader } from "./PaywallHeader";
import { usePurchaseDelivery } from "./usePurchaseDelivery";

type PendingViewProps = { purchases: PurchaseService; status: "pending" | "undelivered" };

/** Replaces the plans while a purchase is unfinished, so that nobody pays twice. */
export function PendingView({ purchases, status }: PendingViewProps): ReactNode {
  const { t } = useTranslation("paywall");
  const { deliverPurchase } = usePurchaseDelivery();
  const showToast = useShowToast();

  const check = useAsyncAction(async () => {
    const nextStatus = await deliverPurchase(await purchases.getStatus());
    if (nextStatus === status) showToast({ message: t("noChange") });
  });

  return (
    <Screen
      header={<PaywallHeader />}
      footer={
        <Button
          icon={RefreshCw}
          label={t("checkAgain")}
          isLoading={check.isPending}
          onPress={check.runAction}
        />
      }
    >
      <EmptyState
        icon={status === "pending" ? Hourglass : ShieldCheck}
        title={t(`${status}.title`)}
        description={t(`${status}.description`)}
      />
      <ErrorText message={check.error ? t("store.failed") : undefined} />
    </Screen>
  );
}
