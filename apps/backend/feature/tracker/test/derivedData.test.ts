import { generateHistory } from "@twotide/dev-backend/seed/generateHistory";
import { it, NOW, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { analyzeCycles, type ChangedFields, DEFAULT_CYCLE_SETTINGS } from "@twotide/domain";
import { expect } from "vitest";

import { logHeadachePattern } from "../../../test/logHeadachePattern";

it("acceptance check 10: stores an alert for the coming day 3", async ({ server }) => {
  const tracker = await server.signUpTracker();

  await logHeadachePattern(tracker);

  expect((await server.database.readTables()).patternAlerts).toEqual([
    {
      trackerId: tracker.user.id,
      symptomId: "headache",
      severity: "severe",
      cycleDay: 3,
      cyclesMatched: 2,
      expectedDate: "2026-03-31",
    },
  ]);
});

it("removes an alert when one of its records is cleared", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await logHeadachePattern(tracker);

  await tracker.putDayLog("2026-02-03", { symptoms: { headache: null } });

  expect((await server.database.readTables()).patternAlerts).toEqual([]);
});

it("stores the alerts that the whole history gives", async ({ server }) => {
  const tracker = await server.signUpTracker();
  const dayLogs = generateHistory({ today: TODAY, dayCount: 730, seed: 7 });

  await tracker.putHistory(dayLogs);

  const { patternAlerts } = analyzeCycles({
    dayLogs,
    cycleSettings: DEFAULT_CYCLE_SETTINGS,
    today: TODAY,
  });
  const expectedRows = patternAlerts.map(({ records, ...alert }) => ({
    ...alert,
    trackerId: tracker.user.id,
  }));
  expect(expectedRows).not.toEqual([]);
  expect(new Set((await server.database.readTables()).patternAlerts)).toEqual(
    new Set(expectedRows),
  );
});

it("averages cycles from years ago when there are no recent ones", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();

  // One 21-day cycle predicts a start on 03-26. The default of 28 days would predict 04-02.
  for (const date of ["2020-01-01", "2020-01-22", "2026-03-05"]) {
    await tracker.putDayLog(date, { periodFlag: "start" });
  }

  expect((await partner.getSharedToday()).sharedDay?.isPeriodNear).toBe(true);
});

it.for<[string, ChangedFields]>([
  [TODAY, { mood: null }],
  [TODAY, { sleepHours: 7, notes: "Private" }],
  [TODAY, { ovulationTest: "positive" }],
  ["2026-03-23", { mood: "down" }],
])(
  "stores the bytes of a full rebuild after the edit %s %j",
  async ([date, fields], { server }) => {
    server.clock.setNow(new Date("2026-02-01T12:00:00Z"));
    const { tracker } = await server.createLinkedCouple();
    server.clock.setNow(new Date(NOW));
    await logHeadachePattern(tracker);
    await tracker.putDayLog(TODAY, { periodFlag: "start", mood: "good" });
    const readSharedDays = async () =>
      JSON.stringify((await server.database.readTables()).sharedDays);

    await tracker.putDayLog(date, fields);
    const afterEdit = await readSharedDays();
    await tracker.putSharing({ mood: true });
    const afterFullRebuild = await readSharedDays();

    expect(afterEdit).toBe(afterFullRebuild);
  },
);
