import { useMutation, useMutationState } from "@tanstack/react-query";
import type { Message, MessagesResponse } from "@twotide/contracts";
import type { OpenerId } from "@twotide/domain";
import { useCallback, useEffect } from "react";

import { useUpdateLinkData } from "../../api/useLinkQuery";
import { useUnsentData } from "../../api/useUnsentData";
import { useServices } from "../../contexts/ServicesContext";
import { useApi } from "../../contexts/SessionContext";
import { useSyncState } from "../../contexts/SyncContext";
import type { MessageItem } from "./threadItems";

const SEND_MUTATION_NAME = "sendMessage";
const NO_MESSAGES: Message[] = [];

type Outbox = {
  /** The messages that the server has not confirmed, newest first. */
  unsentItems: MessageItem[];
  sendMessage: (text: string, openerId: OpenerId | null) => void;
  /** Resends under the same ID, so the server stores the message at most once. */
  retryMessage: (message: Message) => void;
  removeMessage: (message: Message) => void;
};

function omitMessages(messages: Message[], omittedMessages: Message[]): Message[] {
  return messages.filter((message) => !omittedMessages.some(({ id }) => id === message.id));
}

/** `sentMessages` are the messages that the server is known to hold. */
export function useOutbox(linkId: string, sentMessages: Message[]): Outbox {
  const api = useApi();
  const { clock, device } = useServices();
  const senderId = useSyncState((state) => state.user.id);
  const updateLatestPage = useUpdateLinkData<MessagesResponse>("messages");
  const [outbox, updateOutbox] = useUnsentData("messages", linkId, NO_MESSAGES);

  const removeMessage = useCallback(
    (message: Message) => updateOutbox((messages) => omitMessages(messages, [message])),
    [updateOutbox],
  );

  // A message leaves the outbox when it appears in the thread, even if its response was lost.
  useEffect(() => {
    updateOutbox((messages) => omitMessages(messages, sentMessages));
  }, [updateOutbox, sentMessages]);

  const { mutate: postMessage } = useMutation({
    mutationKey: [SEND_MUTATION_NAME],
    // Mutations of one scope run in turn, which keeps the order of messages.
    scope: { id: SEND_MUTATION_NAME },
    mutationFn: ({ id, text, openerId }: Message) =>
      api.sendMessage({ id, text, openerId: openerId ?? undefined }),
    onMutate: (message) =>
      updateOutbox((messages) => [message, ...omitMessages(messages, [message])]),
    onSuccess: async (message) => {
      await updateLatestPage(({ messages }) => ({
        messages: [...omitMessages([message], messages), ...messages],
      }));
      removeMessage(message);
    },
  });
  const sendingIds = useMutationState({
    filters: { mutationKey: [SEND_MUTATION_NAME], status: "pending" },
    select: ({ state }) => (state.variables as Message).id,
  });

  return {
    unsentItems: omitMessages(outbox, sentMessages).map((message) => ({
      kind: "message",
      id: message.id,
      message,
      status: sendingIds.includes(message.id) ? "sending" : "failed",
      isLastOfGroup: true,
    })),
    sendMessage: (text, openerId) => {
      const sentAt = clock.getNow().toISOString();
      postMessage({ id: device.createId(), senderId, text, openerId, sentAt });
    },
    retryMessage: postMessage,
    removeMessage,
  };
}
