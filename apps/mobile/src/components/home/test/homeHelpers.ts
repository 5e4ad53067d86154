import { waitFor } from "@testing-library/react-native";
import { compareByDate, isDayLogEmpty } from "@twotide/domain";

import { pressText } from "../../../../test/launchApp";

export function openTodayLog() {
  return pressText(/^(How do you feel today\?|Edit)$/);
}

/** Waits until the server's non-empty logs, sorted by date, match `expectedLogs`. */
export function waitForServerLogs(tracker, expectedLogs) {
  return waitFor(async () => {
    const { dayLogs } = await tracker.api.getDayLogs();
    const sortedLogs = dayLogs.filter((dayLog) => !isDayLogEmpty(dayLog)).sort(compareByDate);
    expect(sortedLogs).toMatchObject(expectedLogs);
  });
}
