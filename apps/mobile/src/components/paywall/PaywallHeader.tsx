import { useNavigation } from "@react-navigation/native";
import Close from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../common/IconButton";
import { Tag } from "../common/Tag";
import { useSubscriptionStatus } from "./useSubscriptionStatus";

export function PaywallHeader(): ReactNode {
  const { t } = useTranslation(["paywall", "common"]);
  const navigation = useNavigation();
  const { status, trialDayCount } = useSubscriptionStatus();
  const hasTag = status === "trial" || status === "trialEnded" || status === "subscriptionEnded";

  return (
    <View className="flex-row items-center gap-3 px-4 pt-2 pb-1">
      <IconButton icon={Close} label={t("common:actions.close")} onPress={navigation.goBack} />
      <View className="flex-1 items-end">
        {hasTag && <Tag tone="warning" label={t(`tag.${status}`, { count: trialDayCount })} />}
      </View>
    </View>
  );
}
