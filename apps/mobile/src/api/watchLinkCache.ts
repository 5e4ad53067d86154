import {
  focusManager,
  type MutationCacheNotifyEvent,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from "@tanstack/react-query";
import { type Clock, MINUTE_MS } from "@twotide/domain";
import type { SyncStore } from "@twotide/sync";

import { ignoreError } from "../utils/ignoreError";
import { isForbiddenError, pruneLinkCache, purgeLinkData } from "./linkCache";

type WatchOptions = { queryClient: QueryClient; syncStore: SyncStore; clock: Clock };

/**
 * Keeps cached link data within what the server would still serve, until the returned function is
 * called. The persister mirrors each removal to storage. A 401 deletes the whole cache instead.
 */
export function watchLinkCache({ queryClient, syncStore, clock }: WatchOptions): () => void {
  function pruneCache(): void {
    pruneLinkCache(queryClient, syncStore.state.getState(), clock);
  }

  function purgeWhenForbidden(event: QueryCacheNotifyEvent | MutationCacheNotifyEvent): void {
    if (event.type !== "updated" || event.action.type !== "error") return;
    const { error } = event.action;
    if (!isForbiddenError(error)) return;
    purgeLinkData(queryClient, error);
    // The next refused request repeats a failed refresh.
    syncStore.refreshAccount().catch(ignoreError);
  }

  pruneCache();
  const timer = setInterval(pruneCache, MINUTE_MS);
  const unsubscribeFunctions = [
    syncStore.state.subscribe(pruneCache),
    focusManager.subscribe(pruneCache),
    queryClient.getQueryCache().subscribe(purgeWhenForbidden),
    queryClient.getMutationCache().subscribe(purgeWhenForbidden),
  ];

  return () => {
    clearInterval(timer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
