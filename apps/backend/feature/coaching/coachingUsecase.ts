import type { CoachingDone, CoachingDoneRequest } from "@twotide/contracts";
import { getDateInTimeZone, HOUR_MS } from "@twotide/domain";

import type { AppDependencies } from "../../dependencies";
import type { UserRow } from "../account/accountRepository";
import { requireEntitledLink, runLinkTransaction } from "../link/linkAccess";
import { consumeRateLimit, type RateLimit } from "../rateLimit/rateLimitUsecase";
import type { CoachingRow } from "./coachingRepository";

const LISTED_RECORD_COUNT = 30;
const RECORD_LIMIT: RateLimit = { name: "coachingRecords", maxCount: 600, windowMs: HOUR_MS };

function toCoachingDone({ id, suggestionId, date, doneAt }: CoachingRow): CoachingDone {
  return { id, suggestionId, date, doneAt: doneAt.toISOString() };
}

export async function listCoachingRecords(
  dependencies: AppDependencies,
  user: UserRow,
): Promise<CoachingDone[]> {
  const link = await requireEntitledLink(dependencies, user);
  const rows = await dependencies.repositories.coaching.listRecords(link.id, LISTED_RECORD_COUNT);
  return rows.map(toCoachingDone);
}

/** A repeated `id` returns the stored record. */
export async function markCoachingDone(
  dependencies: AppDependencies,
  partner: UserRow,
  request: CoachingDoneRequest,
): Promise<CoachingDone> {
  await consumeRateLimit(dependencies, RECORD_LIMIT, partner.id);
  const now = dependencies.clock.getNow();
  const row = await runLinkTransaction(dependencies, partner, (repositories, { link }) =>
    repositories.coaching.findOrInsertRecord({
      ...request,
      linkId: link.id,
      partnerId: partner.id,
      date: getDateInTimeZone(now, link.tracker.timeZone),
      doneAt: now,
    }),
  );
  return toCoachingDone(row);
}
