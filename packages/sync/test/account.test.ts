import { ApiError } from "@twotide/contracts";
import { describe, expect } from "vitest";

import { deleteSnapshot, deleteUserData } from "..";
import { FUTURE_DATE, it, TODAY, YESTERDAY } from "./support/syncTest";
import { createDevice, createSyncedDevice, getRoute } from "./support/testDevice";

const INTIMATE_DATE = "2026-02-14";

async function storeRecordsAndClose(device) {
  await device.editDayLog(YESTERDAY, { notes: "Synced" });
  await device.editDayLog(FUTURE_DATE, { notes: "Rejected" });
  await device.store.setIntimateDay(INTIMATE_DATE, true);
  await device.syncOnline();
  device.store.deferLogUploads();
  await device.editDayLog(TODAY, { notes: "Queued" });
  await device.store.closeStore();
}

describe("opening the store", () => {
  it("requests only the account on the first sign-in", async ({ server, tracker }) => {
    const device = await createDevice(server, tracker);

    expect(device.requests.map(getRoute)).toEqual(["GET /account"]);
  });

  it("neither requests nor writes once an account is stored", async ({ server, tracker }) => {
    const device = await createDevice(server, tracker);
    device.clearHistory();

    await device.restartApp();

    expect([...device.requests, ...device.storage.writtenKeys]).toEqual([]);
    expect(device.getState().user).toEqual(tracker.user);
  });

  it("rejects with the ApiError when the account request fails", async ({ server, tracker }) => {
    const rejectRequest = () => Promise.reject(new ApiError(null));

    await expect(
      createDevice(server, { ...tracker, transport: rejectRequest }),
    ).rejects.toBeInstanceOf(ApiError);
  });
});

describe("the end of a session", () => {
  it("keeps only the device's own records after deleteSnapshot", async ({ device }) => {
    await storeRecordsAndClose(device);

    await deleteSnapshot(device);
    await device.openStore();

    expect(device.getState()).toMatchObject({
      dayLogs: [{ notes: "Queued" }],
      rejectedEdits: [{ date: FUTURE_DATE }],
      intimateDates: [INTIMATE_DATE],
      hasCompletedPull: false,
    });
  });

  it("replays the queue and restores the logs at the next sign-in", async ({ device }) => {
    await storeRecordsAndClose(device);
    await deleteSnapshot(device);

    await device.openStore();
    await device.syncOnline();

    expect(device.getState()).toMatchObject({
      dayLogs: [{ notes: "Synced" }, { notes: "Queued" }],
      pendingEditCount: 0,
    });
  });

  it("shows a second account nothing of the first", async ({ server, device }) => {
    await storeRecordsAndClose(device);
    const secondUser = await server.signUpTracker();

    const secondSession = await createSyncedDevice(server, secondUser, { storage: device.storage });

    expect(secondSession.getState()).toMatchObject({
      user: secondUser.user,
      link: null,
      dayLogs: [],
      rejectedEdits: [],
      intimateDates: [],
    });
  });

  it("leaves no key of the user after deleteUserData", async ({ device }) => {
    await storeRecordsAndClose(device);
    await device.storage.setItem("sync/other-user/intimate/2026-01-01", "{}");

    await deleteUserData(device);

    expect(await device.storage.getAllKeys()).toEqual(["sync/other-user/intimate/2026-01-01"]);
  });
});

describe("an intimate day", () => {
  it("appears in no request", async ({ device }) => {
    await storeRecordsAndClose(device);

    expect(device.requests).not.toEqual([]);
    expect(JSON.stringify(device.requests)).not.toMatch(
      new RegExp(`intimate|${INTIMATE_DATE}`, "i"),
    );
  });

  it("starts no sync", async ({ device }) => {
    await device.store.setIntimateDay(TODAY, true);

    expect(device.getState()).toMatchObject({ isSyncing: false, pendingEditCount: 0 });
  });

  it("stays removed after a restart", async ({ device }) => {
    await device.store.setIntimateDay(YESTERDAY, true);
    await device.store.setIntimateDay(TODAY, true);

    await device.store.setIntimateDay(TODAY, false);
    await device.restartApp();

    expect(device.getState().intimateDates).toEqual([YESTERDAY]);
  });
});

describe("online actions", () => {
  it("store the link and its entitlement after joinLink", async ({ server }) => {
    const { code } = await (await server.signUpTracker()).createLinkCode();
    const device = await createSyncedDevice(server, await server.signUpPartner());

    const link = await device.store.joinLink(code);

    expect(device.getState()).toMatchObject({ link, entitlement: { status: "trial" } });
  });

  it("clear the link after endLink although the connection then drops", async ({ device }) => {
    device.interceptOnce("POST /unlink", (forwardRequest) => {
      device.isOffline = true;
      return forwardRequest();
    });

    await device.store.endLink();

    expect(device.getState().link).toBeNull();
  });

  it("store the entitlement after submitReceipt", async ({ device }) => {
    await device.store.submitReceipt({ store: "appStore", receipt: "dev:yearly:active:1" });

    expect(device.getState().entitlement).toMatchObject({ status: "active", plan: "yearly" });
  });

  it("notice the partner's unlink after refreshAccount", async ({ partner, device }) => {
    await partner.endLink();

    await device.store.refreshAccount();

    expect(device.getState().link).toBeNull();
  });
});
