import type { Role } from "@twotide/domain";

import { useSyncState } from "../contexts/SyncContext";

export type LinkedPerson = { linkId: string; name: string; role: Role };

/** Returns the other person of the user's link, or `null` without a link. */
export function useLinkedPerson(): LinkedPerson | null {
  const link = useSyncState((state) => state.link);
  const isTracker = useSyncState((state) => state.user.role === "tracker");

  if (!link) return null;
  return isTracker
    ? { linkId: link.id, name: link.partnerName, role: "partner" }
    : { linkId: link.id, name: link.trackerName, role: "tracker" };
}
