import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { PHASES } from "../../cycle";
import { addDays, listDates } from "../../date";
import { SEVERITIES, SYMPTOM_IDS } from "../../dayLog";
import { listSuggestions } from "../listSuggestions";
import { ANY_DAY_SUGGESTION_IDS, SUGGESTION_IDS, SUGGESTION_IDS_BY_PHASE } from "../suggestionIds";

const TODAY = "2027-03-02";
const PROPERTY_OPTIONS = { seed: 4, numRuns: 1000 };
const CRAMPS_SUGGESTION_IDS = new Set(["bringHeatPad", "coverStandingTasks", "askWhatWouldHelp"]);
const COMMON_CYCLE_LENGTHS = Array.from({ length: 15 }, (_, index) => 21 + index);

/** Every combination of the fields that select a suggestion. */
const ALL_SHARED_DAYS = [undefined, ...PHASES].flatMap((phase) => [
  { phase },
  ...SYMPTOM_IDS.flatMap((symptomId) =>
    SEVERITIES.map((severity) => ({ phase, symptoms: { [symptomId]: severity } })),
  ),
]);

const dateArbitrary = fc.nat(20_000).map((dayCount) => addDays(TODAY, dayCount));
const sharedDayArbitrary = fc.option(
  fc.record(
    {
      phase: fc.constantFrom(...PHASES),
      symptoms: fc.dictionary(fc.constantFrom(...SYMPTOM_IDS), fc.constantFrom(...SEVERITIES), {
        maxKeys: 3,
      }),
    },
    { requiredKeys: [] },
  ),
);

function getFirstSuggestion(sharedDay, date) {
  return listSuggestions({ sharedDay, date })[0];
}

function collectFirstSuggestions(sharedDays, dates) {
  return new Set(
    sharedDays.flatMap((sharedDay) => dates.map((date) => getFirstSuggestion(sharedDay, date))),
  );
}

function listCycleStarts(cycleLength, cycleCount) {
  return Array.from({ length: cycleCount }, (_, index) => addDays(TODAY, index * cycleLength));
}

describe("listSuggestions on one day", () => {
  it("returns the any-day suggestions when nothing is shared", () => {
    const suggestionIds = listSuggestions({ sharedDay: null, date: TODAY });

    expect(new Set(suggestionIds)).toEqual(new Set(ANY_DAY_SUGGESTION_IDS));
  });

  it("orders the suggestions by symptom, then phase, then any day", () => {
    const sharedDay = { phase: "luteal", symptoms: { cramps: "moderate" } };

    const suggestionIds = listSuggestions({ sharedDay, date: TODAY });

    const phaseIndex = CRAMPS_SUGGESTION_IDS.size;
    const anyDayIndex = phaseIndex + SUGGESTION_IDS_BY_PHASE.luteal.length;
    expect(new Set(suggestionIds.slice(0, phaseIndex))).toEqual(CRAMPS_SUGGESTION_IDS);
    expect(new Set(suggestionIds.slice(phaseIndex, anyDayIndex))).toEqual(
      new Set(SUGGESTION_IDS_BY_PHASE.luteal),
    );
    expect(new Set(suggestionIds.slice(anyDayIndex))).toEqual(new Set(ANY_DAY_SUGGESTION_IDS));
  });

  it("uses only the most severe symptom", () => {
    const sharedDay = { symptoms: { cramps: "moderate", nausea: "severe" } };

    expect(listSuggestions({ sharedDay, date: TODAY })).toEqual(
      listSuggestions({ sharedDay: { symptoms: { nausea: "severe" } }, date: TODAY }),
    );
  });

  it("keeps its order when a field other than phase or symptoms changes", () => {
    const sharedDay = { phase: "luteal", mood: "down", sleepHours: 5, notes: "Long day" };

    expect(listSuggestions({ sharedDay, date: TODAY })).toEqual(
      listSuggestions({ sharedDay: { phase: "luteal" }, date: TODAY }),
    );
  });

  it("lists no suggestion twice", () => {
    const property = fc.property(sharedDayArbitrary, dateArbitrary, (sharedDay, date) => {
      const suggestionIds = listSuggestions({ sharedDay, date });

      expect([...new Set(suggestionIds)]).toEqual(suggestionIds);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("the first suggestion over time", () => {
  const fourWeeks = listDates(TODAY, addDays(TODAY, 27));

  it("changes the next day when the card does not", () => {
    const property = fc.property(sharedDayArbitrary, dateArbitrary, (sharedDay, date) => {
      expect(getFirstSuggestion(sharedDay, addDays(date, 1))).not.toBe(
        getFirstSuggestion(sharedDay, date),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("differs on consecutive days for every pair of cards", () => {
    const property = fc.property(dateArbitrary, (date) => {
      const firstDayIds = collectFirstSuggestions(ALL_SHARED_DAYS, [date]);
      const nextDayIds = collectFirstSuggestions(ALL_SHARED_DAYS, [addDays(date, 1)]);

      expect([...firstDayIds].filter((id) => nextDayIds.has(id))).toEqual([]);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
  });

  it("covers the whole catalog within four weeks, across all cards", () => {
    expect(collectFirstSuggestions(ALL_SHARED_DAYS, fourWeeks)).toEqual(new Set(SUGGESTION_IDS));
  });

  it.each(["moderate", "severe"])("always addresses a %s symptom", (severity) => {
    const sharedDay = { phase: "follicular", symptoms: { cramps: severity } };

    expect(collectFirstSuggestions([sharedDay], fourWeeks)).toEqual(CRAMPS_SUGGESTION_IDS);
  });

  it("includes phase suggestions while a mild symptom lasts", () => {
    const sharedDay = { phase: "luteal", symptoms: { acne: "mild" } };
    const dates = listDates(TODAY, addDays(TODAY, 90));

    expect(collectFirstSuggestions([sharedDay], dates)).toEqual(
      new Set(["changePillowcase", "sayWhatYouLove", ...SUGGESTION_IDS_BY_PHASE.luteal]),
    );
  });

  describe.each(COMMON_CYCLE_LENGTHS)("on day 1 of a %i-day cycle", (cycleLength) => {
    it("covers a symptom's suggestions within 12 cycles", () => {
      const dates = listCycleStarts(cycleLength, 12);

      expect(collectFirstSuggestions([{ symptoms: { cramps: "severe" } }], dates)).toEqual(
        CRAMPS_SUGGESTION_IDS,
      );
    });

    it("covers the phase's suggestions within 20 cycles", () => {
      const dates = listCycleStarts(cycleLength, 20);

      expect(collectFirstSuggestions([{ phase: "menstrual" }], dates)).toEqual(
        new Set(SUGGESTION_IDS_BY_PHASE.menstrual),
      );
    });
  });
});
