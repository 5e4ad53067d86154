import { screen } from "@testing-library/react-native";

import { openTab, pressLabel, restartApp } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { END, ONGOING, START, TODAY } from "../../../../test/testApi";
import { waitForServerLogs } from "./homeHelpers";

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

  it("answers a second tap once Undo has expired", async () => {
    const { phone } = await launchTracker({ now: `${TODAY}T12:00:00.000Z` });
    await pressLabel("Start");
    phone.now = `${TODAY}T12:01:00.000Z`;

    await pressLabel("Start");

    expect(screen.getByText("That’s already logged")).toBeOnTheScreen();
  });

  it("keeps Undo after a double tap", async () => {
    await launchTracker();

    await pressLabel("Start");
    await pressLabel("Start");

    expect(screen.getByLabelText("Undo")).toBeOnTheScreen();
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
    await launchTracker({ dayLogs: { "2027-03-21": START, "2027-03-22": END } });
    await pressLabel("Start");

    await pressLabel(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("is not stored when the question is dismissed", async () => {
    const { phone } = await launchTracker({ dayLogs: { "2027-03-17": START } });
    await pressLabel("Start");

    await phone.pressBackButton();

    expect(screen.getByText("Day 8 · Follicular")).toBeOnTheScreen();
  });
});

describe("Ongoing", () => {
  it("starts a second period when the first has expired without an End", async () => {
    const { tracker } = await launchTracker({
      dayLogs: { "2026-03-01": START },
      now: "2026-03-29T12:00:00Z",
    });

    await pressLabel("Ongoing");

    await waitForServerLogs(tracker, [START, { date: "2026-03-29", ...START }]);
  });

  it("continues a period across unmarked days", async () => {
    await launchTracker({ dayLogs: { "2027-03-20": START, "2027-03-21": ONGOING } });

    await pressLabel("Ongoing");

    expect(screen.getByLabelText(/^Period Day 5,/)).toBeOnTheScreen();
  });

  it("changes nothing on the start day", async () => {
    await launchTracker({ dayLogs: { [TODAY]: START } });

    await pressLabel("Ongoing");

    expect(screen.getByText("That’s already logged")).toBeOnTheScreen();
    expect(screen.getByLabelText("Start")).toBeSelected();
  });
});

describe("End", () => {
  it("closes the open period", async () => {
    const { tracker } = await launchTracker({ dayLogs: { "2027-03-20": START } });

    await pressLabel("End");

    await waitForServerLogs(tracker, [START, { date: TODAY, ...END }]);
  });

  it("makes a one-day period on the start day", async () => {
    const { tracker } = await launchTracker({ dayLogs: { [TODAY]: START } });

    await pressLabel("End");

    await waitForServerLogs(tracker, [{ ...START, isOneDayPeriod: true }]);
  });

  it("asks for the start date when no period is open", async () => {
    const { tracker } = await launchTracker();

    await pressLabel("End");
    await pressLabel("Sunday, March 21");
    await pressLabel("Save");

    await waitForServerLogs(tracker, [
      { date: "2027-03-21", ...START },
      { date: TODAY, ...END },
    ]);
  });
});
