import { HOUR_MS, MINUTE_MS } from "@twotide/domain";
import { describe, expect } from "vitest";

import { ANNIVERSARY, it, TODAY, YESTERDAY } from "./support/syncTest";
import { createDevice, createSyncedDevice } from "./support/testDevice";

describe("a log edit", () => {
  it("updates the state before any write or request", ({ device }) => {
    void device.editDayLog(TODAY, { mood: "good" });

    expect(device.getState()).toMatchObject({
      dayLogs: [{ date: TODAY, mood: "good" }],
      pendingDates: [TODAY],
    });
    expect([...device.storage.writtenKeys, ...device.requests]).toEqual([]);
  });

  it("starts a sync by itself", async ({ device }) => {
    const upload = new Promise((resolve) => {
      device.interceptOnce("PUT /daylogs", (forwardRequest) => {
        const response = forwardRequest();
        resolve(response);
        return response;
      });
    });

    await device.editDayLog(TODAY, { mood: "good" });

    expect(await upload).toMatchObject({ status: 200 });
  });

  it("survives a restart offline and then reaches a second device", async ({
    server,
    tracker,
    device,
  }) => {
    device.isOffline = true;
    await device.editDayLog(TODAY, { mood: "good" });
    await device.restartApp();

    await device.syncOnline();

    const secondDevice = await createSyncedDevice(server, tracker);
    expect(secondDevice.getState().dayLogs).toMatchObject([{ date: TODAY, mood: "good" }]);
    expect(device.getState().pendingEditCount).toBe(0);
  });

  it("is listed in date order", async ({ device }) => {
    for (const date of [TODAY, "2025-12-31", YESTERDAY])
      await device.editDayLog(date, { mood: "okay" });

    const dates = device.getState().dayLogs.map(({ date }) => date);

    expect(dates).toEqual(["2025-12-31", YESTERDAY, TODAY]);
  });

  it("removes the log from the state when it clears the last field", async ({ device }) => {
    await device.editDayLog(TODAY, { mood: "good" });
    await device.editDayLog(TODAY, { mood: null });
    await device.syncOnline();

    expect(device.getState().dayLogs).toEqual([]);
  });

  it("changes nothing when one of its changes is invalid", async ({ device }) => {
    const result = device.store.editDayLogs([
      { date: YESTERDAY, changedFields: { mood: "good" } },
      { date: TODAY, changedFields: { sleepHours: 25 } },
    ]);

    await expect(result).rejects.toThrow("sleepHours");
    expect(device.getState()).toMatchObject({ dayLogs: [], pendingEditCount: 0 });
  });
});

describe("edits from two devices", () => {
  it("keep both changes to different fields", async ({ tracker, device }) => {
    device.isOffline = true;
    await device.editDayLog(TODAY, { symptoms: { cramps: "mild" } });
    await tracker.putDayLog(TODAY, { symptoms: { headache: "severe" } });

    await device.syncOnline();

    expect(device.getState().dayLogs[0].symptoms).toEqual({ cramps: "mild", headache: "severe" });
  });

  it("let the later edit win although it arrived first", async ({ server, tracker, device }) => {
    device.isOffline = true;
    await device.editDayLog(TODAY, { mood: "good" });
    server.clock.advanceTime(MINUTE_MS);
    await tracker.putDayLog(TODAY, { mood: "down" });

    await device.syncOnline();

    expect(device.getState().dayLogs[0].mood).toBe("down");
  });

  it("let a slow clock overwrite a value that it has seen", async ({ tracker, device }) => {
    await tracker.putDayLog(TODAY, { mood: "good" });
    await device.syncOnline();
    device.clockSkewMs = -HOUR_MS;

    await device.editDayLog(TODAY, { mood: "down" });
    await device.syncOnline();

    expect(device.getState().dayLogs[0].mood).toBe("down");
  });

  it("let a slow clock overwrite earlier cycle settings", async ({ server, tracker }) => {
    await tracker.putCycleSettings({ typicalCycleLength: 30 });
    server.clock.advanceTime(MINUTE_MS);
    const slowDevice = await createSyncedDevice(server, tracker, { clockSkewMs: -HOUR_MS });

    await slowDevice.store.updateCycleSettings({ typicalCycleLength: 26 });
    await slowDevice.syncOnline();

    expect(await tracker.getCycleSettings()).toMatchObject({ typicalCycleLength: 26 });
  });

  it("keep the losing text of concurrent notes", async ({ server, tracker, device }) => {
    await tracker.putDayLog(TODAY, { notes: "Tablet", gyn: { notes: "Tablet visit" } });
    server.clock.advanceTime(MINUTE_MS);

    await device.editDayLog(TODAY, { notes: "Phone", gyn: { notes: "Phone visit" } });
    await device.syncOnline();

    expect(device.getState().dayLogs[0].conflictingNotes).toEqual([
      { field: "notes", text: "Tablet" },
      { field: "gynNotes", text: "Tablet visit" },
    ]);
  });
});

describe("setting edits", () => {
  const EXPECTED_SETTINGS = {
    cycleSettings: { typicalCycleLength: 31 },
    user: { theme: "mint" },
    anniversaries: [ANNIVERSARY],
  };

  async function editSettings({ store }) {
    await store.updateCycleSettings({ typicalCycleLength: 35 });
    await store.updateCycleSettings({ typicalCycleLength: 31 });
    await store.updateProfile({ theme: "mint" });
    await store.saveAnniversary(ANNIVERSARY);
  }

  it("show after a restart offline", async ({ device }) => {
    device.isOffline = true;
    await editSettings(device);

    await device.restartApp();

    expect(device.getState()).toMatchObject({ ...EXPECTED_SETTINGS, pendingEditCount: 4 });
  });

  it("reach a second device", async ({ server, tracker, device }) => {
    await editSettings(device);
    await device.syncOnline();

    const secondDevice = await createSyncedDevice(server, tracker);

    expect(secondDevice.getState()).toMatchObject(EXPECTED_SETTINGS);
  });

  it("delete an anniversary that is still queued", async ({ tracker, device }) => {
    device.isOffline = true;
    await device.store.saveAnniversary(ANNIVERSARY);
    await device.store.deleteAnniversary(ANNIVERSARY.id);

    await device.syncOnline();

    expect(await tracker.getAnniversaries()).toEqual({ anniversaries: [] });
  });

  it("send a partner's profile change", async ({ server, partner }) => {
    const partnerDevice = await createDevice(server, partner);

    await partnerDevice.store.updateProfile({ language: "ko" });
    await partnerDevice.syncOnline();

    expect(await partner.getAccount()).toMatchObject({ user: { language: "ko" } });
  });
});
