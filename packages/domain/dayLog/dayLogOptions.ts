export const PERIOD_FLAGS = ["none", "start", "ongoing", "end"] as const;
export type PeriodFlag = (typeof PERIOD_FLAGS)[number];

export const FLOWS = ["light", "medium", "heavy"] as const;
export type Flow = (typeof FLOWS)[number];

export const MOODS = [
  "okay",
  "good",
  "onEdge",
  "down",
  "anxious",
  "drained",
  "irritated",
  "overwhelmed",
] as const;
export type Mood = (typeof MOODS)[number];

export const SYMPTOM_GROUPS = ["pain", "digestion", "body"] as const;
export type SymptomGroup = (typeof SYMPTOM_GROUPS)[number];

export const SYMPTOM_IDS_BY_GROUP = {
  pain: [
    "cramps",
    "headache",
    "backPain",
    "migraine",
    "breastTenderness",
    "pelvicPain",
    "bodyAches",
  ],
  digestion: [
    "bloating",
    "nausea",
    "diarrhea",
    "constipation",
    "indigestion",
    "vomiting",
    "appetiteLoss",
  ],
  body: ["fatigue", "dizziness", "acne", "swelling", "hotFlashes", "chills", "poorConcentration"],
} as const;

export const SYMPTOM_IDS = [
  ...SYMPTOM_IDS_BY_GROUP.pain,
  ...SYMPTOM_IDS_BY_GROUP.digestion,
  ...SYMPTOM_IDS_BY_GROUP.body,
] as const;
export type SymptomId = (typeof SYMPTOM_IDS)[number];

/** In ascending order. */
export const SEVERITIES = ["mild", "moderate", "severe"] as const;
export type Severity = (typeof SEVERITIES)[number];

export const GYN_CONDITIONS = [
  "cystitis",
  "vaginitis",
  "itching",
  "dischargeChange",
  "unexpectedBleeding",
] as const;
export const GYN_FLAGS = [...GYN_CONDITIONS, "sawDoctor", "onMedication"] as const;
export type GynFlag = (typeof GYN_FLAGS)[number];

export const SLEEP_QUALITIES = [1, 2, 3, 4, 5] as const;
export type SleepQuality = (typeof SLEEP_QUALITIES)[number];

/** A suggested craving is stored as its ID, so each person reads it in their own language. */
export const SUGGESTED_CRAVINGS = [
  "chocolate",
  "sweet",
  "salty",
  "spicy",
  "carbs",
  "fried",
  "fruit",
  "coffee",
] as const;
export type SuggestedCraving = (typeof SUGGESTED_CRAVINGS)[number];

export function isSuggestedCraving(craving: string): craving is SuggestedCraving {
  return SUGGESTED_CRAVINGS.some((suggestedCraving) => suggestedCraving === craving);
}

export const EXERCISE_TYPES = ["running", "yoga", "pilates", "weights", "custom"] as const;
export type ExerciseType = (typeof EXERCISE_TYPES)[number];

export const OVULATION_TEST_RESULTS = ["negative", "positive"] as const;
export type OvulationTestResult = (typeof OVULATION_TEST_RESULTS)[number];
