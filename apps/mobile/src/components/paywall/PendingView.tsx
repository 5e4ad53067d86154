import Hourglass from "lucide-react-native/icons/hourglass";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PurchaseService } from "../../services/purchaseService";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { PaywallHeader } from "./PaywallHeader";
import { useStoreActions } from "./useStoreActions";

type PendingViewProps = { purchases: PurchaseService; status: "pending" | "undelivered" };

/** Replaces the plans while a purchase is unfinished, so that nobody pays twice. */
export function PendingView({ purchases, status }: PendingViewProps): ReactNode {
  const { t } = useTranslation("paywall");
  const { statusCheck } = useStoreActions(purchases);

  return (
    <Screen
      header={<PaywallHeader />}
      footer={
        <Button
          icon={RefreshCw}
          label={t("checkAgain")}
          isLoading={statusCheck.isPending}
          onPress={statusCheck.runAction}
        />
      }
    >
      <EmptyState
        icon={status === "pending" ? Hourglass : ShieldCheck}
        title={t(`${status}.title`)}
        description={t(`${status}.description`)}
      />
    </Screen>
  );
}
