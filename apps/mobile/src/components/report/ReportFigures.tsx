import type { Report } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../common/Card";
import { Text } from "../common/Text";

function Figure({ label, dayCount }: { label: string; dayCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      aria-label={`${label}, ${t("dayCount", { count: dayCount })}`}
      className="min-w-[30%] max-w-full grow px-3.5 py-3"
    >
      <View className="flex-row items-baseline gap-1">
        <Text variant="title" isLatin>
          {dayCount}
        </Text>
        <Text variant="caption" color="textMuted">
          {t("dayUnit", { count: dayCount })}
        </Text>
      </View>
      <Text variant="caption" weight="medium" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

export function ReportFigures({
  averages,
  variation,
}: Pick<Report, "averages" | "variation">): ReactNode {
  const { t } = useTranslation(["report", "records", "home"]);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Figure
        label={
          averages.assumedReason ? t("home:prediction.assumedCycle") : t("records:averageCycle")
        }
        dayCount={averages.avgCycle}
      />
      <Figure
        label={
          averages.averagedPeriodCount === 0
            ? t("home:prediction.assumedPeriod")
            : t("records:averagePeriod")
        }
        dayCount={averages.avgPeriod}
      />
      {variation !== null && <Figure label={t("figures.variation")} dayCount={variation} />}
    </View>
  );
}
