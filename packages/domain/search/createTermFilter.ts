import { type DayLog, GYN_FLAGS, SYMPTOM_IDS } from "../dayLog";
import { getCravingText, getExerciseText, type SearchLabels } from "./listSearchEntries";

/**
 * Returns a test for whether any search entry of a log satisfies `containsTerm`. It builds no
 * entries, so it rejects a log several times faster than `listSearchEntries` would.
 */
export function createTermFilter(
  containsTerm: (text: string) => boolean,
  labels: SearchLabels,
): (dayLog: DayLog) => boolean {
  const symptomIds = SYMPTOM_IDS.filter((id) => containsTerm(labels.getSymptomLabel(id)));
  const gynFlags = GYN_FLAGS.filter((flag) => containsTerm(labels.getGynLabel(flag)));

  return (dayLog) =>
    symptomIds.some((symptomId) => dayLog.symptoms[symptomId]) ||
    gynFlags.some((flag) => dayLog.gyn[flag]) ||
    containsTerm(dayLog.gyn.notes) ||
    containsTerm(dayLog.notes) ||
    dayLog.cravings.some((craving) => containsTerm(getCravingText(craving, labels))) ||
    containsTerm(getExerciseText(dayLog, labels));
}
