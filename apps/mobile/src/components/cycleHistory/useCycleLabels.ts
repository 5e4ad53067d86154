import type { CycleHistoryEntry } from "@twotide/domain";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";

type CycleLabels = { datesLabel: string; lengthLabel: string };

export function useCycleLabels({ cycle, dayCount }: CycleHistoryEntry): CycleLabels {
  const { t } = useTranslation(["cycle", "common"]);
  const { formatDate, formatDateRange } = useLocale();

  if (cycle.lastCycleDate === null) {
    return {
      datesLabel: t("history.since", { date: formatDate(cycle.startDate, "short") }),
      lengthLabel: t("history.currentDay", { day: dayCount }),
    };
  }
  return {
    datesLabel: formatDateRange(cycle.startDate, cycle.lastCycleDate),
    lengthLabel: t("common:dayCount", { count: dayCount }),
  };
}
