import { ApiError, MAX_BATCH_EDIT_COUNT } from "@twotide/contracts";
import { DAY_MS } from "@twotide/domain";
import { describe, expect, vi } from "vitest";

import { createChanges, it, TODAY } from "./support/syncTest";
import { createErrorResponse, createSyncedDevice, dropResponse } from "./support/testDevice";

describe("a restriction", () => {
  it("is pending until the server confirms it", async ({ device }) => {
    const sharingSettings = { mood: false, hiddenDates: [TODAY] };
    device.isOffline = true;
    await device.store.hideToday();
    await device.store.disableSharing("mood");
    expect(device.getState()).toMatchObject({
      sharingSettings,
      pendingHiddenDates: [TODAY],
      pendingRestrictions: ["mood"],
    });

    await device.syncOnline();

    expect(device.getState()).toMatchObject({
      sharingSettings,
      pendingHiddenDates: [],
      pendingRestrictions: [],
    });
  });

  it("is sent before a log that was queued earlier", async ({ device }) => {
    void device.editDayLog(TODAY, { mood: "down" });
    void device.store.disableSharing("mood");

    await device.syncOnline();

    expect(device.listWriteRoutes()).toEqual(["PUT /sharing", "PUT /daylogs"]);
  });

  it("is sent next when it is queued during a replay", async ({ device }) => {
    device.interceptOnce("PUT /daylogs", async (forwardRequest) => {
      await device.store.hideToday();
      return forwardRequest();
    });

    await device.store.editDayLogs(createChanges(MAX_BATCH_EDIT_COUNT + 1));
    await device.syncOnline();

    expect(device.listWriteRoutes()).toEqual(["PUT /daylogs", "PUT /sharing", "PUT /daylogs"]);
  });

  it.for(["internal_error", "invalid_request"])(
    "blocks logs after %s",
    async (code, { device }) => {
      device.interceptOnce("PUT /sharing", () => createErrorResponse(code));
      void device.store.disableSharing("mood");
      void device.editDayLog(TODAY, { mood: "down" });

      await device.syncOnline();

      expect(device.listWriteRoutes()).toEqual(["PUT /sharing"]);
      expect(device.getState().pendingRestrictions).toEqual(["mood"]);
    },
  );

  it("reports a server error while it is rejected", async ({ device }) => {
    device.interceptOnce("PUT /sharing", () => createErrorResponse("invalid_request"));
    void device.store.disableSharing("mood");

    await device.syncOnline();

    expect(device.getState().connectionStatus).toBe("serverError");
  });

  it("hides today in a time zone that the server does not know", async ({ tracker, device }) => {
    device.timeZone = "America/Punta_Arenas";
    device.interceptOnce("PUT /sharing", () => createErrorResponse("invalid_request"));
    void device.store.hideToday();

    await device.syncOnline();

    expect(device.listRequests("PUT /sharing").at(-1).body.timeZone).toBe("UTC");
    expect(await tracker.getSharing()).toMatchObject({ hiddenDates: [TODAY] });
  });

  it("carries the date and time zone of the tap", async ({ server, device }) => {
    device.isOffline = true;
    device.timeZone = "Pacific/Auckland";
    await device.store.hideToday();
    device.timeZone = "UTC";
    server.clock.advanceTime(2 * DAY_MS);

    await device.syncOnline();

    const { body } = device.listRequests("PUT /sharing").at(-1);
    expect(body).toEqual({ hideDate: "2026-03-25", timeZone: "Pacific/Auckland" });
    expect(device.getState().pendingHiddenDates).toEqual([]);
  });
});

describe("sharing more", () => {
  it("turns a switch on after the queued edits", async ({ device }) => {
    void device.editDayLog(TODAY, { notes: null });

    await device.store.enableSharing("notes");

    expect(device.listWriteRoutes()).toEqual(["PUT /daylogs", "PUT /sharing"]);
    expect(device.getState().sharingSettings.notes).toBe(true);
  });

  it("waits for deferred edits", async ({ device }) => {
    const endDeferral = device.store.deferLogUploads();
    await device.editDayLog(TODAY, { notes: null });
    const result = device.store.enableSharing("notes");
    await device.syncOnline();

    endDeferral();
    await result;

    expect(device.listWriteRoutes()).toEqual(["PUT /daylogs", "PUT /sharing"]);
  });

  it("unhides today after its queued hide", async ({ tracker, device }) => {
    void device.store.hideToday();

    await device.store.unhideToday();

    expect(await tracker.getSharing()).toMatchObject({ hiddenDates: [] });
    expect(device.getState().sharingSettings.hiddenDates).toEqual([]);
  });

  it("creates a link code after the queued restrictions", async ({ server }) => {
    const device = await createSyncedDevice(server, await server.signUpTracker());
    void device.store.disableSharing("mood");

    await device.store.createLinkCode();

    expect(device.listWriteRoutes()).toEqual(["PUT /sharing", "POST /link/code"]);
  });

  it("shows a switch that the server turned on although the response was lost", async ({
    device,
  }) => {
    device.interceptOnce("PUT /sharing", dropResponse);

    await expect(device.store.enableSharing("notes")).rejects.toBeInstanceOf(ApiError);

    await vi.waitFor(() => expect(device.getState().sharingSettings.notes).toBe(true));
  });

  it("fails offline and is not queued", async ({ device }) => {
    device.isOffline = true;

    await expect(device.store.enableSharing("notes")).rejects.toMatchObject({ status: null });

    await device.syncOnline();
    expect(device.getState().sharingSettings.notes).toBe(false);
  });
});

describe("a changed time zone", () => {
  it("is sent after restrictions and before logs", async ({ tracker, device }) => {
    device.timeZone = "Asia/Seoul";
    void device.editDayLog(TODAY, { mood: "good" });
    void device.store.disableSharing("sleep");

    await device.syncOnline();

    expect(device.listWriteRoutes()).toEqual(["PUT /sharing", "PATCH /account", "PUT /daylogs"]);
    expect(await tracker.getAccount()).toMatchObject({ user: { timeZone: "Asia/Seoul" } });
  });

  it("does not block logs when the server rejects it", async ({ device }) => {
    device.timeZone = "Etc/Unknown";
    await device.editDayLog(TODAY, { mood: "good" });

    await device.syncOnline();

    expect(device.getState()).toMatchObject({ pendingEditCount: 0, dayLogs: [{ mood: "good" }] });
  });
});
