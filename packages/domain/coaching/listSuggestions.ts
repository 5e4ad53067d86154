import { countDaysBetween, type LocalDate, MIN_DATE } from "../date";
import { listSymptoms } from "../dayLog";
import type { SharedDay } from "../sharing";
import {
  ANY_DAY_SUGGESTION_IDS,
  ANY_SYMPTOM_SUGGESTION_ID,
  SUGGESTION_IDS_BY_PHASE,
  SUGGESTION_IDS_BY_SYMPTOM,
  type SuggestionId,
} from "./suggestionIds";

/**
 * The rotation skips one entry at this interval. Without the skip, a cycle length that shares a
 * factor with a list's length would select the same few entries in every cycle.
 */
const SKIP_INTERVAL_DAYS = 19;

/** Advances by one or two entries a day, so a list of three or more never repeats its first entry. */
function rotateByDate(suggestionIds: readonly SuggestionId[], date: LocalDate): SuggestionId[] {
  const dayCount = countDaysBetween(MIN_DATE, date);
  const skipCount = Math.floor(dayCount / SKIP_INTERVAL_DAYS);
  const startIndex = (dayCount + skipCount) % suggestionIds.length;
  return [...suggestionIds.slice(startIndex), ...suggestionIds.slice(0, startIndex)];
}

/**
 * Returns the suggestion for `date`, followed by its alternatives: those for the top symptom, the
 * phase and any day. The first entry differs on consecutive dates for any two `sharedDay` values.
 */
export function listSuggestions({
  sharedDay,
  date,
}: {
  sharedDay: SharedDay | null;
  date: LocalDate;
}): SuggestionId[] {
  const phase = sharedDay?.phase;
  const generalIds = [
    ...(phase ? rotateByDate(SUGGESTION_IDS_BY_PHASE[phase], date) : []),
    ...rotateByDate(ANY_DAY_SUGGESTION_IDS, date),
  ];
  const [topSymptom] = listSymptoms(sharedDay?.symptoms ?? {});
  if (!topSymptom) return generalIds;

  // A symptom has two suggestions and a rotation needs three. A mild symptom takes the third from
  // `generalIds`, so that one logged for weeks does not displace every other suggestion.
  const symptomIds = SUGGESTION_IDS_BY_SYMPTOM[topSymptom.symptomId];
  const candidateIds: SuggestionId[] =
    topSymptom.severity === "mild"
      ? [...symptomIds, ...generalIds]
      : [...symptomIds, ANY_SYMPTOM_SUGGESTION_ID, ...generalIds];
  const rotatedCount = symptomIds.length + 1;
  return [
    ...rotateByDate(candidateIds.slice(0, rotatedCount), date),
    ...candidateIds.slice(rotatedCount),
  ];
}
