import { type Cycle, MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from "../cycle";
import type { LocalDate } from "../date";

export type CycleBar = {
  startDate: LocalDate;
  cycleLength: number;
  periodLength: number;
  /** Only `valid` counts toward the average. A `gap` is over 60 days, and `short` is under 15. */
  kind: "valid" | "gap" | "short" | "excluded";
};

export type CycleChart = {
  /** Completed cycles, oldest first. */
  bars: CycleBar[];
  /** The top of the scale. A `gap` or `excluded` bar can exceed it and is drawn clipped. */
  maxLength: number;
};

function getBarKind(cycleLength: number, exclusion: Cycle["exclusion"]): CycleBar["kind"] {
  if (exclusion !== null) return "excluded";
  if (cycleLength > MAX_CYCLE_LENGTH) return "gap";
  return cycleLength < MIN_CYCLE_LENGTH ? "short" : "valid";
}

export function buildCycleChart(cycles: readonly Cycle[], avgCycle: number): CycleChart {
  const bars = cycles.flatMap(({ startDate, cycleLength, periodLength, exclusion }) => {
    if (cycleLength === null) return [];
    return { startDate, cycleLength, periodLength, kind: getBarKind(cycleLength, exclusion) };
  });
  const validLengths = bars.filter(({ kind }) => kind === "valid").map((bar) => bar.cycleLength);
  return { bars, maxLength: Math.max(avgCycle, ...validLengths) };
}
