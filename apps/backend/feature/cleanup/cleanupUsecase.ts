import { DAY_MS } from "@twotide/domain";

import type { AppDependencies } from "../../dependencies";

/** Every read checks expiry itself, so this only frees space. It is safe to run concurrently. */
export async function deleteExpiredRows({ repositories, clock }: AppDependencies): Promise<void> {
  const now = clock.getNow();
  await repositories.emailCode.deleteExpiredCodes(now);
  await repositories.oauth.deleteExpiredNonces(now);
  await repositories.link.deleteExpiredPendingLinks(now);
  await repositories.rateLimit.deleteExpiredCounters(now);
  await repositories.session.deleteExpiredSessions(now);
  await repositories.account.deleteAbandonedAccounts(new Date(now.getTime() - DAY_MS));
}
