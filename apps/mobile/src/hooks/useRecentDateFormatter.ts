import { addDays, getDateInTimeZone, type LocalDate } from "@twotide/domain";
import { useTranslation } from "react-i18next";

import { useToday } from "../contexts/ClockContext";
import { useLocale } from "../contexts/LocaleContext";
import { useServices } from "../contexts/ServicesContext";

type RecentDateFormatter = {
  /** "March 24", with the year when it is not the current one. */
  formatCalendarDay: (date: LocalDate) => string;
  /** "Today", "Yesterday" or the calendar day. */
  formatDay: (date: LocalDate) => string;
  /** "Today, 6:40 PM" for the ISO `instant`. */
  formatDayAndTime: (instant: string) => string;
};

export function useRecentDateFormatter(): RecentDateFormatter {
  const { t } = useTranslation(["common", "messages"]);
  const { formatDate, formatTime } = useLocale();
  const { clock } = useServices();
  const today = useToday();

  function formatCalendarDay(date: LocalDate): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? "long" : "longWithYear");
  }

  function formatDay(date: LocalDate): string {
    if (date === today) return t("today");
    return date === addDays(today, -1) ? t("yesterday") : formatCalendarDay(date);
  }

  function formatDayAndTime(instant: string): string {
    const date = getDateInTimeZone(new Date(instant), clock.getTimeZone());
    return t("messages:dayAndTime", { day: formatDay(date), time: formatTime(instant) });
  }

  return { formatCalendarDay, formatDay, formatDayAndTime };
}
