import { useSyncState } from "../../contexts/SyncContext";

/** `couple` and `solo` are a tracker with and without a link. */
export function useAudience(): "couple" | "solo" | "partner" {
  return useSyncState(({ user, link }) => {
    if (user.role === "partner") return "partner";
    return link ? "couple" : "solo";
  });
}
