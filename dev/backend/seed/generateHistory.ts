import { addDays, type DayLog, type LocalDate, listDates } from "@twotide/domain";

import { generateDayLog } from "./generateDayLog";
import { createRandom, type Random } from "./random";

type HistoryOptions = {
  today: LocalDate;
  dayCount: number;
  seed: number;
  /** The lengths of the first cycles, oldest first. Later cycles have irregular lengths. */
  cycleLengths?: readonly number[];
};

const LONG_CYCLE_PERCENTAGE = 8;

function drawCycleLength(random: Random): number {
  return random.drawBoolean(LONG_CYCLE_PERCENTAGE)
    ? random.drawInteger(36, 45)
    : random.drawInteger(24, 34);
}

/**
 * Returns one log for each of the `dayCount` days that end on `today`, oldest first. The first
 * day is a period start. Benchmarks run this in the phone's runtime: keep it free of Node APIs.
 */
export function generateHistory({
  today,
  dayCount,
  seed,
  cycleLengths = [],
}: HistoryOptions): DayLog[] {
  const random = createRandom(seed);
  const remainingDates = listDates(addDays(today, 1 - dayCount), today);
  const dayLogs: DayLog[] = [];

  for (let cycleIndex = 0; remainingDates.length > 0; cycleIndex++) {
    const cycleLength = cycleLengths[cycleIndex] ?? drawCycleLength(random);
    const periodLength = random.drawItem([4, 5, 5, 5, 6]);
    const cycleDates = remainingDates.splice(0, cycleLength);
    for (const [index, date] of cycleDates.entries()) {
      dayLogs.push(
        generateDayLog(date, { cycleDay: index + 1, cycleLength, periodLength }, random),
      );
    }
  }
  return dayLogs;
}
