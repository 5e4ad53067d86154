import { MAX_BATCH_EDIT_COUNT } from "@twotide/contracts";
import { expect } from "vitest";

import { createChanges, FUTURE_DATE, it, TODAY, YESTERDAY } from "./support/syncTest";

it("keeps a deferred log edit off the network during a sync", async ({ device }) => {
  device.store.deferLogUploads();
  await device.editDayLog(TODAY, { mood: "good" });

  await device.syncOnline();

  expect(device.listWriteRoutes()).toEqual([]);
});

it("starts a sync when the deferral ends", async ({ device }) => {
  const endDeferral = device.store.deferLogUploads();
  await device.editDayLog(TODAY, { mood: "good" });
  expect(device.getState().isSyncing).toBe(false);

  endDeferral();

  expect(device.getState().isSyncing).toBe(true);
});

it("sends a deferred edit after a kill", async ({ device, partner }) => {
  device.store.deferLogUploads();
  await device.editDayLog(TODAY, { mood: "good" });

  await device.restartApp();
  await device.syncOnline();

  expect(await partner.getSharedToday()).toMatchObject({ sharedDay: { mood: "good" } });
});

it("sends earlier log edits and restrictions during a deferral", async ({ device }) => {
  device.isOffline = true;
  await device.editDayLog(YESTERDAY, { mood: "good" });
  device.store.deferLogUploads();
  await device.editDayLog(TODAY, { mood: "down" });
  await device.store.hideToday();

  await device.syncOnline();

  expect(device.getState()).toMatchObject({ pendingDates: [TODAY], pendingHiddenDates: [] });
});

it("keeps deferring until the last of two deferrals ends", async ({ device }) => {
  const endFirstDeferral = device.store.deferLogUploads();
  device.store.deferLogUploads();
  await device.editDayLog(TODAY, { mood: "good" });

  endFirstDeferral();
  await device.syncOnline();

  expect(device.listWriteRoutes()).toEqual([]);
});

it.for([
  ["in one batch", []],
  ["across two batches", createChanges(MAX_BATCH_EDIT_COUNT, { sleepHours: 8 })],
  ["around a rejected edit", [{ date: FUTURE_DATE, changedFields: { sleepHours: 8 } }]],
])("never sends a corrected value %s", async ([, otherChanges], { device, partner }) => {
  const endDeferral = device.store.deferLogUploads();
  await device.editDayLog(TODAY, {
    mood: "irritated",
    symptoms: { acne: "severe", cramps: "mild" },
  });
  await device.store.editDayLogs(otherChanges);
  await device.editDayLog(TODAY, { mood: "good", symptoms: { acne: null } });

  endDeferral();
  await device.syncOnline();

  expect(JSON.stringify(device.requests)).not.toMatch(/irritated|severe/);
  expect(await partner.getSharedToday()).toMatchObject({
    sharedDay: { mood: "good", symptoms: { cramps: "mild" } },
  });
});

it("reports no conflict between the drafts of a note", async ({ device }) => {
  await device.editDayLog(TODAY, { notes: "Slept" });
  const endDeferral = device.store.deferLogUploads();
  await device.editDayLog(TODAY, { notes: "Slept bad" });
  await device.editDayLog(TODAY, { notes: "Slept well" });

  endDeferral();
  await device.syncOnline();

  expect(device.getState().dayLogs).toMatchObject([{ notes: "Slept well", conflictingNotes: [] }]);
});
