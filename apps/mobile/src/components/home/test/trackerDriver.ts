import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { isDayLogEmpty } from "@twotide/domain";

import { launchSignedIn } from "../../../../test/launchApp";
import { createAccounts, putDayLogs } from "../../../../test/testApi";

export const START = { periodFlag: "start" };

/** Launches on Home with `dayLogs`, the changed fields by date, already synced. */
export async function launchTracker(
  dayLogs = {},
  { scenario = "emptyTracker", cycleSettings, ...phoneOptions } = {},
) {
  const { tracker, partner } = await createAccounts(scenario);
  if (Object.keys(dayLogs).length > 0) await putDayLogs(tracker, dayLogs);
  if (cycleSettings) await tracker.api.putCycleSettings(cycleSettings);
  return { tracker, partner, phone: await launchSignedIn(tracker, phoneOptions) };
}

export async function openTodayLog() {
  await fireEventAsync.press(await screen.findByText(/^(How do you feel today\?|Edit)$/));
}

/** Waits until the server's non-empty logs, sorted by date, match `expectedLogs`. */
export function waitForServerLogs(tracker, expectedLogs) {
  return waitFor(async () => {
    const { dayLogs } = await tracker.api.getDayLogs();
    const sortedLogs = dayLogs
      .filter((dayLog) => !isDayLogEmpty(dayLog))
      .sort((left, right) => left.date.localeCompare(right.date));
    expect(sortedLogs).toMatchObject(expectedLogs);
  });
}
