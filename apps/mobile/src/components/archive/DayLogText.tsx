import { type DayLog, GYN_FLAGS, listSymptoms } from "@twotide/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { joinLabels } from "../../utils/joinLabels";
import { describeCravings } from "../../utils/recordLabels";
import { Text } from "../common/Text";

/** A day's entries on one run of text, with its notes below. */
export function DayLogText({ dayLog }: { dayLog: DayLog }): ReactNode {
  const { t } = useTranslation("archive");
  const { t: tRecords } = useTranslation("records");
  const { formatNumber } = useLocale();
  const { periodFlag, flow, mood, gyn, ovulationTest } = dayLog;

  function describeSleep({ sleepHours, sleepQuality }: DayLog): string | null {
    if (sleepHours !== null) return t("day.sleepHours", { hours: formatNumber(sleepHours) });
    if (sleepQuality === null) return null;
    return t("day.sleepQuality", { quality: tRecords(`sleepQualities.${sleepQuality}`) });
  }

  function describeExercise({ exercised, exerciseType, exerciseCustom }: DayLog): string | null {
    if (exerciseType && exerciseType !== "custom") return tRecords(`exerciseTypes.${exerciseType}`);
    if (exerciseCustom) return exerciseCustom;
    if (exercised === null) return null;
    return exercised ? tRecords("categories.exercise") : t("day.noExercise");
  }

  const entries = joinLabels([
    ...listSymptoms(dayLog.symptoms).map(({ symptomId }) => tRecords(`symptoms.${symptomId}`)),
    flow && tRecords(`flowSummaries.${flow}`),
    ...GYN_FLAGS.filter((flag) => gyn[flag]).map((flag) => tRecords(`gyn.${flag}`)),
    ovulationTest &&
      t("day.ovulationTest", { result: tRecords(`ovulationTests.${ovulationTest}`) }),
    describeExercise(dayLog),
    describeCravings(tRecords, dayLog.cravings),
    describeSleep(dayLog),
  ]);
  const notes = joinLabels([dayLog.notes.trim(), gyn.notes.trim()]).replace(/\s+/g, " ");

  // The row already draws the period and the mood, so they are written only when nothing else is.
  if (entries === "" && notes === "") {
    const periodLabel = periodFlag === "none" ? null : t(`day.period.${periodFlag}`);
    return <Text>{joinLabels([periodLabel, mood && tRecords(`moods.${mood}`)])}</Text>;
  }
  return (
    <>
      {entries ? <Text>{entries}</Text> : null}
      {notes ? (
        <Text numberOfLines={2} color={entries ? "textMuted" : "text"}>
          {notes}
        </Text>
      ) : null}
    </>
  );
}
