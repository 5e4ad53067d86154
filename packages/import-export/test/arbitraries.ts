import {
  addDays,
  compareByDate,
  EXERCISE_TYPES,
  FLOWS,
  GYN_FLAGS,
  isDayLogEmpty,
  MOODS,
  OVULATION_TEST_RESULTS,
  PERIOD_FLAGS,
  removeUnstorableCharacters,
  SEVERITIES,
  SLEEP_QUALITIES,
  SYMPTOM_IDS,
} from "@twotide/domain";
import fc from "fast-check";

import { TODAY } from "./helpers";

export const PROPERTY_OPTIONS = { seed: 20261015, numRuns: 200 };

const dateArbitrary = fc.integer({ min: -45, max: 0 }).map((offset) => addDays(TODAY, offset));

const unicodeTextArbitrary = fc
  .string({ unit: "binary", maxLength: 15 })
  .map(removeUnstorableCharacters)
  .filter((text) => text !== "");

/** Non-blank text of the characters that are special to CSV or to a spreadsheet. */
export const csvTextArbitrary = fc
  .string({ unit: fc.constantFrom(..."=+-@'\",; \ta한"), maxLength: 8 })
  .filter((text) => text.trim() !== "");

function createNullableArbitrary(values) {
  return fc.constantFrom(null, ...values);
}

export function createDayLogsArbitrary(textArbitrary) {
  const notesArbitrary = fc.oneof(fc.constant(""), textArbitrary);
  const dayLogArbitrary = fc.record({
    date: dateArbitrary,
    periodFlag: fc.constantFrom(...PERIOD_FLAGS),
    isOneDayPeriod: fc.boolean(),
    flow: createNullableArbitrary(FLOWS),
    mood: createNullableArbitrary(MOODS),
    symptoms: fc.dictionary(fc.constantFrom(...SYMPTOM_IDS), fc.constantFrom(...SEVERITIES)),
    gyn: fc.record({
      ...Object.fromEntries(GYN_FLAGS.map((flag) => [flag, fc.boolean()])),
      notes: notesArbitrary,
    }),
    sleepHours: createNullableArbitrary([0, 6.5, 24]),
    sleepQuality: createNullableArbitrary(SLEEP_QUALITIES),
    cravings: fc.uniqueArray(textArbitrary, { maxLength: 3 }),
    exercised: createNullableArbitrary([true, false]),
    exerciseType: createNullableArbitrary(EXERCISE_TYPES),
    exerciseCustom: fc.option(textArbitrary),
    ovulationTest: createNullableArbitrary(OVULATION_TEST_RESULTS),
    notes: notesArbitrary,
    conflictingNotes: fc.constant([]),
    updatedAt: fc.constant(null),
  });
  return fc
    .uniqueArray(dayLogArbitrary, { selector: ({ date }) => date })
    .map((dayLogs) => dayLogs.filter((dayLog) => !isDayLogEmpty(dayLog)).sort(compareByDate));
}

const anniversaryArbitrary = fc.record({
  id: fc.uuid({ version: 4 }),
  month: fc.integer({ min: 1, max: 12 }),
  day: fc.integer({ min: 1, max: 29 }),
  title: unicodeTextArbitrary.filter((title) => title === title.trim()),
});

export const recordsArbitrary = fc.record({
  dayLogs: createDayLogsArbitrary(unicodeTextArbitrary),
  anniversaries: fc.uniqueArray(anniversaryArbitrary, { selector: ({ id }) => id, maxLength: 3 }),
  cycleSettings: fc.record({
    typicalCycleLength: fc.integer({ min: 15, max: 60 }),
    typicalPeriodLength: fc.integer({ min: 1, max: 10 }),
    excludedCycleStarts: fc.uniqueArray(dateArbitrary, { maxLength: 2 }),
    confirmedCycleStarts: fc.uniqueArray(dateArbitrary, { maxLength: 2 }),
    pauseRanges: fc.array(
      fc.record({ startDate: dateArbitrary, endDate: createNullableArbitrary([TODAY]) }),
      { maxLength: 1 },
    ),
    isFertileWindowHidden: fc.boolean(),
  }),
});
