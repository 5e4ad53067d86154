import {
  getEarlierDate,
  getLaterDate,
  isNearbyStart,
  type LocalDate,
  type Period,
} from "@twotide/domain";

type PeriodMatch = { importedPeriod: Period; storedPeriods: Period[] };

/** One period with different dates in the file and in the stored logs. */
export type PeriodConflict = PeriodMatch & { keptDates: "stored" | "imported" };

export type PeriodReconciliation = {
  /** Imported periods whose marks are written, including those that extend a stored start. */
  writtenPeriods: Period[];
  /** Stored periods whose marks are cleared, because the user chose the file's dates. */
  replacedPeriods: Period[];
  conflicts: PeriodConflict[];
};

function hasOverlap(left: Period, right: Period): boolean {
  return left.startDate <= right.lastMarkedDate && right.startDate <= left.lastMarkedDate;
}

function hasNearbyStart(left: Period, right: Period): boolean {
  return isNearbyStart(
    getEarlierDate(left.startDate, right.startDate),
    getLaterDate(left.startDate, right.startDate),
  );
}

function isExtendedBy(period: Period, longerPeriod: Period): boolean {
  return (
    period.startDate === longerPeriod.startDate &&
    period.endDate === null &&
    period.lastMarkedDate < longerPeriod.lastMarkedDate
  );
}

function isCompatible(left: Period, right: Period): boolean {
  const isEqual =
    left.startDate === right.startDate && left.lastMarkedDate === right.lastMarkedDate;
  return isEqual || isExtendedBy(left, right) || isExtendedBy(right, left);
}

function matchPeriods(importedPeriods: Period[], storedPeriods: Period[]): PeriodMatch[] {
  const importedStarts = new Set(importedPeriods.map(({ startDate }) => startDate));
  const storedStarts = new Set(storedPeriods.map(({ startDate }) => startDate));
  function isSamePeriod(imported: Period, stored: Period): boolean {
    // A start that both sides have is already paired, however near another start is.
    const isPaired = storedStarts.has(imported.startDate) || importedStarts.has(stored.startDate);
    return hasOverlap(imported, stored) || (!isPaired && hasNearbyStart(imported, stored));
  }

  return importedPeriods.map((importedPeriod) => ({
    importedPeriod,
    storedPeriods: storedPeriods.filter((stored) => isSamePeriod(importedPeriod, stored)),
  }));
}

function hasDifferentDates({ importedPeriod, storedPeriods }: PeriodMatch): boolean {
  return storedPeriods.some((stored) => !isCompatible(importedPeriod, stored));
}

export function reconcilePeriods(
  importedPeriods: Period[],
  storedPeriods: Period[],
  preferredImportedStarts: readonly LocalDate[],
): PeriodReconciliation {
  const matches = matchPeriods(importedPeriods, storedPeriods);
  const conflictingMatches = matches.filter(hasDifferentDates);
  const replacedPeriods = conflictingMatches
    .filter((match) => preferredImportedStarts.includes(match.importedPeriod.startDate))
    .flatMap((match) => match.storedPeriods);

  // Two conflicts can share a stored period, which one choice then replaces for both.
  function isWritten(match: PeriodMatch): boolean {
    return match.storedPeriods.every(
      (stored) => replacedPeriods.includes(stored) || isExtendedBy(stored, match.importedPeriod),
    );
  }

  return {
    writtenPeriods: matches.filter(isWritten).map((match) => match.importedPeriod),
    replacedPeriods,
    conflicts: conflictingMatches.map((match) => ({
      ...match,
      keptDates: isWritten(match) ? "imported" : "stored",
    })),
  };
}
