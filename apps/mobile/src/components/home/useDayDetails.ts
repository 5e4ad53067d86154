import { type DayLog, GYN_FLAGS } from "@twotide/domain";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { getCravingLabel } from "../../utils/recordLabels";

/**
 * Describes what `dayLog` holds besides its mood and symptoms. Others may see Home, so tests,
 * gynecology records and notes are named without their content.
 */
export function useDayDetails(dayLog: DayLog): string[] {
  const { t } = useTranslation("home");
  const { t: tRecords } = useTranslation("records");
  const { formatNumber } = useLocale();
  const { flow, sleepHours, sleepQuality, cravings, exercised, exerciseType, gyn } = dayLog;
  const details: string[] = [];

  if (flow) details.push(t("summary.flow", { flow: tRecords(`flows.${flow}`) }));
  if (sleepHours !== null) details.push(t("summary.sleep", { hours: formatNumber(sleepHours) }));
  else if (sleepQuality !== null) details.push(tRecords("categories.sleep"));
  if (cravings.length > 0) {
    const labels = cravings.map((craving) => getCravingLabel(tRecords, craving));
    details.push(t("summary.cravings", { cravings: labels.join(", ") }));
  }
  if (exerciseType && exerciseType !== "custom")
    details.push(tRecords(`exerciseTypes.${exerciseType}`));
  else if (exercised) details.push(dayLog.exerciseCustom || tRecords("categories.exercise"));
  if (dayLog.ovulationTest) details.push(tRecords("categories.ovulationTest"));
  if (gyn.notes || GYN_FLAGS.some((flag) => gyn[flag])) {
    details.push(tRecords("categories.gynecology"));
  }
  if (dayLog.notes) details.push(tRecords("categories.notes"));
  return details;
}
