import {
  addDays,
  analyzeCycles,
  applyChangedFields,
  compareByDate,
  createEmptyDayLog,
  DEFAULT_CYCLE_SETTINGS,
} from "..";

export const START = { periodFlag: "start" };
export const ONGOING = { periodFlag: "ongoing" };
export const END = { periodFlag: "end" };

export function applyChanges(dayLogs, changes) {
  const logByDate = new Map(dayLogs.map((dayLog) => [dayLog.date, dayLog]));
  for (const { date, changedFields } of changes) {
    logByDate.set(
      date,
      applyChangedFields(logByDate.get(date) ?? createEmptyDayLog(date), changedFields),
    );
  }
  return [...logByDate.values()].sort(compareByDate);
}

export function createLogs(fieldsByDate) {
  const changes = Object.entries(fieldsByDate).map(([date, changedFields]) => ({
    date,
    changedFields,
  }));
  return applyChanges([], changes);
}

/** Returns a superset of the input of every function that reads an analysis. */
export function analyzeLogs(dayLogs, today, settings = {}) {
  const cycleSettings = { ...DEFAULT_CYCLE_SETTINGS, ...settings };
  const analysis = analyzeCycles({ dayLogs, cycleSettings, today });
  return { ...analysis, analysis, sortedDayLogs: dayLogs, cycleSettings, today };
}

export function analyzeFields(fieldsByDate, today, settings) {
  return analyzeLogs(createLogs(fieldsByDate), today, settings);
}

/** The first cycle starts on 2026-01-01, and today is the last start. */
export function analyzeLengths(cycleLengths, settings) {
  const starts = ["2026-01-01"];
  for (const cycleLength of cycleLengths) starts.push(addDays(starts.at(-1), cycleLength));
  return analyzeFields(
    Object.fromEntries(starts.map((date) => [date, START])),
    starts.at(-1),
    settings,
  );
}
