import { readFileSync } from "node:fs";

import {
  applyChangedFields,
  compareByDate,
  createEmptyDayLog,
  DEFAULT_CYCLE_SETTINGS,
  listPeriods,
} from "@twotide/domain";

import { parseImportFile, planImport } from "../index";
import { getLoggedFields } from "../parse/fillEmptyFields";

export const TODAY = "2026-10-15";
export const NO_RECORDS = { dayLogs: [], anniversaries: [], cycleSettings: DEFAULT_CYCLE_SETTINGS };

export function readFixture(name) {
  return readFileSync(new URL(`./fixtures/${name}`, import.meta.url), "utf8");
}

export function parseText(text, dateOrder) {
  return parseImportFile({ text, today: TODAY, dateOrder });
}

export function parseJson(json) {
  return parseText(JSON.stringify(json));
}

export function listPeriodBounds({ dayLogs }) {
  return listPeriods(dayLogs).map(({ startDate, endDate }) => [startDate, endDate]);
}

export function getFieldsByDate({ dayLogs }) {
  return Object.fromEntries(dayLogs.map((dayLog) => [dayLog.date, getLoggedFields(dayLog)]));
}

export function createRecords(fieldsByDate) {
  const dayLogs = Object.entries(fieldsByDate).map(([date, fields]) =>
    applyChangedFields(createEmptyDayLog(date), fields),
  );
  return { ...NO_RECORDS, dayLogs: dayLogs.sort(compareByDate) };
}

export function planText(text, storedRecords = NO_RECORDS, preferredImportedStarts = []) {
  return planImport({ parsedFile: parseText(text), storedRecords, preferredImportedStarts });
}

/** Returns `storedRecords` as they are after the import is confirmed. */
export function importText(text, storedRecords = NO_RECORDS, preferredImportedStarts = []) {
  const plan = planText(text, storedRecords, preferredImportedStarts);
  const dayLogByDate = new Map(storedRecords.dayLogs.map((dayLog) => [dayLog.date, dayLog]));
  for (const { date, changedFields } of plan.dayLogChanges) {
    const dayLog = dayLogByDate.get(date) ?? createEmptyDayLog(date);
    dayLogByDate.set(date, applyChangedFields(dayLog, changedFields));
  }
  return {
    dayLogs: [...dayLogByDate.values()].sort(compareByDate),
    anniversaries: [...storedRecords.anniversaries, ...plan.newAnniversaries],
    cycleSettings: { ...storedRecords.cycleSettings, ...plan.cycleSettingsChanges },
  };
}
