import { it, NOW, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { DEFAULT_CYCLE_SETTINGS } from "@twotide/domain";
import { expect } from "vitest";

import { logHeadachePattern } from "../../../test/logHeadachePattern";

it("deletes the logs and everything derived from them", async ({ server }) => {
  const { tracker } = await server.createLinkedCouple();
  await logHeadachePattern(tracker);

  await tracker.deleteRecords();

  expect(await server.database.readTables()).toMatchObject({
    dayLogs: [],
    patternAlerts: [],
    sharedDays: [{ fields: null }],
  });
});

it("resets the cycle settings except the hidden fertile window", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.putCycleSettings({
    excludedCycleStarts: ["2026-02-01"],
    isFertileWindowHidden: true,
  });

  await tracker.deleteRecords();

  expect(await tracker.getCycleSettings()).toEqual({
    ...DEFAULT_CYCLE_SETTINGS,
    isFertileWindowHidden: true,
  });
});

it("keeps the switches and today's hide", async ({ server }) => {
  const tracker = await server.signUpTracker();
  const settings = await tracker.putSharing({ mood: false, hideDate: TODAY, timeZone: "UTC" });

  await tracker.deleteRecords();

  expect(await tracker.getSharing()).toEqual(settings);
});

it("refuses an edit of the older epoch with the new epoch and the deletion time", async ({
  server,
}) => {
  const tracker = await server.signUpTracker();
  await tracker.deleteRecords();

  await expect(tracker.putDayLog(TODAY, { mood: "good" })).rejects.toMatchObject({
    status: 409,
    body: { error: { code: "records_deleted" }, recordsEpoch: 1, recordsDeletedAt: NOW },
  });
});

it("delivers an edit of the new epoch to a device that pulled before the deletion", async ({
  server,
}) => {
  const tracker = await server.signUpTracker();
  await logHeadachePattern(tracker);
  const { revision } = await tracker.getDayLogs();
  const { recordsEpoch } = await tracker.deleteRecords();

  await tracker.putDayLog(TODAY, { mood: "good" }, { recordsEpoch });

  expect(await tracker.getDayLogs(revision)).toMatchObject({
    recordsEpoch: 1,
    dayLogs: [{ date: TODAY }],
  });
});
