import type { SymptomFrequency } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChartRowLabel } from "./ChartRowLabel";

const MIN_OPACITY = 0.2;

function FrequencyCell({ ratio }: { ratio: number }): ReactNode {
  if (ratio === 0) return <View className="flex-1 rounded bg-surfaceMuted" />;
  return (
    <View
      className="flex-1 rounded bg-period"
      style={{ opacity: MIN_OPACITY + (1 - MIN_OPACITY) * ratio }}
    />
  );
}

type SymptomRowProps = { frequency: SymptomFrequency; maxCount: number };

export function SymptomRow({ frequency, maxCount }: SymptomRowProps): ReactNode {
  const { t } = useTranslation(["report", "records", "common"]);
  const { symptomId, countByCycleDay, totalCount, peakCycleDay } = frequency;
  const cells = countByCycleDay.map((count, index) => ({ day: index + 1, count }));
  const name = t(`records:symptoms.${symptomId}`);
  const summary = cells.some(({ count }) => count > 1)
    ? t("symptoms.peak", { day: peakCycleDay })
    : t("common:dayCount", { count: totalCount });
  const dayLabels = cells
    .filter(({ count }) => count > 0)
    .map((cell) => t("symptoms.dayFrequency", cell));

  return (
    <View
      accessible
      role="img"
      aria-label={[name, summary, ...dayLabels].join(", ")}
      className="gap-1"
    >
      <ChartRowLabel name={name} value={summary} />
      <View className="h-[18px] flex-row gap-0.5">
        {cells.map(({ day, count }) => (
          <FrequencyCell key={day} ratio={count / maxCount} />
        ))}
      </View>
    </View>
  );
}
