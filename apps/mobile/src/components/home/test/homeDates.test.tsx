import { screen, waitFor } from "@testing-library/react-native";

import { pressLabel } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { devClient, START } from "../../../../test/testApi";
import { waitForServerLogs } from "./homeHelpers";

it("stores the local date on an evening when UTC is a day ahead", async () => {
  const phoneOptions = { now: "2026-04-28T21:30:00-04:00", timeZone: "America/Toronto" };
  const { tracker } = await launchTracker(phoneOptions);

  await pressLabel("Start");

  expect(screen.getByText("Next in 28 days · May 26")).toBeOnTheScreen();
  await waitForServerLogs(tracker, [{ date: "2026-04-28", ...START }]);
});

it("counts calendar days across a daylight saving change", async () => {
  const phoneOptions = { now: "2026-03-09T00:10:00-04:00", timeZone: "America/New_York" };

  await launchTracker({ dayLogs: { "2026-03-01": START }, ...phoneOptions });

  expect(screen.getByText("Day 9 · Follicular")).toBeOnTheScreen();
});

it("logs the new date when Start is tapped after midnight", async () => {
  const { tracker, phone } = await launchTracker({ now: "2027-03-23T23:59:00Z" });
  phone.now = "2027-03-24T00:01:00Z";

  await pressLabel("Start");

  await waitForServerLogs(tracker, [{ date: "2027-03-24", ...START }]);
});

it("shares a Start tapped after midnight although the previous day was hidden", async () => {
  const { partner, phone } = await launchTracker({
    scenario: "newCouple",
    now: "2027-03-23T23:59:59Z",
    deviceSettings: { hasSeenHideNotice: true },
  });
  await pressLabel("Hide today");
  await screen.findByText("Today stays private");
  phone.now = "2027-03-24T00:01:00Z";
  await devClient.setClock(phone.now);

  await pressLabel("Start");

  expect(await screen.findByLabelText("Hide today")).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await partner.api.getSharedToday()).toMatchObject({
      date: "2027-03-24",
      sharedDay: { periodDay: 1 },
    }),
  );
});

it("moves to the next cycle day at midnight", async () => {
  const { phone } = await launchTracker({
    dayLogs: { "2027-03-01": START },
    now: "2027-03-23T23:59:59Z",
  });
  expect(screen.getByText("Day 23 · Luteal")).toBeOnTheScreen();

  phone.now = "2027-03-24T00:00:00Z";

  expect(await screen.findByText("Day 24 · Luteal")).toBeOnTheScreen();
});

it("keeps a start's date after a flight from Seoul to Los Angeles", async () => {
  const phoneOptions = { now: "2027-03-23T08:00:00+09:00", timeZone: "Asia/Seoul" };
  const { phone } = await launchTracker(phoneOptions);
  await pressLabel("Start");

  phone.now = "2027-03-24T08:00:00-07:00";
  phone.timeZone = "America/Los_Angeles";
  await phone.setAppState("active");

  expect(screen.getByText("Day 2 · Period")).toBeOnTheScreen();
});
