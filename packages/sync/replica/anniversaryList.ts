import type { Anniversary } from "@twotide/domain";

export function removeAnniversary(anniversaries: Anniversary[], id: string): Anniversary[] {
  return anniversaries.filter((anniversary) => anniversary.id !== id);
}

export function upsertAnniversary(
  anniversaries: Anniversary[],
  anniversary: Anniversary,
): Anniversary[] {
  return [...removeAnniversary(anniversaries, anniversary.id), anniversary];
}

export function compareAnniversaries(left: Anniversary, right: Anniversary): number {
  return left.month - right.month || left.day - right.day || (left.id < right.id ? -1 : 1);
}
