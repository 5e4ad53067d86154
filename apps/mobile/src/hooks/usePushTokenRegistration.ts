import { useEffect } from "react";

import { useServices } from "../contexts/ServicesContext";
import { useApi } from "../contexts/SessionContext";
import { ignoreError } from "../utils/ignoreError";

export function usePushTokenRegistration(): void {
  const { getPushToken } = useServices();
  const api = useApi();

  useEffect(() => {
    // The next launch repeats a failed registration.
    getPushToken?.().then(api.putPushToken).catch(ignoreError);
  }, [getPushToken, api]);
}
