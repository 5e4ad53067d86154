import { MAX_BATCH_EDIT_COUNT, MAX_REQUEST_BYTES } from "@twotide/contracts";
import { DAY_MS, MAX_NOTES_LENGTH } from "@twotide/domain";
import { describe, expect } from "vitest";

import { ANNIVERSARY, createChanges, FUTURE_DATE, it, TODAY } from "./support/syncTest";
import { createErrorResponse, createSyncedDevice, dropResponse } from "./support/testDevice";

describe("batches", () => {
  it("carry ten years to a second device", async ({ server, tracker, device }) => {
    await device.store.editDayLogs(createChanges(3650));
    await device.syncOnline();

    const secondDevice = await createSyncedDevice(server, tracker);

    expect(device.listRequests("PUT /daylogs")).toHaveLength(
      Math.ceil(3650 / MAX_BATCH_EDIT_COUNT),
    );
    expect(secondDevice.getState().dayLogs).toHaveLength(3650);
  });

  it("stay under the request size limit with multibyte notes", async ({ device }) => {
    await device.store.editDayLogs(createChanges(250, { notes: "頭".repeat(MAX_NOTES_LENGTH) }));

    await device.syncOnline();

    const byteCounts = device
      .listRequests("PUT /daylogs")
      .map(({ body }) => Buffer.byteLength(JSON.stringify(body)));
    expect(Math.max(...byteCounts)).toBeLessThan(MAX_REQUEST_BYTES);
    expect(device.getState()).toMatchObject({ pendingEditCount: 0, rejectedEdits: [] });
  });

  it("cause no notes conflict when replayed after a lost response", async ({ device }) => {
    device.interceptOnce("PUT /daylogs", dropResponse);
    void device.editDayLog(TODAY, { notes: "First" });
    void device.editDayLog(TODAY, { notes: "Second" });
    await device.syncOnline();

    await device.syncOnline();

    expect(device.listRequests("PUT /daylogs")).toHaveLength(2);
    expect(device.getState().dayLogs).toMatchObject([{ notes: "Second", conflictingNotes: [] }]);
  });
});

describe("a rejected log edit", () => {
  async function createRejectedEdit(device) {
    await device.editDayLog(FUTURE_DATE, { mood: "down" });
    await device.syncOnline();
    return device.getState().rejectedEdits[0];
  }

  it("does not block the rest of its batch", async ({ tracker, device }) => {
    const changes = createChanges(40);
    changes.splice(17, 0, { date: FUTURE_DATE, changedFields: { mood: "down" } });
    await device.store.editDayLogs(changes);

    await device.syncOnline();

    expect((await tracker.getDayLogs()).dayLogs).toHaveLength(40);
    expect(device.getState()).toMatchObject({ pendingEditCount: 0, rejectedEdits: [changes[17]] });
  });

  it("stays listed after a restart", async ({ device }) => {
    const { id } = await createRejectedEdit(device);

    await device.restartApp();

    expect(device.getState().rejectedEdits).toMatchObject([{ id, date: FUTURE_DATE }]);
  });

  it("can be retried", async ({ server, tracker, device }) => {
    const { id } = await createRejectedEdit(device);
    server.clock.advanceTime(30 * DAY_MS);

    await device.store.retryRejectedEdit(id);
    await device.syncOnline();

    expect((await tracker.getDayLogs()).dayLogs).toMatchObject([{ date: FUTURE_DATE }]);
    expect(device.getState().rejectedEdits).toEqual([]);
  });

  it("combines the edits of its date", async ({ device }) => {
    await device.editDayLog(FUTURE_DATE, { mood: "down", symptoms: { cramps: "mild" } });
    await device.editDayLog(FUTURE_DATE, { mood: "good", symptoms: { acne: "mild" } });

    await device.syncOnline();

    expect(device.getState().rejectedEdits).toMatchObject([
      { changedFields: { mood: "good", symptoms: { cramps: "mild", acne: "mild" } } },
    ]);
  });

  it("is retried with only the final text of a note", async ({ server, tracker, device }) => {
    await device.editDayLog(FUTURE_DATE, { notes: "Draft" });
    await device.editDayLog(FUTURE_DATE, { notes: "Final" });
    await device.syncOnline();
    server.clock.advanceTime(30 * DAY_MS);

    await device.store.retryRejectedEdit(device.getState().rejectedEdits[0].id);
    await device.syncOnline();

    const { dayLogs } = await tracker.getDayLogs();
    expect(dayLogs).toMatchObject([{ notes: "Final", conflictingNotes: [] }]);
  });

  it("can be discarded", async ({ device }) => {
    const { id } = await createRejectedEdit(device);

    await device.store.discardRejectedEdit(id);
    await device.restartApp();

    expect(device.getState()).toMatchObject({ rejectedEdits: [], dayLogs: [] });
  });
});

it("reverts a rejected setting edit and continues", async ({ device }) => {
  device.interceptOnce(`PUT /anniversaries/${ANNIVERSARY.id}`, () =>
    createErrorResponse("limit_reached"),
  );
  await device.store.saveAnniversary(ANNIVERSARY);
  await device.editDayLog(TODAY, { mood: "good" });

  await device.syncOnline();

  expect(device.getState()).toMatchObject({ anniversaries: [], pendingEditCount: 0 });
});
