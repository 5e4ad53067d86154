import { useEffect, useEffectEvent } from "react";
import type { AppStateStatus } from "react-native";

import { useServices } from "../contexts/ServicesContext";

/** Calls `listener` each time the app enters `status`. */
export function useAppStateListener(status: AppStateStatus, listener: () => void): void {
  const { device } = useServices();
  const handleChange = useEffectEvent((nextStatus: AppStateStatus) => {
    if (nextStatus === status) listener();
  });
  useEffect(() => device.subscribeToAppState((nextStatus) => handleChange(nextStatus)), [device]);
}
