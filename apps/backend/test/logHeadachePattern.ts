import type { UserClient } from "@twotide/dev-backend/users/userClient";

/** Logs a severe headache on day 3 of two cycles. The next day 3 is 2026-03-31. */
export async function logHeadachePattern(tracker: UserClient) {
  for (const month of ["2026-02", "2026-03"]) {
    await tracker.putDayLog(`${month}-01`, { periodFlag: "start" });
    await tracker.putDayLog(`${month}-03`, { symptoms: { headache: "severe" } });
  }
}
