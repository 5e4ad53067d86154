import { type AppointmentSummary, countDaysBetween, type LengthStatistics } from "@twotide/domain";

import { joinLabels } from "../../utils/joinLabels";
import type { SummaryFigure } from "./summaryDocument";
import type { SummaryWording } from "./summaryWording";

export function describeFigures(
  { cycles, cycleLengths, periodLengths, endDate }: AppointmentSummary,
  { t, formatDate }: SummaryWording,
): SummaryFigure[] {
  const missingFigure = { value: "–", detail: t("figures.notEnough") };

  function describeLengths(
    statistics: LengthStatistics | null,
    countKey: "figures.cycleCount" | "figures.periodCount",
  ): Omit<SummaryFigure, "label"> {
    if (!statistics) return missingFigure;
    const { average, shortest, longest, count } = statistics;
    const spread = shortest < longest ? t("figures.spread", { shortest, longest }) : null;
    return {
      value: t("common:dayCount", { count: average }),
      detail: joinLabels([spread, t(countKey, { count })]),
    };
  }

  const lastStart = cycles.at(-1)?.startDate;
  const lastStartFigure = lastStart
    ? {
        value: formatDate(lastStart, "shortWithYear"),
        detail: t("figures.currentDay", {
          day: countDaysBetween(lastStart, endDate) + 1,
          date: formatDate(endDate, "short"),
        }),
      }
    : missingFigure;
  return [
    { label: t("records:averageCycle"), ...describeLengths(cycleLengths, "figures.cycleCount") },
    { label: t("records:averagePeriod"), ...describeLengths(periodLengths, "figures.periodCount") },
    { label: t("figures.lastStart"), ...lastStartFigure },
  ];
}
