import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { addDays } from "@twotide/domain";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { launchSignedIn, openTab } from "../../../../test/launchApp";
import { createAccounts, devClient, NOW, putDayLogs } from "../../../../test/testApi";

export const START = { periodFlag: "start" };
export const ONGOING = { periodFlag: "ongoing" };
export const MARCH_PERIOD = { "2027-03-01": START, "2027-03-05": { periodFlag: "end" } };

/** Returns the starts of cycles with these lengths, oldest first. The current one starts on March 1. */
export function createStarts(cycleLengths) {
  const startDates = ["2027-03-01"];
  for (const cycleLength of [...cycleLengths].reverse()) {
    startDates.unshift(addDays(startDates[0], -cycleLength));
  }
  return Object.fromEntries(startDates.map((date) => [date, START]));
}

/** Launches a tracker with these records on the server, and opens `tabName`. */
export async function launchTracker(
  tabName,
  { logs, cycleSettings, anniversaries = [], language = "en", now = NOW, ...phoneOptions } = {},
) {
  await devClient.setClock(now);
  const { tracker } = await createAccounts("emptyTracker", { language });
  if (logs) await putDayLogs(tracker, logs);
  if (cycleSettings) await tracker.api.putCycleSettings(cycleSettings);
  for (const anniversary of anniversaries) await tracker.api.putAnniversary(anniversary);
  const phone = await launchSignedIn(tracker, { now, ...phoneOptions });
  await openTab(tabName);
  return { tracker, phone };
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
