import type { LocalDate } from "../date";
import { applyChangedFields } from "./applyChangedFields";
import type { DayLogChange } from "./dayLogEditSchema";
import { createEmptyDayLog, type DayLog } from "./dayLogSchema";
import { diffDayLogs } from "./diffDayLogs";
import { findDayLog } from "./findDayLog";

/** Returns the changes that undo `changes`. `sortedDayLogs` is the state before they are applied. */
export function invertChanges(
  sortedDayLogs: readonly DayLog[],
  changes: readonly DayLogChange[],
): DayLogChange[] {
  function getOriginalLog(date: LocalDate): DayLog {
    return findDayLog(sortedDayLogs, date) ?? createEmptyDayLog(date);
  }

  const changedLogByDate = new Map<LocalDate, DayLog>();
  for (const { date, changedFields } of changes) {
    const dayLog = changedLogByDate.get(date) ?? getOriginalLog(date);
    changedLogByDate.set(date, applyChangedFields(dayLog, changedFields));
  }
  return [...changedLogByDate]
    .map(([date, dayLog]) => ({ date, changedFields: diffDayLogs(dayLog, getOriginalLog(date)) }))
    .filter(({ changedFields }) => Object.keys(changedFields).length > 0);
}
