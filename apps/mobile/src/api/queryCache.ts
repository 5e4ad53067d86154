import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import type { KeyValueStorage } from "@twotide/sync";

import { ignoreError } from "../utils/ignoreError";

const PERSIST_INTERVAL_MS = 100;

type CacheLocation = { storage: KeyValueStorage; userId: string };

type OpenQueryCache = { queryClient: QueryClient; closeCache: () => void };

function getCacheKey(userId: string): string {
  return `twotide/query-cache/${userId}`;
}

export async function openQueryCache({ storage, userId }: CacheLocation): Promise<OpenQueryCache> {
  let isClosed = false;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Number.POSITIVE_INFINITY, networkMode: "always", retry: false },
      mutations: { gcTime: Number.POSITIVE_INFINITY, networkMode: "always" },
      dehydrate: {
        // The default drops a query from storage when its refetch fails, as it does offline.
        shouldDehydrateQuery: (query) => query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    },
  });
  const persister = createAsyncStoragePersister({
    key: getCacheKey(userId),
    throttleTime: PERSIST_INTERVAL_MS,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // A throttled write must not bring the cache back after sign-out has deleted it.
      setItem: (key, value) => (isClosed ? undefined : storage.setItem(key, value)),
    },
  });
  // `watchLinkCache` expires link data by its fetch time. `maxAge` would also drop unsent messages.
  const persistOptions = { queryClient, persister, maxAge: Number.POSITIVE_INFINITY, buster: "1" };

  // The persister discards an unreadable cache, and the server holds all of its data.
  await persistQueryClientRestore(persistOptions).catch(ignoreError);
  const stopPersisting = persistQueryClientSubscribe(persistOptions);

  return {
    queryClient,
    closeCache() {
      isClosed = true;
      stopPersisting();
      queryClient.clear();
    },
  };
}

export function deleteQueryCache({ storage, userId }: CacheLocation): Promise<void> {
  return storage.removeItem(getCacheKey(userId));
}
