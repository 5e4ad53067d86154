import { screen } from "@testing-library/react-native";

import { openTab, pressLabel, restartApp } from "../../../../test/launchApp";
import { TODAY } from "../../../../test/testApi";
import { launchTracker, START, waitForServerLogs } from "./trackerDriver";

describe("Start", () => {
  it("acceptance check 1: marks today as a period day and predicts the next in 28 days", async () => {
    await launchTracker();

    await pressLabel("Start");

    expect(screen.getByText("Next in 28 days · Apr 21")).toBeOnTheScreen();
    await openTab("Calendar");
    expect(await screen.findByLabelText(/^Wednesday, March 24, Today, Period/)).toBeOnTheScreen();
  });

  it("plays a haptic", async () => {
    const { phone } = await launchTracker();

    await pressLabel("Start");

    expect(phone.services.device.playHaptic).toHaveBeenCalledTimes(1);
  });

  it("returns to the empty state on Undo", async () => {
    await launchTracker();
    await pressLabel("Start");

    await pressLabel("Undo");

    expect(screen.getByText("Tap Start on your first day")).toBeOnTheScreen();
  });

  it("survives a restart without a network", async () => {
    const { phone } = await launchTracker();
    phone.isOnline = false;
    await pressLabel("Start");

    await restartApp(phone);

    expect(await screen.findByLabelText("Start")).toBeSelected();
  });
});

describe("a start within 10 days of another", () => {
  it.each([
    ["Same period", "Day 4 · Period"],
    ["New period", "Day 1 · Period"],
  ])("answered with %s shows %s", async (answer, expectedText) => {
    await launchTracker({ "2027-03-21": START, "2027-03-22": { periodFlag: "end" } });
    await pressLabel("Start");

    await pressLabel(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("is not stored when the question is dismissed", async () => {
    const { phone } = await launchTracker({ "2027-03-17": START });
    await pressLabel("Start");

    await phone.pressBackButton();

    expect(screen.getByText("Day 8 · Follicular")).toBeOnTheScreen();
  });
});

describe("Ongoing", () => {
  it("starts a second period when the first has expired without an End", async () => {
    const { tracker } = await launchTracker({ "2027-02-24": START });

    await pressLabel("Ongoing");

    await waitForServerLogs(tracker, [START, { date: TODAY, ...START }]);
  });

  it("continues a period across unmarked days", async () => {
    await launchTracker({ "2027-03-20": START, "2027-03-21": { periodFlag: "ongoing" } });

    await pressLabel("Ongoing");

    expect(screen.getByLabelText(/^Period Day 5,/)).toBeOnTheScreen();
  });

  it("changes nothing on the start day", async () => {
    await launchTracker({ [TODAY]: START });

    await pressLabel("Ongoing");

    expect(screen.getByText("That’s already logged")).toBeOnTheScreen();
    expect(screen.getByLabelText("Start")).toBeSelected();
  });
});

describe("End", () => {
  it("closes the open period", async () => {
    const { tracker } = await launchTracker({ "2027-03-20": START });

    await pressLabel("End");

    await waitForServerLogs(tracker, [START, { date: TODAY, periodFlag: "end" }]);
  });

  it("asks for the start date when no period is open", async () => {
    const { tracker } = await launchTracker();

    await pressLabel("End");
    await pressLabel("Sunday, March 21");
    await pressLabel("Save");

    await waitForServerLogs(tracker, [
      { date: "2027-03-21", ...START },
      { date: TODAY, periodFlag: "end" },
    ]);
  });
});

describe("dates", () => {
  it("stores the local date on an evening when UTC is a day ahead", async () => {
    const phoneOptions = { now: "2026-04-28T21:30:00-04:00", timeZone: "America/Toronto" };
    const { tracker } = await launchTracker({}, phoneOptions);

    await pressLabel("Start");

    expect(screen.getByText("Next in 28 days · May 26")).toBeOnTheScreen();
    await waitForServerLogs(tracker, [{ date: "2026-04-28", ...START }]);
  });

  it("counts calendar days across a daylight saving change", async () => {
    const phoneOptions = { now: "2026-03-09T00:10:00-04:00", timeZone: "America/New_York" };

    await launchTracker({ "2026-03-01": START }, phoneOptions);

    expect(screen.getByText("Day 9 · Follicular")).toBeOnTheScreen();
  });

  it("logs the new date when Start is tapped after midnight", async () => {
    const { tracker, phone } = await launchTracker({}, { now: "2027-03-23T23:59:00Z" });
    phone.now = "2027-03-24T00:01:00Z";

    await pressLabel("Start");

    await waitForServerLogs(tracker, [{ date: "2027-03-24", ...START }]);
  });

  it("moves to the next cycle day at midnight", async () => {
    const { phone } = await launchTracker({ "2027-03-01": START }, { now: "2027-03-23T23:59:59Z" });
    expect(screen.getByText("Day 23 · Luteal")).toBeOnTheScreen();

    phone.now = "2027-03-24T00:00:00Z";

    expect(await screen.findByText("Day 24 · Luteal")).toBeOnTheScreen();
  });

  it("keeps a start's date after a flight from Seoul to Los Angeles", async () => {
    const phoneOptions = { now: "2027-03-23T08:00:00+09:00", timeZone: "Asia/Seoul" };
    const { phone } = await launchTracker({}, phoneOptions);
    await pressLabel("Start");

    phone.now = "2027-03-24T08:00:00-07:00";
    phone.timeZone = "America/Los_Angeles";
    await phone.setAppState("active");

    expect(screen.getByText("Day 2 · Period")).toBeOnTheScreen();
  });
});
