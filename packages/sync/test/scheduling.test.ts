import { HOUR_MS, MINUTE_MS } from "@twotide/domain";
import { describe, expect, onTestFinished, vi } from "vitest";

import { it, TODAY } from "./support/syncTest";
import { createErrorResponse } from "./support/testDevice";

describe("a failed sync", () => {
  it.for([
    ["a 500", createErrorResponse("internal_error"), "serverError"],
    ["a 429", createErrorResponse("rate_limited"), "serverError"],
    ["a proxy's 404", { status: 404, body: "Not Found" }, "serverError"],
    ["a captive portal's page", { status: 200, body: "<html>" }, "offline"],
  ])("keeps the edit queued after %s", async ([, response, connectionStatus], { device }) => {
    device.interceptOnce("PUT /daylogs", () => response);
    void device.editDayLog(TODAY, { mood: "good" });

    await device.syncOnline();

    expect(device.getState()).toMatchObject({
      connectionStatus,
      pendingDates: [TODAY],
      isSyncing: false,
    });
  });

  it("doubles its retry delay up to two minutes", async ({ device }) => {
    const randomSpy = vi.spyOn(Math, "random").mockReturnValue(1);
    onTestFinished(() => randomSpy.mockRestore());
    device.isOffline = true;
    await device.store.syncChanges();

    for (const delaySeconds of [2, 4, 8, 16, 32, 64, 120, 120]) {
      device.clearHistory();
      await vi.advanceTimersByTimeAsync(delaySeconds * 1000 - 1);
      expect(device.requests).toHaveLength(0);
      await vi.advanceTimersByTimeAsync(1);
      expect(device.requests).toHaveLength(1);
    }
  });

  it("stops retrying once a sync succeeds", async ({ device }) => {
    device.isOffline = true;
    await device.store.syncChanges();

    await device.syncOnline();

    expect(device.getState().connectionStatus).toBe("online");
    expect(vi.getTimerCount()).toBe(0);
  });

  it("sends nothing until retryAfterSeconds has passed", async ({ device }) => {
    device.interceptOnce("GET /daylogs", () =>
      createErrorResponse("rate_limited", { retryAfterSeconds: 60 }),
    );
    await device.syncOnline();
    device.clearHistory();

    await device.editDayLog(TODAY, { mood: "good" });
    await vi.advanceTimersByTimeAsync(MINUTE_MS - 1);
    expect(device.requests).toEqual([]);

    await vi.advanceTimersByTimeAsync(1);
    expect(device.listWriteRoutes()).toEqual(["PUT /daylogs"]);
  });

  it("stops after a 401 and keeps the queue", async ({ device }) => {
    device.interceptOnce("PUT /daylogs", () => createErrorResponse("session_ended"));
    await device.editDayLog(TODAY, { mood: "good" });

    await device.syncOnline();
    await device.syncOnline();
    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.requests).toHaveLength(1);
    expect(device.getState()).toMatchObject({ pendingDates: [TODAY], rejectedEdits: [] });
  });
});

it("runs one further sync for all calls made during a sync", async ({ device }) => {
  device.interceptOnce("GET /daylogs", (forwardRequest) => {
    for (let index = 0; index < 5; index++) void device.store.syncChanges();
    return forwardRequest();
  });

  await device.syncOnline();

  expect(device.listRequests("GET /daylogs")).toHaveLength(2);
});

describe("a closed store", () => {
  it("cancels its retry", async ({ device }) => {
    device.isOffline = true;
    await device.store.syncChanges();

    await device.store.closeStore();

    expect(vi.getTimerCount()).toBe(0);
  });

  it("ignores a late response", async ({ tracker, device }) => {
    await tracker.putDayLog(TODAY, { mood: "good" });
    device.interceptOnce("GET /daylogs", async (forwardRequest) => {
      await device.store.closeStore();
      return forwardRequest();
    });

    await device.syncOnline();

    expect(device.getState().dayLogs).toEqual([]);
    expect(device.storage.writtenKeys).toEqual([]);
  });

  it("has stored an edit made just before it closed", async ({ device }) => {
    void device.editDayLog(TODAY, { mood: "good" });

    await device.store.closeStore();
    await device.openStore();

    expect(device.getState().pendingDates).toEqual([TODAY]);
  });
});
