import type { QueryClient } from "@tanstack/react-query";
import type { PartnerNote } from "@twotide/contracts";
import type { SyncStore } from "@twotide/sync";

import { applyNoteEdits } from "./noteList";

/** Not under `LINK_DATA_KEY`, because notes outlive the link and the subscription. */
export const PARTNER_NOTES_KEY = ["partnerNotes"] as const;

export type CachedNotes = {
  notes: PartnerNote[];
  /** False while `notes` holds only this device's saves, because the list was never fetched. */
  isComplete: boolean;
};

type WatchOptions = { queryClient: QueryClient; syncStore: SyncStore };

/**
 * Writes each note edit to the cached list in the same tick in which it leaves the queue, so no
 * render lacks it. Runs until the returned function is called.
 */
export function watchNoteEdits({ queryClient, syncStore }: WatchOptions): () => void {
  return syncStore.state.subscribe((state, previousState) => {
    const pendingIds = new Set(state.pendingNoteEdits.map(({ id }) => id));
    const settledEdits = previousState.pendingNoteEdits.filter(({ id }) => !pendingIds.has(id));
    if (settledEdits.length === 0) return;

    queryClient.setQueryData<CachedNotes>(PARTNER_NOTES_KEY, (cachedNotes) => ({
      notes: applyNoteEdits(cachedNotes?.notes ?? [], settledEdits),
      isComplete: cachedNotes?.isComplete ?? false,
    }));
    // This also discards a response in flight, which may predate `settledEdits`.
    void queryClient.invalidateQueries({ queryKey: PARTNER_NOTES_KEY });
  });
}
