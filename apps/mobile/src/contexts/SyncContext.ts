import type { SyncState, SyncStore } from "@twotide/sync";
import { createContext } from "react";
import { useStore } from "zustand";

import { useRequiredContext } from "./useRequiredContext";

export const SyncContext = createContext<SyncStore | null>(null);

export function useSyncStore(): SyncStore {
  return useRequiredContext(SyncContext, "SyncContext");
}

/** `selector` must return a primitive or a part of the state, never a new object. */
export function useSyncState<Selected>(selector: (state: SyncState) => Selected): Selected {
  return useStore(useSyncStore().state, selector);
}
