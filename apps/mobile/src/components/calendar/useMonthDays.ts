import {
  getFirstDate,
  getLastDate,
  type LocalMonth,
  listMarkedDays,
  listMonthWeeks,
  type MarkedDay,
} from "@twotide/domain";
import { useMemo } from "react";

import { useLocale } from "../../contexts/LocaleContext";
import { useDeviceSetting } from "../../contexts/SessionContext";
import { useSyncState } from "../../contexts/SyncContext";
import { useCycleContext } from "../../hooks/useCycleContext";

/** Returns the days of the full weeks that cover `month`. */
export function useMonthDays(month: LocalMonth): MarkedDay[] {
  const { firstWeekday } = useLocale();
  const cycleContext = useCycleContext();
  const sortedDayLogs = useSyncState((state) => state.dayLogs);
  const anniversaries = useSyncState((state) => state.anniversaries);
  const storedIntimateDates = useSyncState((state) => state.intimateDates);
  const areHeartsShown = useDeviceSetting("areHeartsShown");

  return useMemo(() => {
    const dates = listMonthWeeks(month, firstWeekday).flat();
    const intimateDates = areHeartsShown ? storedIntimateDates : [];
    return listMarkedDays(
      { ...cycleContext, sortedDayLogs, anniversaries, intimateDates },
      dates.at(0) ?? getFirstDate(month),
      dates.at(-1) ?? getLastDate(month),
    );
  }, [
    month,
    firstWeekday,
    cycleContext,
    sortedDayLogs,
    anniversaries,
    storedIntimateDates,
    areHeartsShown,
  ]);
}
