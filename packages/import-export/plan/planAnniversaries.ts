import { type Anniversary, MAX_ANNIVERSARY_COUNT } from "@twotide/domain";

import type { SkippedEntry } from "../parse/skippedEntry";

function isSameAnniversary(left: Anniversary, right: Anniversary): boolean {
  if (left.id === right.id) return true;
  return left.month === right.month && left.day === right.day && left.title === right.title;
}

export function planAnniversaries(
  importedAnniversaries: Anniversary[],
  storedAnniversaries: Anniversary[],
): { anniversaries: Anniversary[]; skippedEntries: SkippedEntry[] } {
  const newAnniversaries = importedAnniversaries.filter(
    (imported) => !storedAnniversaries.some((stored) => isSameAnniversary(imported, stored)),
  );
  const remainingCount = Math.max(0, MAX_ANNIVERSARY_COUNT - storedAnniversaries.length);
  return {
    anniversaries: newAnniversaries.slice(0, remainingCount),
    skippedEntries: newAnniversaries
      .slice(remainingCount)
      .map(({ title }) => ({ reason: "anniversaryLimit", value: title })),
  };
}
