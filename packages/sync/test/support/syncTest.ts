import { it as serverTest, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { addDays, listDates } from "@twotide/domain";
import { vi } from "vitest";

import { createSyncedDevice } from "./testDevice";

export { TODAY };
export const YESTERDAY = addDays(TODAY, -1);
/** The server rejects a log with this date. */
export const FUTURE_DATE = addDays(TODAY, 30);

export const ANNIVERSARY = {
  id: "0b9c1c52-7a3e-4f0d-9d55-3f6f4f0c2a11",
  month: 6,
  day: 14,
  title: "First date",
};

/** Returns the same change for each of the last `dayCount` days. */
export function createChanges(dayCount, changedFields = { mood: "good" }) {
  return listDates(addDays(TODAY, 1 - dayCount), TODAY).map((date) => ({ date, changedFields }));
}

/** Adds a linked couple and the tracker's synced `device`. Retry timers fire only on demand. */
export const it = serverTest
  .extend("couple", { auto: true }, ({ server }, { onCleanup }) => {
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    onCleanup(() => vi.useRealTimers());
    return server.createLinkedCouple();
  })
  .extend("tracker", ({ couple }) => couple.tracker)
  .extend("partner", ({ couple }) => couple.partner)
  .extend("device", ({ server, tracker }) => createSyncedDevice(server, tracker));
