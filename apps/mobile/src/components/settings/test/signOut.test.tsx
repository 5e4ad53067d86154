import { screen } from "@testing-library/react-native";
import { createApiClient } from "@twotide/contracts";
import { openSyncStore } from "@twotide/sync";

import {
  launchApp,
  launchSignedIn,
  openTab,
  pressLabel,
  typeText,
} from "../../../../test/launchApp";
import { createAccounts, devClient, http, TODAY } from "../../../../test/testApi";
import { launchSettings, WELCOME_TEXT, waitForClearedPhone } from "./settingsHelpers";

async function openSignOutSheet() {
  await pressLabel("Settings");
  await pressLabel(/^Sign out, /);
}

/** Launches a linked tracker offline, after `editStore` has changed the phone's local data. */
async function launchOffline(editStore) {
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
  return { tracker, phone };
}

describe("signing out", () => {
  it("warns of unsynced edits", async () => {
    await launchOffline((store) =>
      store.editDayLogs([{ date: TODAY, changedFields: { mood: "good" } }]),
    );

    await openSignOutSheet();

    expect(screen.getByText("1 change hasn’t synced and will be lost.")).toBeOnTheScreen();
  });

  it("warns of intimate days", async () => {
    await launchOffline((store) => store.setIntimateDay(TODAY, true));

    await openSignOutSheet();

    expect(screen.getByText(/^1 intimate day is stored only on this phone/)).toBeOnTheScreen();
  });

  it("warns that an unsent Hide today leaves the day shared", async () => {
    await launchOffline((store) => store.hideToday());

    await openSignOutSheet();

    expect(screen.getByText(/it would stay shared/)).toBeOnTheScreen();
  });

  it("warns of an unsent message", async () => {
    const { partner } = await createAccounts("newCouple");
    const phone = await launchSignedIn(partner);
    await openTab("Messages");
    await typeText("Message", "Tea?");
    phone.isOnline = false;
    await pressLabel("Send");
    await openTab("Today");

    await openSignOutSheet();

    expect(screen.getByText("1 message hasn’t been sent and will be lost.")).toBeOnTheScreen();
  });

  it("warns of no loss when everything has synced", async () => {
    const { tracker } = await createAccounts("newCouple");
    await launchSignedIn(tracker);

    await openSignOutSheet();

    expect(screen.queryByText(/will be lost/)).not.toBeOnTheScreen();
  });

  it("clears the phone while offline", async () => {
    const { tracker, phone } = await launchOffline((store) => store.setIntimateDay(TODAY, true));
    await openSignOutSheet();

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
