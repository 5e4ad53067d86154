import { RECORD_ID } from "@twotide/dev-backend/testing/routeTable";
import { it, NOW, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { linkCouple } from "@twotide/dev-backend/users/createUserFactory";
import {
  addDays,
  EXERCISE_TYPES,
  FLOWS,
  GYN_FLAGS,
  MOODS,
  OVULATION_TEST_RESULTS,
  PERIOD_FLAGS,
  SEVERITIES,
  SHARING_CATEGORIES,
  SLEEP_QUALITIES,
} from "@twotide/domain";
import fc from "fast-check";
import { expect } from "vitest";

const PREVIOUS_START = addDays(TODAY, -51);
const CURRENT_START = addDays(TODAY, -23);
const PRE_LINK_DATE = addDays(PREVIOUS_START, 1);
const LINK_DATE = addDays(PREVIOUS_START, 4);
const HIDDEN_DATE = addDays(CURRENT_START, 9);
const VISIBLE_DATES = [addDays(PREVIOUS_START, 5), addDays(CURRENT_START, 5), TODAY];
// The same cycle days as PRE_LINK_DATE and HIDDEN_DATE, so a leaked headache completes a pattern.
const HEADACHE_DATES = [addDays(CURRENT_START, 1), addDays(PREVIOUS_START, 9)];

const text = fc.string({ minLength: 1 });
const severity = fc.constantFrom(null, ...SEVERITIES);

const NEVER_SHARED_FIELDS = {
  flow: fc.constantFrom(null, ...FLOWS),
  exercised: fc.boolean(),
  exerciseType: fc.constantFrom(null, ...EXERCISE_TYPES),
  exerciseCustom: fc.option(text),
  ovulationTest: fc.constantFrom(null, ...OVULATION_TEST_RESULTS),
};

const FIELDS_BY_CATEGORY = {
  // Mostly unset, so that most runs keep the two cycles that pattern alerts need.
  cycle: {
    periodFlag: fc.constantFrom(null, null, null, ...PERIOD_FLAGS),
    isOneDayPeriod: fc.boolean(),
  },
  symptoms: { symptoms: fc.record({ headache: severity, cramps: severity }) },
  mood: { mood: fc.constantFrom(null, ...MOODS) },
  sleep: {
    sleepHours: fc.option(fc.nat(24)),
    sleepQuality: fc.constantFrom(null, ...SLEEP_QUALITIES),
  },
  cravings: { cravings: fc.array(text, { maxLength: 2 }) },
  gynecology: {
    gyn: fc.record({
      ...Object.fromEntries(GYN_FLAGS.map((flag) => [flag, fc.boolean()])),
      notes: fc.option(text),
    }),
  },
  notes: { notes: fc.option(text) },
};

const SWITCH_COMBINATIONS = Array.from({ length: 2 ** SHARING_CATEGORIES.length }, (_, bitMask) =>
  Object.fromEntries(
    SHARING_CATEGORIES.map((category, index) => [category, Boolean(bitMask & (1 << index))]),
  ),
);

/** Edits to the never-shared fields and to the fields of `categories`, on each of `dates`. */
function createChangesArbitrary(dates, categories) {
  const fields = Object.assign(
    {},
    NEVER_SHARED_FIELDS,
    ...categories.map((category) => FIELDS_BY_CATEGORY[category]),
  );
  return fc.tuple(
    ...dates.map((date) =>
      fc.record({ date: fc.constant(date), changedFields: fc.record(fields) }),
    ),
  );
}

function createPrivateChangesArbitrary(switches) {
  const offCategories = SHARING_CATEGORIES.filter((category) => !switches[category]);
  const nonCycleCategories = SHARING_CATEGORIES.filter((category) => category !== "cycle");
  return fc
    .tuple(
      createChangesArbitrary(VISIBLE_DATES, offCategories),
      createChangesArbitrary([PRE_LINK_DATE, HIDDEN_DATE], nonCycleCategories),
    )
    .map((changes) => changes.flat());
}

async function createCoupleWithHistory(server) {
  const tracker = await server.signUpTracker();
  const partner = await server.signUpPartner();
  server.clock.setNow(LINK_DATE);
  await linkCouple({ tracker, partner });
  server.clock.setNow(HIDDEN_DATE);
  await tracker.putSharing({ hideDate: HIDDEN_DATE, timeZone: "UTC" });
  server.clock.setNow(NOW);
  for (const date of [PREVIOUS_START, CURRENT_START]) {
    await tracker.putDayLog(date, { periodFlag: "start" });
  }
  for (const date of HEADACHE_DATES) {
    await tracker.putDayLog(date, { symptoms: { headache: "severe" } });
  }

  async function writeChanges(changes) {
    server.clock.advanceTime(1000);
    const editedAt = server.clock.getNow().toISOString();
    await tracker.putDayLogBatch({
      edits: changes.map((change) => ({ ...change, editedAt })),
      recordsEpoch: 0,
    });
  }

  async function readPartnerResponse() {
    const headers = { Authorization: `Bearer ${partner.token}` };
    const response = await server.app.request("/shared/today", { headers });
    expect(response.status).toBe(200);
    return response.text();
  }

  return { tracker, writeChanges, readPartnerResponse };
}

it("keeps the partner's response byte-identical when private fields change, under all 128 switch combinations", async ({
  server,
}) => {
  const { tracker, writeChanges, readPartnerResponse } = await createCoupleWithHistory(server);
  expect(SWITCH_COMBINATIONS).toHaveLength(128);

  for (const [seed, switches] of SWITCH_COMBINATIONS.entries()) {
    await tracker.putSharing(switches);
    const property = fc.asyncProperty(
      createChangesArbitrary(VISIBLE_DATES, SHARING_CATEGORIES),
      createPrivateChangesArbitrary(switches),
      fc.integer({ min: 23, max: 25 }),
      async (baselineChanges, privateChanges, anniversaryDay) => {
        await writeChanges(baselineChanges);
        const expectedResponse = await readPartnerResponse();

        await tracker.putAnniversary({ id: RECORD_ID, month: 3, day: anniversaryDay, title: "Us" });
        await writeChanges(privateChanges);

        expect(await readPartnerResponse(), JSON.stringify(switches)).toBe(expectedResponse);
      },
    );
    await fc.assert(property, { seed, numRuns: 2, unbiased: true, endOnFailure: true });
  }
});

it("shares a pattern alert from this history once both of its days are visible", async ({
  server,
}) => {
  const { writeChanges, readPartnerResponse } = await createCoupleWithHistory(server);

  await writeChanges(
    VISIBLE_DATES.map((date) => ({ date, changedFields: { symptoms: { cramps: "severe" } } })),
  );

  const { sharedDay } = JSON.parse(await readPartnerResponse());
  expect(sharedDay.patternAlerts).toEqual([
    { symptomId: "cramps", expectedDate: addDays(TODAY, 10) },
  ]);
});
