import { screen, waitFor } from "@testing-library/react-native";

import { openTab, pressLabel } from "../../../../test/launchApp";
import {
  createStarts,
  getDayState,
  launchOnTab,
  MARCH_PERIOD,
} from "../../calendar/test/calendarHelpers";

async function launchCycleSettings(options) {
  const launch = await launchOnTab("Today", { dayLogs: MARCH_PERIOD, ...options });
  await pressLabel("Settings");
  await pressLabel(/^Cycle and predictions/);
  return launch;
}

async function openCalendar() {
  await pressLabel("Back");
  await pressLabel("Back");
  await openTab("Calendar");
}

it("moves the prediction with the typical cycle length before a full cycle", async () => {
  await launchCycleSettings();

  await pressLabel(/^Increase .*cycle/i);
  await openCalendar();

  expect(screen.getByLabelText(/^Next period, .*, Mar 30$/)).toBeOnTheScreen();
});

it("says when the logged average has replaced the typical length", async () => {
  await launchCycleSettings({ dayLogs: createStarts([31]) });

  expect(screen.getByText(/your own 31-day average/)).toBeOnTheScreen();
});

it("leaves only logged days on the calendar while paused", async () => {
  await launchCycleSettings();

  await pressLabel("Pause predictions");
  await openCalendar();

  expect(["March 3", "March 15", "March 29"].map(getDayState)).toEqual(["Period", "", ""]);
});

it("resumes predictions from the calendar's paused row", async () => {
  const pauseRanges = [{ startDate: "2027-03-10", endDate: null }];
  await launchOnTab("Calendar", { dayLogs: MARCH_PERIOD, cycleSettings: { pauseRanges } });

  await pressLabel(/^Predictions are paused/);
  await pressLabel("Pause predictions");
  await pressLabel("Back");

  expect(getDayState("March 29")).toBe("Predicted period");
});

it("hides the fertile window from the calendar", async () => {
  await launchCycleSettings();

  await pressLabel("Hide the fertile window");
  await openCalendar();

  expect(screen.queryAllByLabelText(/fertile|ovulation/i)).toEqual([]);
  expect(screen.queryAllByText(/fertile|ovulation/i, { includeHiddenElements: true })).toEqual([]);
});

it("sends a setting changed offline after reconnecting", async () => {
  const { phone, tracker } = await launchCycleSettings();
  phone.isOnline = false;
  await pressLabel(/^Decrease .*period/i);

  await phone.restoreConnection();

  await waitFor(async () =>
    expect((await tracker.api.getCycleSettings()).typicalPeriodLength).toBe(4),
  );
});
