import { screen, waitFor } from "@testing-library/react-native";
import { createApiClient } from "@twotide/contracts";
import { openSyncStore } from "@twotide/sync";

import { launchApp, launchSignedIn, pressLabel } from "../../../../test/launchApp";
import { createAccounts, devClient, http, TODAY } from "../../../../test/testApi";
import { launchSettings } from "./settingsDriver";

const SIGN_OUT_ROW = /^Sign out, /;
const WELCOME_TEXT = "Continue with email";

/** Opens the sign-out sheet on an offline phone, after `editStore` has changed its local data. */
async function openSignOutSheet(editStore) {
  const { tracker } = await createAccounts("newCouple");
  const phone = await launchSignedIn(tracker);
  await screen.unmountAsync();
  phone.isOnline = false;

  const { storage, clock } = phone.services;
  const api = createApiClient((request) => phone.services.http.sendRequest(request, tracker.token));
  const syncStore = await openSyncStore({ userId: tracker.user.id, api, storage, clock });
  await editStore(syncStore);
  await syncStore.closeStore();

  await launchApp(phone);
  await pressLabel("Settings");
  await pressLabel(SIGN_OUT_ROW);
  return { tracker, phone };
}

function waitForClearedPhone(phone, account) {
  return waitFor(() => {
    expect(phone.token).toBeNull();
    expect(JSON.stringify([...phone.storedValues])).not.toContain(account.user.id);
  });
}

describe("signing out", () => {
  it("warns of unsynced edits", async () => {
    await openSignOutSheet((store) =>
      store.editDayLogs([{ date: TODAY, changedFields: { mood: "good" } }]),
    );

    expect(screen.getByText("1 change hasn’t synced and will be lost.")).toBeOnTheScreen();
  });

  it("warns of intimate days", async () => {
    await openSignOutSheet((store) => store.setIntimateDay(TODAY, true));

    expect(screen.getByText(/^1 intimate day is stored only on this phone/)).toBeOnTheScreen();
  });

  it("warns that an unsent Hide today leaves the day shared", async () => {
    await openSignOutSheet((store) => store.hideToday());

    expect(screen.getByText(/it would stay shared/)).toBeOnTheScreen();
  });

  it("warns of no loss when everything has synced", async () => {
    await openSignOutSheet(() => undefined);

    expect(screen.queryByText(/will be lost/)).not.toBeOnTheScreen();
  });

  it("clears the phone while offline", async () => {
    const { tracker, phone } = await openSignOutSheet((store) => store.setIntimateDay(TODAY, true));

    await pressLabel("Sign out");

    await screen.findByText(WELCOME_TEXT);
    await waitForClearedPhone(phone, tracker);
  });
});

it("signs out every device except this one", async () => {
  const { tracker } = await createAccounts("emptyTracker");
  const otherSession = await devClient.signIn(tracker.user.email);
  await launchSettings(tracker);
  await pressLabel("Sign out other devices");

  await pressLabel("Sign them out");

  await screen.findByText("Other devices are signed out.");
  const request = { method: "GET", path: "/account" };
  expect((await http.sendRequest(request, otherSession.token)).status).toBe(401);
  expect((await http.sendRequest(request, tracker.token)).status).toBe(200);
});

async function launchExpiredTracker() {
  const { tracker, partner } = await createAccounts("expiredCouple");
  return { tracker, partner, phone: await launchSettings(tracker) };
}

describe("an expired tracker", () => {
  it("can delete all records", async () => {
    const { tracker } = await launchExpiredTracker();
    await pressLabel("Delete records");

    await pressLabel("Delete forever");

    await screen.findByText("Your records are deleted.");
    expect((await tracker.api.getDayLogs()).dayLogs).toEqual([]);
  });

  it("keeps the records by cancelling", async () => {
    const { tracker } = await launchExpiredTracker();
    await pressLabel("Delete records");

    await pressLabel("Cancel");

    expect((await tracker.api.getDayLogs()).dayLogs).not.toEqual([]);
  });

  it.each(["Delete records", "Delete account"])(
    "sees a connection error for %s while offline",
    async (label) => {
      const { phone } = await launchExpiredTracker();
      phone.isOnline = false;
      await pressLabel(label);

      await pressLabel("Delete forever");

      expect(await screen.findByText(/^We couldn’t reach Twotide/)).toBeOnTheScreen();
    },
  );

  it("is warned that store billing outlives the account", async () => {
    await launchExpiredTracker();

    await pressLabel("Delete account");

    expect(screen.getByText(/^Store billing goes on/)).toBeOnTheScreen();
  });

  it("can delete the account, which ends its session and link", async () => {
    const { tracker, partner } = await launchExpiredTracker();
    await pressLabel("Delete account");

    await pressLabel("Delete forever");

    await screen.findByText(WELCOME_TEXT);
    await expect(tracker.api.getAccount()).rejects.toMatchObject({ code: "session_ended" });
    expect((await partner.api.getAccount()).link).toBeNull();
  });

  it("leaves nothing on the phone after deleting the account", async () => {
    const { tracker, phone } = await launchExpiredTracker();
    await pressLabel("Delete account");

    await pressLabel("Delete forever");

    await waitForClearedPhone(phone, tracker);
  });
});
