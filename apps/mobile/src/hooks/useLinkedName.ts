import { useSyncState } from "../contexts/SyncContext";

/** Returns the name of the other person in the link, or `null` without a link. */
export function useLinkedName(): string | null {
  return useSyncState(({ user, link }) => {
    if (!link) return null;
    return user.role === "tracker" ? link.partnerName : link.trackerName;
  });
}
