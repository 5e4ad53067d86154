import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { launchSignedIn, openTab, pressButton, waitUntilStored } from "../../../../test/launchApp";
import { createAccounts } from "../../../../test/testApi";
import {
  createCouple,
  failRequests,
  postCoachingRecord,
  postMessage,
} from "../../../api/test/coupleHelpers";
import { openTrackerThread } from "./threadHelpers";

describe("an ID from a newer app version", () => {
  it("shows an opener as the sender's text", async () => {
    const couple = await createCouple();
    await postMessage(couple.partner, "See you soon", "newerOpener");

    await openTrackerThread(couple);

    expect(screen.getByText("See you soon")).toBeOnTheScreen();
  });

  it("shows a suggestion as something kind", async () => {
    const couple = await createCouple();
    await postCoachingRecord(couple.partner, "newerSuggestion");

    await openTrackerThread(couple);

    expect(await screen.findByText("Jun did something kind")).toBeOnTheScreen();
  });
});

describe("an incoming message", () => {
  it("is marked as read once the thread shows it", async () => {
    const { tracker, partner } = await createCouple();
    await postMessage(partner, "Hello");
    await launchSignedIn(tracker);

    await pressButton(/^New message from Jun/);

    await waitFor(async () => expect((await tracker.api.getMessages()).unreadCount).toBe(0));
  });

  it("stays unread while another tab covers the thread", async () => {
    const { tracker, partner } = await createCouple();
    const phone = await launchSignedIn(partner);
    await openTab("Messages");
    await screen.findByLabelText("Message");
    await openTab("Today");

    await postMessage(tracker, "Hello");
    await phone.resumeApp();

    await screen.findByLabelText("Messages, 1 unread message");
    expect((await partner.api.getMessages()).unreadCount).toBe(1);
  });

  it("stays unread while the app lock covers the thread", async () => {
    const { tracker, partner } = await createCouple();
    const phone = await launchSignedIn(partner, { deviceSettings: { isAppLockEnabled: true } });
    await openTab("Messages");
    phone.services.appLock.state.authenticationResult = "refused";
    await phone.resumeApp();

    await postMessage(tracker, "Hello");

    await waitUntilStored(phone, "Hello");
    await screen.findByText("Hello", { includeHiddenElements: true });
    expect(phone.requests.map(({ path }) => path)).not.toContain("/messages/read");
  });

  it("appears in the open thread without a tap", async () => {
    const { partner } = await openTrackerThread(await createCouple());

    await postMessage(partner, "Hello");

    expect(await screen.findByLabelText("Jun: Hello")).toBeOnTheScreen();
  });
});

describe("a thread longer than one page", () => {
  const MESSAGE_COUNT = 52;

  async function openLongThread() {
    const couple = await createCouple();
    for (let index = 0; index < MESSAGE_COUNT; index += 1) {
      await postMessage(couple.partner, `Number ${index}`);
    }
    return openTrackerThread(couple);
  }

  /** The list renders only the rows near its window, so the tests count its data. */
  function countLoadedMessages() {
    return screen.UNSAFE_getByType(FlatList).props.data.filter((item) => item.message).length;
  }

  function scrollToOldestMessage() {
    return fireEventAsync(screen.getByText(`Number ${MESSAGE_COUNT - 1}`), "endReached");
  }

  it("opens with the latest page", async () => {
    await openLongThread();

    expect(countLoadedMessages()).toBe(50);
  });

  it("loads the older page at the top", async () => {
    await openLongThread();

    await scrollToOldestMessage();

    await waitFor(() => expect(countLoadedMessages()).toBe(MESSAGE_COUNT));
  });

  it("loads the older page on a retry after a failure", async () => {
    const { phone } = await openLongThread();
    const stopFailing = failRequests(phone, "GET /messages");
    await scrollToOldestMessage();
    await screen.findByText("Earlier messages didn’t load.");
    stopFailing();

    await pressButton("Try again");

    await waitFor(() => expect(countLoadedMessages()).toBe(MESSAGE_COUNT));
  });
});

it("sends an unlinked partner to the link screen", async () => {
  await launchSignedIn((await createAccounts("unlinkedPartner")).partner);
  await openTab("Messages");

  await pressButton("Enter a code");

  expect(await screen.findByLabelText("Invitation code")).toBeOnTheScreen();
});
