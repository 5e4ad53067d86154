import { screen, waitFor } from "@testing-library/react-native";

import {
  launchSignedIn,
  openTab,
  restartApp,
  typeText,
  waitUntilStored,
} from "../../../test/launchApp";
import { createAccounts, devClient } from "../../../test/testApi";
import { createCouple, failRequests, postMessage } from "./coupleHelpers";

const CARD_OR_THREAD = /drained|Ginger tea/;
const NEXT_MORNING = "2027-03-25T08:00:00.000Z";
const ONE_DAY_LATER = "2027-03-25T12:00:00.000Z";

async function launchWithCachedData() {
  const couple = await createCouple({ mood: "drained" });
  await postMessage(couple.tracker, "Ginger tea");
  const phone = await launchSignedIn(couple.partner);
  await waitUntilStored(phone, "drained");
  await waitUntilStored(phone, "Ginger tea");
  return { ...couple, phone };
}

async function restartOffline(phone, now = phone.now) {
  Object.assign(phone, { isOnline: false, now });
  await restartApp(phone);
}

async function expectPurged(phone) {
  await waitFor(() => expect(phone.getStoredText()).not.toMatch(CARD_OR_THREAD));
  await waitFor(() => expect(screen.queryByText("Feeling drained")).not.toBeOnTheScreen());
}

describe("offline", () => {
  it("shows the cached card, tagged Offline", async () => {
    const { phone } = await launchWithCachedData();

    await restartOffline(phone);

    expect(await screen.findByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText("Feeling drained")).toBeOnTheScreen();
  });

  it("shows the cached thread", async () => {
    const { phone } = await launchWithCachedData();

    await restartOffline(phone);
    await openTab(/^Messages/);

    expect(await screen.findByText("Ginger tea")).toBeOnTheScreen();
  });

  it("does not present yesterday's card as today's", async () => {
    const { phone } = await launchWithCachedData();

    await restartOffline(phone, NEXT_MORNING);

    expect(await screen.findByText(/This card is from March 24/)).toBeOnTheScreen();
    expect(screen.queryByText("Mina today")).not.toBeOnTheScreen();
  });
});

describe("the card and the thread are purged", () => {
  it("24 hours after the fetch, although the cache was written since", async () => {
    const { phone } = await launchWithCachedData();
    await restartOffline(phone, NEXT_MORNING);
    await waitUntilStored(phone, '"status":"error"');
    expect(phone.getStoredText()).toMatch(CARD_OR_THREAD);

    await restartOffline(phone, ONE_DAY_LATER);

    await expectPurged(phone);
  });

  it("24 hours after the fetch in an app that stayed open", async () => {
    const { phone } = await launchWithCachedData();
    Object.assign(phone, { isOnline: false, now: ONE_DAY_LATER });

    await phone.resumeApp();

    await expectPurged(phone);
  });

  it("on 401", async () => {
    const { partner, phone } = await launchWithCachedData();
    await partner.api.signOut();

    await phone.resumeApp();

    await expectPurged(phone);
  });

  it("on 403, even when the account cannot be refreshed", async () => {
    const { tracker, phone } = await launchWithCachedData();
    failRequests(phone, "GET /account");
    await tracker.api.endLink();

    await phone.resumeApp();

    await expectPurged(phone);
  });

  it("when another link replaces the link", async () => {
    const { partner, phone } = await launchWithCachedData();
    const { tracker: otherTracker } = await createAccounts("emptyTracker");
    await partner.api.endLink();
    await partner.api.joinLink((await otherTracker.api.createLinkCode()).code);

    await phone.setAppState("background");

    await expectPurged(phone);
  });
});

it("refreshes the account after a 403", async () => {
  await launchWithCachedData();
  await devClient.setClock("2027-04-02T12:00:00.000Z");

  await openTab(/^Messages/);

  expect(await screen.findByText("Messages are paused")).toBeOnTheScreen();
});

it("deletes a draft when the link ends", async () => {
  const { tracker, phone } = await launchWithCachedData();
  await openTab(/^Messages/);
  await typeText("Message", "Half a thought");
  await waitUntilStored(phone, "Half a thought");

  await tracker.api.endLink();
  await phone.resumeApp();

  await waitFor(() => expect(phone.getStoredText()).not.toContain("Half a thought"));
});
