import { SEVERITIES, type Severity, SYMPTOM_IDS, type SymptomId } from "./dayLogOptions";
import type { DayLog } from "./dayLogSchema";

export type RatedSymptom = { symptomId: SymptomId; severity: Severity };

function compareSymptoms(left: RatedSymptom, right: RatedSymptom): number {
  return (
    SEVERITIES.indexOf(right.severity) - SEVERITIES.indexOf(left.severity) ||
    SYMPTOM_IDS.indexOf(left.symptomId) - SYMPTOM_IDS.indexOf(right.symptomId)
  );
}

/** Sorts by descending severity, then in `SYMPTOM_IDS` order. The first entry is the top symptom. */
export function listSymptoms(symptoms: DayLog["symptoms"]): RatedSymptom[] {
  return (Object.entries(symptoms) as [SymptomId, Severity][])
    .map(([symptomId, severity]) => ({ symptomId, severity }))
    .sort(compareSymptoms);
}
