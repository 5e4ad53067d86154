import { type Cycle, findCycle } from "../cycle";
import type { LocalDate } from "../date";
import { type DayLog, type Severity, SYMPTOM_IDS, type SymptomId } from "../dayLog";

const MAX_SYMPTOM_COUNT = 8;

export type FrequentSymptom = {
  symptomId: SymptomId;
  dayCount: number;
  dayCountBySeverity: Record<Severity, number>;
  /** How many of `dayCount` were logged period days. */
  periodDayCount: number;
};

function isPeriodDay(cycles: readonly Cycle[], date: LocalDate): boolean {
  const cycle = findCycle(cycles, date);
  return cycle !== undefined && date <= cycle.lastMarkedDate;
}

/** Sorts by descending day count, then in `SYMPTOM_IDS` order. */
export function listFrequentSymptoms(
  dayLogs: readonly DayLog[],
  cycles: readonly Cycle[],
): FrequentSymptom[] {
  function countSymptomDays(symptomId: SymptomId): FrequentSymptom {
    const dayCountBySeverity = { mild: 0, moderate: 0, severe: 0 };
    const symptom = { symptomId, dayCount: 0, dayCountBySeverity, periodDayCount: 0 };
    for (const { date, symptoms } of dayLogs) {
      const severity = symptoms[symptomId];
      if (!severity) continue;
      symptom.dayCount++;
      dayCountBySeverity[severity]++;
      if (isPeriodDay(cycles, date)) symptom.periodDayCount++;
    }
    return symptom;
  }

  return SYMPTOM_IDS.map(countSymptomDays)
    .filter(({ dayCount }) => dayCount > 0)
    .sort((left, right) => right.dayCount - left.dayCount)
    .slice(0, MAX_SYMPTOM_COUNT);
}
