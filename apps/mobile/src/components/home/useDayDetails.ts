import { type DayLog, GYN_FLAGS } from "@twotide/domain";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { joinLabels } from "../../utils/joinLabels";
import { describeCravings } from "../../utils/recordLabels";

const MAX_NAMED_CRAVING_COUNT = 2;

/**
 * Describes what `dayLog` holds besides its mood and symptoms. Others may see Home, so tests,
 * gynecology records and notes are named without their content.
 */
export function useDayDetails(dayLog: DayLog): string {
  const { t } = useTranslation(["home", "dayLog"]);
  const { t: tRecords } = useTranslation("records");
  const { formatNumber } = useLocale();
  const { flow, sleepHours, sleepQuality, cravings, exercised, exerciseType, gyn } = dayLog;
  const hasGynRecord = gyn.notes !== "" || GYN_FLAGS.some((flag) => gyn[flag]);

  function describeSleep(): string | null {
    if (sleepHours !== null) return t("summary.sleep", { hours: formatNumber(sleepHours) });
    return sleepQuality && tRecords("categories.sleep");
  }

  function describeExercise(): string | null {
    if (exercised === false) return t("dayLog:exercise.skipped");
    if (exerciseType && exerciseType !== "custom") return tRecords(`exerciseTypes.${exerciseType}`);
    return dayLog.exerciseCustom?.trim() || (exercised && tRecords("categories.exercise"));
  }

  return joinLabels([
    flow && tRecords(`flowSummaries.${flow}`),
    describeSleep(),
    cravings.length > MAX_NAMED_CRAVING_COUNT
      ? t("summary.cravingCount", { cravingCount: cravings.length })
      : describeCravings(tRecords, cravings),
    describeExercise(),
    dayLog.ovulationTest && tRecords("categories.ovulationTest"),
    hasGynRecord ? tRecords("categories.gynecology") : null,
    dayLog.notes && tRecords("categories.notes"),
  ]);
}
