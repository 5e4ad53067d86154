import Link from "lucide-react-native/icons/link";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { useSyncState } from "../../contexts/SyncContext";
import { AppMark } from "../common/AppMark";
import { Banner } from "../common/Banner";
import { Screen } from "../common/Screen";
import { Tag } from "../common/Tag";
import { Text } from "../common/Text";
import { BenefitList } from "./BenefitList";
import { OfferFooter } from "./OfferFooter";
import { PaywallHeader } from "./PaywallHeader";
import { StoreUnavailableCard } from "./StoreNoticeCards";
import { StoreOffer } from "./StoreOffer";
import { useAudience } from "./useAudience";
import type { DeliveryStatus } from "./usePurchaseDelivery";
import { useSubscriptionStatus } from "./useSubscriptionStatus";

function OfferHeader(): ReactNode {
  const { t } = useTranslation("paywall");
  const { status, trialDayCount } = useSubscriptionStatus();
  const hasTag = status === "trial" || status === "trialEnded" || status === "subscriptionEnded";

  return (
    <PaywallHeader>
      {hasTag && <Tag tone="warning" label={t(`tag.${status}`, { count: trialDayCount })} />}
    </PaywallHeader>
  );
}

export function OfferView({ deliveryStatus }: { deliveryStatus: DeliveryStatus }): ReactNode {
  const { t } = useTranslation("paywall");
  const { purchases } = useServices();
  const audience = useAudience();
  const isLinked = useSyncState((state) => state.link !== null);

  return (
    <Screen header={<OfferHeader />}>
      <View className="grow justify-evenly gap-4 px-3 pb-1">
        <View className="items-center gap-2.5">
          <AppMark size={64} />
          <Text role="heading" variant="title" className="text-center">
            {t(`headline.${audience}`)}
          </Text>
        </View>
        <BenefitList />
      </View>
      {audience === "partner" && !isLinked && <Banner icon={Link} message={t("linkFirst")} />}
      <View className="-mb-3 grow justify-between gap-1">
        {purchases ? (
          <StoreOffer purchases={purchases} deliveryStatus={deliveryStatus} />
        ) : (
          <>
            <StoreUnavailableCard />
            <OfferFooter />
          </>
        )}
      </View>
    </Screen>
  );
}
