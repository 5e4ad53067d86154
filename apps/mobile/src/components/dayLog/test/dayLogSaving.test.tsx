import { act, screen, waitFor } from "@testing-library/react-native";
import { MAX_NOTES_LENGTH } from "@twotide/domain";

import { createTestPhone } from "../../../../test/createTestPhone";
import { launchApp, launchSignedIn, pressLabel, typeText } from "../../../../test/launchApp";
import { createAccounts, NOW, putDayLogs, TODAY } from "../../../../test/testApi";
import { openTodayLog, waitForServerLogs } from "../../home/test/homeHelpers";
import { launchDayLog } from "./dayLogHelpers";

/** Types within one save interval, so that only the first character is stored yet. */
async function typeBufferedText(label, text) {
  const { onChangeText } = screen.getByLabelText(label).props;
  await act(async () => {
    onChangeText(text[0]);
    onChangeText(text);
  });
}

/** Relaunches on a copy of the storage, which no unmount handler can write to. */
async function killAndRelaunch(phone) {
  const phoneCopy = createTestPhone();
  phoneCopy.token = phone.token;
  for (const [key, value] of phone.storedValues) phoneCopy.storedValues.set(key, value);
  phone.isOnline = false;
  await screen.unmountAsync();
  await launchApp(phoneCopy);
}

describe("buffered text", () => {
  it.each([
    ["leave", () => pressLabel("Back")],
    ["background", (phone) => phone.setAppState("background")],
    ["a date change", () => pressLabel("Tuesday, March 23")],
  ])("is uploaded on %s", async (_trigger, fireTrigger) => {
    const { tracker, phone } = await launchDayLog();
    await typeBufferedText("Your notes", "Long day");

    await fireTrigger(phone);

    await waitForServerLogs(tracker, [{ date: TODAY, notes: "Long day", conflictingNotes: [] }]);
  });

  it("survives a crash once the save interval has passed", async () => {
    const { tracker, phone } = await launchDayLog();
    await typeBufferedText("Your notes", "Long day");
    await screen.findByText("8 / 2,000");

    await killAndRelaunch(phone);

    await waitForServerLogs(tracker, [{ notes: "Long day" }]);
  });

  it("of an unconfirmed craving survives a kill from the app switcher", async () => {
    const { tracker, phone } = await launchDayLog();
    await pressLabel("Add a craving");
    await typeBufferedText("What are you craving?", "Pickles");

    await phone.setAppState("inactive");
    await killAndRelaunch(phone);

    await waitForServerLogs(tracker, [{ cravings: ["Pickles"] }]);
  });

  it("does not reload its field when it is stored", async () => {
    await launchDayLog();
    const field = screen.getByLabelText("Your notes");

    await typeBufferedText("Your notes", "Long day");
    await screen.findByText("8 / 2,000");

    expect(field).toBeOnTheScreen();
  });
});

it("never uploads a tap that was corrected before leaving", async () => {
  const { tracker, phone } = await launchDayLog();

  await pressLabel("Irritated");
  await phone.restoreConnection();
  await pressLabel("Okay");
  await pressLabel("Back");

  await waitForServerLogs(tracker, [{ mood: "okay" }]);
  expect(JSON.stringify(phone.requests)).not.toContain("irritated");
});

it("keeps one record for a date that is saved three times west of UTC", async () => {
  const phoneOptions = { now: "2026-10-13T22:00:00-07:00", timeZone: "America/Los_Angeles" };
  const { tracker, phone } = await launchDayLog(phoneOptions);

  for (const mood of ["Down", "Anxious", "Okay"]) {
    await pressLabel(mood);
    await phone.resumeApp();
  }

  await waitForServerLogs(tracker, [{ date: "2026-10-13", mood: "okay" }]);
});

it("acceptance check 12: saves a mood offline and shows it on a second phone later", async () => {
  const { tracker, phone } = await launchDayLog();
  phone.isOnline = false;

  await pressLabel("Drained");
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  await pressLabel("Back");
  await screen.findByText("Offline");
  await phone.restoreConnection();
  await waitForServerLogs(tracker, [{ mood: "drained" }]);

  await screen.unmountAsync();
  await launchSignedIn(tracker);
  expect(screen.getByText("Drained")).toBeOnTheScreen();
});

describe("a storage failure", () => {
  async function logMoodWithFullStorage() {
    const { phone } = await launchDayLog();
    phone.isStorageFull = true;
    await pressLabel("Drained");
    await screen.findByText("Not saved");
    return phone;
  }

  it("replaces Saved", async () => {
    await logMoodWithFullStorage();

    expect(screen.queryByText("Saved")).toBeNull();
  });

  it("ends when a retry succeeds", async () => {
    const phone = await logMoodWithFullStorage();
    phone.isStorageFull = false;

    await pressLabel("Try again");

    expect(await screen.findByText("Saved")).toBeOnTheScreen();
  });
});

describe("a note that is pulled while the screen is open", () => {
  it("appears in an unedited field", async () => {
    const { tracker, phone } = await launchDayLog();
    await putDayLogs(tracker, { [TODAY]: { notes: "From the tablet" } });

    await phone.setAppState("active");

    await waitFor(() =>
      expect(screen.getByLabelText("Your notes")).toHaveDisplayValue("From the tablet"),
    );
  });

  it("becomes a conflict when the field was edited first", async () => {
    const { tracker, phone } = await launchDayLog();
    await typeText("Your notes", "From");
    await putDayLogs(tracker, { [TODAY]: { notes: "From the tablet", mood: "down" } });
    await phone.setAppState("active");
    await waitFor(() => expect(screen.getByLabelText("Down")).toBeChecked());

    await typeText("Your notes", "From the phone");
    await pressLabel("Back");

    await waitForServerLogs(tracker, [
      { notes: "From the phone", conflictingNotes: [{ text: "From the tablet" }] },
    ]);
  });
});

describe("a conflicting note", () => {
  async function launchWithConflict(notes) {
    const { tracker } = await createAccounts("emptyTracker");
    await putDayLogs(tracker, { [TODAY]: { notes } });
    await tracker.api.putDayLog(TODAY, {
      changedFields: { notes: "Older text" },
      replacedText: { notes: "" },
      editedAt: new Date(Date.parse(NOW) - 1).toISOString(),
      recordsEpoch: 0,
    });
    const phone = await launchSignedIn(tracker);
    await openTodayLog();
    return { tracker, phone };
  }

  it("is appended to the latest typed text by Keep both", async () => {
    const { tracker } = await launchWithConflict("Newer text");
    await typeBufferedText("Your notes", "Newest text");

    await pressLabel("Keep both");
    await pressLabel("Back");

    await waitForServerLogs(tracker, [
      { notes: "Newest text\n\nOlder text", conflictingNotes: [] },
    ]);
  });

  it("is discarded after a confirmation", async () => {
    const { tracker } = await launchWithConflict("Newer text");

    await pressLabel("Discard");
    await screen.findByText("Discard this version?");
    await pressLabel("Discard");
    await pressLabel("Back");

    await waitForServerLogs(tracker, [{ notes: "Newer text", conflictingNotes: [] }]);
  });

  it("can be copied, but not appended, when both exceed the length limit", async () => {
    const { phone } = await launchWithConflict("a".repeat(MAX_NOTES_LENGTH));

    await pressLabel("Copy");

    expect(phone.services.device.copyText).toHaveBeenCalledWith("Older text");
    expect(screen.queryByLabelText("Keep both")).toBeNull();
  });
});
