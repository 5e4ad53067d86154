import { type AppointmentSummary, type FrequentSymptom, SEVERITIES } from "@twotide/domain";

import { joinLabels } from "../../utils/joinLabels";
import type { SummaryBar, SummarySection } from "./summaryDocument";
import type { SummaryWording } from "./summaryWording";

function createBar(periodDayCount: number, dayCount: number, maxDayCount: number): SummaryBar {
  return {
    periodRatio: periodDayCount / maxDayCount,
    otherRatio: (dayCount - periodDayCount) / maxDayCount,
  };
}

export function describeCycles(
  { cycles }: AppointmentSummary,
  { t, formatDate }: SummaryWording,
): SummarySection {
  const maxLength = Math.max(...cycles.map(({ cycleLength }) => cycleLength ?? 0));
  const rows = cycles.map(({ startDate, cycleLength, periodLength, exclusion }) => ({
    title: formatDate(startDate, "shortWithYear"),
    detail: joinLabels([
      periodLength ? t("cycles.period", { count: periodLength }) : t("cycles.noEnd"),
      exclusion && t(`cycles.exclusion.${exclusion}`),
    ]),
    value: cycleLength ? t("common:dayCount", { count: cycleLength }) : t("cycles.current"),
    bar: cycleLength ? createBar(periodLength ?? 0, cycleLength, maxLength) : undefined,
  }));
  return {
    title: t("cycles.title"),
    columns: { title: t("cycles.start"), value: t("cycles.length") },
    rows: rows.reverse(),
    emptyText: t("cycles.empty"),
  };
}

export function describeGynecology(
  { gynRecords, gynTotals }: AppointmentSummary,
  { t, formatDateRange }: SummaryWording,
): SummarySection {
  const totals = gynTotals.map(({ flag, dayCount }) =>
    t("gynecology.total", { name: t(`records:gyn.${flag}`), count: dayCount }),
  );
  const rows = gynRecords.map(({ startDate, endDate, flags, notes }) => ({
    title: formatDateRange(startDate, endDate, "shortWithYear"),
    detail: joinLabels(flags.map((flag) => t(`records:gyn.${flag}`))),
    userText: notes,
  }));
  return {
    title: t("records:categories.gynecology"),
    description: joinLabels(totals),
    rows: rows.reverse(),
    emptyText: t("gynecology.empty"),
  };
}

export function describeSymptoms(
  { frequentSymptoms }: AppointmentSummary,
  { t }: SummaryWording,
): SummarySection {
  function describeCounts({ dayCountBySeverity, periodDayCount }: FrequentSymptom): string {
    const severityCounts = SEVERITIES.filter((severity) => dayCountBySeverity[severity] > 0).map(
      (severity) =>
        t("symptoms.severityCount", {
          severity: t(`records:severities.${severity}`),
          dayCount: dayCountBySeverity[severity],
        }),
    );
    const periodCount =
      periodDayCount > 0 ? t("symptoms.duringPeriod", { dayCount: periodDayCount }) : null;
    return joinLabels([...severityCounts, periodCount]);
  }

  const maxDayCount = Math.max(...frequentSymptoms.map(({ dayCount }) => dayCount));
  return {
    title: t("symptoms.title"),
    columns: { title: t("symptoms.name"), value: t("symptoms.days") },
    rows: frequentSymptoms.map((symptom) => ({
      title: t(`records:symptoms.${symptom.symptomId}`),
      detail: describeCounts(symptom),
      value: t("common:dayCount", { count: symptom.dayCount }),
      bar: createBar(symptom.periodDayCount, symptom.dayCount, maxDayCount),
    })),
    emptyText: t("symptoms.empty"),
  };
}

export function describeNotes(
  { notes }: AppointmentSummary,
  { t, formatDate }: SummaryWording,
): SummarySection {
  const rows = notes.map(({ date, text }) => ({
    title: formatDate(date, "shortWithYear"),
    userText: text,
  }));
  return { title: t("notes.title"), rows: rows.reverse(), emptyText: t("notes.empty") };
}
