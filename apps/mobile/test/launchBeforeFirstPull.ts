import { ApiError } from "@twotide/contracts";

import { createDeviceStore } from "../src/session/deviceStore";
import { createTestPhone } from "./createTestPhone";
import { launchApp } from "./launchApp";

/** Launches signed in on a phone whose pulls of day logs fail until `phone.canPullLogs` is set. */
export async function launchBeforeFirstPull(account) {
  const phone = createTestPhone();
  phone.interceptRequests("GET /daylogs?", (forwardRequest) =>
    phone.canPullLogs ? forwardRequest() : Promise.reject(new ApiError(null)),
  );

  phone.token = account.token;
  await createDeviceStore(phone.services.storage).updateSettings({ userId: account.user.id });
  return launchApp(phone);
}
