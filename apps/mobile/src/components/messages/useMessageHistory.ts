import { useState } from "react";

import { useApi } from "../../contexts/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { appendOlderPage, type MessageHistory, mergeLatestPage } from "./messageHistory";

type MessageHistoryState = {
  history: MessageHistory;
  hasOlderPageFailed: boolean;
  loadOlderPage: () => void;
};

/**
 * Extends `latestPage` with older pages, in component state. Messages never change, so a poll
 * refetches one page, where an infinite query would refetch them all.
 */
export function useMessageHistory(latestPage: MessageHistory): MessageHistoryState {
  const api = useApi();
  const [history, setHistory] = useState(latestPage);
  const [mergedMessages, setMergedMessages] = useState(latestPage.messages);

  if (latestPage.messages !== mergedMessages) {
    setMergedMessages(latestPage.messages);
    setHistory(mergeLatestPage(history, latestPage));
  }

  const olderPageRequest = useAsyncAction(async (beforeId: string) => {
    const olderPage = await api.getMessages(beforeId);
    setHistory((currentHistory) => appendOlderPage(currentHistory, olderPage, beforeId));
  });

  return {
    history,
    hasOlderPageFailed: olderPageRequest.error !== null,
    loadOlderPage: () => {
      const oldestMessage = history.messages.at(-1);
      if (history.hasMore && oldestMessage) void olderPageRequest.runAction(oldestMessage.id);
    },
  };
}
