import { screen, waitFor } from "@testing-library/react-native";
import { listSuggestions } from "@twotide/domain";
import { createI18n } from "@twotide/i18n";

import {
  launchApp,
  launchSignedIn,
  openTab,
  pressButton,
  pressLabel,
  waitUntilStored,
} from "../../../../test/launchApp";
import { createAccounts, putDayLogs, START, TODAY } from "../../../../test/testApi";
import { createCouple, getSharedDay } from "../../../api/test/coupleHelpers";

const [SUGGESTION_ID] = listSuggestions({ sharedDay: null, date: TODAY });

function getSuggestionText(language, form) {
  return createI18n(language).t(`coaching:suggestions.${SUGGESTION_ID}.${form}`, { name: "Jun" });
}

function waitForCoachingRecord(tracker) {
  return waitFor(async () =>
    expect((await tracker.api.getCoachingRecords()).records).toHaveLength(1),
  );
}

it("acceptance check 5: cystitis stays off the card and the server's SharedDay", async () => {
  const { tracker, partner } = await createCouple();
  await launchSignedIn(tracker);
  for (const label of [/^How do you feel today/, "Drained", "Cystitis", "Back"]) {
    await pressLabel(label);
  }
  await waitFor(async () =>
    expect((await tracker.api.getDayLogs()).dayLogs).toMatchObject([{ gyn: { cystitis: true } }]),
  );
  await screen.unmountAsync();

  await launchSignedIn(partner);

  await screen.findByText("Feeling drained");
  expect(screen.queryByText(/Cystitis/)).not.toBeOnTheScreen();
  expect(await getSharedDay(partner)).toEqual({ mood: "drained" });
});

it("acceptance check 6: Hide today leaves the partner with Nothing shared today", async () => {
  const { tracker, partner } = await createCouple({ mood: "good" });
  await launchSignedIn(tracker);
  await pressButton("Hide today");
  await pressButton("Got it");
  await screen.findByText("Today stays private");
  await screen.unmountAsync();

  await launchSignedIn(partner);

  expect(await screen.findByText("Nothing shared today")).toBeOnTheScreen();
});

it("acceptance check 7: a partner linked today sees none of last week's logs", async () => {
  const { tracker } = await createAccounts("emptyTracker");
  const { partner } = await createAccounts("unlinkedPartner");
  const migraine = { symptoms: { migraine: "severe" } };
  await putDayLogs(tracker, {
    "2027-02-20": { ...START, ...migraine },
    "2027-03-20": { ...START, ...migraine, mood: "down", cravings: ["salty"] },
    [TODAY]: { mood: "good" },
  });
  await partner.api.joinLink((await tracker.api.createLinkCode()).code);

  await launchSignedIn(partner);

  await screen.findByText("Feeling good");
  // A period day or a pattern warning would disclose last week's records.
  expect(screen.queryByText(/Period day|Migraine|Salty|Feeling down/)).not.toBeOnTheScreen();
  expect(await getSharedDay(partner)).toEqual({
    phase: "menstrual",
    isPeriodNear: false,
    mood: "good",
  });
});

it("acceptance check 8: after Unlink the partner's fetch fails and Home is the link screen", async () => {
  const { tracker, partner } = await createCouple({ mood: "drained" });
  const partnerPhone = await launchSignedIn(partner);
  await waitUntilStored(partnerPhone, "drained");
  await screen.unmountAsync();
  await launchSignedIn(tracker);
  await openTab("Partner");
  await pressButton("Unlink");
  await screen.findByText("Unlink from Jun?");
  await pressButton("Unlink");
  await screen.findByText("Invite your partner");
  await screen.unmountAsync();

  await launchApp(partnerPhone);

  await expect(getSharedDay(partner)).rejects.toMatchObject({ status: 403 });
  expect(await screen.findByText("Your link has ended")).toBeOnTheScreen();
  expect(screen.getByLabelText("Invitation code")).toBeOnTheScreen();
});

it("acceptance check 9: I did this shows the partner's name and the item on the tracker's Home", async () => {
  const { tracker, partner } = await createCouple();
  await launchSignedIn(partner);
  await pressButton("I did this");
  await waitForCoachingRecord(tracker);
  await screen.unmountAsync();

  await launchSignedIn(tracker);

  expect(await screen.findByText(getSuggestionText("en", "done"))).toHaveTextContent(/^Jun /);
});

describe("a Korean tracker and a Spanish partner", () => {
  async function createBilingualCouple() {
    const { tracker, partner } = await createCouple();
    await tracker.api.updateProfile({ language: "ko" });
    await partner.api.updateProfile({ language: "es" });
    return { tracker, partner };
  }

  it("each read a suggestion in their own language", async () => {
    const { tracker, partner } = await createBilingualCouple();
    await launchSignedIn(partner);
    await screen.findByText(getSuggestionText("es", "title"));
    await pressButton("Lo hice");
    await waitForCoachingRecord(tracker);
    await screen.unmountAsync();

    await launchSignedIn(tracker);

    expect(await screen.findByText(getSuggestionText("ko", "done"))).toBeOnTheScreen();
  });

  it("each read an opener in their own language", async () => {
    const { tracker, partner } = await createBilingualCouple();
    await launchSignedIn(partner);
    await openTab("Mensajes");
    await pressButton(createI18n("es").t("openers:takeItEasy"));
    await pressButton("Enviar");
    await waitFor(async () => expect((await tracker.api.getMessages()).unreadCount).toBe(1));
    await screen.unmountAsync();

    await launchSignedIn(tracker);
    await pressButton(/^Jun 님의 새 메시지/);

    expect(await screen.findByText(createI18n("ko").t("openers:takeItEasy"))).toBeOnTheScreen();
  });
});
