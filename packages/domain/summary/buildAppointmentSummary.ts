import { analyzeCycles, type CycleSettings } from "../cycle";
import {
  addDays,
  addMonths,
  getDayOfMonth,
  getEarlierDate,
  getFirstDate,
  getMonth,
  type LocalDate,
} from "../date";
import { type DayLog, isDayLogEmpty, sliceDayLogs } from "../dayLog";
import { type FrequentSymptom, listFrequentSymptoms } from "./listFrequentSymptoms";
import { type CycleSummary, summarizeCycles } from "./summarizeCycles";
import { type GynSummary, summarizeGynecology } from "./summarizeGynecology";

export const SUMMARY_MONTH_COUNTS = [3, 6, 12] as const;
export type SummaryMonthCount = (typeof SUMMARY_MONTH_COUNTS)[number];

export type AppointmentSummary = CycleSummary &
  GynSummary & {
    startDate: LocalDate;
    endDate: LocalDate;
    loggedDayCount: number;
    frequentSymptoms: FrequentSymptom[];
    /** The day's private notes, oldest first. Empty unless `includesNotes` is set. */
    notes: { date: LocalDate; text: string }[];
  };

/** Returns the day after the same date `monthCount` months ago, or after that month's last day. */
function getSummaryStartDate(today: LocalDate, monthCount: number): LocalDate {
  const month = addMonths(getMonth(today), -monthCount);
  const nextDate = addDays(getFirstDate(month), getDayOfMonth(today));
  return getEarlierDate(nextDate, getFirstDate(addMonths(month, 1)));
}

/** `dayLogs` is the whole history in ascending date order. */
export function buildAppointmentSummary({
  dayLogs,
  cycleSettings,
  today,
  monthCount,
  includesNotes = false,
}: {
  dayLogs: readonly DayLog[];
  cycleSettings: CycleSettings;
  today: LocalDate;
  monthCount: SummaryMonthCount;
  includesNotes?: boolean;
}): AppointmentSummary {
  const startDate = getSummaryStartDate(today, monthCount);
  const logsInRange = sliceDayLogs(dayLogs, startDate, today);
  const { cycles } = analyzeCycles({ dayLogs, cycleSettings, today });
  const notedLogs = includesNotes ? logsInRange.filter(({ notes }) => notes.trim() !== "") : [];
  return {
    startDate,
    endDate: today,
    loggedDayCount: logsInRange.filter((dayLog) => !isDayLogEmpty(dayLog)).length,
    ...summarizeCycles(cycles, startDate),
    ...summarizeGynecology(logsInRange),
    frequentSymptoms: listFrequentSymptoms(logsInRange, cycles),
    notes: notedLogs.map(({ date, notes }) => ({ date, text: notes })),
  };
}
