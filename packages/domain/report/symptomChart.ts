import { getCycleDay, MAX_CYCLE_LENGTH } from "../cycle";
import { listSymptoms, SYMPTOM_IDS, type SymptomId, sliceDayLogs } from "../dayLog";
import type { Pattern, PatternInput } from "../pattern";

export type SymptomFrequency = {
  symptomId: SymptomId;
  /** The number of cycles with the symptom on each cycle day; index 0 is day 1. */
  countByCycleDay: number[];
  totalCount: number;
  /** The earliest cycle day with the highest count. */
  peakCycleDay: number;
};

export type SymptomChart = {
  /** The longest in-range cycle, the current one included, and at least the average. */
  cycleDayCount: number;
  /** The highest entry of any `countByCycleDay`. */
  maxCount: number;
  /** Logged symptoms of any severity: those with a pattern first, then the most frequent. */
  rows: SymptomFrequency[];
};

function countFrequency(
  symptomId: SymptomId,
  cycleDays: number[],
  length: number,
): SymptomFrequency {
  const countByCycleDay = Array.from(
    { length },
    (_, index) => cycleDays.filter((cycleDay) => cycleDay === index + 1).length,
  );
  const peakCycleDay = countByCycleDay.indexOf(Math.max(...countByCycleDay)) + 1;
  return { symptomId, countByCycleDay, totalCount: cycleDays.length, peakCycleDay };
}

/** Excluded cycles are left out. A gap contributes only its first `cycleDayCount` days. */
export function buildSymptomChart(
  input: PatternInput,
  avgCycle: number,
  patterns: readonly Pattern[],
): SymptomChart {
  const { sortedDayLogs, today } = input;
  const cycles = input.cycles.filter(({ exclusion }) => exclusion === null);
  const lengths = cycles.map((cycle) => cycle.cycleLength ?? getCycleDay(cycle, today));
  const cycleDayCount = Math.max(
    avgCycle,
    ...lengths.filter((length) => length <= MAX_CYCLE_LENGTH),
  );

  const cycleDaysBySymptom = new Map<SymptomId, number[]>(
    SYMPTOM_IDS.map((symptomId) => [symptomId, []]),
  );
  for (const cycle of cycles) {
    for (const dayLog of sliceDayLogs(
      sortedDayLogs,
      cycle.startDate,
      cycle.lastCycleDate ?? today,
    )) {
      const cycleDay = getCycleDay(cycle, dayLog.date);
      if (cycleDay > cycleDayCount) break;
      for (const { symptomId } of listSymptoms(dayLog.symptoms)) {
        cycleDaysBySymptom.get(symptomId)?.push(cycleDay);
      }
    }
  }

  const patternIds = new Set(patterns.map(({ symptomId }) => symptomId));
  const rows = [...cycleDaysBySymptom]
    .filter(([, cycleDays]) => cycleDays.length > 0)
    .map(([symptomId, cycleDays]) => countFrequency(symptomId, cycleDays, cycleDayCount))
    .sort(
      (left, right) =>
        Number(patternIds.has(right.symptomId)) - Number(patternIds.has(left.symptomId)) ||
        right.totalCount - left.totalCount,
    );
  const maxCount = Math.max(0, ...rows.flatMap(({ countByCycleDay }) => countByCycleDay));
  return { cycleDayCount, maxCount, rows };
}
