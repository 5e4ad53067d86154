import {
  type Anniversary,
  type ChangedFields,
  type CycleSettings,
  type DayLogChange,
  type LocalDate,
  listPeriods,
} from "@twotide/domain";

import type { ImportSource, ParsedFile } from "../parse/parseResult";
import { SKIP_REASONS, type SkippedEntry, type SkipReason } from "../parse/skippedEntry";
import type { TrackerRecords } from "../twotide/jsonExport";
import { planAnniversaries } from "./planAnniversaries";
import { planCycleSettings } from "./planCycleSettings";
import { planDayLogs } from "./planDayLogs";
import { type PeriodConflict, reconcilePeriods } from "./reconcilePeriods";

export type SkippedGroup = { reason: SkipReason; entries: SkippedEntry[] };

/** Counts what the import would write, so records that are already stored count for nothing. */
export type ImportPreview = {
  source: ImportSource;
  periodCount: number;
  /** Days that change in any field. */
  dayCount: number;
  symptomOrMoodDayCount: number;
  noteCount: number;
  anniversaryCount: number;
  /** `null` when no day changes. */
  dateRange: { startDate: LocalDate; endDate: LocalDate } | null;
  skippedCount: number;
  skippedGroups: SkippedGroup[];
  periodConflicts: PeriodConflict[];
};

export type ImportPlan = {
  preview: ImportPreview;
  hasChanges: boolean;
  /** One change a date, ascending. */
  dayLogChanges: DayLogChange[];
  newAnniversaries: Anniversary[];
  cycleSettingsChanges: Partial<CycleSettings> | null;
};

function groupByReason(skippedEntries: SkippedEntry[]): SkippedGroup[] {
  return SKIP_REASONS.map((reason) => ({
    reason,
    entries: skippedEntries.filter((entry) => entry.reason === reason),
  })).filter(({ entries }) => entries.length > 0);
}

function countChanges(
  changes: DayLogChange[],
  getValue: (fields: ChangedFields) => unknown,
): number {
  return changes.filter(({ changedFields }) => getValue(changedFields)).length;
}

function getDateRange(changes: DayLogChange[]): ImportPreview["dateRange"] {
  const [firstChange, lastChange] = [changes[0], changes.at(-1)];
  return firstChange && lastChange
    ? { startDate: firstChange.date, endDate: lastChange.date }
    : null;
}

/**
 * A conflict keeps the stored dates unless its `importedPeriod.startDate` is listed in
 * `preferredImportedStarts`. Plan again whenever that choice or `storedRecords` changes.
 */
export function planImport({
  parsedFile,
  storedRecords,
  preferredImportedStarts = [],
}: {
  parsedFile: ParsedFile;
  storedRecords: TrackerRecords;
  preferredImportedStarts?: readonly LocalDate[];
}): ImportPlan {
  const { dayLogs: importedLogs, cycleSettings: importedSettings } = parsedFile;
  const storedLogs = storedRecords.dayLogs;
  const storedPeriods = listPeriods(storedLogs);
  const reconciliation = reconcilePeriods(
    listPeriods(importedLogs),
    storedPeriods,
    preferredImportedStarts,
  );
  const dayLogPlan = planDayLogs({ importedLogs, storedLogs, storedPeriods, reconciliation });
  const anniversaryPlan = planAnniversaries(
    parsedFile.anniversaries ?? [],
    storedRecords.anniversaries,
  );
  const cycleSettingsChanges = importedSettings
    ? planCycleSettings(importedSettings, storedRecords.cycleSettings)
    : null;

  const { changes } = dayLogPlan;
  const newAnniversaries = anniversaryPlan.anniversaries;
  const skippedEntries = [parsedFile, dayLogPlan, anniversaryPlan].flatMap(
    (part) => part.skippedEntries,
  );
  return {
    preview: {
      source: parsedFile.source,
      periodCount: reconciliation.writtenPeriods.length,
      dayCount: changes.length,
      symptomOrMoodDayCount: countChanges(changes, (fields) => fields.symptoms ?? fields.mood),
      noteCount: countChanges(changes, (fields) => fields.notes ?? fields.gyn?.notes),
      anniversaryCount: newAnniversaries.length,
      dateRange: getDateRange(changes),
      skippedCount: skippedEntries.length,
      skippedGroups: groupByReason(skippedEntries),
      periodConflicts: reconciliation.conflicts,
    },
    hasChanges: changes.length > 0 || newAnniversaries.length > 0 || cycleSettingsChanges !== null,
    dayLogChanges: changes,
    newAnniversaries,
    cycleSettingsChanges,
  };
}
