import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useApi } from "../../contexts/SessionContext";
import { type MessageHistory, mergeLatestPage } from "./threadItems";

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

  const olderPageRequest = useMutation({
    mutationFn: (beforeId: string) => api.getMessages(beforeId),
    gcTime: 0,
    onSuccess: ({ messages, hasMore }, beforeId) =>
      setHistory((currentHistory) =>
        currentHistory.messages.at(-1)?.id === beforeId
          ? { messages: [...currentHistory.messages, ...messages], hasMore }
          : currentHistory,
      ),
  });

  return {
    history,
    hasOlderPageFailed: olderPageRequest.isError,
    loadOlderPage: () => {
      const oldestMessage = history.messages.at(-1);
      if (history.hasMore && oldestMessage && !olderPageRequest.isPending) {
        olderPageRequest.mutate(oldestMessage.id);
      }
    },
  };
}
