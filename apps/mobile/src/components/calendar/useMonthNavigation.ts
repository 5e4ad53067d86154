import { addMonths, getMonth, type LocalMonth, MAX_DATE, MIN_DATE } from "@twotide/domain";
import { useState } from "react";

import { useToday } from "../../contexts/ClockContext";

export type MonthNavigation = {
  month: LocalMonth;
  /** The month that contains today. */
  currentMonth: LocalMonth;
  isInRange: (month: LocalMonth) => boolean;
  canShiftMonth: (monthCount: number) => boolean;
  selectMonth: (month: LocalMonth) => void;
  shiftMonth: (monthCount: number) => void;
};

type MonthNavigationOptions = { initialMonth?: LocalMonth; maxMonth?: LocalMonth };

export function useMonthNavigation({
  initialMonth,
  maxMonth = getMonth(MAX_DATE),
}: MonthNavigationOptions = {}): MonthNavigation {
  const currentMonth = getMonth(useToday());
  // `undefined` follows the current month, so the screen rolls over at midnight.
  const [selectedMonth, setSelectedMonth] = useState(initialMonth);
  const month = selectedMonth ?? currentMonth;

  function isInRange(candidate: LocalMonth): boolean {
    return candidate >= getMonth(MIN_DATE) && candidate <= maxMonth;
  }

  function selectMonth(nextMonth: LocalMonth): void {
    setSelectedMonth(nextMonth === currentMonth ? undefined : nextMonth);
  }

  return {
    month,
    currentMonth,
    isInRange,
    canShiftMonth: (monthCount) => isInRange(addMonths(month, monthCount)),
    selectMonth,
    shiftMonth: (monthCount) => selectMonth(addMonths(month, monthCount)),
  };
}
