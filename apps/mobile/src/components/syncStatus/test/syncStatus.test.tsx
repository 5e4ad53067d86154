import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton, pressLabel, pressText } from "../../../../test/launchApp";
import { launchBeforeFirstPull } from "../../../../test/launchBeforeFirstPull";
import { launchTracker } from "../../../../test/launchTracker";
import { createAccounts, devClient, NOW } from "../../../../test/testApi";

const NEXT_WEEK = "2027-03-31T12:00:00.000Z";

/** The phone's date is a week ahead, so the server refuses its log as a future day. */
async function openRejectedStart() {
  const { tracker } = await createAccounts("emptyTracker");
  await launchSignedIn(tracker, { now: NEXT_WEEK });
  await pressLabel("Start");
  await pressText("1 change wasn’t accepted");
  return tracker;
}

it("lists the days that are not synced yet", async () => {
  const { phone } = await launchTracker();
  phone.isOnline = false;

  await pressLabel("Start");
  await pressText("1 change saved on this phone");

  expect(screen.getByText("March 24, 2027")).toBeOnTheScreen();
});

it("does not claim to be synced during the first download", async () => {
  const { tracker } = await createAccounts("emptyTracker");
  const phone = await launchBeforeFirstPull(tracker);
  await pressLabel("Settings");
  await pressText("Sync");

  phone.canPullLogs = true;
  phone.interceptRequests("GET /sharing", () => new Promise(() => undefined));
  await phone.restoreConnection();

  expect(await screen.findByText("Downloading your records")).toBeOnTheScreen();
});

it("sends a rejected edit again on retry", async () => {
  const tracker = await openRejectedStart();
  await devClient.setClock(NEXT_WEEK);

  await pressButton("Try again");

  await waitFor(async () => {
    expect((await tracker.api.getDayLogs()).dayLogs).toMatchObject([
      { date: "2027-03-31", periodFlag: "start" },
    ]);
  });
});

it("discards a rejected edit after a confirmation", async () => {
  await openRejectedStart();

  await pressButton("Discard");
  await screen.findByText("Discard this change?");
  await pressButton("Discard");

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

it("reports a storage failure until the write succeeds", async () => {
  const { phone } = await launchTracker();
  phone.isStorageFull = true;
  await pressLabel("Start");
  await pressText("This phone couldn’t save");

  phone.isStorageFull = false;
  await pressButton("Sync now");

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

it("leads from Home to a note that two devices wrote at once", async () => {
  const { tracker } = await createAccounts("emptyTracker");
  const edit = { recordsEpoch: 0, replacedText: { notes: "" } };
  await tracker.api.putDayLog("2027-03-20", {
    ...edit,
    changedFields: { notes: "From the tablet" },
    editedAt: "2027-03-24T11:00:00Z",
  });
  await tracker.api.putDayLog("2027-03-20", {
    ...edit,
    changedFields: { notes: "From the phone" },
    editedAt: NOW,
  });
  await launchSignedIn(tracker);

  await pressText("Two versions of a note on Mar 20");

  expect(await screen.findByText("From the tablet")).toBeOnTheScreen();
});
