import { ApiError, createApiClient, STATUS_BY_ERROR_CODE } from "@twotide/contracts";

import { openSyncStore } from "../..";
import { createTestStorage } from "./testStorage";

export function createErrorResponse(code, details = {}) {
  return {
    status: STATUS_BY_ERROR_CODE[code],
    body: { error: { code, message: code }, ...details },
  };
}

export async function dropResponse(forwardRequest) {
  await forwardRequest();
  throw new ApiError(null);
}

export function getRoute({ method, path }) {
  return `${method} ${path.split("?")[0]}`;
}

export function createDeviceClock(server, settings) {
  return {
    getNow: () => new Date(server.clock.getNow().getTime() + settings.clockSkewMs),
    getTimeZone: () => settings.timeZone,
  };
}

/** A phone on which `user` is signed in, with a network and a clock that the test controls. */
export async function createDevice(server, user, options = {}) {
  const { storage = createTestStorage(), clockSkewMs = 0 } = options;
  const interceptorByRoute = new Map();

  async function sendRequest(request) {
    device.requests.push(request);
    if (device.isOffline) throw new ApiError(null);
    const interceptor = interceptorByRoute.get(getRoute(request));
    interceptorByRoute.delete(getRoute(request));
    const forwardRequest = () => user.transport(request);
    return interceptor ? interceptor(forwardRequest) : forwardRequest();
  }

  const device = {
    userId: user.user.id,
    storage,
    store: null,
    requests: [],
    isOffline: false,
    timeZone: "UTC",
    clockSkewMs,
    getState: () => device.store.state.getState(),
    getKey: (name) => `sync/${device.userId}/${name}`,
    listRequests: (route) => device.requests.filter((request) => getRoute(request) === route),
    listWriteRoutes: () => device.requests.filter(({ method }) => method !== "GET").map(getRoute),
    editDayLog: (date, changedFields) => device.store.editDayLogs([{ date, changedFields }]),
    /** `interceptor` answers the next request to `route`, and is given a function to forward it. */
    interceptOnce: (route, interceptor) => interceptorByRoute.set(route, interceptor),
    syncOnline: () => {
      device.isOffline = false;
      return device.store.syncChanges();
    },
    openStore: async () => {
      const api = createApiClient(sendRequest);
      const clock = createDeviceClock(server, device);
      device.store = await openSyncStore({ userId: device.userId, api, storage, clock });
    },
    /** Kills the app, so that nothing more is written, and opens it again. */
    restartApp: async () => {
      storage.failWritesAfter(0);
      await device.store.closeStore();
      storage.allowWrites();
      await device.openStore();
    },
    clearHistory: () => {
      device.requests.length = 0;
      storage.writtenKeys.length = 0;
    },
  };

  await device.openStore();
  return device;
}

export async function createSyncedDevice(server, user, options) {
  const device = await createDevice(server, user, options);
  await device.syncOnline();
  device.clearHistory();
  return device;
}
