import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { listSuggestions } from "@twotide/domain";
import { createI18n } from "@twotide/i18n";
import { RefreshControl } from "react-native";

import { launchSignedIn, openTab, pressButton, typeText } from "../../../../test/launchApp";
import { createAccounts, devClient, putDayLogs, TODAY } from "../../../../test/testApi";
import { createCouple, dropNextResponse } from "../../../api/test/coupleHelpers";

const { t } = createI18n("en");

describe("link screen", () => {
  it("shows the tracker's first name after a code typed in lower case with a space", async () => {
    const { tracker } = await createAccounts("emptyTracker");
    const { code } = await tracker.api.createLinkCode();
    await launchSignedIn((await createAccounts("unlinkedPartner")).partner);

    await typeText("Invitation code", ` ${code.toLowerCase()}`);
    await pressButton("Link");

    expect(await screen.findByText("You’re linked with Mina")).toBeOnTheScreen();
  });

  it("explains a refused code", async () => {
    await launchSignedIn((await createAccounts("unlinkedPartner")).partner);

    await typeText("Invitation code", "000000");
    await pressButton("Link");

    expect(await screen.findByText(/wrong, expired or already used/)).toBeOnTheScreen();
  });

  it("is not shown to a locked partner", async () => {
    await launchSignedIn((await createAccounts("expiredCouple")).partner);

    expect(await screen.findByText("Sharing is paused")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Invitation code")).not.toBeOnTheScreen();
  });
});

describe("card", () => {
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

  it("shows a shared pattern warning", async () => {
    await launchSignedIn((await createAccounts("couple")).partner);

    expect(await screen.findByText("Headache likely on Mar 31")).toBeOnTheScreen();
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

  it("refreshes on focus", async () => {
    const { tracker, partner } = await createCouple();
    await launchSignedIn(partner);
    await screen.findByText("Nothing shared today");
    await openTab("Messages");
    await putDayLogs(tracker, { [TODAY]: { mood: "good" } });

    await openTab("Today");

    expect(await screen.findByText("Feeling good", {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  it("refreshes on pull", async () => {
    const { tracker, partner } = await createCouple();
    await launchSignedIn(partner);
    await screen.findByText("Nothing shared today");
    await putDayLogs(tracker, { [TODAY]: { mood: "good" } });

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), "refresh");

    expect(await screen.findByText("Feeling good", {}, { timeout: 10_000 })).toBeOnTheScreen();
  });
});

describe("suggestion", () => {
  it("gives way to the next one on Another idea", async () => {
    const sharedDay = { symptoms: { cramps: "severe" } };
    const [firstId, secondId] = listSuggestions({ sharedDay, date: TODAY });
    await launchSignedIn((await createCouple(sharedDay)).partner);
    await screen.findByText(t(`coaching:suggestions.${firstId}.title`));

    await pressButton("Another idea");

    expect(screen.getByText(t(`coaching:suggestions.${secondId}.title`))).toBeOnTheScreen();
  });

  it("shows as done before the server answers", async () => {
    const phone = await launchSignedIn((await createCouple()).partner);
    await screen.findByText("I did this");
    const { sendRequest } = phone.services.http;
    phone.services.http.sendRequest = (request, token) =>
      request.method === "POST" ? new Promise(() => undefined) : sendRequest(request, token);

    await pressButton("I did this");

    expect(screen.getByText("Done")).toBeOnTheScreen();
  });

  it("says when I did this was not sent", async () => {
    const phone = await launchSignedIn((await createCouple()).partner);
    await screen.findByText("I did this");
    phone.isOnline = false;

    await pressButton("I did this");

    expect(await screen.findByText("Not sent")).toBeOnTheScreen();
  });

  it("is recorded once when I did this is repeated after a lost response", async () => {
    const { partner } = await createCouple();
    const phone = await launchSignedIn(partner);
    dropNextResponse(phone, "/coaching/done");
    await pressButton("I did this");
    await screen.findByText("Not sent");
    Object.assign(phone, { isOnline: true, requests: [] });

    await pressButton("I did this");

    await waitFor(() =>
      expect(phone.requests).toContainEqual({ method: "GET", path: "/coaching/done" }),
    );
    expect((await partner.api.getCoachingRecords()).records).toHaveLength(1);
  });
});
