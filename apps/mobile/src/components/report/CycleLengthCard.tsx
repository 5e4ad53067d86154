import type { CycleChart } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLocale } from "../../contexts/LocaleContext";
import { Legend, LegendItem, Swatch } from "../common/Legend";
import { Text } from "../common/Text";
import { CycleLengthBar, GAP_CLASS_NAME, UNCOUNTED_CLASS_NAME } from "./CycleLengthBar";
import { ReportCard } from "./ReportCard";

const CHART_HEIGHT = 120;

/** iOS does not dash a border that has only one side, so each dash is a view. */
function DashedLine({ dashCount }: { dashCount: number }): ReactNode {
  const dashNumbers = Array.from({ length: dashCount }, (_, index) => index + 1);
  return (
    <View className="flex-row justify-between gap-0.5">
      {dashNumbers.map((dashNumber) => (
        <View key={dashNumber} className="h-px w-[3px] bg-textMuted" />
      ))}
    </View>
  );
}

type CycleLengthCardProps = {
  chart: CycleChart;
  /** `null` when no cycle counts toward an average. */
  averageLength: number | null;
};

export function CycleLengthCard({
  chart: { bars, maxLength },
  averageLength,
}: CycleLengthCardProps): ReactNode {
  const { t } = useTranslation(["report", "cycle", "calendar"]);
  const { formatDate } = useLocale();
  const pointsPerDay = CHART_HEIGHT / maxLength;
  const kinds = new Set(bars.map(({ kind }) => kind));

  return (
    <ReportCard title={t("cycle:history.cycleLength")}>
      <View className="gap-1.5">
        <View className="flex-row items-end justify-around" style={{ height: CHART_HEIGHT }}>
          {averageLength !== null && (
            <View className="absolute inset-x-0" style={{ bottom: averageLength * pointsPerDay }}>
              <DashedLine dashCount={50} />
            </View>
          )}
          {bars.map((bar) => (
            <CycleLengthBar
              key={bar.startDate}
              bar={bar}
              isLatest={bar === bars.at(-1)}
              maxLength={maxLength}
              pointsPerDay={pointsPerDay}
            />
          ))}
        </View>
        <View aria-hidden className="flex-row">
          {bars.map(({ startDate }) => (
            <Text
              key={startDate}
              variant="captionDense"
              color="textMuted"
              className="flex-1 px-0.5 text-center"
            >
              {formatDate(startDate, "short")}
            </Text>
          ))}
        </View>
      </View>
      <Legend>
        <LegendItem label={t("calendar:legend.period")}>
          <Swatch className="bg-period" />
        </LegendItem>
        {averageLength !== null && (
          <LegendItem label={t("cycles.average")}>
            <DashedLine dashCount={3} />
          </LegendItem>
        )}
        {kinds.has("gap") && (
          <LegendItem label={t("cycles.gap")}>
            <Swatch className={GAP_CLASS_NAME} />
          </LegendItem>
        )}
        {(kinds.has("excluded") || kinds.has("short")) && (
          <LegendItem label={t("cycle:history.notCounted")}>
            <Swatch className={UNCOUNTED_CLASS_NAME} />
          </LegendItem>
        )}
      </Legend>
    </ReportCard>
  );
}
