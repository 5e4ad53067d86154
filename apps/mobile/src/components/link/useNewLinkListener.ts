import type { Link } from "@twotide/contracts";
import { useEffect, useEffectEvent } from "react";

import { useSyncStore } from "../../contexts/SyncContext";

/** Calls `listener` each time the account gains a link that it did not have. */
export function useNewLinkListener(listener: (link: Link) => void): void {
  const { state } = useSyncStore();
  const handleNewLink = useEffectEvent(listener);

  useEffect(
    () =>
      state.subscribe(({ link }, previousState) => {
        if (link && link.id !== previousState.link?.id) handleNewLink(link);
      }),
    [state],
  );
}
