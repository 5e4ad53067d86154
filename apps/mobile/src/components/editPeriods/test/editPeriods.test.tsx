import { screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import { openTab, pressLabel, restartApp } from "../../../../test/launchApp";
import { putDayLogs } from "../../../../test/testApi";
import {
  fireGesture,
  getDay,
  getDayState,
  getVisibleMonth,
  launchOnTab,
  MARCH_PERIOD,
  pressDay,
} from "../../calendar/test/calendarHelpers";

async function launchEditor(options) {
  const launch = await launchOnTab("Calendar", options);
  await pressLabel("Edit period days");
  return launch;
}

it("stores three past periods in seven taps", async () => {
  const { tracker } = await launchOnTab("Calendar");

  await pressLabel("Edit period days");
  await pressDay("March 1");
  await pressLabel("Previous month");
  await pressDay("February 1");
  await pressLabel("Previous month");
  await pressDay("January 4");
  await pressLabel("Save");

  await waitFor(async () => {
    const { dayLogs } = await tracker.api.getDayLogs();
    expect(Object.fromEntries(dayLogs.map(({ date, periodFlag }) => [date, periodFlag]))).toEqual({
      "2027-01-04": "start",
      "2027-01-08": "end",
      "2027-02-01": "start",
      "2027-02-05": "end",
      "2027-03-01": "start",
      "2027-03-05": "end",
    });
  });
});

it("predicts the same date from starts entered out of order, also after a restart", async () => {
  const { phone } = await launchEditor({ now: "2026-02-27T12:00:00.000Z" });
  await pressDay("February 26");
  await pressLabel("Previous month");
  await pressDay("January 1");
  await pressDay("January 31");
  await pressLabel("Save");
  expect(await screen.findByLabelText(/^Next period, .*, Mar 26$/)).toBeOnTheScreen();

  await restartApp(phone);
  await openTab("Calendar");

  expect(screen.getByLabelText(/^Next period, .*, Mar 26$/)).toBeOnTheScreen();
});

it("shortens a period by one tapped day", async () => {
  await launchEditor({ dayLogs: MARCH_PERIOD });

  await pressDay("March 5");
  await pressLabel("Save");

  expect(["March 4", "March 5"].map(getDayState)).toEqual(["Period", ""]);
});

it("lists the edits of a month that is no longer visible", async () => {
  await launchEditor();

  await pressDay("March 10");
  await pressLabel("Previous month");

  expect(screen.getByText("Mar 10 – Mar 14")).toBeOnTheScreen();
});

it("returns to the empty state when the only period is cleared", async () => {
  await launchEditor({ dayLogs: MARCH_PERIOD });

  for (const day of [1, 2, 3, 4, 5]) await pressDay(`March ${day}`);
  await pressLabel("Save");

  expect(screen.getByText("No prediction yet")).toBeOnTheScreen();
});

it("restores the previous period days with Undo", async () => {
  await launchEditor({ dayLogs: MARCH_PERIOD });
  await pressDay("March 1");
  await pressDay("March 6");
  await pressLabel("Save");

  await pressLabel("Undo");

  expect(["March 1", "March 6"].map(getDayState)).toEqual(["Period", ""]);
});

it.each([
  { answer: "Same period", expectedState: "Period" },
  { answer: "New period", expectedState: "" },
])("applies the answer $answer to a start near another", async ({ answer, expectedState }) => {
  await launchEditor({ dayLogs: MARCH_PERIOD });
  await pressDay("March 7");
  await pressLabel("Save");

  await pressLabel(answer);

  expect(["March 6", "March 7"].map(getDayState)).toEqual([expectedState, "Period"]);
});

it("keeps a period that another device adds during the edit", async () => {
  const { phone, tracker } = await launchEditor();
  await pressDay("March 20");
  await putDayLogs(tracker, MARCH_PERIOD);
  await phone.setAppState("active");
  await waitFor(() => expect(getDay("March 3")).toBeChecked());

  await pressLabel("Save");

  expect(["March 3", "March 20"].map(getDayState)).toEqual(["Period", "Period"]);
});

it("disables a future day", async () => {
  await launchEditor();

  expect(getDay("March 25")).toBeDisabled();
});

it("does not move past the current month", async () => {
  await launchOnTab("Report");
  await pressLabel("Add a past period");

  await fireGesture("monthSwipe", [{ state: State.END, translationX: -120, velocityX: 0 }]);

  expect(getVisibleMonth()).toBe("March 2027");
  expect(screen.getByLabelText("Next month")).toBeDisabled();
});

it("asks before dropping unsaved days", async () => {
  await launchEditor();
  await pressDay("March 1");

  await pressLabel("Back");
  await pressLabel("Discard");

  expect(getDayState("March 1")).toBe("");
});
