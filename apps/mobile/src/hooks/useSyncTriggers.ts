import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "../contexts/ServicesContext";
import type { UserStores } from "../session/openUserStores";

/** Syncs on launch, on entering the foreground or background, and when the network returns. */
export function useSyncTriggers({ syncStore, queryClient }: UserStores): void {
  const { device } = useServices();

  useEffect(() => {
    void syncStore.syncChanges();
    const unsubscribeFromAppState = device.subscribeToAppState((status) => {
      focusManager.setFocused(status === "active");
      if (status !== "inactive") void syncStore.syncChanges();
    });
    const unsubscribeFromReconnect = device.subscribeToReconnect(() => {
      void syncStore.syncChanges();
      void queryClient.invalidateQueries({}, { cancelRefetch: false });
    });
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromReconnect();
      focusManager.setFocused(undefined);
    };
  }, [device, syncStore, queryClient]);
}
