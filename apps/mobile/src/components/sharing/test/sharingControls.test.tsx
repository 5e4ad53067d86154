import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, openTab, pressButton, pressControl } from "../../../../test/launchApp";
import { createAccounts, TODAY } from "../../../../test/testApi";
import { createCouple, getSharedDay } from "../../../api/test/coupleHelpers";

async function openPartnerTab(couple) {
  const phone = await launchSignedIn(couple.tracker, {
    deviceSettings: { hasSeenHideNotice: true },
  });
  await openTab("Partner");
  return { ...couple, phone };
}

describe("switches", () => {
  it("removes a switched-off field from the preview", async () => {
    await openPartnerTab(await createCouple({ mood: "drained" }));
    await screen.findByText("Feeling drained");

    await pressControl("switch", "Mood");

    expect(await screen.findByText("Nothing shared today")).toBeOnTheScreen();
  });

  it("says that an offline switch-off is not confirmed", async () => {
    const { phone } = await openPartnerTab(await createCouple());
    phone.isOnline = false;

    await pressControl("switch", "Mood");

    expect(screen.getByLabelText("Mood")).not.toBeChecked();
    expect(screen.getByText(/^Not confirmed yet/)).toBeOnTheScreen();
  });

  it("sends an offline switch-off when the connection returns", async () => {
    const { partner, phone } = await openPartnerTab(await createCouple({ mood: "drained" }));
    phone.isOnline = false;
    await pressControl("switch", "Mood");

    await phone.restoreConnection();

    await waitFor(async () => expect(await getSharedDay(partner)).toBeNull());
  });

  it("refuses to switch on without a connection", async () => {
    const couple = await createCouple();
    await couple.tracker.api.putSharing({ mood: false });
    const { phone } = await openPartnerTab(couple);
    phone.isOnline = false;

    await pressControl("switch", "Mood");

    expect(await screen.findByText(/^Sharing more needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Mood")).not.toBeChecked();
  });

  it.each([
    ["Notes", "A private thought"],
    ["Gynecology", "Cystitis"],
  ])("shows what %s would reveal before sharing it", async (switchName, expectedText) => {
    const todayLog = { notes: "A private thought", gyn: { cystitis: true } };
    const { partner } = await openPartnerTab(await createCouple(todayLog));

    await pressControl("switch", switchName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await getSharedDay(partner)).toBeNull();
  });

  it("shares notes once confirmed", async () => {
    const { partner } = await openPartnerTab(await createCouple({ notes: "A thought" }));
    await pressControl("switch", "Notes");

    await pressButton("Share");

    await waitFor(async () => expect(await getSharedDay(partner)).toEqual({ notes: "A thought" }));
  });
});

describe("Hide today", () => {
  it("explains itself on first use", async () => {
    await launchSignedIn((await createCouple()).tracker);

    await pressButton("Hide today");

    expect(await screen.findByText("Hiding ends at midnight.")).toBeOnTheScreen();
    expect(screen.getByText(/may notice an empty card/)).toBeOnTheScreen();
  });

  it("says Not hidden yet until the server confirms", async () => {
    const { phone } = await openPartnerTab(await createCouple());
    phone.isOnline = false;
    await pressButton("Hide today");
    await screen.findByText("Not hidden yet");

    await phone.restoreConnection();

    expect(await screen.findByText("Hidden")).toBeOnTheScreen();
  });

  it("treats a tap on an unconfirmed hide as a retry", async () => {
    const { partner, phone } = await openPartnerTab(await createCouple({ mood: "good" }));
    phone.isOnline = false;
    await pressButton("Hide today");
    await pressButton("Not hidden yet");

    await phone.restoreConnection();

    await screen.findByText("Hidden");
    expect(await getSharedDay(partner)).toBeNull();
  });

  it("stays on after a double tap", async () => {
    const { phone } = await openPartnerTab(await createCouple());
    await pressButton("Hide today");
    await screen.findByText("Hidden");
    phone.pauseRequests("PUT /sharing");

    await pressButton("Hidden");

    expect(screen.getByLabelText("Hidden")).not.toBeBusy();
  });

  it("shares the day again on a later tap of Hidden", async () => {
    const { partner, phone } = await openPartnerTab(await createCouple({ mood: "good" }));
    await pressButton("Hide today");
    phone.now = `${TODAY}T12:00:05.000Z`;

    await pressButton("Hidden");

    await screen.findByText("Today is shared again");
    expect(await getSharedDay(partner)).toEqual({ mood: "good" });
  });

  it("ends at midnight", async () => {
    const { phone } = await openPartnerTab(await createCouple());
    await pressButton("Hide today");
    await screen.findByText("Hidden");
    phone.now = "2027-03-25T00:01:00.000Z";

    await phone.resumeApp();

    expect(await screen.findByText("Hide today")).toBeOnTheScreen();
  });
});

describe("Unlink", () => {
  it("says that it needs a connection", async () => {
    const { phone } = await openPartnerTab(await createCouple());
    await pressButton("Unlink");
    await screen.findByText("Unlink from Jun?");
    phone.isOnline = false;

    await pressButton("Unlink");

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  it("by the partner brings the invitation back", async () => {
    const { partner, phone } = await openPartnerTab(await createCouple());

    await partner.api.endLink();
    await phone.resumeApp();

    expect(await screen.findByText("Create a code")).toBeOnTheScreen();
  });
});

describe("an expired tracker", () => {
  it("can switch off", async () => {
    const { tracker } = await openPartnerTab(await createAccounts("expiredCouple"));

    await pressControl("switch", "Sleep");

    await waitFor(async () => expect((await tracker.api.getSharing()).sleep).toBe(false));
  });

  it("can hide today", async () => {
    const { tracker } = await openPartnerTab(await createAccounts("expiredCouple"));

    await pressButton("Hide today");

    await screen.findByText("Hidden");
    expect((await tracker.api.getSharing()).hiddenDates).toEqual([TODAY]);
  });

  it("can unlink", async () => {
    const { partner } = await openPartnerTab(await createAccounts("expiredCouple"));
    await pressButton("Unlink");
    await screen.findByText("Unlink from Jun?");

    await pressButton("Unlink");

    await screen.findByText("Invite your partner");
    expect((await partner.api.getAccount()).link).toBeNull();
  });
});
