import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import HandHeart from "lucide-react-native/icons/hand-heart";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "../common/IconTile";
import { Text } from "../common/Text";
import { useAudience } from "./useAudience";

const ICON_BY_BENEFIT = {
  sharing: HeartHandshake,
  coaching: HandHeart,
  report: ChartNoAxesColumn,
  card: Sun,
  trackerReport: ChartNoAxesColumn,
};

const BENEFITS_BY_AUDIENCE = {
  couple: ["sharing", "coaching", "report"],
  solo: ["report", "sharing", "coaching"],
  partner: ["card", "coaching", "trackerReport"],
} as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation("paywall");
  const audience = useAudience();

  return (
    <View className="gap-3">
      {BENEFITS_BY_AUDIENCE[audience].map((benefit) => (
        <View key={benefit} accessible className="flex-row items-center gap-3">
          <IconTile icon={ICON_BY_BENEFIT[benefit]} />
          <View className="flex-1">
            <Text weight="semibold">{t(`benefits.${benefit}.title`)}</Text>
            <Text variant="secondary" color="textMuted">
              {t(`benefits.${benefit}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
