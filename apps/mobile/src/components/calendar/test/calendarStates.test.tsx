import { screen, waitFor } from "@testing-library/react-native";

import { openTab, pressButton, pressControl, pressLabel } from "../../../../test/launchApp";
import { ONGOING, START } from "../../../../test/testApi";
import { getDayState, launchOnTab, MARCH_PERIOD, pressDay } from "./calendarHelpers";

describe("day states", () => {
  it("speaks the state of each day", async () => {
    await launchOnTab("Calendar", { dayLogs: MARCH_PERIOD });

    expect(
      ["March 3", "March 7", "March 10", "March 15", "March 24", "March 29"].map(getDayState),
    ).toEqual([
      "Period",
      "",
      "Estimated fertile window",
      "Estimated ovulation",
      "Today",
      "Predicted period",
    ]);
  });

  it("marks a day as logged when it holds more than a period mark", async () => {
    await launchOnTab("Calendar", { dayLogs: { ...MARCH_PERIOD, "2027-03-02": { mood: "down" } } });

    expect(["March 1", "March 2"].map(getDayState)).toEqual(["Period", "Period, Logged"]);
  });

  it("draws a start at 21:30 in Toronto on its local date", async () => {
    await launchOnTab("Today", { now: "2026-04-29T01:30:00.000Z", timeZone: "America/Toronto" });
    await pressButton(/^Start/);

    await openTab("Calendar");

    expect(getDayState("April 28")).toBe("Today, Period");
    expect(screen.getByLabelText(/^Next period, .*, May 26$/)).toBeOnTheScreen();
  });

  it("keeps a log's date after a flight from Seoul to Los Angeles", async () => {
    const dayLogs = { "2027-03-23": { mood: "good" } };
    const { phone } = await launchOnTab("Calendar", { dayLogs, timeZone: "Asia/Seoul" });

    phone.timeZone = "America/Los_Angeles";
    await phone.setAppState("active");

    expect(["March 22", "March 23"].map(getDayState)).toEqual(["", "Logged"]);
  });

  it("draws the unmarked days between two marks as period days", async () => {
    const dayLogs = { "2026-10-13": START, "2026-10-14": ONGOING, "2026-10-17": ONGOING };

    await launchOnTab("Calendar", { dayLogs, now: "2026-10-30T12:00:00.000Z" });

    expect(screen.getAllByLabelText(/October \d+, Period$/)).toHaveLength(5);
  });

  it("does not draw a missed prediction as period days", async () => {
    const dayLogs = { "2026-04-12": START, "2026-05-12": START };

    await launchOnTab("Calendar", { dayLogs, now: "2026-05-20T12:00:00.000Z" });

    expect(["May 10", "May 11", "May 12"].map(getDayState)).toEqual(["", "", "Period"]);
    expect(screen.getByLabelText(/^Next period, .*, Jun 11$/)).toBeOnTheScreen();
  });

  it("draws ovulation on the day after a positive test", async () => {
    await launchOnTab("Calendar", {
      dayLogs: { ...MARCH_PERIOD, "2027-03-12": { ovulationTest: "positive" } },
    });

    expect(getDayState("March 13")).toBe("Estimated ovulation");
  });
});

describe("coming up", () => {
  it("opens the prediction details from the next period", async () => {
    await launchOnTab("Calendar", { dayLogs: MARCH_PERIOD });

    await pressLabel("Next period, Most likely Mar 24 – Apr 3, Mar 29");

    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });

  it("gives the last day of a fertile window that has begun", async () => {
    await launchOnTab("Calendar", { dayLogs: { "2027-03-12": START } });

    expect(screen.getByText("Until Mar 27")).toBeOnTheScreen();
  });

  it("keeps the date of a late period", async () => {
    await launchOnTab("Calendar", { dayLogs: { "2027-02-21": START } });

    expect(screen.getByLabelText("Next period, Expected 3 days ago, Mar 21")).toBeOnTheScreen();
  });

  it("predicts nothing when a positive ovulation test is the only record", async () => {
    await launchOnTab("Calendar", { dayLogs: { "2027-03-20": { ovulationTest: "positive" } } });

    expect(screen.getByText("No prediction yet")).toBeOnTheScreen();
    expect(["March 20", "March 21"].map(getDayState)).toEqual(["Logged", ""]);
  });

  it("asks for unlogged periods six months after the last start", async () => {
    await launchOnTab("Calendar", {
      dayLogs: { "2026-02-01": START },
      now: "2026-07-30T12:00:00.000Z",
    });

    expect(screen.getByText("Add any period you haven’t logged")).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/Next period|Predicted|Estimated/)).toEqual([]);
  });
});

describe("hearts", () => {
  async function launchWithIntimateDay() {
    const launch = await launchOnTab("Calendar", { deviceSettings: { areHeartsShown: true } });
    await pressDay("March 13");
    await pressControl("switch", "Intimate day");
    await pressLabel("Back");
    return launch;
  }

  it("offers no intimate day by default", async () => {
    await launchOnTab("Calendar");

    await pressDay("March 13");

    expect(await screen.findByText("Gynecology")).toBeOnTheScreen();
    expect(screen.queryByText("Intimate day", { includeHiddenElements: true })).toBeNull();
  });

  it("marks an intimate day while hearts are on", async () => {
    await launchWithIntimateDay();

    expect(getDayState("March 13")).toBe("Intimate day");
  });

  it("leaves no mark on an intimate day once hearts are off", async () => {
    await launchWithIntimateDay();

    await openTab("Today");
    await pressLabel("Settings");
    await pressLabel("Intimate days on calendar");
    await pressLabel("Back");
    await openTab("Calendar");

    expect(getDayState("March 13")).toBe("");
  });

  it("puts an intimate day in no request", async () => {
    const { phone, tracker } = await launchWithIntimateDay();

    await openTab("Today");
    await pressButton(/^Start/);
    await waitFor(async () => expect((await tracker.api.getDayLogs()).dayLogs).toHaveLength(1));

    expect(JSON.stringify(phone.requests)).not.toMatch(/2027-03-13|intimate|heart/i);
  });
});
