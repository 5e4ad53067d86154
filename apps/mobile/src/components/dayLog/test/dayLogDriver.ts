import { launchTracker, openTodayLog } from "../../home/test/trackerDriver";

/** Takes the arguments of `launchTracker`, and opens today's Day Log. */
export async function launchDayLog(dayLogs, options) {
  const result = await launchTracker(dayLogs, options);
  await openTodayLog();
  return result;
}
