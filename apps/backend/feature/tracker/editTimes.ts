import { MAX_BATCH_EDIT_COUNT } from "@twotide/contracts";
import { MINUTE_MS } from "@twotide/domain";
import type { EditTimes } from "@twotide/drizzle";

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export const EMPTY_EDIT_TIMES: EditTimes = { fields: {}, adjustments: [] };

/**
 * Returns the instant by which an edit is ordered. A `claimedAt` from a clock that runs ahead would
 * outrank every later edit, so such an edit is ordered as the latest one at `now`. The replacement
 * is recorded in `adjustments`, so that a replay does not outrank edits made in between.
 */
export function resolveEditTime(
  { fields, adjustments }: EditTimes,
  claimedAt: string,
  now: Date,
): { editedAt: string; adjustments: EditTimes["adjustments"] } {
  const adjustment = adjustments.find((entry) => entry.claimedAt === claimedAt);
  if (adjustment) return { editedAt: adjustment.assignedAt, adjustments };

  const claimedTime = Date.parse(claimedAt);
  const isPlausible = claimedTime >= 0 && claimedTime <= now.getTime() + MAX_CLOCK_SKEW_MS;
  if (isPlausible) return { editedAt: claimedAt, adjustments };

  const assignedAt = getNextEditTime(fields, now);
  return {
    editedAt: assignedAt,
    adjustments: [...adjustments, { claimedAt, assignedAt }].slice(-MAX_BATCH_EDIT_COUNT),
  };
}

/** Returns the first instant from `now` on that is later than every edit in `fields`. */
export function getNextEditTime(fields: EditTimes["fields"], now: Date): string {
  const nextTime = Object.values(fields).reduce(
    (time, editedAt) => Math.max(time, Date.parse(editedAt) + 1),
    now.getTime(),
  );
  return new Date(nextTime).toISOString();
}
