import { isPeriodOpen, listPeriodDates, type Period } from "../cycle";
import { addDays, compareByDate, type LocalDate, listDates } from "../date";
import {
  applyChangedFields,
  type ChangedFields,
  createEmptyDayLog,
  type DayLog,
  type DayLogChange,
  diffDayLogs,
  findDayLog,
} from "../dayLog";

const CLEARED_FIELDS: ChangedFields = { periodFlag: null, isOneDayPeriod: null, flow: null };

/** An inner day is marked only if it has a mark already or the period would expire without one. */
function listMarks(sortedDayLogs: readonly DayLog[], period: Period): [LocalDate, ChangedFields][] {
  const { startDate, endDate, lastMarkedDate } = period;
  const marks: [LocalDate, ChangedFields][] = [
    [startDate, { periodFlag: "start", isOneDayPeriod: endDate === startDate }],
  ];
  const markedPart: Period = { startDate, endDate: null, lastMarkedDate: startDate };
  for (const date of listDates(addDays(startDate, 1), lastMarkedDate)) {
    const hasMark = (findDayLog(sortedDayLogs, date)?.periodFlag ?? "none") !== "none";
    if (hasMark || date === lastMarkedDate || !isPeriodOpen(markedPart, addDays(date, 1))) {
      marks.push([
        date,
        { periodFlag: date === endDate ? "end" : "ongoing", isOneDayPeriod: false },
      ]);
      markedPart.lastMarkedDate = date;
    }
  }
  return marks;
}

/** Drops the fields that are stored already, and the dates that have no field left. */
export function listMinimalChanges(
  sortedDayLogs: readonly DayLog[],
  fieldsByDate: ReadonlyMap<LocalDate, ChangedFields>,
): DayLogChange[] {
  return [...fieldsByDate]
    .map(([date, fields]) => {
      const dayLog = findDayLog(sortedDayLogs, date) ?? createEmptyDayLog(date);
      return { date, changedFields: diffDayLogs(dayLog, applyChangedFields(dayLog, fields)) };
    })
    .filter(({ changedFields }) => Object.keys(changedFields).length > 0)
    .sort(compareByDate);
}

/** Returns the changes that turn `before` into `after`. An object in both lists is not touched. */
export function diffPeriods(
  sortedDayLogs: readonly DayLog[],
  before: readonly Period[],
  after: readonly Period[],
): DayLogChange[] {
  const removedPeriods = before.filter((period) => !after.includes(period));
  const addedPeriods = after.filter((period) => !before.includes(period));
  const periodDates = new Set(addedPeriods.flatMap(listPeriodDates));
  const fieldsByDate = new Map(addedPeriods.flatMap((period) => listMarks(sortedDayLogs, period)));
  for (const date of removedPeriods.flatMap(listPeriodDates)) {
    if (!periodDates.has(date)) fieldsByDate.set(date, CLEARED_FIELDS);
  }
  return listMinimalChanges(sortedDayLogs, fieldsByDate);
}
