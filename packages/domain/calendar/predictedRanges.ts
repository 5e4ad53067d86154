import { type CycleContext, type FertileWindow, getCycleStatus } from "../cycle";
import { estimateFertileWindow } from "../cycle/fertileWindow";
import { addDays, type LocalDate } from "../date";

const PREDICTED_PERIOD_COUNT = 3;

export type PredictedPeriod = { startDate: LocalDate; endDate: LocalDate };

/** A late prediction keeps its dates. Empty with no start, while paused and for a stale cycle. */
export function listPredictedPeriods(context: CycleContext): PredictedPeriod[] {
  const status = getCycleStatus(context);
  if (!("prediction" in status)) return [];
  const { nextStart, avgCycle, avgPeriod } = status.prediction;
  return Array.from({ length: PREDICTED_PERIOD_COUNT }, (_, index) => {
    const startDate = addDays(nextStart, index * avgCycle);
    return { startDate, endDate: addDays(startDate, avgPeriod - 1) };
  });
}

/** The windows of logged cycles and between predicted periods, oldest first. Empty when hidden. */
export function listFertileWindows(context: CycleContext): FertileWindow[] {
  if (context.cycleSettings.isFertileWindowHidden) return [];
  const { cycles, averages } = context.analysis;
  const loggedWindows = cycles.flatMap(({ fertileWindow }) => fertileWindow ?? []);
  // While the period is late, a later window would be counted from a start that did not happen.
  if (getCycleStatus(context).kind === "late") return loggedWindows;
  const predictedWindows = listPredictedPeriods(context)
    .slice(0, -1)
    .map(({ startDate }) =>
      estimateFertileWindow(startDate, addDays(startDate, averages.avgCycle)),
    );
  return [...loggedWindows, ...predictedWindows];
}

/** Returns the window that contains today, or else the next one. */
export function findUpcomingFertileWindow(context: CycleContext): FertileWindow | null {
  return listFertileWindows(context).find(({ fertileEnd }) => fertileEnd >= context.today) ?? null;
}
