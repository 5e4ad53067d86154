import { analyzeCycles, type CycleSettings, getCycleStatus } from "../cycle";
import { addDays, type LocalDate, MAX_DATE } from "../date";
import { type DayLog, GYN_FLAGS, type Gyn, listSymptoms } from "../dayLog";
import type { SharedDay } from "./sharedDaySchema";
import type { SharingSettings } from "./sharingSettings";

const PERIOD_NEAR_DAY_COUNT = 3;

type SharedDayInput = {
  /**
   * In any order. For days other than `today`, only `date`, `periodFlag`, `isOneDayPeriod` and
   * `symptoms` are read.
   */
  dayLogs: readonly DayLog[];
  cycleSettings: CycleSettings;
  sharingSettings: SharingSettings;
  linkedAt: LocalDate;
  today: LocalDate;
};

function isDateShared(date: LocalDate, { linkedAt, sharingSettings }: SharedDayInput): boolean {
  return date >= linkedAt && !sharingSettings.hiddenDates.includes(date);
}

function buildCycleFields(input: SharedDayInput): SharedDay {
  const { cycleSettings, sharingSettings, today } = input;
  // Private values are removed before the analysis, so no derived field can depend on them.
  const dayLogs = input.dayLogs.map(({ date, periodFlag, isOneDayPeriod, symptoms }) => ({
    date,
    periodFlag,
    isOneDayPeriod,
    ovulationTest: null,
    symptoms: sharingSettings.symptoms && isDateShared(date, input) ? symptoms : {},
  }));
  const analysis = analyzeCycles({ dayLogs, cycleSettings, today });
  const status = getCycleStatus({ analysis, cycleSettings, today });
  if (!("phase" in status)) return {};

  const { nextStart } = status.prediction;
  const isPeriodNear = today >= addDays(nextStart, -PERIOD_NEAR_DAY_COUNT);
  const fields: SharedDay = { phase: status.phase, isPeriodNear };
  if (status.kind === "period" && isDateShared(status.cycle.startDate, input)) {
    fields.periodDay = status.cycleDay;
  }

  // An alert dated after nextStart would disappear on the first late day and reveal the lateness,
  // so it is withheld for as long as isPeriodNear is true.
  const lastAlertDate = isPeriodNear ? nextStart : MAX_DATE;
  const patternAlerts = analysis.patternAlerts.flatMap(({ symptomId, expectedDate }) =>
    expectedDate !== null && expectedDate <= lastAlertDate ? [{ symptomId, expectedDate }] : [],
  );
  if (patternAlerts.length > 0) fields.patternAlerts = patternAlerts;
  return fields;
}

function copyLoggedGynFields(gyn: Gyn): Partial<Gyn> {
  const fields: Partial<Gyn> = {};
  for (const flag of GYN_FLAGS) {
    if (gyn[flag]) fields[flag] = true;
  }
  if (gyn.notes.trim() !== "") fields.notes = gyn.notes;
  return fields;
}

function copyLoggedFields(dayLog: DayLog, switches: SharingSettings): SharedDay {
  const symptoms = listSymptoms(dayLog.symptoms);
  const gyn = copyLoggedGynFields(dayLog.gyn);
  const fields: SharedDay = {};
  if (switches.mood && dayLog.mood !== null) fields.mood = dayLog.mood;
  if (switches.symptoms && symptoms.length > 0) {
    fields.symptoms = Object.fromEntries(
      symptoms.map(({ symptomId, severity }) => [symptomId, severity]),
    );
  }
  if (switches.sleep && dayLog.sleepHours !== null) fields.sleepHours = dayLog.sleepHours;
  if (switches.sleep && dayLog.sleepQuality !== null) fields.sleepQuality = dayLog.sleepQuality;
  if (switches.cravings && dayLog.cravings.length > 0) fields.cravings = dayLog.cravings;
  if (switches.gynecology && Object.keys(gyn).length > 0) fields.gyn = gyn;
  if (switches.notes && dayLog.notes.trim() !== "") fields.notes = dayLog.notes;
  return fields;
}

/**
 * Copies named fields under their switches, so a new DayLog field is private by default. Key order
 * does not depend on the input's. Returns `null` alike for a hidden day, for all switches off and
 * for nothing to share.
 */
export function buildSharedDay(input: SharedDayInput): SharedDay | null {
  const { dayLogs, sharingSettings, today } = input;
  if (!isDateShared(today, input)) return null;

  const todayLog = dayLogs.find(({ date }) => date === today);
  const sharedDay = {
    ...(sharingSettings.cycle ? buildCycleFields(input) : {}),
    ...(todayLog ? copyLoggedFields(todayLog, sharingSettings) : {}),
  };
  return Object.keys(sharedDay).length > 0 ? sharedDay : null;
}
