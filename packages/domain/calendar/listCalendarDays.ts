import { type CycleContext, findCycle } from "../cycle";
import { type LocalDate, listDates } from "../date";
import { listFertileWindows, listPredictedPeriods } from "./predictedRanges";

/** `predicted` includes the assumed days of a period with no End. `ovulation` is a fertile day. */
export type CalendarDayState = "period" | "predicted" | "ovulation" | "fertile" | "none";

export type CalendarDay = { date: LocalDate; state: CalendarDayState };

/** Both bounds are inclusive. Priority: period, predicted, then the fertile window. */
export function listCalendarDays(
  context: CycleContext,
  startDate: LocalDate,
  endDate: LocalDate,
): CalendarDay[] {
  const predictedPeriods = listPredictedPeriods(context);
  const fertileWindows = listFertileWindows(context).filter(
    ({ fertileStart, fertileEnd }) => fertileStart <= endDate && fertileEnd >= startDate,
  );

  function getState(date: LocalDate): CalendarDayState {
    const cycle = findCycle(context.analysis.cycles, date);
    if (cycle && date <= cycle.lastMarkedDate) return "period";
    if (cycle && date <= cycle.lastPeriodDate) return "predicted";
    if (predictedPeriods.some((period) => period.startDate <= date && date <= period.endDate)) {
      return "predicted";
    }
    const fertileWindow = fertileWindows.find(
      ({ fertileStart, fertileEnd }) => fertileStart <= date && date <= fertileEnd,
    );
    if (!fertileWindow) return "none";
    return date === fertileWindow.ovulationDate ? "ovulation" : "fertile";
  }

  return listDates(startDate, endDate).map((date) => ({ date, state: getState(date) }));
}
