import type { LocalDate } from "../date";

type DatedRecord = { date: LocalDate };

/** Binary search for the number of leading logs whose date satisfies `isBeforeBound`. */
function findPartitionIndex(
  sortedDayLogs: readonly DatedRecord[],
  isBeforeBound: (date: LocalDate) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = sortedDayLogs.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const dayLog = sortedDayLogs[middleIndex];
    if (dayLog && isBeforeBound(dayLog.date)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** `sortedDayLogs` must be in ascending date order. */
export function findDayLog<Log extends DatedRecord>(
  sortedDayLogs: readonly Log[],
  date: LocalDate,
): Log | undefined {
  return sliceDayLogs(sortedDayLogs, date, date)[0];
}

/** `sortedDayLogs` must be in ascending date order. Both bounds are inclusive. */
export function sliceDayLogs<Log extends DatedRecord>(
  sortedDayLogs: readonly Log[],
  startDate: LocalDate,
  endDate: LocalDate,
): Log[] {
  return sortedDayLogs.slice(
    findPartitionIndex(sortedDayLogs, (date) => date < startDate),
    findPartitionIndex(sortedDayLogs, (date) => date <= endDate),
  );
}
