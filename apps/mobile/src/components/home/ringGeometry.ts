import {
  addDays,
  type CalendarDayState,
  type CycleContext,
  getLaterDate,
  listCalendarDays,
} from "@twotide/domain";

import type { HomeStatus } from "./useHomeStatus";

export const RING_SIZE = 272;
export const RING_STROKE_WIDTH = 20;
const RING_RADIUS = 118;
const GAP_DEGREES = 22;
const BLANK_DAY_COUNT = 28;

type RingBand = {
  state: "period" | "predicted" | "fertile";
  firstIndex: number;
  lastIndex: number;
};

/** One state per day of the current cycle. The days from the expected start on are `predicted`. */
export function listRingDays(context: CycleContext, status: HomeStatus): CalendarDayState[] {
  if (!("prediction" in status)) return Array.from({ length: BLANK_DAY_COUNT }, () => "none");
  const { nextStart } = status.prediction;
  const lastDate = getLaterDate(context.today, addDays(nextStart, -1));
  return listCalendarDays(context, status.cycle.startDate, lastDate).map(({ date, state }) =>
    date >= nextStart && state !== "period" ? "predicted" : state,
  );
}

/** Joins consecutive days of one state. A band that follows another starts under its last day. */
export function listRingBands(days: CalendarDayState[]): RingBand[] {
  const bands: RingBand[] = [];
  for (const [index, dayState] of days.entries()) {
    if (dayState === "none") continue;
    const state = dayState === "ovulation" ? "fertile" : dayState;
    const previousBand = bands.at(-1);
    const isAdjacent = previousBand?.lastIndex === index - 1;
    if (isAdjacent && previousBand.state === state) previousBand.lastIndex = index;
    else bands.push({ state, firstIndex: isAdjacent ? index - 1 : index, lastIndex: index });
  }
  return bands;
}

/** Returns degrees clockwise from the top. */
export function getDayAngle(index: number, dayCount: number): number {
  return GAP_DEGREES / 2 + ((360 - GAP_DEGREES) * index) / (dayCount - 1);
}

export function getRingPoint(angle: number): { x: number; y: number } {
  "worklet";
  const radians = (angle * Math.PI) / 180;
  return {
    x: RING_SIZE / 2 + RING_RADIUS * Math.sin(radians),
    y: RING_SIZE / 2 - RING_RADIUS * Math.cos(radians),
  };
}

export function getArcPath(firstIndex: number, lastIndex: number, dayCount: number): string {
  const startAngle = getDayAngle(firstIndex, dayCount);
  // SVG omits an arc whose ends coincide, so a one-day band needs some length to get its caps.
  const endAngle = getDayAngle(lastIndex, dayCount) + 0.1;
  const start = getRingPoint(startAngle);
  const end = getRingPoint(endAngle);
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${RING_RADIUS} ${RING_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
