import { type Anniversary, listAnniversaryOccurrences } from "../anniversary";
import type { CycleContext } from "../cycle";
import type { LocalDate } from "../date";
import { type DayLog, findDayLog, isDayLogEmpty } from "../dayLog";
import { type CalendarDay, listCalendarDays } from "./listCalendarDays";

export type MarkedDay = CalendarDay & {
  /** Whether the log holds more than a period mark, which `state` already shows. */
  isLogged: boolean;
  isIntimate: boolean;
  anniversaries: Anniversary[];
};

type MarkedDaysInput = CycleContext & {
  sortedDayLogs: readonly DayLog[];
  anniversaries: readonly Anniversary[];
  intimateDates: readonly LocalDate[];
};

function hasEntries(dayLog: DayLog | undefined): boolean {
  if (!dayLog) return false;
  return !isDayLogEmpty({ ...dayLog, periodFlag: "none", isOneDayPeriod: false });
}

/** Returns each day's state with the marks drawn below its number. Both bounds are inclusive. */
export function listMarkedDays(
  input: MarkedDaysInput,
  startDate: LocalDate,
  endDate: LocalDate,
): MarkedDay[] {
  const occurrences = listAnniversaryOccurrences(input.anniversaries, startDate, endDate);
  const intimateDates = input.intimateDates.filter((date) => date >= startDate && date <= endDate);

  return listCalendarDays(input, startDate, endDate).map((day) => ({
    ...day,
    isLogged: hasEntries(findDayLog(input.sortedDayLogs, day.date)),
    isIntimate: intimateDates.includes(day.date),
    anniversaries: occurrences
      .filter(({ date }) => date === day.date)
      .map(({ anniversary }) => anniversary),
  }));
}
