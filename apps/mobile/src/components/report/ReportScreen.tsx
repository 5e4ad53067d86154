import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsEntitled } from "../../hooks/useIsEntitled";
import { LockedState } from "../common/LockedState";
import { Screen } from "../common/Screen";
import { TabHeader } from "../common/TabHeader";
import { Text } from "../common/Text";
import { CycleLengthCard } from "./CycleLengthCard";
import { FindingCard } from "./FindingCard";
import { MoodCard } from "./MoodCard";
import { PatternCard } from "./PatternCard";
import { ReportEmptyState } from "./ReportEmptyState";
import { ReportFigures } from "./ReportFigures";
import { SymptomCard } from "./SymptomCard";
import { useReport } from "./useReport";

export function ReportScreen(): ReactNode {
  const { t } = useTranslation(["report", "common"]);
  const isEntitled = useIsEntitled();
  const report = useReport();
  const title = t("common:tabs.report");

  if (!isEntitled || !report) {
    return (
      <Screen>
        <TabHeader title={title} />
        {isEntitled ? (
          <ReportEmptyState />
        ) : (
          <LockedState title={t("locked.title")} description={t("locked.description")} />
        )}
      </Screen>
    );
  }

  const { averages, cycleChart } = report;
  return (
    <Screen>
      <TabHeader title={title} overline={t("scope", { count: cycleChart.bars.length })} />
      <FindingCard finding={report.finding} />
      <ReportFigures averages={averages} variation={report.variation} />
      <CycleLengthCard
        chart={cycleChart}
        averageLength={averages.assumedReason ? null : averages.avgCycle}
      />
      <SymptomCard chart={report.symptomChart} />
      <MoodCard shares={report.moodDistribution} />
      <PatternCard patterns={report.patterns} avgPeriod={averages.avgPeriod} />
      <Text variant="caption" color="textMuted" className="px-2">
        {t("common:disclaimer")}
      </Text>
    </Screen>
  );
}
