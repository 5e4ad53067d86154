import { buildAppointmentSummary, type SummaryMonthCount } from "@twotide/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../contexts/ClockContext";
import { useLocale } from "../../contexts/LocaleContext";
import { useSyncState } from "../../contexts/SyncContext";
import { joinLabels } from "../../utils/joinLabels";
import { describeFigures } from "./describeFigures";
import {
  describeCycles,
  describeGynecology,
  describeNotes,
  describeSymptoms,
} from "./describeSections";
import type { SummaryDocument } from "./summaryDocument";
import { SUMMARY_NAMESPACES } from "./summaryWording";

export type SummaryOptions = { monthCount: SummaryMonthCount; includesNotes: boolean };

/** Returns `null` when the months contain no log and no cycle. */
export function useSummaryDocument(options: SummaryOptions): SummaryDocument | null {
  const { t } = useTranslation(SUMMARY_NAMESPACES);
  const locale = useLocale();
  const today = useToday();
  const dayLogs = useSyncState((state) => state.dayLogs);
  const cycleSettings = useSyncState((state) => state.cycleSettings);
  const personName = useSyncState((state) => state.user.displayName);

  return useMemo(() => {
    const summary = buildAppointmentSummary({ dayLogs, cycleSettings, today, ...options });
    if (summary.loggedDayCount === 0 && summary.cycles.length === 0) return null;

    const wording = { ...locale, t };
    return {
      language: locale.language,
      title: t("title"),
      personName,
      coverage: joinLabels([
        locale.formatDateRange(summary.startDate, summary.endDate, "shortWithYear"),
        t("loggedDays", { count: summary.loggedDayCount }),
      ]),
      figures: describeFigures(summary, wording),
      sections: [
        describeCycles(summary, wording),
        describeGynecology(summary, wording),
        describeSymptoms(summary, wording),
        ...(options.includesNotes ? [describeNotes(summary, wording)] : []),
      ],
      legend: { period: t("legend.period"), other: t("legend.other") },
      disclaimers: [t("origin"), t("common:disclaimer")],
    };
  }, [dayLogs, cycleSettings, today, options, personName, locale, t]);
}
