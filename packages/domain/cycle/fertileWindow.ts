import { addDays, getLaterDate, type LocalDate } from "../date";
import type { FertileWindow } from "./cycleTypes";

const LUTEAL_DAY_COUNT = 14;
const FERTILE_DAYS_BEFORE_OVULATION = 5;
const FERTILE_DAYS_AFTER_OVULATION = 1;

/**
 * `positiveTestDate` is the cycle's latest positive ovulation test. The window is clipped to
 * `startDate` but not to `nextStart`, since a cycle can outlast its predicted end.
 */
export function estimateFertileWindow(
  startDate: LocalDate,
  nextStart: LocalDate,
  positiveTestDate?: LocalDate,
): FertileWindow {
  const ovulationDate = positiveTestDate
    ? addDays(positiveTestDate, 1)
    : addDays(nextStart, -LUTEAL_DAY_COUNT);
  return {
    ovulationDate,
    isOvulationFromTest: positiveTestDate !== undefined,
    fertileStart: getLaterDate(addDays(ovulationDate, -FERTILE_DAYS_BEFORE_OVULATION), startDate),
    fertileEnd: addDays(ovulationDate, FERTILE_DAYS_AFTER_OVULATION),
  };
}
