import { pressLabel } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { openTodayLog } from "../../home/test/homeHelpers";

/** Takes the options of `launchTracker`, and opens today's Day Log. */
export async function launchDayLog(options) {
  const result = await launchTracker(options);
  await openTodayLog();
  return result;
}

export async function pressLabels(labels) {
  for (const label of labels) await pressLabel(label);
}
