import {
  type DayLog,
  type ExerciseType,
  GYN_FLAGS,
  type GynFlag,
  isSuggestedCraving,
  listSymptoms,
  type Severity,
  type SuggestedCraving,
  type SymptomId,
} from "../dayLog";

export const SEARCH_CATEGORIES = [
  "symptoms",
  "gynecology",
  "notes",
  "cravings",
  "exercise",
] as const;
export type SearchCategory = (typeof SEARCH_CATEGORIES)[number];

/** Returns the names of stored IDs in the user's language. */
export type SearchLabels = {
  getSymptomLabel: (symptomId: SymptomId) => string;
  getGynLabel: (flag: GynFlag) => string;
  getCravingLabel: (craving: SuggestedCraving) => string;
  getExerciseLabel: (exerciseType: ExerciseType) => string;
};

/** A label or typed text. Only a symptom has `severity`. */
export type SearchEntry = { text: string; severity?: Severity };

export function getCravingText(craving: string, labels: SearchLabels): string {
  return isSuggestedCraving(craving) ? labels.getCravingLabel(craving) : craving;
}

export function getExerciseText(
  { exerciseType, exerciseCustom }: DayLog,
  labels: SearchLabels,
): string {
  const isBuiltIn = exerciseType !== null && exerciseType !== "custom";
  return isBuiltIn ? labels.getExerciseLabel(exerciseType) : (exerciseCustom ?? "");
}

function createEntries(texts: string[]): SearchEntry[] {
  return texts.filter((text) => text !== "").map((text) => ({ text }));
}

export function listSearchEntries(
  dayLog: DayLog,
  category: SearchCategory,
  labels: SearchLabels,
): SearchEntry[] {
  const { gyn, cravings } = dayLog;
  switch (category) {
    case "symptoms":
      return listSymptoms(dayLog.symptoms).map(({ symptomId, severity }) => ({
        text: labels.getSymptomLabel(symptomId),
        severity,
      }));
    case "gynecology":
      return createEntries([
        ...GYN_FLAGS.filter((flag) => gyn[flag]).map(labels.getGynLabel),
        gyn.notes,
      ]);
    case "notes":
      return createEntries([dayLog.notes]);
    case "cravings":
      return createEntries(cravings.map((craving) => getCravingText(craving, labels)));
    case "exercise":
      return createEntries([getExerciseText(dayLog, labels)]);
  }
}
