import { createLocalDate, getDayOfMonth } from "../../date";
import { analyzeFields, applyChanges, START } from "../../test/builders";

export function getMarchDate(day) {
  return createLocalDate(2026, 3, day);
}

/** `markByDay` maps days of March 2026 to a period flag or `oneDay`. Today is March 31. */
export function analyzeMarks(markByDay) {
  const entries = Object.entries(markByDay).map(([day, mark]) => [
    getMarchDate(day),
    mark === "oneDay" ? { ...START, isOneDayPeriod: true } : { periodFlag: mark },
  ]);
  return analyzeFields(Object.fromEntries(entries), getMarchDate(31));
}

/** Returns the stored marks after `changes`, in the format that `analyzeMarks` takes. */
export function getMarksAfter({ sortedDayLogs }, changes) {
  return Object.fromEntries(
    applyChanges(sortedDayLogs, changes)
      .filter(({ periodFlag }) => periodFlag !== "none")
      .map(({ date, periodFlag, isOneDayPeriod }) => [
        getDayOfMonth(date),
        isOneDayPeriod ? "oneDay" : periodFlag,
      ]),
  );
}
