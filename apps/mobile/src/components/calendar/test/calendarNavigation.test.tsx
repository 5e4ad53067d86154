import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import { pressLabel } from "../../../../test/launchApp";
import {
  fireGesture,
  getDayState,
  getVisibleMonth,
  launchOnTab,
  pressDay,
} from "./calendarHelpers";

it.each([
  { translationX: -120, expectedMonth: "April 2027" },
  { translationX: 120, expectedMonth: "February 2027" },
  { translationX: -30, expectedMonth: "March 2027" },
])(
  "shows $expectedMonth after a drag of $translationX points",
  async ({ translationX, expectedMonth }) => {
    await launchOnTab("Calendar");

    await fireGesture("monthSwipe", [{ state: State.END, translationX, velocityX: 0 }]);

    expect(getVisibleMonth()).toBe(expectedMonth);
  },
);

it("shows the next month after a short, fast flick", async () => {
  await launchOnTab("Calendar");

  await fireGesture("monthSwipe", [{ state: State.END, translationX: -30, velocityX: -800 }]);

  expect(getVisibleMonth()).toBe("April 2027");
});

it("keeps the month when the system cancels a drag", async () => {
  await launchOnTab("Calendar");

  await fireGesture("monthSwipe", [{ state: State.CANCELLED, translationX: -120 }]);

  expect(getVisibleMonth()).toBe("March 2027");
});

it("jumps to a month of another year", async () => {
  await launchOnTab("Calendar");

  await pressLabel("March 2027, choose a month");
  await pressLabel("Previous year");
  await pressLabel("October 2026");

  expect(getVisibleMonth()).toBe("October 2026");
});

it("returns to today's month", async () => {
  await launchOnTab("Calendar");
  await pressLabel("Next month");

  await pressLabel("Back to today");

  expect(getVisibleMonth()).toBe("March 2027");
});

it("rolls over to the new month on resume", async () => {
  const { phone } = await launchOnTab("Calendar", { now: "2027-03-31T23:59:00.000Z" });

  phone.now = "2027-04-01T00:01:00.000Z";
  await phone.setAppState("active");

  expect(getVisibleMonth()).toBe("April 2027");
  expect(getDayState("April 1")).toBe("Today");
});

it("opens the Day Log of a tapped day", async () => {
  await launchOnTab("Calendar");

  await pressDay("March 9");
  await pressLabel("Anxious");
  await pressLabel("Back");

  expect(getDayState("March 9")).toBe("Logged");
});

it("says that a future day cannot be logged yet", async () => {
  await launchOnTab("Calendar");

  await pressDay("March 25");

  expect(screen.getByText("You can log this day once it’s here.")).toBeOnTheScreen();
});

it.each([
  {
    languageTag: "en-US",
    firstWeekday: 0,
    label: "Sunday, February 1",
    column: 1,
    headers: "SMTWTFS",
  },
  {
    languageTag: "es-ES",
    firstWeekday: 1,
    label: "domingo, 1 de febrero",
    column: 7,
    headers: "LMXJVSD",
  },
])(
  "puts 2026-02-01 in column $column in $languageTag",
  async ({ languageTag, firstWeekday, label, column, headers }) => {
    await launchOnTab(/^Calendar/, {
      now: "2026-02-10T12:00:00.000Z",
      language: languageTag.slice(0, 2),
      languageTags: [languageTag],
      firstWeekday,
    });

    const days = screen.getAllByLabelText(/^\p{L}+, (\w+ \d+|\d+ de \w+)/u);
    const weekdayHeaders = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
    expect(days.indexOf(screen.getByLabelText(label)) + 1).toBe(column);
    expect(weekdayHeaders.map((header) => header.props.children).join("")).toBe(headers);
  },
);
