import type { Mood, OvulationTestResult, SymptomId } from "@twotide/domain";

import type { EntryContent, EntryOrigin, ImportEntry } from "../parse/importEntry";
import { readBleeding } from "../parse/readBleeding";
import { createTermLookup, skipUnsupportedRecord } from "../parse/vocabulary";

const findCategoryKind = createTermLookup([
  ["bleeding", "period"],
  ["spotting", "spotting"],
  ["craving", "craving cravings"],
  ["mood", "mood feelings"],
  ["symptom", "symptom pain energy digestion skin stool poop"],
  ["ovulationTest", "ovulationTest test tests"],
]);

const findMood = createTermLookup<Mood>([
  ["good", "happy"],
  ["okay", "neutral indifferent fine balanced"],
  ["down", "sad depressed"],
  ["irritated", "angry irritable irritated"],
  ["anxious", "anxious panic"],
  ["onEdge", "stressed"],
  ["drained", "lowEnergy"],
]);

const findSymptom = createTermLookup<SymptomId>([
  ["cramps", "cramps periodCramps drawingPain"],
  ["headache", "headache"],
  ["backPain", "backache lowerBack"],
  ["migraine", "migraine"],
  ["breastTenderness", "tenderBreasts breastTenderness"],
  ["bloating", "bloating bloated"],
  ["nausea", "nausea nauseous nauseated"],
  ["diarrhea", "diarrhea"],
  ["constipation", "constipation constipated"],
  ["fatigue", "fatigue tired exhausted"],
  ["acne", "acne"],
]);

/** Terms are category and option together, so that a pregnancy test never matches. */
const findOvulationTest = createTermLookup<OvulationTestResult>([
  ["positive", "ovulationTest.positive tests.ovulation_positive test.ovulation_test_pos"],
  ["negative", "ovulationTest.negative tests.ovulation_negative test.ovulation_test_neg"],
]);

function readSymptom(option: string): EntryContent | undefined {
  const symptomId = findSymptom(option);
  // These apps record no severity, and a mild symptom never raises a pattern alert.
  return symptomId && { fields: { symptoms: { [symptomId]: "mild" } } };
}

function readContent(category: string, option: string): EntryContent | undefined {
  switch (findCategoryKind(category)) {
    case "bleeding":
      return option === "" ? { skipReason: "invalidValue" } : readBleeding(option);
    case "spotting":
      return readBleeding(option === "none" ? "none" : "spotting");
    case "craving":
      return { fields: { cravings: [option.replaceAll("_", " ")] } };
    case "mood": {
      const mood = findMood(option);
      return mood ? { fields: { mood } } : readSymptom(option);
    }
    case "symptom":
      return readSymptom(option);
    case "ovulationTest": {
      const ovulationTest = findOvulationTest(`${category}.${option}`);
      return ovulationTest && { fields: { ovulationTest } };
    }
    default:
      return undefined;
  }
}

/** Reads one chosen `option` of a `category`, as Flo, Clue and drip name them. */
export function readTrackerOption(
  origin: EntryOrigin,
  category: string,
  option: string,
): ImportEntry {
  const content = readContent(category, option) ?? skipUnsupportedRecord(category);
  return { ...origin, ...content, value: option === "" ? category : `${category}: ${option}` };
}
