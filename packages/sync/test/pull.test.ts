import { setTimeout as waitForTimeout } from "node:timers/promises";

import { expect } from "vitest";

import { ANNIVERSARY, createChanges, it, TODAY } from "./support/syncTest";
import {
  createDevice,
  createErrorResponse,
  createSyncedDevice,
  getRoute,
} from "./support/testDevice";

it("writes nothing and keeps every identity when nothing changed", async ({ device }) => {
  await device.store.editDayLogs(createChanges(90));
  await device.store.saveAnniversary(ANNIVERSARY);
  await device.syncOnline();
  await device.restartApp();
  const previousState = device.getState();
  device.clearHistory();

  await device.syncOnline();

  expect(device.storage.writtenKeys).toEqual([]);
  for (const [key, value] of Object.entries(device.getState())) {
    expect(value, key).toBe(previousState[key]);
  }
});

it("keeps the identity of the logs when the server confirms an edit", async ({ device }) => {
  void device.editDayLog(TODAY, { mood: "good" });
  const { dayLogs } = device.getState();

  await device.syncOnline();

  expect(device.getState().dayLogs).toBe(dayLogs);
});

it("sets hasCompletedPull only after the logs and all settings", async ({ server, tracker }) => {
  const device = await createDevice(server, tracker);
  device.interceptOnce("GET /sharing", () => createErrorResponse("internal_error"));
  await device.syncOnline();
  expect(device.getState().hasCompletedPull).toBe(false);

  await device.syncOnline();

  expect(device.getState().hasCompletedPull).toBe(true);
});

it("does not let a slow pull overwrite a newer confirmed switch", async ({ device }) => {
  const actionResults = [];
  device.interceptOnce("GET /sharing", async (forwardRequest) => {
    const staleResponse = await forwardRequest();
    actionResults.push(device.store.enableSharing("notes"));
    await waitForTimeout(50);
    return staleResponse;
  });

  await device.syncOnline();
  await Promise.all(actionResults);

  expect(device.getState().sharingSettings.notes).toBe(true);
});

it("keeps an edit made while a pull is in flight", async ({ tracker, device }) => {
  await tracker.putDayLog(TODAY, { sleepHours: 7 });
  device.store.deferLogUploads();
  device.interceptOnce("GET /daylogs", async (forwardRequest) => {
    await device.editDayLog(TODAY, { mood: "good" });
    return forwardRequest();
  });

  await device.syncOnline();

  expect(device.getState().dayLogs).toMatchObject([{ sleepHours: 7, mood: "good" }]);
});

it("pulls only the account for a partner", async ({ server, partner }) => {
  const partnerDevice = await createSyncedDevice(server, partner);
  partnerDevice.timeZone = "Asia/Seoul";

  await partnerDevice.syncOnline();

  expect(partnerDevice.requests.map(getRoute)).toEqual(["GET /account"]);
  expect(partnerDevice.getState().hasCompletedPull).toBe(true);
});
