import { systemClock } from "@twotide/backend/infra/systemClock";
import type { Clock } from "@twotide/domain";

export type AdjustableClock = Clock & {
  /** `null` returns to the time of the base clock. */
  setNow: (instant: Date | string | null) => void;
  advanceTime: (durationMs: number) => void;
};

/** Keeps an offset from `baseClock`, so it runs or stands still as `baseClock` does. */
export function createAdjustableClock(baseClock: Clock = systemClock): AdjustableClock {
  let offsetMs = 0;

  return {
    getNow: () => new Date(baseClock.getNow().getTime() + offsetMs),
    setNow: (instant) => {
      offsetMs = instant === null ? 0 : new Date(instant).getTime() - baseClock.getNow().getTime();
    },
    advanceTime: (durationMs) => {
      offsetMs += durationMs;
    },
  };
}
