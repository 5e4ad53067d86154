import type { QueryClient } from "@tanstack/react-query";
import {
  openSyncStore,
  type SyncState,
  type SyncStore,
  type SyncStoreOptions,
} from "@twotide/sync";

import { openQueryCache } from "../api/queryCache";
import { watchLinkCache } from "../api/watchLinkCache";
import { watchNoteEdits } from "../components/notes/notesCache";
import { ignoreError } from "../utils/ignoreError";
import type { DeviceStore } from "./deviceStore";

export type UserStores = {
  syncStore: SyncStore;
  queryClient: QueryClient;
  closeStores: () => Promise<void>;
};

export async function openUserStores(
  options: SyncStoreOptions,
  deviceStore: DeviceStore,
): Promise<UserStores> {
  const syncStore = await openSyncStore(options);
  const { queryClient, closeCache } = await openQueryCache(options);

  function mirrorAppearance({ user: { language, theme } }: SyncState): void {
    const settings = deviceStore.state.getState();
    if (settings.language === language && settings.theme === theme) return;
    // The account holds both values, so the next launch repeats a failed write.
    deviceStore.updateSettings({ language, theme }).catch(ignoreError);
  }
  mirrorAppearance(syncStore.state.getState());
  const stopMirroring = syncStore.state.subscribe(mirrorAppearance);
  const stopWatchingLinkCache = watchLinkCache({ queryClient, syncStore, clock: options.clock });
  const stopWatchingNotes = watchNoteEdits({ queryClient, syncStore });

  return {
    syncStore,
    queryClient,
    async closeStores() {
      stopWatchingLinkCache();
      stopMirroring();
      stopWatchingNotes();
      closeCache();
      await syncStore.closeStore();
    },
  };
}
