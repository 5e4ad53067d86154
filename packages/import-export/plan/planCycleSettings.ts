import { type CycleSettings, DEFAULT_CYCLE_SETTINGS, MAX_DATE } from "@twotide/domain";

type PauseRange = CycleSettings["pauseRanges"][number];

function hasOverlap(left: PauseRange, right: PauseRange): boolean {
  return (
    left.startDate <= (right.endDate ?? MAX_DATE) && right.startDate <= (left.endDate ?? MAX_DATE)
  );
}

/** A setting that the user changed from its default wins, and lists gain the missing entries. */
export function planCycleSettings(
  imported: CycleSettings,
  stored: CycleSettings,
): Partial<CycleSettings> | null {
  const changes: Partial<CycleSettings> = {};
  for (const key of ["typicalCycleLength", "typicalPeriodLength"] as const) {
    const isDefault = stored[key] === DEFAULT_CYCLE_SETTINGS[key];
    if (isDefault && imported[key] !== stored[key]) changes[key] = imported[key];
  }
  if (imported.isFertileWindowHidden && !stored.isFertileWindowHidden) {
    changes.isFertileWindowHidden = true;
  }

  for (const key of ["excludedCycleStarts", "confirmedCycleStarts"] as const) {
    const newDates = imported[key].filter((date) => !stored[key].includes(date));
    if (newDates.length > 0) changes[key] = [...stored[key], ...newDates];
  }
  const newPauses = imported.pauseRanges.filter(
    (pause) => !stored.pauseRanges.some((storedPause) => hasOverlap(pause, storedPause)),
  );
  if (newPauses.length > 0) changes.pauseRanges = [...stored.pauseRanges, ...newPauses];

  return Object.keys(changes).length > 0 ? changes : null;
}
