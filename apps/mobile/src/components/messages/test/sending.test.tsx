import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import {
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
  typeText,
  waitUntilStored,
} from "../../../../test/launchApp";
import {
  createCouple,
  dropNextResponse,
  postCoachingRecord,
} from "../../../api/test/coupleHelpers";
import { openTrackerThread } from "./threadHelpers";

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

it("shows a message as sending until the server responds", async () => {
  const { phone } = await openTrackerThread(await createCouple());
  phone.pauseRequests("POST /messages");

  await sendText("Hello");

  expect(await screen.findByText("Sending…")).toBeOnTheScreen();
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
    dropNextResponse(phone, "POST /messages");
    await sendText("Hello");
    const retryButton = await screen.findByLabelText("Try again");
    phone.isOnline = true;

    await fireEventAsync.press(retryButton);

    await screen.findByText(/^12:\d\d\sPM$/);
    expect(screen.getAllByText("Hello")).toHaveLength(1);
    await expectServerMessages(partner, [{ text: "Hello" }]);
  });
});
