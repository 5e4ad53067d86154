import type { MoodShare } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { MoodFace } from "../common/MoodFace";
import { Text } from "../common/Text";
import { ChartRowLabel } from "./ChartRowLabel";
import { ReportCard } from "./ReportCard";

function MoodRow({ mood, dayCount, percentage }: MoodShare): ReactNode {
  const { t } = useTranslation(["records", "common"]);
  const name = t(`moods.${mood}`);
  const share = useLocale().formatPercent(percentage / 100);

  return (
    <View
      accessible
      role="img"
      aria-label={[name, share, t("common:dayCount", { count: dayCount })].join(", ")}
      className="flex-row items-center gap-3"
    >
      <MoodFace mood={mood} size={32} />
      <View className="flex-1 gap-1">
        <ChartRowLabel name={name} value={share} />
        <View className="h-2 rounded-full bg-surfaceMuted">
          <View
            className="h-2 min-w-2 rounded-full bg-accent"
            style={{ width: `${percentage}%` }}
          />
        </View>
      </View>
    </View>
  );
}

export function MoodCard({ shares }: { shares: MoodShare[] }): ReactNode {
  const { t } = useTranslation("report");
  return (
    <ReportCard title={t("moods.title")}>
      {shares.length === 0 && <Text color="textMuted">{t("moods.empty")}</Text>}
      {shares.map((share) => (
        <MoodRow key={share.mood} {...share} />
      ))}
    </ReportCard>
  );
}
