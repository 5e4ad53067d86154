import { useNavigation } from "@react-navigation/native";
import { getDateInTimeZone } from "@twotide/domain";
import Check from "lucide-react-native/icons/check";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSyncState } from "../../contexts/SyncContext";
import { useLinkedName } from "../../hooks/useLinkedName";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { BenefitList } from "./BenefitList";
import { PaywallHeader } from "./PaywallHeader";

function PlanDetails(): ReactNode {
  const { t } = useTranslation("paywall");
  const { formatDate } = useLocale();
  const { clock } = useServices();
  const { plan, status, expiresAt } = useSyncState((state) => state.entitlement);
  if (!plan || !expiresAt) return null;

  const endDate = getDateInTimeZone(new Date(expiresAt), clock.getTimeZone());
  return (
    <RowGroup>
      <ListRow title={t("subscribed.plan")} value={t(`plans.${plan}.name`)} />
      <ListRow
        title={status === "trial" ? t("subscribed.freeUntil") : t("subscribed.activeUntil")}
        value={formatDate(endDate, "shortWithYear")}
      />
    </RowGroup>
  );
}

/** Without `isOwner`, the linked person holds the subscription. */
export function SubscribedView({ isOwner }: { isOwner: boolean }): ReactNode {
  const { t } = useTranslation(["paywall", "common"]);
  const navigation = useNavigation();
  const { purchases } = useServices();
  const name = useLinkedName();

  return (
    <Screen
      header={<PaywallHeader />}
      footer={<Button label={t("common:actions.done")} onPress={navigation.goBack} />}
    >
      {isOwner ? (
        <EmptyState
          icon={Check}
          title={t("subscribed.title")}
          description={name ? t("subscribed.couple", { name }) : t("subscribed.solo")}
        />
      ) : (
        <EmptyState
          icon={HeartHandshake}
          title={t("covered.title", { name })}
          description={t("covered.description")}
        />
      )}
      <PlanDetails />
      <Card>
        <BenefitList />
      </Card>
      {isOwner && purchases && (
        <Text variant="caption" color="textMuted" className="px-4 text-center">
          {t("subscribed.manage")}
        </Text>
      )}
    </Screen>
  );
}
