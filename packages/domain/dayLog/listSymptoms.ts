import { SEVERITIES, type Severity, SYMPTOM_IDS, type SymptomId } from "./dayLogOptions";
import type { DayLog } from "./dayLogSchema";

export type RatedSymptom = { symptomId: SymptomId; severity: Severity };

/** Sorts by descending severity, then in `SYMPTOM_IDS` order. The first entry is the top symptom. */
export function listSymptoms(symptoms: DayLog["symptoms"]): RatedSymptom[] {
  const ratedSymptoms: RatedSymptom[] = [];
  // Reading an absent key is several times slower than scanning the few that are present.
  const loggedIds = Object.keys(symptoms);
  for (const symptomId of SYMPTOM_IDS) {
    const severity = loggedIds.includes(symptomId) && symptoms[symptomId];
    if (severity) ratedSymptoms.push({ symptomId, severity });
  }
  return ratedSymptoms.sort(
    (left, right) => SEVERITIES.indexOf(right.severity) - SEVERITIES.indexOf(left.severity),
  );
}
