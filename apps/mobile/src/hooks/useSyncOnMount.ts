import { useEffect } from "react";

import { useSyncStore } from "../contexts/SyncContext";

/** For a screen whose result depends on having the changes of the user's other devices. */
export function useSyncOnMount(): void {
  const syncStore = useSyncStore();
  useEffect(() => {
    void syncStore.syncChanges();
  }, [syncStore]);
}
