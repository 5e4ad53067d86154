import { screen, waitFor } from "@testing-library/react-native";

import { pressLabel, restartApp, typeText } from "../../../../test/launchApp";
import { createAccounts } from "../../../../test/testApi";
import { launchSettings } from "./settingsHelpers";

const TRACKER_ONLY_TITLES =
  /^(Period reminders|Intimate days on calendar|Cycle and predictions|Import from another app|Export your records|Delete records)$/;

async function launchTrackerSettings() {
  const { tracker } = await createAccounts("emptyTracker");
  return { tracker, phone: await launchSettings(tracker) };
}

function waitForServerUser(account, expectedFields) {
  return waitFor(async () =>
    expect((await account.api.getAccount()).user).toMatchObject(expectedFields),
  );
}

describe("a tracker's settings", () => {
  it("include reminders, hearts and the record rows", async () => {
    await launchTrackerSettings();

    expect(screen.getAllByText(TRACKER_ONLY_TITLES)).toHaveLength(6);
  });

  it("show the days left in the trial", async () => {
    await launchTrackerSettings();

    expect(screen.getByLabelText("Subscription, Trial, 7 days left")).toBeOnTheScreen();
  });

  it("apply a theme while offline", async () => {
    const { phone } = await launchTrackerSettings();
    phone.isOnline = false;

    await pressLabel("Lilac Pink");

    expect(screen.getByLabelText("Lilac Pink")).toBeChecked();
  });

  it("send an offline theme change after reconnecting", async () => {
    const { tracker, phone } = await launchTrackerSettings();
    phone.isOnline = false;
    await pressLabel("Mint");

    await phone.restoreConnection();

    await waitForServerUser(tracker, { theme: "mint" });
  });

  it("count the changes that wait to sync", async () => {
    const { phone } = await launchTrackerSettings();
    phone.isOnline = false;

    await pressLabel("Mint");

    expect(screen.getByLabelText("Sync, 1 change waiting")).toBeOnTheScreen();
  });

  it("tell a server error from being offline", async () => {
    const { phone } = await launchTrackerSettings();
    phone.interceptRequests("GET /", async () => ({ status: 503, body: null }));

    await phone.resumeApp();

    expect(await screen.findByLabelText("Sync, Needs a look")).toBeOnTheScreen();
  });

  it("apply a language while offline", async () => {
    const { phone } = await launchTrackerSettings();
    phone.isOnline = false;
    await pressLabel("Language, English");

    await pressLabel("한국어");

    expect(screen.getByText("테마")).toBeOnTheScreen();
  });

  it.each(["Dark", "Intimate days on calendar"])("keep %s across a restart", async (label) => {
    const { phone } = await launchTrackerSettings();
    await pressLabel(label);

    await restartApp(phone);
    await pressLabel("Settings");

    expect(await screen.findByLabelText(label)).toBeChecked();
  });

  it("save a name without its surrounding spaces", async () => {
    const { tracker } = await launchTrackerSettings();
    await pressLabel("Name, Mina");
    await typeText("First name or nickname", " Mimi ");

    await pressLabel("Save");

    await waitForServerUser(tracker, { displayName: "Mimi" });
  });

  it("refuse a blank name", async () => {
    await launchTrackerSettings();
    await pressLabel("Name, Mina");
    await typeText("First name or nickname", "  ");

    await pressLabel("Save");

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  });

  it("keep a typed name when the back button closes its sheet", async () => {
    const { phone } = await launchTrackerSettings();
    await pressLabel("Name, Mina");
    await typeText("First name or nickname", "Mimi");

    await phone.pressBackButton();

    expect(screen.getByLabelText("Name, Mimi")).toBeOnTheScreen();
  });

  it("discard a typed name on Cancel", async () => {
    await launchTrackerSettings();
    await pressLabel("Name, Mina");
    await typeText("First name or nickname", "Mimi");

    await pressLabel("Cancel");

    expect(screen.getByLabelText("Name, Mina")).toBeOnTheScreen();
  });

  it.each([
    ["Privacy notice", /not end-to-end encrypted/],
    ["Terms of use", "Not medical advice"],
  ])("open the %s", async (label, expectedText) => {
    await launchTrackerSettings();

    await pressLabel(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("a partner's settings", () => {
  it("omit reminders, hearts and the record rows", async () => {
    const { partner } = await createAccounts("newCouple");

    await launchSettings(partner);

    expect(screen.queryAllByText(TRACKER_ONLY_TITLES)).toHaveLength(0);
  });

  it("end the link", async () => {
    const { tracker, partner } = await createAccounts("newCouple");
    await launchSettings(partner);
    await pressLabel("Unlink from Mina");

    await pressLabel("Unlink");

    await waitFor(async () => expect((await tracker.api.getAccount()).link).toBeNull());
  });

  it("offer no unlinking without a link", async () => {
    const { partner } = await createAccounts("unlinkedPartner");

    await launchSettings(partner);

    expect(screen.queryByText(/^Unlink/)).not.toBeOnTheScreen();
  });
});
