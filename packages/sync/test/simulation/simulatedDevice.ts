import { ApiError, createApiClient } from "@twotide/contracts";

import { deleteSnapshot, openSyncStore } from "../..";
import { createDeviceClock } from "../support/testDevice";
import { createTestStorage } from "../support/testStorage";

/** A phone that can be killed at any storage write, and that handles a 401 as the app does. */
export async function createSimulatedDevice({ server, tracker, network, clockSkewMs }) {
  const userStorage = { storage: createTestStorage(), userId: tracker.user.id };
  const clock = createDeviceClock(server, { clockSkewMs, timeZone: "UTC" });
  let hasSessionEnded = false;

  async function sendRequest(request) {
    // Sign-in has no faults, because the schedule waits for the store to open.
    if (!device.store) return tracker.transport(request);
    if (device.isKilled) throw new ApiError(null);
    const response = await network.sendRequest(request);
    if (response.status === 401) hasSessionEnded = true;
    return response;
  }

  async function openStore() {
    userStorage.storage.allowWrites();
    Object.assign(device, { store: null, deferral: null, isKilled: false });
    hasSessionEnded = false;
    device.store = await openSyncStore({
      ...userStorage,
      clock,
      api: createApiClient(sendRequest),
    });
  }

  const device = {
    clockSkewMs,
    store: null,
    deferral: null,
    isKilled: false,
    getState: () => device.store.state.getState(),
    scheduleKill: (writeCount) => {
      const { storage } = userStorage;
      const maxWriteCount = storage.writtenKeys.length + writeCount;
      storage.onWrite = () => {
        device.isKilled = storage.writtenKeys.length >= maxWriteCount;
        if (device.isKilled) throw new Error("The app was killed");
      };
    },
    cancelKill: () => userStorage.storage.allowWrites(),
    startDeferral: () => {
      device.deferral ??= { endDeferral: device.store.deferLogUploads() };
    },
    endDeferral: () => {
      device.deferral?.endDeferral();
      device.deferral = null;
    },
    restartIfStopped: async () => {
      if (!device.isKilled && !hasSessionEnded) return;
      await device.store.closeStore();
      // A scheduled kill can interrupt the deletion too.
      if (hasSessionEnded) await deleteSnapshot(userStorage).catch(() => {});
      await openStore();
      void device.store.syncChanges();
    },
  };

  await openStore();
  return device;
}
