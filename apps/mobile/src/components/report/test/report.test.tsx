import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { pressLabel } from "../../../../test/launchApp";
import {
  createStarts,
  launchOnTab,
  MARCH_PERIOD,
  pressDay,
} from "../../calendar/test/calendarHelpers";

const EMPTY_TITLE = "Log at least two cycles to see patterns";
const HEADACHE = { symptoms: { headache: "severe" } };
const HEADACHE_LOGS = { ...createStarts([28]), "2027-02-03": HEADACHE, "2027-03-03": HEADACHE };

describe("without a report", () => {
  it("shows the empty state after one start", async () => {
    await launchOnTab("Report", { dayLogs: MARCH_PERIOD });

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/You have one so far/)).toBeOnTheScreen();
  });

  it("shows the report once a past period is added from the empty state", async () => {
    await launchOnTab("Report", { dayLogs: MARCH_PERIOD });

    await pressLabel("Add a past period");
    await pressDay("February 2");
    await pressLabel("Save");

    expect(screen.getByLabelText("Average cycle, 27 days")).toBeOnTheScreen();
  });

  it("locks the report when the trial ends offline", async () => {
    const { phone } = await launchOnTab("Report", { dayLogs: HEADACHE_LOGS });

    phone.isOnline = false;
    phone.now = "2027-04-02T12:00:00.000Z";
    await phone.setAppState("active");

    expect(screen.getByLabelText("See plans")).toBeOnTheScreen();
    expect(screen.queryAllByText(/headache/i)).toEqual([]);
  });
});

describe("finding and figures", () => {
  it.each([
    { dayLogs: HEADACHE_LOGS, finding: "You tend to log headache around day 3 of your period." },
    { dayLogs: createStarts([30, 26]), finding: "Your cycles usually last 26 to 30 days." },
    { dayLogs: createStarts([29, 29]), finding: "Your cycles usually last 29 days." },
    { dayLogs: createStarts([90]), finding: "None of your cycles counts toward an average yet." },
  ])("leads with: $finding", async ({ dayLogs, finding }) => {
    await launchOnTab("Report", { dayLogs });

    expect(screen.getByText(finding)).toBeOnTheScreen();
  });

  it("calls the cycle length assumed when no cycle counts", async () => {
    await launchOnTab("Report", { dayLogs: createStarts([90]) });

    expect(screen.getByLabelText("Assumed cycle, 28 days")).toBeOnTheScreen();
  });

  it("does not call a period without an end a one-day period", async () => {
    await launchOnTab("Report", { dayLogs: createStarts([28]) });

    expect(screen.getByLabelText(/^Cycle from .* 1 period day logged$/)).toBeOnTheScreen();
  });

  it("shows the medical disclaimer", async () => {
    await launchOnTab("Report", { dayLogs: createStarts([28]) });

    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });
});

describe("lengths 28, 117 and 28", () => {
  const dayLogs = createStarts([28, 117, 28]);

  it("marks the gap and leaves it out of the average", async () => {
    await launchOnTab("Report", { dayLogs });

    expect(screen.getByLabelText(/117 days, .*, Gap in the log, Not counted$/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Average cycle, 28 days")).toBeOnTheScreen();
  });

  it("keeps the chart's scale", async () => {
    await launchOnTab("Report", { dayLogs });

    const bars = screen.getAllByLabelText(/^Cycle from/);
    expect(bars.map((bar) => StyleSheet.flatten(bar.props.style).height)).toEqual([120, 120, 120]);
  });
});

describe("symptoms, moods and patterns", () => {
  it("speaks a symptom's frequency up to the last day of the longest cycle", async () => {
    const dayLogs = {
      ...createStarts([45]),
      "2027-01-17": HEADACHE,
      "2027-02-28": HEADACHE,
      "2027-03-03": HEADACHE,
    };

    await launchOnTab("Report", { dayLogs });

    expect(
      screen.getByLabelText("Headache, Most on day 3, day 3 in 2 cycles, day 45 in 1 cycle"),
    ).toBeOnTheScreen();
  });

  it("shows the less frequent symptoms on request", async () => {
    const symptoms = {
      cramps: "mild",
      headache: "mild",
      nausea: "mild",
      acne: "mild",
      chills: "mild",
    };
    await launchOnTab("Report", { dayLogs: { ...createStarts([28]), "2027-03-09": { symptoms } } });
    expect(screen.queryByText("Chills")).toBeNull();

    await pressLabel("Show all 5");

    expect(screen.getByText("Chills")).toBeOnTheScreen();
  });

  it("speaks each mood's share", async () => {
    const moodLogs = {
      "2027-03-09": { mood: "good" },
      "2027-03-10": { mood: "good" },
      "2027-03-11": { mood: "down" },
    };

    await launchOnTab("Report", { dayLogs: { ...createStarts([28]), ...moodLogs } });

    expect(screen.getByLabelText("Good, 67%, 2 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("Down, 33%, 1 day")).toBeOnTheScreen();
  });

  it("opens the records behind a pattern", async () => {
    await launchOnTab("Report", { dayLogs: HEADACHE_LOGS });

    await pressLabel("Headache, Period day 3 · 2 cycles in a row");

    expect(screen.getByText("Wed, Feb 3")).toBeOnTheScreen();
  });

  it("says what to log when only periods are logged", async () => {
    await launchOnTab("Report", { dayLogs: createStarts([28]) });

    expect(screen.getAllByText(/^Log symptoms|^Log your mood|^Nothing repeats yet/)).toHaveLength(
      3,
    );
  });
});
