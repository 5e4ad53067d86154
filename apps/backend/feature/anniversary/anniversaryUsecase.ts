import { type Anniversary, MAX_ANNIVERSARY_COUNT } from "@twotide/domain";

import { AppError } from "../../appError";
import type { AppDependencies } from "../../dependencies";
import { requireTracker } from "../tracker/trackerRow";

export async function saveAnniversary(
  { runTransaction }: AppDependencies,
  trackerId: string,
  anniversary: Anniversary,
): Promise<void> {
  await runTransaction(async (repositories) => {
    requireTracker(await repositories.tracker.lockTracker(trackerId));
    const anniversaries = await repositories.anniversary.listAnniversaries(trackerId);
    const otherCount = anniversaries.filter(({ id }) => id !== anniversary.id).length;
    if (otherCount >= MAX_ANNIVERSARY_COUNT) {
      throw new AppError(
        "limit_reached",
        `Expected at most ${MAX_ANNIVERSARY_COUNT} anniversaries`,
      );
    }
    await repositories.anniversary.saveAnniversary(trackerId, anniversary);
  });
}
