import {
  type Cycle,
  type CycleContext,
  type FertileWindow,
  getCycleDay,
  isValidCycle,
  MAX_CYCLE_LENGTH,
} from "../cycle";

export type CycleHistoryEntry = {
  cycle: Cycle;
  /** The cycle's length, or today's cycle day for the current cycle. */
  dayCount: number;
  /** Neither excluded nor out of range. */
  isCounted: boolean;
  /** `null` when hidden, and for a cycle that is not counted. */
  fertileWindow: FertileWindow | null;
};

export type CycleHistory = {
  /** Latest first. */
  entries: CycleHistoryEntry[];
  /** The end of the scale. A stale or uncounted cycle can exceed it and is drawn clipped. */
  maxLength: number;
};

export function buildCycleHistory({ analysis, cycleSettings, today }: CycleContext): CycleHistory {
  const entries = analysis.cycles.map((cycle) => {
    const isCounted = isValidCycle(cycle);
    return {
      cycle,
      dayCount: cycle.cycleLength ?? getCycleDay(cycle, today),
      isCounted,
      fertileWindow: isCounted && !cycleSettings.isFertileWindowHidden ? cycle.fertileWindow : null,
    };
  });
  const scaledLengths = entries
    .filter(({ isCounted, dayCount }) => isCounted && dayCount <= MAX_CYCLE_LENGTH)
    .map(({ dayCount }) => dayCount);
  return {
    entries: entries.reverse(),
    maxLength: Math.max(analysis.averages.avgCycle, ...scaledLengths),
  };
}
