import type { Message } from "@twotide/contracts";

/** Consecutive messages, newest first. */
export type MessageHistory = { messages: Message[]; hasMore: boolean };

/** Keeps the messages of `history` that precede `latestPage`, unless a gap separates the two. */
export function mergeLatestPage(
  history: MessageHistory,
  latestPage: MessageHistory,
): MessageHistory {
  const overlapIndex = history.messages.findIndex(
    ({ id }) => id === latestPage.messages.at(-1)?.id,
  );
  if (overlapIndex === -1) return latestPage;
  return {
    messages: [...latestPage.messages, ...history.messages.slice(overlapIndex + 1)],
    hasMore: history.hasMore,
  };
}

/** Ignores `olderPage` when `history` no longer ends at `beforeId`, the cursor of its request. */
export function appendOlderPage(
  history: MessageHistory,
  olderPage: MessageHistory,
  beforeId: string,
): MessageHistory {
  if (history.messages.at(-1)?.id !== beforeId) return history;
  return { messages: [...history.messages, ...olderPage.messages], hasMore: olderPage.hasMore };
}
