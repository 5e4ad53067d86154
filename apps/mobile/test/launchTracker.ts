import { launchSignedIn } from "./launchApp";
import { createAccounts, devClient, NOW, putDayLogs } from "./testApi";

/** Launches on Home with these records already synced. `dayLogs` holds changed fields by date. */
export async function launchTracker({
  scenario = "emptyTracker",
  language = "en",
  now = NOW,
  dayLogs = {},
  cycleSettings = null,
  anniversaries = [],
  ...launchOptions
} = {}) {
  await devClient.setClock(now);
  const { tracker, partner } = await createAccounts(scenario, { language });
  if (Object.keys(dayLogs).length > 0) await putDayLogs(tracker, dayLogs);
  if (cycleSettings) await tracker.api.putCycleSettings(cycleSettings);
  for (const anniversary of anniversaries) await tracker.api.putAnniversary(anniversary);
  return { tracker, partner, phone: await launchSignedIn(tracker, { now, ...launchOptions }) };
}
