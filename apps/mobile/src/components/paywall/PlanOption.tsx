import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import type { StorePlan } from "../../services/purchaseService";
import { OptionCard, RadioMark } from "../common/OptionCard";
import { Tag } from "../common/Tag";
import { Text } from "../common/Text";
import { calculateMonthlyPrice } from "./planPricing";

type PlanOptionProps = {
  storePlan: StorePlan;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
};

export function PlanOption({
  storePlan,
  savingPercent,
  isSelected,
  onPress,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation("paywall");
  const { formatPrice, formatPercent } = useLocale();
  const { plan, currencyCode } = storePlan;

  const name = t(`plans.${plan}.name`);
  const price = formatPrice(storePlan.price, currencyCode);
  const monthlyPrice = formatPrice(calculateMonthlyPrice(storePlan), currencyCode);
  const detail = t(`plans.${plan}.detail`, { monthlyPrice });
  const saving =
    savingPercent > 0 ? t("plans.saving", { percent: formatPercent(savingPercent / 100) }) : null;

  return (
    <OptionCard
      label={[name, price, detail, saving].filter(Boolean).join(", ")}
      isSelected={isSelected}
      onPress={onPress}
    >
      <RadioMark isSelected={isSelected} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="label" weight="semibold">
              {name}
            </Text>
            {saving ? <Tag tone="accentSoft" label={saving} /> : null}
          </View>
          <Text variant="secondary" color="textMuted">
            {detail}
          </Text>
        </View>
        <Text variant="section">{price}</Text>
      </View>
    </OptionCard>
  );
}
