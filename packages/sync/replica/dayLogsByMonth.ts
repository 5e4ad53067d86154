import {
  applyChangedFields,
  createEmptyDayLog,
  type DayLog,
  type DayLogEdit,
  findDayLog,
  getMonth,
  isDayLogEmpty,
  type LocalDate,
  type LocalMonth,
} from "@twotide/domain";
import isEqual from "fast-deep-equal";

/** The array of each month is immutable and sorted by ascending date. */
export type DayLogsByMonth = ReadonlyMap<LocalMonth, DayLog[]>;
type MutableDayLogsByMonth = Map<LocalMonth, DayLog[]>;

export function getDayLog(dayLogsByMonth: DayLogsByMonth, date: LocalDate): DayLog {
  return findDayLog(dayLogsByMonth.get(getMonth(date)) ?? [], date) ?? createEmptyDayLog(date);
}

function setDayLog(dayLogsByMonth: MutableDayLogsByMonth, dayLog: DayLog): void {
  const month = getMonth(dayLog.date);
  const monthLogs = dayLogsByMonth.get(month) ?? [];
  dayLogsByMonth.set(month, [
    ...monthLogs.filter(({ date }) => date < dayLog.date),
    dayLog,
    ...monthLogs.filter(({ date }) => date > dayLog.date),
  ]);
}

/** Returns a copy that holds `dayLogs`. Unchanged logs and months keep their identity. */
export function upsertDayLogs(current: DayLogsByMonth, dayLogs: DayLog[]): DayLogsByMonth {
  const result = new Map(current);
  for (const dayLog of dayLogs) {
    if (!isEqual(getDayLog(result, dayLog.date), dayLog)) setDayLog(result, dayLog);
  }
  return result;
}

/** Mutates `dayLogsByMonth`, so that a long queue needs only one copy of the map. */
export function applyLogEdit(dayLogsByMonth: MutableDayLogsByMonth, edit: DayLogEdit): void {
  const dayLog = applyChangedFields(getDayLog(dayLogsByMonth, edit.date), edit.changedFields);
  const updatedAt = edit.editedAt > (dayLog.updatedAt ?? "") ? edit.editedAt : dayLog.updatedAt;
  setDayLog(dayLogsByMonth, { ...dayLog, updatedAt });
}

// Limits the work of an edit to its own month.
const nonEmptyLogsCache = new WeakMap<DayLog[], DayLog[]>();

function filterNonEmptyLogs(monthLogs: DayLog[]): DayLog[] {
  const dayLogs =
    nonEmptyLogsCache.get(monthLogs) ?? monthLogs.filter((dayLog) => !isDayLogEmpty(dayLog));
  nonEmptyLogsCache.set(monthLogs, dayLogs);
  return dayLogs;
}

/** Returns the non-empty logs, sorted by ascending date. */
export function listDayLogs(dayLogsByMonth: DayLogsByMonth): DayLog[] {
  const dayLogs: DayLog[] = [];
  for (const month of [...dayLogsByMonth.keys()].sort()) {
    dayLogs.push(...filterNonEmptyLogs(dayLogsByMonth.get(month) ?? []));
  }
  return dayLogs;
}
