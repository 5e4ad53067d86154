import { useNavigation } from "@react-navigation/native";
import {
  type Anniversary,
  getEarlierDate,
  getFirstDate,
  getNextExactDate,
  type LocalDate,
  MAX_ANNIVERSARY_COUNT,
  type MarkedDay,
} from "@twotide/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getToday, useToday } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSyncState } from "../../contexts/SyncContext";
import type { AnniversaryDraft } from "../anniversary/useAnniversaryForm";
import { useShowToast } from "../common/ToastProvider";
import { type MonthNavigation, useMonthNavigation } from "./useMonthNavigation";

type CalendarSheet =
  { kind: "futureDay"; day: MarkedDay } | { kind: "anniversary"; draft: AnniversaryDraft };

type CalendarScreenModel = {
  monthNavigation: MonthNavigation;
  /** Today, or the first day of the visible month when that is another month. */
  visibleDate: LocalDate;
  sheet: CalendarSheet | null;
  closeSheet: () => void;
  openDay: (day: MarkedDay) => void;
  openPeriodEditor: () => void;
  addAnniversary: (date: LocalDate) => void;
  editAnniversary: (anniversary: Anniversary) => void;
  handleDayLongPress: (day: MarkedDay) => void;
};

export function useCalendarScreen(): CalendarScreenModel {
  const { t } = useTranslation("calendar");
  const { clock, device } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const today = useToday();
  const monthNavigation = useMonthNavigation();
  const anniversaryCount = useSyncState((state) => state.anniversaries.length);
  const [sheet, setSheet] = useState<CalendarSheet | null>(null);
  const { month, currentMonth } = monthNavigation;
  const visibleDate = month === currentMonth ? today : getFirstDate(month);

  function addAnniversary(date: LocalDate): void {
    if (anniversaryCount >= MAX_ANNIVERSARY_COUNT) {
      setSheet(null);
      showToast({ message: t("anniversary.limitReached", { maxCount: MAX_ANNIVERSARY_COUNT }) });
      return;
    }
    setSheet({ kind: "anniversary", draft: { anniversary: null, initialDate: date } });
  }

  return {
    monthNavigation,
    visibleDate,
    sheet,
    closeSheet: () => setSheet(null),
    openDay(day) {
      // The release of a long press can arrive as a press, after its sheet has opened.
      if (sheet) return;
      if (day.date > getToday(clock)) setSheet({ kind: "futureDay", day });
      else navigation.navigate("DayLog", { date: day.date });
    },
    openPeriodEditor() {
      navigation.navigate("EditPeriods", { initialDate: getEarlierDate(visibleDate, today) });
    },
    addAnniversary,
    editAnniversary(anniversary) {
      const initialDate = getNextExactDate(anniversary, today);
      setSheet({ kind: "anniversary", draft: { anniversary, initialDate } });
    },
    handleDayLongPress({ date }) {
      device.playHaptic();
      addAnniversary(date);
    },
  };
}
