import {
  createEmptyDayLog,
  type DayLog,
  EXERCISE_TYPES,
  type LocalDate,
  type Phase,
  SUGGESTED_CRAVINGS,
} from "@twotide/domain";

import { PHASE_PROFILES, type PhaseProfile } from "./phaseProfiles";
import type { Random } from "./random";

type CyclePosition = { cycleDay: number; cycleLength: number; periodLength: number };

const LUTEAL_PHASE_LENGTH = 14;
const NOTES_PERCENTAGE = 18;
const CRAVINGS = ["chocolate", "ramen", "ice cream", ...SUGGESTED_CRAVINGS] as const;
const CUSTOM_EXERCISES = ["Swimming", "Climbing", "Cycling"] as const;

function estimatePhase({ cycleDay, cycleLength, periodLength }: CyclePosition): Phase {
  const ovulationDay = cycleLength + 1 - LUTEAL_PHASE_LENGTH;
  if (cycleDay <= periodLength) return "menstrual";
  if (Math.abs(cycleDay - ovulationDay) <= 1) return "ovulatory";
  return cycleDay < ovulationDay ? "follicular" : "luteal";
}

function getPeriodFields({ cycleDay, periodLength }: CyclePosition): Partial<DayLog> {
  if (cycleDay > periodLength) return {};
  if (cycleDay === 1) return { periodFlag: "start", flow: "medium" };
  if (cycleDay === periodLength) return { periodFlag: "end", flow: "light" };
  return { periodFlag: "ongoing", flow: cycleDay === 2 ? "heavy" : "medium" };
}

function generateSymptoms(profile: PhaseProfile, random: Random): DayLog["symptoms"] {
  const symptoms: DayLog["symptoms"] = {};
  for (const [symptomId, percentage] of profile.symptomPercentages) {
    if (!random.drawBoolean(percentage)) continue;
    symptoms[symptomId] = random.drawItem([
      "mild",
      "mild",
      "mild",
      "moderate",
      "moderate",
      "severe",
    ]);
  }
  return symptoms;
}

function generateSleep(random: Random): Partial<DayLog> {
  const sleepHours = random.drawItem([5.5, 6, 6.5, 7, 7, 7.5, 7.5, 8, 8, 8.5, 9]);
  const sleepQuality =
    sleepHours < 7 ? random.drawItem([1, 2, 3] as const) : random.drawItem([3, 4, 5] as const);
  return { sleepHours, sleepQuality };
}

function generateExercise(profile: PhaseProfile, random: Random): Partial<DayLog> {
  if (!random.drawBoolean(profile.exercisePercentage)) return {};
  const exerciseType = random.drawItem(EXERCISE_TYPES);
  const exerciseCustom = exerciseType === "custom" ? random.drawItem(CUSTOM_EXERCISES) : null;
  return { exercised: true, exerciseType, exerciseCustom };
}

export function generateDayLog(date: LocalDate, position: CyclePosition, random: Random): DayLog {
  const profile = PHASE_PROFILES[estimatePhase(position)];

  return {
    ...createEmptyDayLog(date),
    ...getPeriodFields(position),
    ...generateSleep(random),
    ...generateExercise(profile, random),
    mood: random.drawItem(profile.moods),
    symptoms: generateSymptoms(profile, random),
    cravings: random.drawBoolean(profile.cravingPercentage) ? [random.drawItem(CRAVINGS)] : [],
    notes: random.drawBoolean(NOTES_PERCENTAGE) ? random.drawItem(profile.notes) : "",
    // The earliest instant of `date` in any time zone, so that a real edit is always later.
    updatedAt: new Date(`${date}T00:00:00+14:00`).toISOString(),
  };
}
