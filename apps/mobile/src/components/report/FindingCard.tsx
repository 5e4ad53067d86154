import type { ReportFinding } from "@twotide/domain";
import type { TFunction } from "i18next";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

function describeFinding(t: TFunction<["report", "records"]>, finding: ReportFinding): string {
  switch (finding.kind) {
    case "pattern":
      return t(finding.isPeriodDay ? "finding.periodPattern" : "finding.cyclePattern", {
        symptom: t(`records:symptoms.${finding.symptomId}`).toLowerCase(),
        day: finding.cycleDay,
      });
    case "lengthRange":
      return t("finding.lengthRange", finding);
    case "constantLength":
      return t("finding.constantLength", {
        count: finding.cycleCount,
        cycleLength: finding.cycleLength,
      });
    case "noValidCycle":
      return t("finding.noValidCycle");
  }
}

export function FindingCard({ finding }: { finding: ReportFinding }): ReactNode {
  const { t } = useTranslation(["report", "records"]);
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-accent px-4 py-[18px]">
      <Icon icon={finding.kind === "pattern" ? Repeat : CalendarRange} size={22} color="onAccent" />
      <Text variant="section" weight="display" color="onAccent" className="flex-1">
        {describeFinding(t, finding)}
      </Text>
    </View>
  );
}
