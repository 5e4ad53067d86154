import { MIN_REPORT_START_COUNT } from "@twotide/domain";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { EmptyState } from "../common/EmptyState";
import { FirstPullGate } from "../common/FirstPullGate";
import { ProgressSteps } from "../common/ProgressSteps";
import { AddPastPeriodButton } from "../editPeriods/AddPastPeriodButton";

export function ReportEmptyState(): ReactNode {
  const { t } = useTranslation("report");
  const cycleCount = useCycleAnalysis().cycles.length;

  return (
    <FirstPullGate>
      <EmptyState
        icon={ChartNoAxesColumn}
        title={t("empty.title")}
        description={cycleCount === 0 ? t("empty.noCycle") : t("empty.oneCycle")}
      >
        <View className="pb-3">
          <ProgressSteps currentStep={cycleCount} stepCount={MIN_REPORT_START_COUNT} />
        </View>
        <AddPastPeriodButton />
      </EmptyState>
    </FirstPullGate>
  );
}
