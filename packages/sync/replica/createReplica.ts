import { createStore, type StoreApi } from "zustand/vanilla";

import type { StorageWriter } from "../storage/createStorageWriter";
import type { SyncState } from "../syncStore";
import { deriveState } from "./deriveState";
import type { LocalData } from "./localData";
import { mergeChanges } from "./mergeChanges";

/** Holds the local data in memory, and keeps the public state and the storage in step with it. */
export type Replica = {
  state: StoreApi<SyncState>;
  getData: () => LocalData;
  /** Updates the state synchronously, then persists. Has no effect after `closeReplica`. */
  updateData: (changes: Partial<LocalData>) => Promise<void>;
  updateState: (changes: Partial<SyncState>) => void;
  /** Writes whatever the storage lacks. Never rejects: a failure sets `hasStorageFailure`. */
  persistData: () => Promise<void>;
  closeReplica: () => Promise<void>;
};

export function createReplica(initialData: LocalData, writeData: StorageWriter): Replica {
  let data = initialData;
  let latestWrite = Promise.resolve();
  let isClosed = false;
  const state = createStore<SyncState>(() => ({
    ...deriveState(data),
    connectionStatus: "online",
    isSyncing: false,
    hasStorageFailure: false,
  }));

  function updateState(changes: Partial<SyncState>): void {
    if (!isClosed) state.setState((current) => mergeChanges(current, changes), true);
  }

  function persistData(): Promise<void> {
    if (isClosed) return latestWrite;
    latestWrite = latestWrite
      .then(() => writeData(data))
      .then(
        () => updateState({ hasStorageFailure: false }),
        () => updateState({ hasStorageFailure: true }),
      );
    return latestWrite;
  }

  function updateData(changes: Partial<LocalData>): Promise<void> {
    if (isClosed) return latestWrite;
    data = { ...data, ...changes };
    updateState(deriveState(data));
    return persistData();
  }

  function closeReplica(): Promise<void> {
    const finalWrite = persistData();
    isClosed = true;
    return finalWrite;
  }

  return { state, getData: () => data, updateData, updateState, persistData, closeReplica };
}
