import type { Mood, Phase, SymptomId } from "@twotide/domain";

import type { NonEmptyArray } from "./random";

/** What a generated day of one phase draws from. A repeated item is drawn more often. */
export type PhaseProfile = {
  moods: NonEmptyArray<Mood>;
  symptomPercentages: [SymptomId, number][];
  cravingPercentage: number;
  exercisePercentage: number;
  notes: NonEmptyArray<string>;
};

export const PHASE_PROFILES: Record<Phase, PhaseProfile> = {
  menstrual: {
    moods: ["drained", "drained", "okay", "okay", "down", "irritated"],
    symptomPercentages: [
      ["cramps", 70],
      ["fatigue", 40],
      ["backPain", 30],
      ["headache", 15],
      ["nausea", 8],
    ],
    cravingPercentage: 45,
    exercisePercentage: 15,
    notes: [
      "Heat pad and an early night.",
      "Worked from the sofa. Ginger tea helped.",
      "Cancelled dinner and did not feel bad about it.",
      "Better by the afternoon. A warm bath helped my back.",
      "Slow morning. Buy more pads.",
    ],
  },
  follicular: {
    moods: ["good", "good", "good", "good", "okay", "okay", "anxious"],
    symptomPercentages: [
      ["fatigue", 5],
      ["bodyAches", 4],
    ],
    cravingPercentage: 8,
    exercisePercentage: 60,
    notes: [
      "Lots of energy. Finally cleared out the closet.",
      "Ran by the river before work.",
      "The presentation went well.",
      "Farmers market, then cooked for friends.",
      "Long walk cleared my head. Slept better than all week.",
      "Tried the new pottery class.",
    ],
  },
  ovulatory: {
    moods: ["good", "good", "good", "okay"],
    symptomPercentages: [
      ["pelvicPain", 25],
      ["bloating", 10],
    ],
    cravingPercentage: 10,
    exercisePercentage: 55,
    notes: ["A twinge on the left side around noon.", "Stayed out late dancing. Worth it."],
  },
  luteal: {
    moods: [
      "okay",
      "okay",
      "okay",
      "good",
      "good",
      "onEdge",
      "irritated",
      "anxious",
      "overwhelmed",
    ],
    symptomPercentages: [
      ["bloating", 30],
      ["breastTenderness", 18],
      ["fatigue", 12],
      ["acne", 10],
      ["poorConcentration", 5],
    ],
    cravingPercentage: 35,
    exercisePercentage: 35,
    notes: [
      "Deadline week. Too much coffee.",
      "Woke up at four and could not get back to sleep.",
      "Called Mom. Felt better afterwards.",
      "Hungry all day.",
      "Quiet evening with a book.",
      "Everything felt louder than usual.",
      "Stretching before bed helped.",
    ],
  },
};
