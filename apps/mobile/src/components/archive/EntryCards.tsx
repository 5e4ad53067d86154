import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

type EntryCardProps = { icon: LucideIcon; title: string; subtitle: string; onPress: () => void };

function EntryCard({ icon, title, subtitle, onPress }: EntryCardProps): ReactNode {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      className="min-w-[48%] max-w-full grow"
      onPress={() => onPress()}
    >
      <Card className="grow">
        <IconTile icon={icon} />
        <Text weight="semibold" className="mt-2">
          {title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      </Card>
    </Touchable>
  );
}

export function EntryCards(): ReactNode {
  const { t } = useTranslation(["archive", "cycle"]);
  const navigation = useNavigation();
  const cycleCount = useCycleAnalysis().cycles.length;

  return (
    <View className="flex-row flex-wrap gap-2 pt-2">
      <EntryCard
        icon={History}
        title={t("cycle:history.title")}
        subtitle={
          cycleCount > 0
            ? t("cycleHistory.count", { count: cycleCount })
            : t("cycleHistory.description")
        }
        onPress={() => navigation.navigate("CycleHistory")}
      />
      <EntryCard
        icon={Stethoscope}
        title={t("summary.title")}
        subtitle={t("summary.description")}
        onPress={() => navigation.navigate("AppointmentSummary")}
      />
    </View>
  );
}
