import { createEmptyDayLog, type DayLog, findDayLog, type LocalDate } from "@twotide/domain";

import { useSyncState } from "../../contexts/SyncContext";

/** Returns an empty log for a `date` that has none. */
export function useDayLog(date: LocalDate): DayLog {
  return useSyncState((state) => findDayLog(state.dayLogs, date)) ?? createEmptyDayLog(date);
}
