import { randomInt, randomUUID } from "node:crypto";

import { LINK_CODE_LENGTH, type LinkCode } from "@twotide/contracts";
import { HOUR_MS } from "@twotide/domain";

import { AppError } from "../../appError";
import type { AppDependencies } from "../../dependencies";
import { requireTracker } from "../tracker/trackerRow";

/** Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY";
const CODE_LIFETIME_MS = HOUR_MS;

function generateCode(): string {
  return Array.from({ length: LINK_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join("");
}

export async function findLinkCode(
  { repositories, clock }: AppDependencies,
  trackerId: string,
): Promise<LinkCode | null> {
  const link = await repositories.link.findPendingLink(trackerId);
  if (!link?.code || link.codeExpiresAt <= clock.getNow()) return null;
  return { code: link.code, expiresAt: link.codeExpiresAt.toISOString() };
}

/** Replaces the tracker's previous code. */
export async function createLinkCode(
  { runTransaction, clock }: AppDependencies,
  trackerId: string,
): Promise<LinkCode> {
  return runTransaction(async (repositories) => {
    const tracker = requireTracker(await repositories.tracker.lockTracker(trackerId));
    if (tracker.linkedAt) throw new AppError("already_linked", "The tracker has an active link");
    await repositories.link.deletePendingLink(trackerId);

    const codeExpiresAt = new Date(clock.getNow().getTime() + CODE_LIFETIME_MS);
    const link = { id: randomUUID(), trackerId, partnerId: null, codeExpiresAt, linkedAt: null };
    while (true) {
      const code = generateCode();
      const isUnique = await repositories.link.insertLink({ ...link, status: "pending", code });
      if (isUnique) return { code, expiresAt: codeExpiresAt.toISOString() };
    }
  });
}
