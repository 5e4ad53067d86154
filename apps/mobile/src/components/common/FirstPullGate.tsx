import { ApiError } from "@twotide/contracts";
import type { PropsWithChildren, ReactNode } from "react";

import { useSyncState, useSyncStore } from "../../contexts/SyncContext";
import { ErrorState } from "./ErrorState";
import { Skeleton, SkeletonBlock } from "./Skeleton";

/** Wraps an empty state, which would be false on a phone that has not yet pulled the history. */
export function FirstPullGate({ children }: PropsWithChildren): ReactNode {
  const syncStore = useSyncStore();
  const hasCompletedPull = useSyncState((state) => state.hasCompletedPull);
  const connectionStatus = useSyncState((state) => state.connectionStatus);
  const isSyncing = useSyncState((state) => state.isSyncing);

  if (hasCompletedPull) return children;
  if (connectionStatus !== "online") {
    return (
      <ErrorState
        error={connectionStatus === "offline" ? new ApiError(null) : null}
        isRetrying={isSyncing}
        onRetry={() => void syncStore.syncChanges()}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock className="h-20 rounded-card" />
      <SkeletonBlock className="h-48 rounded-card" />
      <SkeletonBlock className="h-48 rounded-card" />
    </Skeleton>
  );
}
