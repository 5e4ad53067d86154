import { randomUUID } from "node:crypto";

import { act } from "@testing-library/react-native";
import { ApiError } from "@twotide/contracts";
import { createFakes } from "@twotide/dev-mobile/fakes/createFakes";

import { createFakeFileService } from "./fakeFileService";
import { http, NOW } from "./testApi";

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function createMemoryStorage(phone) {
  const values = phone.storedValues;
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => {
      if (phone.isStorageFull) throw new Error("Storage is full");
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
    multiRemove: async (keys) => {
      for (const key of keys) values.delete(key);
    },
  };
}

function createHttpProxy(phone, interceptorByRoute) {
  function forwardRequest(request, token) {
    phone.requests.push(request);
    return http.sendRequest(request, token);
  }

  return {
    sendRequest: async (request, token) => {
      if (!phone.isOnline) throw new ApiError(null);
      for (const [route, interceptor] of interceptorByRoute) {
        if (`${request.method} ${request.path}`.startsWith(route)) {
          return interceptor(() => forwardRequest(request, token));
        }
      }
      return forwardRequest(request, token);
    },
  };
}

/** A phone whose storage outlives the app. Tests read and assign its fields. */
export function createTestPhone({
  now = NOW,
  timeZone = "UTC",
  languageTags = ["en-US"],
  firstWeekday = 0,
  fakeStates = {},
} = {}) {
  const appStateListeners = new Set();
  const reconnectListeners = new Set();
  const backButtonListeners = new Set();
  const interceptorByRoute = new Map();

  const phone = {
    now,
    timeZone,
    token: null,
    isOnline: true,
    isStorageFull: false,
    storedValues: new Map(),
    /** The requests that reached the server. */
    requests: [],
    setAppState: (status) =>
      act(async () => {
        for (const listener of [...appStateListeners]) listener(status);
      }),
    resumeApp: async () => {
      await phone.setAppState("background");
      await phone.setAppState("active");
    },
    restoreConnection: () =>
      act(async () => {
        phone.isOnline = true;
        for (const listener of [...reconnectListeners]) listener();
      }),
    pressBackButton: () => act(async () => [...backButtonListeners].at(-1)?.()),
    getStoredText: () => [...phone.storedValues.values()].join(),
    /**
     * `interceptor` answers each request that starts with `route`, such as "GET /notes", and is
     * given a function that forwards it. Returns a function that ends the interception.
     */
    interceptRequests: (route, interceptor) => {
      interceptorByRoute.set(route, interceptor);
      return () => interceptorByRoute.delete(route);
    },
    /** Requests that start with `route` wait until the returned function is called. */
    pauseRequests: (route) => {
      let resumeRequests = null;
      const resumption = new Promise((resolve) => {
        resumeRequests = resolve;
      });
      phone.interceptRequests(route, (forwardRequest) => resumption.then(forwardRequest));
      return resumeRequests;
    },
  };

  phone.services = {
    ...createFakes(fakeStates),
    files: createFakeFileService(),
    storage: createMemoryStorage(phone),
    clock: { getNow: () => new Date(phone.now), getTimeZone: () => phone.timeZone },
    http: createHttpProxy(phone, interceptorByRoute),
    tokenStore: {
      getToken: async () => phone.token,
      setToken: async (token) => {
        phone.token = token;
      },
      deleteToken: async () => {
        phone.token = null;
      },
    },
    device: {
      createId: () => randomUUID(),
      getLanguageTags: () => languageTags,
      getFirstWeekday: () => firstWeekday,
      playHaptic: jest.fn(),
      copyText: jest.fn(async () => true),
      shareText: jest.fn(async () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
      subscribeToAppState: (listener) => addListener(appStateListeners, listener),
      subscribeToReconnect: (listener) => addListener(reconnectListeners, listener),
      subscribeToBackButton: (listener) => addListener(backButtonListeners, listener),
    },
  };
  return phone;
}
