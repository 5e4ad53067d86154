import { screen, waitFor } from "@testing-library/react-native";

import { restartApp } from "../../../../test/launchApp";
import { END, START, TODAY } from "../../../../test/testApi";
import { launchDayLog, pressLabels } from "./dayLogHelpers";

it("offers no flow outside a period", async () => {
  await launchDayLog({ dayLogs: { "2027-03-01": START } });

  expect(screen.queryByText("Flow")).toBeNull();
});

it("explains why a day between two marks stays a period day", async () => {
  await launchDayLog({ dayLogs: { "2027-03-21": START, [TODAY]: END } });

  await pressLabels([/^Monday, March 22/, "No period"]);

  expect(screen.getByText(/between two period days/)).toBeOnTheScreen();
});

describe("an assumed period day", () => {
  const dayLogs = { "2027-03-21": START };

  it("is not shown as No period", async () => {
    await launchDayLog({ dayLogs });

    expect(screen.getByLabelText("No period")).not.toBeChecked();
    expect(screen.getByText(/^Likely a period day/)).toBeOnTheScreen();
  });

  it("leaves the period phase after No period", async () => {
    await launchDayLog({ dayLogs });

    await pressLabels(["No period", "Back"]);

    expect(screen.getByText("Day 4 · Follicular")).toBeOnTheScreen();
  });
});

describe("clearing the only start", () => {
  const dayLogs = { [TODAY]: START };

  it("empties Home", async () => {
    await launchDayLog({ dayLogs });

    await pressLabels(["No period", "Back"]);

    expect(screen.getByText("Tap Start on your first day")).toBeOnTheScreen();
  });

  it("rebuilds the partner's card", async () => {
    const { partner } = await launchDayLog({ dayLogs, scenario: "newCouple" });
    expect(await partner.api.getSharedToday()).toMatchObject({ sharedDay: { periodDay: 1 } });

    await pressLabels(["No period", "Back"]);

    await waitFor(async () =>
      expect(await partner.api.getSharedToday()).toMatchObject({ sharedDay: null }),
    );
  });
});

describe("starts entered in the order February 26, January 1, January 31", () => {
  async function logStarts() {
    const { phone } = await launchDayLog({ now: "2026-02-26T12:00:00Z" });
    phone.isOnline = false;
    await pressLabels(["Start", /change date$/, "Previous month", "Thursday, January 1", "Start"]);
    await pressLabels([/change date$/, "Saturday, January 31", "Start", "Back"]);
    return phone;
  }

  it("average 28 days and predict March 26", async () => {
    await logStarts();

    expect(screen.getByText("28-day average")).toBeOnTheScreen();
    expect(screen.getByText("Next in 28 days · Mar 26")).toBeOnTheScreen();
  });

  it("give the same prediction after a restart", async () => {
    await restartApp(await logStarts());

    expect(await screen.findByText("28-day average")).toBeOnTheScreen();
    expect(screen.getByText("Next in 28 days · Mar 26")).toBeOnTheScreen();
  });
});
