import { createLocalActions } from "./actions/createLocalActions";
import { createOnlineActions } from "./actions/createOnlineActions";
import { createConnection } from "./network/createConnection";
import { createSyncScheduler } from "./network/createSyncScheduler";
import type { SyncContext } from "./network/syncContext";
import { createEditQueue } from "./queue/createEditQueue";
import { createReplica } from "./replica/createReplica";
import { createStorageWriter } from "./storage/createStorageWriter";
import { loadLocalData } from "./storage/loadLocalData";
import type { SyncStore, SyncStoreOptions } from "./syncStore";

/**
 * Opens the stored data of `userId` without starting a sync. Requests the account only when none
 * is stored. Rejects with that request's ApiError, or with an UnreadableDataError.
 */
export async function openSyncStore(options: SyncStoreOptions): Promise<SyncStore> {
  const { api, clock } = options;
  const { data, storedAccount, valueByKey } = await loadLocalData(options);
  const account = storedAccount ?? (await api.getAccount());
  const replica = createReplica({ ...data, account }, createStorageWriter(options, valueByKey));
  if (!storedAccount) await replica.persistData();

  const queue = createEditQueue(replica, clock);
  const connection = createConnection(replica);
  const context: SyncContext = { api, clock, replica, queue, connection };
  const { syncChanges, cancelRetry } = createSyncScheduler(context);

  return {
    ...createLocalActions(context, syncChanges),
    ...createOnlineActions(context, syncChanges),
    state: replica.state,
    syncChanges,
    deferLogUploads: () => {
      const endDeferral = queue.startDeferral();
      return () => {
        endDeferral();
        void syncChanges();
      };
    },
    closeStore: () => {
      connection.closeConnection();
      cancelRetry();
      return replica.closeReplica();
    },
  };
}
