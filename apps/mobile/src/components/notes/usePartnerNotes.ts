import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { PartnerNote } from "@twotide/contracts";
import { useMemo } from "react";

import { useApi } from "../../contexts/SessionContext";
import { useSyncState } from "../../contexts/SyncContext";
import { applyNoteEdits } from "./noteList";
import { type CachedNotes, PARTNER_NOTES_KEY } from "./notesCache";

type PartnerNotes = { query: UseQueryResult<CachedNotes>; notes: PartnerNote[] };

/** `notes` is the cached list with the queued edits applied on top. */
export function usePartnerNotes(): PartnerNotes {
  const api = useApi();
  const pendingEdits = useSyncState((state) => state.pendingNoteEdits);
  const query = useQuery<CachedNotes>({
    queryKey: PARTNER_NOTES_KEY,
    queryFn: async () => ({ ...(await api.getPartnerNotes()), isComplete: true }),
    // The list refetches on focus. Opening the editor needs no request.
    refetchOnMount: false,
  });
  const cachedNotes = query.data?.notes;
  const notes = useMemo(
    () => applyNoteEdits(cachedNotes ?? [], pendingEdits),
    [cachedNotes, pendingEdits],
  );

  return { query, notes };
}
