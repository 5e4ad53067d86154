import { findDayLog, getCyclePosition, getDayOfMonth, type LocalDate } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useToday } from "../../contexts/ClockContext";
import { useCycleAnalysis } from "../../contexts/CycleAnalysisContext";
import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState } from "../../contexts/SyncContext";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

type DayState = { isSelected: boolean; isPeriodDay: boolean; isLogged: boolean };

function getDotClassName({ isSelected, isPeriodDay, isLogged }: DayState): string {
  if (isPeriodDay) return `w-3 ${isSelected ? "bg-predicted" : "bg-period"}`;
  if (isLogged) return `w-[5px] ${isSelected ? "bg-onToday" : "bg-controlBorder"}`;
  return "";
}

type WeekStripDayProps = { date: LocalDate; isSelected: boolean; onPress: () => void };

export function WeekStripDay({ date, isSelected, onPress }: WeekStripDayProps): ReactNode {
  const { t } = useTranslation(["dayLog", "common"]);
  const { formatDate } = useLocale();
  const today = useToday();
  const isPeriodDay = getCyclePosition(useCycleAnalysis().cycles, date)?.isPeriodDay ?? false;
  const isLogged = useSyncState((state) => findDayLog(state.dayLogs, date) !== undefined);
  const isDisabled = date > today && !isSelected;
  const labelParts = [
    formatDate(date, "longWithWeekday"),
    date === today && t("common:today"),
    isPeriodDay && t("period.title"),
    isLogged && t("loggedDay"),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      disabled={isDisabled}
      className={`flex-1 items-center ${isDisabled ? "opacity-40" : "opacity-100"}`}
      onPress={() => onPress()}
    >
      <View
        className={`w-11 items-center rounded-field border-[1.5px] py-1.5 ${isSelected ? "bg-today" : "bg-transparent"} ${isSelected || date === today ? "border-today" : "border-transparent"}`}
      >
        <Text variant="captionDense" color={isSelected ? "onToday" : "textMuted"}>
          {formatDate(date, "weekdayNarrow")}
        </Text>
        <Text variant="sectionDense" color={isSelected ? "onToday" : "text"} isLatin>
          {getDayOfMonth(date)}
        </Text>
        <View
          className={`mt-0.5 h-[5px] rounded-full ${getDotClassName({ isSelected, isPeriodDay, isLogged })}`}
        />
      </View>
    </Touchable>
  );
}
