import {
  createEmptyDayLog,
  type DayLog,
  type DayLogChange,
  diffDayLogs,
  findDayLog,
  type LocalDate,
  listPeriodDates,
  type Period,
} from "@twotide/domain";

import { fillEmptyFields, getLoggedFields } from "../parse/fillEmptyFields";
import type { SkippedEntry } from "../parse/skippedEntry";
import type { PeriodReconciliation } from "./reconcilePeriods";

type PeriodMark = Pick<DayLog, "periodFlag" | "isOneDayPeriod">;

const NO_PERIOD_MARK: PeriodMark = { periodFlag: "none", isOneDayPeriod: false };

function collectPeriodDates(periods: Period[]): Set<LocalDate> {
  return new Set(periods.flatMap(listPeriodDates));
}

/** The three exercise fields describe one activity, so they are never mixed between two logs. */
function fillStoredLog(storedLog: DayLog, importedLog: DayLog): ReturnType<typeof fillEmptyFields> {
  const { filledLog, hasConflict } = fillEmptyFields(storedLog, getLoggedFields(importedLog));
  const { exercised, exerciseType, exerciseCustom } = storedLog;
  if (exercised === null) return { filledLog, hasConflict };
  return {
    filledLog: { ...filledLog, exerciseType, exerciseCustom },
    hasConflict:
      hasConflict ||
      filledLog.exerciseType !== exerciseType ||
      filledLog.exerciseCustom !== exerciseCustom,
  };
}

export function planDayLogs({
  importedLogs,
  storedLogs,
  storedPeriods,
  reconciliation,
}: {
  importedLogs: DayLog[];
  storedLogs: DayLog[];
  storedPeriods: Period[];
  reconciliation: PeriodReconciliation;
}): { changes: DayLogChange[]; skippedEntries: SkippedEntry[] } {
  const writtenDates = collectPeriodDates(reconciliation.writtenPeriods);
  const replacedDates = collectPeriodDates(reconciliation.replacedPeriods);
  const storedDates = collectPeriodDates(storedPeriods);

  function selectPeriodMark(storedLog: DayLog, importedLog: DayLog): PeriodMark {
    const { date, periodFlag } = storedLog;
    if (replacedDates.has(date)) return writtenDates.has(date) ? importedLog : NO_PERIOD_MARK;
    if (storedDates.has(date) && periodFlag !== "none") return storedLog;
    if (writtenDates.has(date)) return importedLog;
    // A backup can hold marks outside any period. They are restored only where they cannot extend one.
    const isRestorable = storedPeriods.length === 0 && periodFlag === "none";
    return isRestorable ? importedLog : storedLog;
  }

  const changes: DayLogChange[] = [];
  const skippedEntries: SkippedEntry[] = [];
  const dates = new Set([
    ...importedLogs.map(({ date }) => date),
    ...writtenDates,
    ...replacedDates,
  ]);
  for (const date of [...dates].sort()) {
    const storedLog = findDayLog(storedLogs, date) ?? createEmptyDayLog(date);
    const importedLog = findDayLog(importedLogs, date) ?? createEmptyDayLog(date);
    const { filledLog, hasConflict } = fillStoredLog(storedLog, {
      ...importedLog,
      ...NO_PERIOD_MARK,
    });
    const { periodFlag, isOneDayPeriod } = selectPeriodMark(storedLog, importedLog);

    const changedFields = diffDayLogs(storedLog, { ...filledLog, periodFlag, isOneDayPeriod });
    if (Object.keys(changedFields).length > 0) changes.push({ date, changedFields });
    if (hasConflict) skippedEntries.push({ reason: "alreadyLogged", date, value: date });
    for (const { text } of importedLog.conflictingNotes) {
      skippedEntries.push({ reason: "conflictingNote", date, value: text });
    }
  }
  return { changes, skippedEntries };
}
