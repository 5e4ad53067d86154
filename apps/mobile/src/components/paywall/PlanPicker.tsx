import { addDays, type Plan } from "@twotide/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import type { StorePlan } from "../../services/purchaseService";
import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { PlanOption } from "./PlanOption";
import { calculateSavingPercent } from "./planPricing";
import { StoreUnavailableCard } from "./StoreNoticeCards";
import { useSubscriptionStatus } from "./useSubscriptionStatus";

type PlanPickerProps = {
  storePlans: StorePlan[];
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: (plan: Plan) => void;
};

export function PlanPicker({
  storePlans,
  isPurchasing,
  isDisabled,
  onPurchase,
}: PlanPickerProps): ReactNode {
  const { t } = useTranslation("paywall");
  const { formatDate, formatPrice } = useLocale();
  const today = useToday();
  const { status } = useSubscriptionStatus();
  const [preferredPlan, setPreferredPlan] = useState<Plan>("yearly");

  const selectedPlan = storePlans.find(({ plan }) => plan === preferredPlan) ?? storePlans[0];
  if (!selectedPlan) return <StoreUnavailableCard />;

  const { plan, price, currencyCode, trialDayCount } = selectedPlan;
  // The store's trial starts at the purchase, so it adds all its days only after the signup trial.
  const trialKey = status === "trialEnded" ? "subscribeWithSecondTrial" : "subscribeWithTrial";
  const renewalKey = trialDayCount > 0 ? "renewalAfterTrial" : "renewal";
  const firstChargeDate = addDays(today, trialDayCount);

  return (
    <View className="grow justify-between gap-4">
      <View role="radiogroup" aria-label={t("plans.title")} className="gap-2.5">
        {storePlans.map((storePlan) => (
          <PlanOption
            key={storePlan.plan}
            storePlan={storePlan}
            savingPercent={calculateSavingPercent(storePlan, storePlans)}
            isSelected={storePlan === selectedPlan}
            onPress={() => setPreferredPlan(storePlan.plan)}
          />
        ))}
      </View>
      <View className="gap-3">
        <Button
          label={trialDayCount > 0 ? t(trialKey, { count: trialDayCount }) : t("subscribe")}
          isLoading={isPurchasing}
          isDisabled={isDisabled}
          onPress={() => onPurchase(plan)}
        />
        <Text variant="caption" weight="medium" className="text-center">
          {t(`plans.${plan}.${renewalKey}`, {
            price: formatPrice(price, currencyCode),
            date: formatDate(firstChargeDate, "short"),
          })}
        </Text>
      </View>
    </View>
  );
}
