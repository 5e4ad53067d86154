import { type CycleStatus, getCycleStatus } from "@twotide/domain";

import { useSyncState } from "../../contexts/SyncContext";
import { useCycleContext } from "../../hooks/useCycleContext";

export type HomeStatus = CycleStatus | { kind: "loading"; isWaitingForConnection: boolean };

/** Until the first pull completes, missing periods may only be missing from this device. */
export function useHomeStatus(): HomeStatus {
  const status = getCycleStatus(useCycleContext());
  const hasCompletedPull = useSyncState((state) => state.hasCompletedPull);
  const isWaitingForConnection = useSyncState((state) => state.connectionStatus !== "online");

  const isMissingPeriods = status.kind === "empty" || status.kind === "stale";
  return isMissingPeriods && !hasCompletedPull
    ? { kind: "loading", isWaitingForConnection }
    : status;
}
