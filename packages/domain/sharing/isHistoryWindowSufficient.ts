import {
  AVERAGED_CYCLE_COUNT,
  type CycleAnalysisInput,
  isCycleStale,
  isPaused,
  MAX_CYCLE_LENGTH,
} from "../cycle";
import { listCycles } from "../cycle/listCycles";
import { compareByDate, countDaysBetween, type LocalDate } from "../date";

/**
 * `dayLogs` holds every log dated `windowStart` or later. Returns `true` only if no earlier log can
 * change the result of `buildSharedDay` or the `patternAlerts` of `analyzeCycles`. For days other
 * than `today`, both read only `date`, `periodFlag`, `isOneDayPeriod` and `symptoms`.
 */
export function isHistoryWindowSufficient({
  dayLogs,
  windowStart,
  cycleSettings,
  today,
}: CycleAnalysisInput & { windowStart: LocalDate }): boolean {
  if (windowStart > today) return false;
  if (isPaused(cycleSettings)) return true;

  const sortedDayLogs = dayLogs.filter(({ date }) => date <= today).sort(compareByDate);
  const { cycles, averages } = listCycles(sortedDayLogs, cycleSettings);
  const currentCycle = cycles.at(-1);
  // A stale cycle yields no phase and no alert, the same as no cycle at all.
  if (!currentCycle) return countDaysBetween(windowStart, today) >= MAX_CYCLE_LENGTH;
  if (isCycleStale(currentCycle, today)) return true;

  const isPeriodLengthKnown =
    currentCycle.endDate !== null || averages.averagedPeriodCount === AVERAGED_CYCLE_COUNT;
  return isPeriodLengthKnown && averages.averagedLengths.length === AVERAGED_CYCLE_COUNT;
}
