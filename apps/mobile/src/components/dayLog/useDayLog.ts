import { createEmptyDayLog, type DayLog, findDayLog, type LocalDate } from "@twotide/domain";
import { useShallow } from "zustand/react/shallow";

import { useSyncState } from "../../contexts/SyncContext";

/** Returns an empty log for a `date` that has none. */
export function useDayLog(date: LocalDate): DayLog {
  return useSyncState((state) => findDayLog(state.dayLogs, date)) ?? createEmptyDayLog(date);
}

/** Renders only when `field` changes, so an edit in one section does not render the others. */
export function useDayLogField<Field extends keyof DayLog>(
  date: LocalDate,
  field: Field,
): DayLog[Field] {
  return useSyncState(
    useShallow((state) => (findDayLog(state.dayLogs, date) ?? createEmptyDayLog(date))[field]),
  );
}
