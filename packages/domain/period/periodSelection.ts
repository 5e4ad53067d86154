import { listPeriodDates, type Period } from "../cycle";
import { addDays, countDaysBetween, getEarlierDate, type LocalDate, listDates } from "../date";
import type { PeriodContext, PeriodPlan } from "./periodTypes";
import { planPeriods } from "./planPeriods";

/** The days that are ticked in "Edit period days". */
export type PeriodSelection = ReadonlySet<LocalDate>;

// A tap this close to a selected day corrects that period instead of adding another.
const CORRECTION_MARGIN_DAY_COUNT = 3;

export function createPeriodSelection(periods: readonly Period[]): PeriodSelection {
  return new Set(periods.flatMap(listPeriodDates));
}

/** Toggles `date`. Away from other selected days it selects `avgPeriod` days, up to `today`. */
export function togglePeriodDay(input: {
  selection: PeriodSelection;
  date: LocalDate;
  avgPeriod: number;
  today: LocalDate;
}): PeriodSelection {
  const { selection, date, avgPeriod, today } = input;
  if (date > today) return selection;
  if (selection.has(date)) return new Set([...selection].filter((selected) => selected !== date));

  const usualEndDate = addDays(date, avgPeriod - 1);
  const isCorrection = listDates(
    addDays(date, -CORRECTION_MARGIN_DAY_COUNT),
    addDays(usualEndDate, CORRECTION_MARGIN_DAY_COUNT),
  ).some((nearbyDate) => selection.has(nearbyDate));
  const lastDate = isCorrection ? date : getEarlierDate(usualEndDate, today);
  return new Set([...selection, ...listDates(date, lastDate)]);
}

function groupConsecutiveDates(dates: LocalDate[]): Omit<Period, "endDate">[] {
  const ranges: Omit<Period, "endDate">[] = [];
  for (const date of [...dates].sort()) {
    const range = ranges.at(-1);
    if (range?.lastMarkedDate === addDays(date, -1)) range.lastMarkedDate = date;
    else ranges.push({ startDate: date, lastMarkedDate: date });
  }
  return ranges;
}

/**
 * Each run of consecutive selected days becomes a period, and unedited periods are not touched.
 * A run whose last day changed gets an End, unless that day is `today`.
 */
export function planPeriodSelection(
  input: PeriodContext & { selection: PeriodSelection; today: LocalDate },
): PeriodPlan {
  const { selection, today } = input;
  const { cycles } = input.analysis;
  const storedDates = createPeriodSelection(cycles);
  const addedDates = new Set([...selection].filter((date) => !storedDates.has(date)));
  const editedPeriods = cycles.filter(
    (period) =>
      addedDates.has(addDays(period.startDate, -1)) ||
      addedDates.has(addDays(period.lastMarkedDate, 1)) ||
      listPeriodDates(period).some((date) => !selection.has(date)),
  );
  const keptDates = editedPeriods.flatMap(listPeriodDates).filter((date) => selection.has(date));

  const periods = groupConsecutiveDates([...keptDates, ...addedDates]).map((range) => {
    const { lastMarkedDate } = range;
    const storedPeriod = editedPeriods.find((period) => period.lastMarkedDate === lastMarkedDate);
    if (storedPeriod) return { ...range, endDate: storedPeriod.endDate };
    return { ...range, endDate: lastMarkedDate < today ? lastMarkedDate : null };
  });
  return planPeriods(input, editedPeriods, periods);
}

/** Maps each day that differs from the stored periods to whether it is now selected. */
export type PeriodEdits = ReadonlyMap<LocalDate, boolean>;

export function diffPeriodSelections(
  stored: PeriodSelection,
  edited: PeriodSelection,
): PeriodEdits {
  const changedDates = [...stored, ...edited].filter(
    (date) => stored.has(date) !== edited.has(date),
  );
  return new Map(changedDates.map((date) => [date, edited.has(date)]));
}

export function applyPeriodEdits(stored: PeriodSelection, edits: PeriodEdits): PeriodSelection {
  return new Set([...stored, ...edits.keys()].filter((date) => edits.get(date) !== false));
}

export type EditedRange = { kind: "added" | "removed"; startDate: LocalDate; endDate: LocalDate };

/** Returns the runs of consecutive added or removed days, latest first. */
export function listEditedRanges(edits: PeriodEdits): EditedRange[] {
  function listRanges(kind: EditedRange["kind"]): EditedRange[] {
    const dates = [...edits.keys()].filter((date) => edits.get(date) === (kind === "added"));
    return groupConsecutiveDates(dates).map(({ startDate, lastMarkedDate }) => ({
      kind,
      startDate,
      endDate: lastMarkedDate,
    }));
  }
  return [...listRanges("added"), ...listRanges("removed")].sort((left, right) =>
    countDaysBetween(left.startDate, right.startDate),
  );
}
