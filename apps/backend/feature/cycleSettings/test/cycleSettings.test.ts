import { it, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { DEFAULT_CYCLE_SETTINGS } from "@twotide/domain";
import { expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

it("changes only the given settings", async ({ server }) => {
  const tracker = await server.signUpTracker();

  await tracker.putCycleSettings({ typicalCycleLength: 31 });

  expect(await tracker.getCycleSettings()).toEqual({
    ...DEFAULT_CYCLE_SETTINGS,
    typicalCycleLength: 31,
  });
});

it("keeps the latest edit of each setting, whatever the order of arrival", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.putCycleSettings({ typicalCycleLength: 31 });

  const settings = await tracker.putCycleSettings({
    typicalCycleLength: 25,
    typicalPeriodLength: 4,
    editedAt: `${TODAY}T08:00:00Z`,
  });

  expect(settings).toMatchObject({ typicalCycleLength: 31, typicalPeriodLength: 4 });
});

it("lets a later edit replace one with an editedAt far in the future", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.putCycleSettings({ typicalCycleLength: 31, editedAt: "2099-01-01T00:00:00Z" });

  const settings = await tracker.putCycleSettings({
    typicalCycleLength: 25,
    editedAt: `${TODAY}T12:00:01Z`,
  });

  expect(settings.typicalCycleLength).toBe(25);
});

it("refuses an edit from before the deletion of records", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.deleteRecords();

  await expectRefusal(
    tracker.putCycleSettings({ typicalCycleLength: 31, recordsEpoch: 0 }),
    "records_deleted",
  );
});

it("removes the phase from the partner's card when predictions are paused", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putDayLog("2026-03-01", { periodFlag: "start" });

  await tracker.putCycleSettings({ pauseRanges: [{ startDate: TODAY, endDate: null }] });

  expect((await partner.getSharedToday()).sharedDay).toBeNull();
});
