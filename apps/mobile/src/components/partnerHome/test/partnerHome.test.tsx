import { fireEventAsync, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { launchSignedIn, openTab, pressButton } from "../../../../test/launchApp";
import { createAccounts, devClient, TODAY } from "../../../../test/testApi";
import { createCouple } from "../../../api/test/coupleHelpers";

const CARD_REQUEST = { method: "GET", path: "/shared/today" };

async function launchWithEmptyCard() {
  const phone = await launchSignedIn((await createCouple()).partner);
  await screen.findByText("Nothing shared today");
  return phone;
}

describe("the card", () => {
  it("shows every shared field of the log", async () => {
    const { tracker, partner } = await createCouple({
      periodFlag: "start",
      mood: "drained",
      symptoms: { cramps: "severe" },
      sleepHours: 0,
      sleepQuality: 1,
      cravings: ["chocolate", "Noodles"],
      gyn: { sawDoctor: true, notes: "Check-up" },
      notes: "A long day",
    });
    await tracker.api.putSharing({ gynecology: true, notes: true });

    await launchSignedIn(partner);

    await screen.findByText("Feeling drained");
    const expectedTexts = [
      "Period day 1",
      "Cramps, severe",
      "0 h · Awful",
      "Chocolate · Noodles",
      "Saw a doctor",
      "Check-up",
      "A long day",
    ];
    expect(expectedTexts.filter((text) => !screen.queryByText(text))).toEqual([]);
  });

  it("follows the tracker's day when the partner's time zone is a day ahead", async () => {
    const { partner } = await createCouple({ mood: "good" });
    const now = `${TODAY}T20:00:00.000Z`;
    await devClient.setClock(now);

    await launchSignedIn(partner, { now, timeZone: "Asia/Seoul" });

    await screen.findByText("Feeling good");
    expect(screen.getByText("Mina today")).toBeOnTheScreen();
    expect(screen.getByText("Wednesday, March 24")).toBeOnTheScreen();
  });

  it("is requested again on focus", async () => {
    const phone = await launchWithEmptyCard();
    await openTab("Notes");
    phone.requests = [];

    await openTab("Today");

    expect(phone.requests).toContainEqual(CARD_REQUEST);
  });

  it("is requested again on pull", async () => {
    const phone = await launchWithEmptyCard();
    phone.requests = [];

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), "refresh");

    expect(phone.requests).toContainEqual(CARD_REQUEST);
  });
});

it("shows a shared pattern warning with a way to prepare", async () => {
  await launchSignedIn((await createAccounts("couple")).partner);

  expect(await screen.findByText("Headache likely on Mar 31")).toBeOnTheScreen();
  expect(screen.getByText("A quiet evening may help")).toBeOnTheScreen();
});

it.each([
  ["Send a message", "Say hello to Mina"],
  ["Learn the cycle", "Cycle guide"],
  ["Write a private note", "Remember the little things"],
])("opens the tab of the shortcut %s", async (shortcut, expectedText) => {
  await launchWithEmptyCard();

  await pressButton(new RegExp(`^${shortcut}`));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("says that sharing is paused after the trial ends", async () => {
  await launchSignedIn((await createAccounts("expiredCouple")).partner);

  expect(await screen.findByText("Sharing is paused")).toBeOnTheScreen();
});
