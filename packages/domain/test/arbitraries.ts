import fc from "fast-check";

import {
  addDays,
  DEFAULT_CYCLE_SETTINGS,
  EXERCISE_TYPES,
  FLOWS,
  GYN_FLAGS,
  MOODS,
  OVULATION_TEST_RESULTS,
  SEVERITIES,
  SLEEP_QUALITIES,
} from "..";
import { applyChanges, END, ONGOING, START } from "./builders";

export function assertProperty(arbitraries, checkCase, numRuns = 200) {
  fc.assert(fc.property(fc.record(arbitraries), checkCase), { seed: 20260101, numRuns });
}

const symptomsArbitrary = fc.dictionary(
  fc.constantFrom("cramps", "headache", "fatigue"),
  fc.constantFrom(...SEVERITIES),
);

/** Every editable field except the period marks. */
export const fieldArbitraries = {
  flow: fc.constantFrom(null, ...FLOWS),
  mood: fc.constantFrom(null, ...MOODS),
  symptoms: symptomsArbitrary,
  gyn: fc.record({
    ...Object.fromEntries(GYN_FLAGS.map((flag) => [flag, fc.boolean()])),
    notes: fc.string(),
  }),
  sleepHours: fc.constantFrom(null, 0, 6.5, 8),
  sleepQuality: fc.constantFrom(null, ...SLEEP_QUALITIES),
  cravings: fc.subarray(["chocolate", "salty", "kimchi"]),
  exercised: fc.constantFrom(null, true, false),
  exerciseType: fc.constantFrom(null, ...EXERCISE_TYPES),
  exerciseCustom: fc.constantFrom(null, "climbing"),
  ovulationTest: fc.constantFrom(null, ...OVULATION_TEST_RESULTS),
  notes: fc.string(),
};

const cycleLengthArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.integer({ min: 24, max: 34 }) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 90 }) },
);

const cycleArbitrary = fc.record({
  cycleLength: cycleLengthArbitrary,
  lastMark: fc.tuple(fc.integer({ min: 1, max: 11 }), fc.constantFrom(END, END, END, ONGOING)),
  otherDays: fc.array(
    fc.tuple(
      fc.constantFrom(1, 2, 3, 12, 23, 24),
      fc.oneof(
        { weight: 6, arbitrary: fc.record({ symptoms: symptomsArbitrary }) },
        fc.constantFrom(ONGOING, { ovulationTest: "positive" }),
      ),
    ),
  ),
});

/** Irregular cycles with missing Ends, stray marks, gaps, exclusions, pauses and future logs. */
export const historyArbitrary = fc
  .record({
    cycles: fc.array(cycleArbitrary, { maxLength: 16, size: "max" }),
    elapsedDayCount: fc.oneof(fc.nat(8), fc.nat(35), fc.nat(70)),
    excludedIndexes: fc.uniqueArray(fc.nat(20), { maxLength: 2 }),
    pause: fc.constantFrom(...Array(8).fill("none"), "open", "closed"),
    isFertileWindowHidden: fc.boolean(),
  })
  .map(({ cycles, elapsedDayCount, excludedIndexes, pause, isFertileWindowHidden }) => {
    const starts = [];
    const changes = cycles.flatMap(({ cycleLength, lastMark, otherDays }) => {
      const startDate = addDays(starts.at(-1) ?? "2025-01-01", cycleLength);
      starts.push(startDate);
      return [...otherDays, lastMark, [0, START]].map(([dayOffset, changedFields]) => ({
        date: addDays(startDate, dayOffset),
        changedFields,
      }));
    });
    const today = addDays(starts.at(-1) ?? "2025-01-01", elapsedDayCount);
    const endDate = pause === "open" ? null : addDays(today, -90);
    const cycleSettings = {
      ...DEFAULT_CYCLE_SETTINGS,
      excludedCycleStarts: starts.filter((_, index) => excludedIndexes.includes(index)),
      pauseRanges: pause === "none" ? [] : [{ startDate: addDays(today, -100), endDate }],
      isFertileWindowHidden,
    };
    return { dayLogs: applyChanges([], changes), cycleSettings, today };
  });
