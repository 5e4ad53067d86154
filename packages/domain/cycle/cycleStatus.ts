import { countDaysBetween } from "../date";
import type { CycleContext } from "./analyzeCycles";
import type { Cycle, Prediction } from "./cycleTypes";
import { getCycleDay, isCycleStale } from "./findCycle";
import { isPaused } from "./pause";
import type { Phase } from "./phase";

type PredictedStatus = { cycle: Cycle; cycleDay: number; phase: Phase; prediction: Prediction };

export type CycleStatus =
  | { kind: "empty" }
  /** `periodDay` is `null` unless today is a logged period day. */
  | { kind: "paused"; periodDay: number | null }
  | { kind: "stale"; cycle: Cycle; cycleDay: number }
  /** `isAssumed`: today is within the usual period length but after the latest mark. */
  | (PredictedStatus & { kind: "period"; daysUntilNextStart: number; isAssumed: boolean })
  /** `daysUntilNextStart` is 0 on the expected day. */
  | (PredictedStatus & { kind: "countdown"; daysUntilNextStart: number })
  | (PredictedStatus & { kind: "late"; daysLate: number; isInLikelyRange: boolean });

function getPhase(
  cycle: Cycle,
  { ovulationDate }: Prediction,
  { cycleSettings, today }: CycleContext,
): Phase {
  if (today <= cycle.lastPeriodDate) return "menstrual";
  const daysSinceOvulation = countDaysBetween(ovulationDate, today);
  if (daysSinceOvulation > 1) return "luteal";
  if (daysSinceOvulation < -1 || cycleSettings.isFertileWindowHidden) return "follicular";
  return "ovulatory";
}

export function getCycleStatus(context: CycleContext): CycleStatus {
  const { analysis, cycleSettings, today } = context;
  const { prediction } = analysis;
  const cycle = analysis.cycles.at(-1);
  if (isPaused(cycleSettings)) {
    const isPeriodDay = cycle !== undefined && today <= cycle.lastMarkedDate;
    return { kind: "paused", periodDay: isPeriodDay ? getCycleDay(cycle, today) : null };
  }
  if (!cycle || !prediction) return { kind: "empty" };

  const cycleDay = getCycleDay(cycle, today);
  if (isCycleStale(cycle, today)) return { kind: "stale", cycle, cycleDay };

  const status = { cycle, cycleDay, prediction, phase: getPhase(cycle, prediction, context) };
  const daysUntilNextStart = Math.max(0, countDaysBetween(today, prediction.nextStart));
  if (status.phase === "menstrual") {
    const isAssumed = today > cycle.lastMarkedDate;
    return { kind: "period", ...status, daysUntilNextStart, isAssumed };
  }
  if (today <= prediction.nextStart) return { kind: "countdown", ...status, daysUntilNextStart };
  return {
    kind: "late",
    ...status,
    daysLate: countDaysBetween(prediction.nextStart, today),
    isInLikelyRange: today <= prediction.latestStart,
  };
}
