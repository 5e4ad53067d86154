import { ApiError } from "@twotide/contracts";

import { createDeviceStore } from "../src/session/deviceStore";
import { createTestPhone } from "./createTestPhone";
import { launchApp } from "./launchApp";

/** Launches signed in on a phone whose pulls of day logs fail until `phone.canPullLogs` is set. */
export async function launchBeforeFirstPull(account) {
  const phone = createTestPhone();
  const { http, storage } = phone.services;
  const { sendRequest } = http;
  http.sendRequest = async (request, token) => {
    if (!phone.canPullLogs && request.path.startsWith("/daylogs?")) throw new ApiError(null);
    return sendRequest(request, token);
  };

  phone.token = account.token;
  await createDeviceStore(storage).updateSettings({ userId: account.user.id });
  return launchApp(phone);
}
