import { screen, waitFor } from "@testing-library/react-native";
import { DEFAULT_CYCLE_SETTINGS } from "@twotide/domain";

import { openTab, pressLabel, restartApp, waitUntilStored } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { createAccounts, devClient, TODAY } from "../../../../test/testApi";
import { launchSettings, WELCOME_TEXT, waitForClearedPhone } from "./settingsHelpers";

function launchExpiredTracker() {
  return launchTracker({ scenario: "expiredCouple" });
}

async function openSheet(rowLabel) {
  await pressLabel("Settings");
  await pressLabel(rowLabel);
}

async function deleteRecords() {
  await openSheet("Delete records");
  await pressLabel("Delete forever");
  await screen.findByText("Your records are deleted.");
}

async function deleteAccount() {
  await openSheet("Delete account");
  await pressLabel("Delete forever");
  await screen.findByText(WELCOME_TEXT);
}

describe("deleting records", () => {
  it("works for an expired tracker", async () => {
    const { tracker } = await launchExpiredTracker();

    await deleteRecords();

    expect((await tracker.api.getDayLogs()).dayLogs).toEqual([]);
  });

  it("resets only the cycle settings that its sheet names", async () => {
    const { tracker } = await launchTracker({
      cycleSettings: {
        typicalCycleLength: 35,
        excludedCycleStarts: ["2027-01-05"],
        pauseRanges: [{ startDate: "2027-03-01", endDate: null }],
        isFertileWindowHidden: true,
      },
    });

    await deleteRecords();

    expect(await tracker.api.getCycleSettings()).toEqual({
      ...DEFAULT_CYCLE_SETTINGS,
      isFertileWindowHidden: true,
    });
  });

  it("removes the cached preview of the partner's card from the phone", async () => {
    const { phone } = await launchTracker({
      scenario: "newCouple",
      dayLogs: { [TODAY]: { cravings: ["Liquorice"] } },
    });
    await openTab("Partner");
    await waitUntilStored(phone, "sharedDay");
    await restartApp(phone);

    await deleteRecords();

    await waitFor(() => expect(phone.getStoredText()).not.toContain("Liquorice"));
  });

  it("can be cancelled", async () => {
    const { tracker } = await launchExpiredTracker();
    await openSheet("Delete records");

    await pressLabel("Cancel");

    expect((await tracker.api.getDayLogs()).dayLogs).not.toEqual([]);
  });
});

describe("an expired tracker", () => {
  it("can delete the account", async () => {
    const { tracker } = await launchExpiredTracker();

    await deleteAccount();

    await expect(tracker.api.getAccount()).rejects.toMatchObject({
      body: { error: { code: "session_ended" } },
    });
  });

  it("is warned that store billing outlives the account", async () => {
    await launchExpiredTracker();

    await openSheet("Delete account");

    expect(screen.getByText(/^Store billing goes on/)).toBeOnTheScreen();
  });

  it("ends the link by deleting the account", async () => {
    const { partner } = await launchExpiredTracker();

    await deleteAccount();

    expect((await partner.api.getAccount()).link).toBeNull();
  });

  it("leaves nothing on the phone after deleting the account", async () => {
    const { tracker, phone } = await launchExpiredTracker();

    await deleteAccount();

    await waitForClearedPhone(phone, tracker);
  });
});

it("confirms a deleted account on Welcome", async () => {
  await launchTracker();

  await deleteAccount();

  expect(screen.getByText("Your account is deleted.")).toBeOnTheScreen();
});

it("lets an unlinked partner delete the account", async () => {
  const { partner } = await createAccounts("unlinkedPartner");
  await launchSettings(partner);
  await pressLabel("Delete account");

  await pressLabel("Delete forever");

  await screen.findByText(WELCOME_TEXT);
  expect((await devClient.signIn(partner.user.email)).user).toBeNull();
});

describe.each(["Delete records", "Delete account"])("the %s sheet", (rowLabel) => {
  it("shows a connection error while offline", async () => {
    const { phone } = await launchExpiredTracker();
    phone.isOnline = false;
    await openSheet(rowLabel);

    await pressLabel("Delete forever");

    expect(await screen.findByText(/^We couldn’t reach Twotide/)).toBeOnTheScreen();
  });

  it("leads to Export", async () => {
    await launchExpiredTracker();
    await openSheet(rowLabel);

    await pressLabel("Export a copy first");

    expect(await screen.findByText("Spreadsheet (CSV)")).toBeOnTheScreen();
  });
});
