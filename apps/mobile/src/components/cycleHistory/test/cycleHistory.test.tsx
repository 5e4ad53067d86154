import { screen, waitFor } from "@testing-library/react-native";

import { openTab, pressButton, pressLabel, restartApp } from "../../../../test/launchApp";
import { START } from "../../../../test/testApi";
import {
  createStarts,
  getDay,
  launchOnTab,
  MARCH_PERIOD,
} from "../../calendar/test/calendarHelpers";

const QUESTION = "Did you miss logging a period?";
const PERIOD_LABEL = /, (Period of \d+ days|1 period day logged)/;

async function launchHistory(options) {
  const launch = await launchOnTab("Archive", options);
  await pressLabel(/^Cycle history/);
  return launch;
}

function listCycleLabels() {
  return screen
    .getAllByLabelText(PERIOD_LABEL)
    .map((row) => row.props.accessibilityLabel.replace(PERIOD_LABEL, ""));
}

describe("cycle history", () => {
  it("lists cycles latest first, and counts only lengths of 15 to 60", async () => {
    await launchHistory({ dayLogs: createStarts([14, 15, 60, 61]) });

    expect(listCycleLabels()).toEqual([
      "Since Mar 1, Day 24",
      "Dec 30 – Feb 28, 61 days, Not counted",
      "Oct 31 – Dec 29, 60 days",
      "Oct 16 – Oct 30, 15 days",
      "Oct 2 – Oct 15, 14 days, Not counted",
    ]);
  });

  it("gives the length of an ended period", async () => {
    await launchHistory({ dayLogs: MARCH_PERIOD });

    expect(screen.getByText("Period of 5 days")).toBeOnTheScreen();
  });

  it("gives only the logged days of a period without an End", async () => {
    await launchHistory({ dayLogs: { "2027-03-01": START } });

    expect(screen.getByText("1 period day logged")).toBeOnTheScreen();
  });

  it("lists two cycles after Ongoing four weeks past an unended start", async () => {
    await launchOnTab("Today", {
      dayLogs: { "2026-03-01": START },
      now: "2026-03-29T12:00:00.000Z",
    });
    await pressButton(/^Ongoing/);

    await openTab("Archive");
    await pressLabel(/^Cycle history/);

    expect(listCycleLabels()).toEqual(["Since Mar 29, Day 1", "Mar 1 – Mar 28, 28 days"]);
  });

  it("renders only the first rows of ten years of cycles", async () => {
    await launchHistory({ dayLogs: createStarts(Array(130).fill(28)) });

    expect(listCycleLabels().length).toBeLessThan(30);
  });

  it("leads from the empty state to the period editor", async () => {
    await launchHistory();

    await pressLabel("Add a past period");

    expect(getDay("March 1")).not.toBeChecked();
  });

  it("stores an excluded cycle on the server", async () => {
    const { tracker } = await launchHistory({ dayLogs: createStarts([30, 28]) });

    await pressLabel(/^Feb 1 – Feb 28/);
    await pressLabel("Leave this cycle out");

    await waitFor(async () => {
      expect((await tracker.api.getCycleSettings()).excludedCycleStarts).toEqual(["2027-02-01"]);
    });
  });

  it("counts an excluded cycle again", async () => {
    const { phone } = await launchHistory({
      dayLogs: createStarts([28]),
      cycleSettings: { excludedCycleStarts: ["2027-02-01"] },
    });

    await pressLabel(/Not counted$/);
    await pressLabel("Leave this cycle out");
    await phone.pressBackButton();

    expect(listCycleLabels()).toContain("Feb 1 – Feb 28, 28 days");
  });

  it("does not let a cycle with a pause be counted", async () => {
    const pauseRanges = [{ startDate: "2027-02-10", endDate: "2027-02-20" }];
    await launchHistory({ dayLogs: createStarts([28]), cycleSettings: { pauseRanges } });

    await pressLabel(/Not counted$/);

    expect(screen.getByLabelText("Leave this cycle out")).toBeDisabled();
  });
});

describe("unlogged-period question", () => {
  const dayLogs = createStarts([28, 28, 56]);

  it("is absent for cycles of similar length", async () => {
    await launchHistory({ dayLogs: createStarts([28, 28, 35]) });

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it("names the long cycle of lengths 28, 28 and 56", async () => {
    await launchHistory({ dayLogs });

    expect(screen.getByText("Jan 4 – Feb 28 is about twice your usual length.")).toBeOnTheScreen();
  });

  it.each([
    { answer: "Leave it out", expectedAverage: 28 },
    { answer: "It was that long", expectedAverage: 37 },
  ])("gives an average of $expectedAverage after $answer", async ({ answer, expectedAverage }) => {
    await launchOnTab("Today", { dayLogs });

    await pressLabel(answer);
    await openTab("Report");

    expect(screen.getByLabelText(`Average cycle, ${expectedAverage} days`)).toBeOnTheScreen();
  });

  it("splits the long cycle at the suggested period", async () => {
    await launchHistory({ dayLogs });

    await pressLabel("Add a period around Feb 1");
    await pressLabel("Save");

    expect(listCycleLabels().slice(1, 3)).toEqual([
      "Feb 1 – Feb 28, 28 days",
      "Jan 4 – Jan 31, 28 days",
    ]);
  });

  it("is not asked again after an answer and a restart", async () => {
    const { phone } = await launchOnTab("Today", { dayLogs });
    await pressLabel("It was that long");

    await restartApp(phone);
    await openTab("Today");

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it("returns after Undo", async () => {
    await launchOnTab("Today", { dayLogs });
    await pressLabel("Leave it out");

    await pressLabel("Undo");

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });
});
