import { describe, expect } from "vitest";

import { deleteSnapshot, recoverUnreadableData, UnreadableDataError } from "..";
import { createChanges, it, TODAY, YESTERDAY } from "./support/syncTest";

const MONTH_NAME = "snapshot/logs/2026-02";

async function syncHistory(device) {
  await device.store.editDayLogs(createChanges(90));
  await device.syncOnline();
  device.clearHistory();
}

describe("writes", () => {
  it("store one month for one edit, before the edit is removed", async ({ device }) => {
    await syncHistory(device);

    await device.editDayLog(TODAY, { mood: "down" });
    await device.syncOnline();

    expect(device.storage.writtenKeys).toEqual(
      ["queue/0000000091", "snapshot/logs/2026-03", "queue/0000000091", "snapshot/cursor"].map(
        device.getKey,
      ),
    );
  });

  it("queue a ten-year import in 73 keys", async ({ device }) => {
    device.isOffline = true;

    await device.store.editDayLogs(createChanges(3650));

    expect(device.storage.writtenKeys).toHaveLength(73);
  });

  it.for([1, 2, 3])("lose no edit in a kill at write %i", async (writeCount, { device }) => {
    device.storage.failWritesAfter(writeCount);
    await device.editDayLog(TODAY, { mood: "good" });
    await device.syncOnline();

    await device.restartApp();

    expect(device.getState().dayLogs).toMatchObject([{ mood: "good" }]);
  });

  it("report a failure and keep the edit in memory", async ({ device }) => {
    device.storage.failWritesAfter(0);

    await device.editDayLog(TODAY, { mood: "good" });

    expect(device.getState()).toMatchObject({
      hasStorageFailure: true,
      dayLogs: [{ mood: "good" }],
    });
  });

  it("do not keep an edit from the server when they fail", async ({ tracker, device }) => {
    device.storage.failWritesAfter(0);
    await device.editDayLog(TODAY, { mood: "good" });

    await device.syncOnline();

    expect((await tracker.getDayLogs()).dayLogs).toMatchObject([{ mood: "good" }]);
  });

  it("are retried by a sync, also offline", async ({ device }) => {
    device.isOffline = true;
    device.storage.failWritesAfter(0);
    await device.store.setIntimateDay(TODAY, true);
    device.storage.allowWrites();

    await device.store.syncChanges();

    expect(device.getState().hasStorageFailure).toBe(false);
    expect(device.storage.writtenKeys).toEqual([device.getKey(`intimate/${TODAY}`)]);
  });
});

it("downloads the history again when a stored month is missing", async ({ device }) => {
  await syncHistory(device);
  device.storage.values.delete(device.getKey(MONTH_NAME));

  await device.restartApp();
  await device.syncOnline();

  expect(device.getState().dayLogs).toHaveLength(90);
});

describe("unreadable data", () => {
  const TRUNCATED_TEXT = '{"version":1,"value":[{"date":"2026-02-0';

  async function corruptValue(device, name, text = TRUNCATED_TEXT) {
    await device.store.closeStore();
    device.storage.values.set(device.getKey(name), text);
    device.clearHistory();
  }

  it.for([
    ["truncated JSON", TRUNCATED_TEXT, "damaged"],
    ["an empty value", "", "damaged"],
    ["an invalid field", '{"version":1,"value":[{"date":"2026-02-30"}]}', "damaged"],
    ["a later format", '{"version":2,"rows":[]}', "newerVersion"],
  ])("rejects %s and writes nothing", async ([, text, reason], { device }) => {
    await corruptValue(device, MONTH_NAME, text);

    await expect(device.openStore()).rejects.toEqual(new UnreadableDataError(reason));

    expect(device.storage.writtenKeys).toEqual([]);
  });

  it("is downloaded again after recovery", async ({ device }) => {
    await syncHistory(device);
    await corruptValue(device, MONTH_NAME);

    await recoverUnreadableData(device);
    await device.openStore();
    await device.syncOnline();

    expect(device.getState().dayLogs).toHaveLength(90);
  });

  it("costs no readable edit or intimate day", async ({ device }) => {
    device.isOffline = true;
    await device.editDayLog(YESTERDAY, { mood: "down" });
    await device.editDayLog(TODAY, { mood: "good" });
    await device.store.setIntimateDay(TODAY, true);
    await corruptValue(device, "queue/0000000001");

    await recoverUnreadableData(device);
    await device.openStore();

    expect(device.getState()).toMatchObject({ pendingDates: [TODAY], intimateDates: [TODAY] });
  });

  it("is moved aside by each recovery", async ({ device }) => {
    for (const text of ["first", "second"]) {
      await corruptValue(device, "queue/0000000001", text);
      await recoverUnreadableData(device);
    }

    expect(Object.fromEntries(device.storage.values)).toMatchObject({
      [device.getKey("unreadable/queue/0000000001/0")]: "first",
      [device.getKey("unreadable/queue/0000000001/1")]: "second",
    });
  });

  it("is deleted with the snapshot that it came from", async ({ device }) => {
    await corruptValue(device, MONTH_NAME);
    await recoverUnreadableData(device);

    await deleteSnapshot(device);

    expect(await device.storage.getAllKeys()).toEqual([]);
  });
});
