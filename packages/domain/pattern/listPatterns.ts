import { AVERAGED_CYCLE_COUNT, isValidCycle } from "../cycle/cycleLengths";
import type { Cycle, CycleLog } from "../cycle/cycleTypes";
import { getCycleDay, isCycleStale } from "../cycle/findCycle";
import type { LocalDate } from "../date";
import { type Severity, SYMPTOM_IDS, type SymptomId, sliceDayLogs } from "../dayLog";

export type PatternRecord = { date: LocalDate; cycleDay: number; severity: Severity };

export type Pattern = {
  symptomId: SymptomId;
  /** The highest severity in `records`. */
  severity: Severity;
  cycleDay: number;
  /** How many of the latest cycles in a row had the symptom within a day of `cycleDay`. */
  cyclesMatched: number;
  /** The moderate and severe records of those cycles around the matching days, oldest first. */
  records: PatternRecord[];
};

export type PatternInput = {
  sortedDayLogs: readonly CycleLog[];
  cycles: readonly Cycle[];
  today: LocalDate;
};

type CycleRecords = { passedDayCount: number; recordsBySymptom: Map<string, PatternRecord[]> };
type SymptomHistory = { passedDayCount: number; records: PatternRecord[] }[];

/** An excluded or out-of-range cycle has no records, so it interrupts every pattern. */
function collectRecords(cycle: Cycle, { sortedDayLogs, today }: PatternInput): CycleRecords {
  const lastDate = cycle.lastCycleDate ?? today;
  const isValid = isValidCycle(cycle) && !isCycleStale(cycle, lastDate);
  const dayLogs = isValid ? sliceDayLogs(sortedDayLogs, cycle.startDate, lastDate) : [];
  const recordsBySymptom = new Map<string, PatternRecord[]>();
  for (const { date, symptoms } of dayLogs) {
    for (const [symptomId, severity] of Object.entries(symptoms)) {
      if (severity === "mild") continue;
      const records = recordsBySymptom.get(symptomId) ?? [];
      records.push({ date, cycleDay: getCycleDay(cycle, date), severity });
      recordsBySymptom.set(symptomId, records);
    }
  }
  return { passedDayCount: cycle.cycleLength ?? getCycleDay(cycle, today) - 1, recordsBySymptom };
}

/** Returns the records of each cycle that has passed `cycleDay`, latest cycle first. */
function listPassedCycles(history: SymptomHistory, cycleDay: number): PatternRecord[][] {
  return history.filter((cycle) => cycle.passedDayCount >= cycleDay).map(({ records }) => records);
}

function filterByDay(records: PatternRecord[], firstDay: number, lastDay: number): PatternRecord[] {
  return records.filter(({ cycleDay }) => cycleDay >= firstDay && cycleDay <= lastDay);
}

/** Records one day apart match on the earlier day. */
function isMatchingDay(history: SymptomHistory, cycleDay: number): boolean {
  const [latestDay, previousDay] = listPassedCycles(history, cycleDay)
    .slice(0, 2)
    .map((records) => filterByDay(records, cycleDay, cycleDay + 1)[0]?.cycleDay);
  if (latestDay === undefined || previousDay === undefined) return false;
  return Math.min(latestDay, previousDay) === cycleDay;
}

function listMatchingDays(history: SymptomHistory): number[] {
  const recordedDays = new Set<number>();
  for (const { records } of history) {
    for (const { cycleDay } of records) recordedDays.add(cycleDay);
  }
  return [...recordedDays].filter((cycleDay) => isMatchingDay(history, cycleDay));
}

function listSymptomPatterns(symptomId: SymptomId, history: SymptomHistory): Pattern[] {
  const matchingDays = listMatchingDays(history);
  const firstDays = matchingDays.filter((cycleDay) => !matchingDays.includes(cycleDay - 1));
  return firstDays.map((cycleDay) => {
    let lastDay = cycleDay;
    while (matchingDays.includes(lastDay + 1)) lastDay++;

    const recordsByCycle: PatternRecord[][] = [];
    for (const records of listPassedCycles(history, cycleDay)) {
      if (filterByDay(records, cycleDay - 1, cycleDay + 1).length === 0) break;
      recordsByCycle.unshift(filterByDay(records, cycleDay - 1, lastDay + 1));
    }
    const records = recordsByCycle.flat();
    const severity = records.some((record) => record.severity === "severe") ? "severe" : "moderate";
    return { symptomId, severity, cycleDay, cyclesMatched: recordsByCycle.length, records };
  });
}

/** Searches the current cycle and the six before it. Sorted by cycle day, then severe first. */
export function listPatterns(input: PatternInput): Pattern[] {
  const recentCycles = input.cycles
    .slice(-(AVERAGED_CYCLE_COUNT + 1))
    .reverse()
    .map((cycle) => collectRecords(cycle, input));
  return SYMPTOM_IDS.flatMap((symptomId) => {
    const history = recentCycles.map(({ passedDayCount, recordsBySymptom }) => ({
      passedDayCount,
      records: recordsBySymptom.get(symptomId) ?? [],
    }));
    return listSymptomPatterns(symptomId, history);
  }).sort(
    (left, right) =>
      left.cycleDay - right.cycleDay ||
      Number(right.severity === "severe") - Number(left.severity === "severe"),
  );
}
