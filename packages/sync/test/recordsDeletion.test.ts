import { ApiError } from "@twotide/contracts";
import { DAY_MS, DEFAULT_CYCLE_SETTINGS, HOUR_MS, MINUTE_MS } from "@twotide/domain";
import { describe, expect } from "vitest";

import { createChanges, FUTURE_DATE, it, TODAY, YESTERDAY } from "./support/syncTest";
import { createDevice } from "./support/testDevice";

const EMPTY_RECORDS = {
  dayLogs: [],
  intimateDates: [],
  rejectedEdits: [],
  pendingEditCount: 0,
  cycleSettings: DEFAULT_CYCLE_SETTINGS,
};

/** Leaves synced logs, a rejected edit, an intimate day and a queued edit on `device`. */
async function addRecords(device) {
  await device.store.editDayLogs(createChanges(40));
  await device.editDayLog(FUTURE_DATE, { mood: "good" });
  await device.store.updateCycleSettings({ excludedCycleStarts: [YESTERDAY] });
  await device.store.setIntimateDay(TODAY, true);
  await device.syncOnline();
  device.store.deferLogUploads();
  await device.editDayLog(TODAY, { notes: "Queued" });
}

async function deleteRecordsElsewhere(server, tracker) {
  server.clock.advanceTime(MINUTE_MS);
  await tracker.deleteRecords();
  server.clock.advanceTime(MINUTE_MS);
}

describe("deleting records on this device", () => {
  it("clears them from the state and the storage", async ({ device }) => {
    await addRecords(device);

    await device.store.deleteRecords();

    expect(device.getState()).toMatchObject(EMPTY_RECORDS);
    expect([...device.storage.values.keys()].join()).not.toMatch(/logs|queue|rejected|intimate/);
  });

  it("changes nothing offline", async ({ device }) => {
    await addRecords(device);
    device.isOffline = true;

    await expect(device.store.deleteRecords()).rejects.toBeInstanceOf(ApiError);

    expect(device.getState()).toMatchObject({ intimateDates: [TODAY], pendingDates: [TODAY] });
  });

  it.for([0, 1, 2, 3, 4, 5, 6])(
    "completes after a kill at write %i",
    async (writeCount, { device }) => {
      await addRecords(device);
      device.storage.failWritesAfter(writeCount);
      await device.store.deleteRecords();

      await device.restartApp();
      await device.syncOnline();

      expect(device.getState()).toMatchObject(EMPTY_RECORDS);
    },
  );

  it("keeps a later edit although the clock was set back", async ({ tracker, device }) => {
    await device.store.deleteRecords();
    device.clockSkewMs = -HOUR_MS;

    await device.editDayLog(TODAY, { mood: "good" });
    await device.syncOnline();

    expect((await tracker.getDayLogs()).dayLogs).toMatchObject([{ mood: "good" }]);
  });
});

describe("a deletion on another device", () => {
  it("is discovered through a pull", async ({ server, tracker, device }) => {
    await addRecords(device);
    await deleteRecordsElsewhere(server, tracker);

    await device.syncOnline();

    expect(device.getState()).toMatchObject(EMPTY_RECORDS);
  });

  it.for([0, DAY_MS, -DAY_MS])(
    "drops only earlier records with a clock skew of %i ms",
    async (clockSkewMs, { server, tracker, device }) => {
      device.isOffline = true;
      device.clockSkewMs = clockSkewMs;
      await device.editDayLog(TODAY, { notes: "Before" });
      await device.store.setIntimateDay(YESTERDAY, true);
      await deleteRecordsElsewhere(server, tracker);
      await device.editDayLog(TODAY, { mood: "good" });
      await device.store.setIntimateDay(TODAY, true);

      await device.syncOnline();

      expect((await tracker.getDayLogs()).dayLogs).toMatchObject([{ mood: "good", notes: "" }]);
      expect(device.getState().intimateDates).toEqual([TODAY]);
    },
  );

  it("drops earlier cycle settings and keeps preferences", async ({ server, tracker, device }) => {
    device.isOffline = true;
    await device.store.updateCycleSettings({ excludedCycleStarts: [YESTERDAY] });
    await device.store.updateCycleSettings({ isFertileWindowHidden: true });
    await device.store.updateProfile({ theme: "mint" });
    await device.store.hideToday();
    await deleteRecordsElsewhere(server, tracker);

    await device.syncOnline();

    expect(device.getState()).toMatchObject({
      ...EMPTY_RECORDS,
      cycleSettings: { excludedCycleStarts: [], isFertileWindowHidden: true },
      user: { theme: "mint" },
      sharingSettings: { hiddenDates: [TODAY] },
    });
  });

  it("does not affect an edit on a new device before its first pull", async ({
    server,
    tracker,
  }) => {
    await deleteRecordsElsewhere(server, tracker);
    const newDevice = await createDevice(server, tracker, { clockSkewMs: -HOUR_MS });

    await newDevice.editDayLog(TODAY, { mood: "good" });
    await newDevice.syncOnline();

    expect((await tracker.getDayLogs()).dayLogs).toMatchObject([{ mood: "good" }]);
  });
});
