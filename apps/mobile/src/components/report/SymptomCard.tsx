import type { SymptomChart } from "@twotide/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Legend, LegendItem, Swatch } from "../common/Legend";
import { Text } from "../common/Text";
import { ReportCard } from "./ReportCard";
import { SymptomRow } from "./SymptomRow";

const COLLAPSED_ROW_COUNT = 4;
const TICK_DAYS = [1, 7, 14, 21, 28, 35, 42, 49, 56];
const MIN_TICK_DISTANCE = 5;

function CycleDayAxis({ dayCount }: { dayCount: number }): ReactNode {
  const tickDays = [...TICK_DAYS.filter((day) => day <= dayCount - MIN_TICK_DISTANCE), dayCount];
  return (
    <View aria-hidden className="-mt-2 h-4">
      {tickDays.map((day) => (
        <Text
          key={day}
          variant="captionDense"
          color="textMuted"
          isLatin
          className="absolute -ml-3 w-6 text-center"
          style={{ left: `${(100 * (day - 0.5)) / dayCount}%` }}
        >
          {day}
        </Text>
      ))}
    </View>
  );
}

export function SymptomCard({ chart }: { chart: SymptomChart }): ReactNode {
  const { t } = useTranslation("report");
  const [isExpanded, setIsExpanded] = useState(false);
  const { rows, maxCount, cycleDayCount } = chart;
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  if (rows.length === 0) {
    return (
      <ReportCard title={t("symptoms.title")}>
        <Text color="textMuted">{t("symptoms.empty")}</Text>
      </ReportCard>
    );
  }
  return (
    <ReportCard title={t("symptoms.title")}>
      {visibleRows.map((frequency) => (
        <SymptomRow key={frequency.symptomId} frequency={frequency} maxCount={maxCount} />
      ))}
      <CycleDayAxis dayCount={cycleDayCount} />
      {maxCount > 1 && (
        <Legend>
          <LegendItem label={t("symptoms.lessOften")}>
            <Swatch className="bg-period opacity-30" />
          </LegendItem>
          <LegendItem label={t("symptoms.moreOften")}>
            <Swatch className="bg-period" />
          </LegendItem>
        </Legend>
      )}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          size="compact"
          className="-my-2"
          label={
            isExpanded
              ? t("symptoms.showFewer")
              : t("symptoms.showAll", { symptomCount: rows.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ReportCard>
  );
}
