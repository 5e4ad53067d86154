import type { ComponentProps, ReactNode } from "react";

import { useSyncStore } from "../../contexts/SyncContext";
import { usePolling } from "../../hooks/usePolling";
import { LockedState } from "../common/LockedState";

/** A LockedState that notices when the linked person subscribes or unlinks. */
export function LinkLockedState(props: ComponentProps<typeof LockedState>): ReactNode {
  usePolling(useSyncStore().refreshAccount);
  return <LockedState {...props} />;
}
