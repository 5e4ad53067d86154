import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { addDays } from "@twotide/domain";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { openTab } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { END, START } from "../../../../test/testApi";

export const MARCH_PERIOD = { "2027-03-01": START, "2027-03-05": END };

/** Returns the starts of cycles with these lengths, oldest first. The current one starts on March 1. */
export function createStarts(cycleLengths) {
  const startDates = ["2027-03-01"];
  for (const cycleLength of [...cycleLengths].reverse()) {
    startDates.unshift(addDays(startDates[0], -cycleLength));
  }
  return Object.fromEntries(startDates.map((date) => [date, START]));
}

export async function launchOnTab(tabName, options) {
  const launch = await launchTracker(options);
  await openTab(tabName);
  return launch;
}

export function getVisibleMonth() {
  return screen.getByLabelText(/choose a month$/).props.accessibilityLabel.split(",")[0];
}

/** `monthAndDay` is like "March 24". */
export function getDay(monthAndDay) {
  return screen.getByLabelText(new RegExp(`^\\w+day, ${monthAndDay}(,|$)`));
}

/** Returns what a screen reader says after the date. */
export function getDayState(monthAndDay) {
  return getDay(monthAndDay).props.accessibilityLabel.split(", ").slice(2).join(", ");
}

export function pressDay(monthAndDay) {
  return fireEventAsync.press(getDay(monthAndDay));
}

export function fireGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}
