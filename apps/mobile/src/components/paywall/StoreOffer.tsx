import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PurchaseService } from "../../services/purchaseService";
import { ErrorText } from "../common/ErrorText";
import { Skeleton, SkeletonBlock } from "../common/Skeleton";
import { FooterLink, OfferFooter } from "./OfferFooter";
import { PlanPicker } from "./PlanPicker";
import { StoreUnreachableCard } from "./StoreNoticeCards";
import type { DeliveryStatus } from "./usePurchaseDelivery";
import { useStoreActions } from "./useStoreActions";

type StoreOfferProps = { purchases: PurchaseService; deliveryStatus: DeliveryStatus };

export function StoreOffer({ purchases, deliveryStatus }: StoreOfferProps): ReactNode {
  const { t } = useTranslation("paywall");
  const plansQuery = useQuery({ queryKey: ["storePlans"], queryFn: purchases.getPlans });
  // Cached plans can name an old price, or a trial that has been used since.
  const isCurrent = plansQuery.isFetchedAfterMount;
  const { purchase, restore } = useStoreActions(purchases);
  const isRefused = deliveryStatus === "inUse" || deliveryStatus === "invalid";

  return (
    <>
      <View className="grow">
        {!isCurrent && (
          <Skeleton>
            <SkeletonBlock className="h-[74px] rounded-card" />
            <SkeletonBlock className="h-[74px] rounded-card" />
            <SkeletonBlock className="mt-7 h-[52px] rounded-full" />
          </Skeleton>
        )}
        {isCurrent && plansQuery.isError && (
          <StoreUnreachableCard isRetrying={plansQuery.isFetching} onRetry={plansQuery.refetch} />
        )}
        {isCurrent && plansQuery.isSuccess && (
          <PlanPicker
            storePlans={plansQuery.data}
            isPurchasing={purchase.isPending}
            isDisabled={restore.isPending}
            onPurchase={purchase.runAction}
          />
        )}
      </View>
      {isRefused && (
        <View className="p-2">
          <ErrorText message={t(`refused.${deliveryStatus}`)} />
        </View>
      )}
      <OfferFooter>
        <FooterLink
          label={t("restore.action")}
          isLoading={restore.isPending}
          isDisabled={purchase.isPending}
          onPress={restore.runAction}
        />
      </OfferFooter>
    </>
  );
}
