import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import {
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
  typeText,
} from "../../../../test/launchApp";
import { createAccounts } from "../../../../test/testApi";
import {
  createCouple,
  dropNextResponse,
  postCoachingRecord,
  postMessage,
  resumeApp,
  waitUntilStored,
} from "../../../api/test/coupleHelpers";

async function openTrackerThread(couple) {
  const phone = await launchSignedIn(couple.tracker);
  await openTab(/^Partner/);
  await pressButton(/^Messages/);
  await screen.findByLabelText("Message");
  return { ...couple, phone };
}

async function sendText(text) {
  await typeText("Message", text);
  await pressButton("Send");
}

function expectServerMessages(account, expectedMessages) {
  return waitFor(async () =>
    expect((await account.api.getMessages()).messages).toMatchObject(expectedMessages),
  );
}

describe("composer", () => {
  it("sends an unedited opener with its ID", async () => {
    const { partner } = await openTrackerThread(await createCouple());

    await pressButton("I could use a hug");
    await pressButton("Send");

    await expectServerMessages(partner, [{ text: "I could use a hug", openerId: "needHug" }]);
  });

  it("sends an edited opener as text only", async () => {
    const { partner } = await openTrackerThread(await createCouple());
    await pressButton("Thank you");

    await sendText("Thank you for the soup");

    await expectServerMessages(partner, [{ text: "Thank you for the soup", openerId: null }]);
  });

  it("counts down the last of the 300 characters", async () => {
    await openTrackerThread(await createCouple());

    await typeText("Message", "a".repeat(290));

    expect(screen.getByText("10 characters left")).toBeOnTheScreen();
  });

  it("cannot send blank text", async () => {
    await openTrackerThread(await createCouple());

    await typeText("Message", " \n");

    expect(screen.getByLabelText("Send")).toBeDisabled();
  });

  it("keeps a draft after leaving the screen", async () => {
    await openTrackerThread(await createCouple());
    await typeText("Message", "Half a thought");

    await pressButton("Back");
    await pressButton("Messages");

    expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  it("starts with thanks when opened from I did this", async () => {
    const { tracker, partner } = await createCouple();
    await postCoachingRecord(partner, "takeCareOfDinner");
    await launchSignedIn(tracker);

    await pressButton(/^Jun took care of dinner/);

    expect(await screen.findByDisplayValue("Thank you")).toBeOnTheScreen();
  });
});

describe("a failed message", () => {
  async function failToSend(text) {
    const context = await openTrackerThread(await createCouple());
    context.phone.isOnline = false;
    await sendText(text);
    await screen.findByText("Not sent");
    return context;
  }

  it("is sent by a retry", async () => {
    const { partner, phone } = await failToSend("Hello");
    phone.isOnline = true;

    await pressButton("Try again");

    await expectServerMessages(partner, [{ text: "Hello" }]);
  });

  it("outlives a restart", async () => {
    const { phone } = await failToSend("Hello");
    await waitUntilStored(phone, '"text":"Hello"');

    await restartApp(phone);
    await openTab("Partner");
    await pressButton("Messages");

    expect(await screen.findByText("Hello")).toBeOnTheScreen();
    expect(screen.getByText("Not sent")).toBeOnTheScreen();
  });

  it("can be deleted", async () => {
    await failToSend("Hello");

    await pressButton("Delete");

    expect(await screen.findByText("Say hello to Jun")).toBeOnTheScreen();
  });

  it("is not duplicated by a retry after a lost response", async () => {
    const { partner, phone } = await openTrackerThread(await createCouple());
    dropNextResponse(phone, "/messages");
    await sendText("Hello");
    const retryButton = await screen.findByLabelText("Try again");
    phone.isOnline = true;

    await fireEventAsync.press(retryButton);

    await screen.findByText(/^12:\d\d\sPM$/);
    expect(screen.getAllByText("Hello")).toHaveLength(1);
    await expectServerMessages(partner, [{ text: "Hello" }]);
  });
});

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
    await resumeApp(phone);

    await screen.findByLabelText("Messages, 1 unread message");
    expect((await partner.api.getMessages()).unreadCount).toBe(1);
  });

  it("stays unread while the app lock covers the thread", async () => {
    const { tracker, partner } = await createCouple();
    const phone = await launchSignedIn(partner, { deviceSettings: { isAppLockEnabled: true } });
    await openTab("Messages");
    phone.services.appLock.state.authenticationResult = "refused";
    await resumeApp(phone);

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

it("loads the older page at the top of the thread", async () => {
  const couple = await createCouple();
  for (let index = 0; index < 52; index += 1) await postMessage(couple.partner, `Number ${index}`);
  await openTrackerThread(couple);
  const listMessageItems = () =>
    screen.UNSAFE_getByType(FlatList).props.data.filter((item) => item.message);
  expect(listMessageItems()).toHaveLength(50);

  await fireEventAsync(screen.getByText("Number 51"), "endReached");

  await waitFor(() => expect(listMessageItems()).toHaveLength(52));
});

it("sends an unlinked partner to the link screen", async () => {
  await launchSignedIn((await createAccounts("unlinkedPartner")).partner);
  await openTab("Messages");

  await pressButton("Enter a code");

  expect(await screen.findByLabelText("Invitation code")).toBeOnTheScreen();
});
