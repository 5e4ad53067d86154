import {
  FLOWS,
  findCycle,
  getCycleDay,
  getPeriodButtonState,
  PERIOD_FLAGS,
  type PeriodFlag,
} from "@twotide/domain";
import Droplet from "lucide-react-native/icons/droplet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { useSyncState } from "../../contexts/SyncContext";
import { SegmentedControl } from "../common/SegmentedControl";
import { Text } from "../common/Text";
import { useShowToast } from "../common/ToastProvider";
import { PeriodQuestionSheet } from "../period/PeriodQuestionSheet";
import { usePeriodActions } from "../period/usePeriodActions";
import { ControlLabel, LogSection } from "./LogSection";
import type { SectionProps } from "./useDayLogEditor";
import { VisibilityTag } from "./VisibilityTag";

export function PeriodSection({ editor }: SectionProps): ReactNode {
  const { t } = useTranslation(["dayLog", "records"]);
  const showToast = useShowToast();
  const periodActions = usePeriodActions();
  const sortedDayLogs = useSyncState((state) => state.dayLogs);
  const analysis = useCycleAnalysis();
  const { date, flow } = editor.dayLog;

  const cycle = findCycle(analysis.cycles, date);
  const { loggedActions, isPeriodDay } = getPeriodButtonState({ sortedDayLogs, analysis, date });
  const isOneDayPeriod = loggedActions.includes("start") && loggedActions.includes("end");
  const isBetweenMarks = cycle && cycle.startDate < date && date < cycle.lastMarkedDate;
  const title =
    cycle && isPeriodDay
      ? t("records:periodDay", { day: getCycleDay(cycle, date) })
      : t("period.title");

  function selectFlag(flag: PeriodFlag): void {
    if (flag === "none" && isBetweenMarks) showToast({ message: t("period.betweenMarks") });
    else periodActions.logAction(flag, date);
  }

  return (
    <LogSection icon={Droplet} title={title} sharingCategory="cycle" date={date}>
      <SegmentedControl
        label={t("period.title")}
        options={PERIOD_FLAGS}
        getLabel={(flag) => t(`records:periodFlags.${flag}`)}
        value={loggedActions[0] ?? (isPeriodDay ? "ongoing" : "none")}
        selectedColor={isPeriodDay ? "periodText" : "text"}
        onSelect={selectFlag}
      />
      {isOneDayPeriod && (
        <Text variant="secondary" color="textMuted">
          {t("period.oneDay")}
        </Text>
      )}
      {(isPeriodDay || flow !== null) && (
        <View className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <ControlLabel>{t("records:categories.flow")}</ControlLabel>
            <VisibilityTag category={null} date={date} />
          </View>
          <SegmentedControl
            label={t("records:categories.flow")}
            options={FLOWS}
            getLabel={(option) => t(`records:flows.${option}`)}
            value={flow}
            selectedColor="periodText"
            onSelect={(option) => editor.saveFields({ flow: option === flow ? null : option })}
          />
        </View>
      )}
      <PeriodQuestionSheet periodActions={periodActions} />
    </LogSection>
  );
}
