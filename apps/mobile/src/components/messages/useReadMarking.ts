import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import type { MessagesResponse } from "@twotide/contracts";
import { useEffect, useSyncExternalStore } from "react";

import { useUpdateLinkData } from "../../api/useLinkQuery";
import { useApi } from "../../contexts/SessionContext";
import { useIsAppLocked } from "../../hooks/useIsAppLocked";

/** Marks `latestPage` as read while the thread is visible. Each poll retries a failed request. */
export function useReadMarking(latestPage: MessagesResponse): void {
  const api = useApi();
  const updateLatestPage = useUpdateLinkData<MessagesResponse>("messages");
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isAppLocked = useIsAppLocked();
  const isVisible = isScreenFocused && isAppActive && !isAppLocked;

  const { mutate: markRead } = useMutation({
    mutationFn: api.markMessagesRead,
    onSuccess: () => updateLatestPage(() => ({ unreadCount: 0 })),
  });

  useEffect(() => {
    const [newestMessage] = latestPage.messages;
    if (isVisible && latestPage.unreadCount > 0 && newestMessage) markRead(newestMessage.id);
  }, [isVisible, latestPage, markRead]);
}
