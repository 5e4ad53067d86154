import {
  AVERAGED_CYCLE_COUNT,
  analyzeCycles,
  type CycleAnalysis,
  createEmptyDayLog,
  type DayLog,
  type LocalDate,
  type PatternAlert,
} from "@twotide/domain";

import type { HistoryEntry, HistoryRepository } from "./historyRepository";
import type { TrackerRow } from "./trackerRepository";

/** The current cycle and the averaged ones. Patterns search the same cycles. */
const RECENT_CYCLE_COUNT = AVERAGED_CYCLE_COUNT + 1;

function toDayLog(entry: HistoryEntry): DayLog {
  return Object.assign(createEmptyDayLog(entry.date), entry);
}

/** Loads more cycles for as long as excluded or out-of-range ones leave too few to average. */
async function loadRecentCycles(
  repository: HistoryRepository,
  { id, cycleSettings }: TrackerRow,
  today: LocalDate,
): Promise<{ dayLogs: DayLog[]; analysis: CycleAnalysis }> {
  for (let cycleCount = RECENT_CYCLE_COUNT; ; cycleCount *= 2) {
    const dayLogs = (await repository.listRecentEntries(id, today, cycleCount)).map(toDayLog);
    const analysis = analyzeCycles({ dayLogs, cycleSettings, today });
    const hasEveryCycle = analysis.cycles.length < cycleCount;
    const hasEveryAveragedCycle = analysis.averages.averagedLengths.length === AVERAGED_CYCLE_COUNT;
    if (hasEveryCycle || hasEveryAveragedCycle) return { dayLogs, analysis };
  }
}

/**
 * Loads only the part of the history that matters on `today`: `patternAlerts`, and the SharedDay
 * built from `dayLogs`, equal those of the whole history. `dayLogs` holds only `HISTORY_FIELDS`.
 */
export async function loadHistory(
  repository: HistoryRepository,
  tracker: TrackerRow,
  today: LocalDate,
): Promise<{ dayLogs: DayLog[]; patternAlerts: PatternAlert[] }> {
  const { dayLogs, analysis } = await loadRecentCycles(repository, tracker, today);
  const { cycles, averages, patternAlerts } = analysis;

  // A period without an End lasts as long as the latest ended ones, however old those are.
  const needsEarlierPeriods =
    cycles.length >= RECENT_CYCLE_COUNT &&
    cycles.at(-1)?.endDate === null &&
    averages.averagedPeriodCount < AVERAGED_CYCLE_COUNT;
  if (!needsEarlierPeriods || !cycles[0]) return { dayLogs, patternAlerts };

  const earlierMarks = await repository.listMarksThroughLastEnd(tracker.id, cycles[0].startDate);
  return { dayLogs: [...earlierMarks.map(toDayLog), ...dayLogs], patternAlerts };
}
