import type { Message, MessagesResponse, SendMessageRequest } from "@twotide/contracts";
import { HOUR_MS } from "@twotide/domain";

import { AppError } from "../../appError";
import type { AppDependencies } from "../../dependencies";
import { getLoggableFields } from "../../infra/logger";
import { translations } from "../../infra/translations";
import type { UserRow } from "../account/accountRepository";
import { requireEntitledLink, runLinkTransaction } from "../link/linkAccess";
import { consumeRateLimit, type RateLimit } from "../rateLimit/rateLimitUsecase";
import type { MessageRow } from "./messageRepository";

const PAGE_SIZE = 50;
const SEND_LIMIT: RateLimit = { name: "messages", maxCount: 600, windowMs: HOUR_MS };

function toMessage({
  id,
  senderId,
  text,
  openerId,
  sentAt,
}: Omit<MessageRow, "sequence">): Message {
  return { id, senderId, text, openerId, sentAt: sentAt.toISOString() };
}

/** Never rejects. The notification names no person and quotes no text. */
async function notifyRecipient(
  { pushSender, logger }: AppDependencies,
  { pushToken, language }: UserRow,
): Promise<void> {
  if (!pushSender || !pushToken) return;
  const t = translations.getFixedT(language, "email");
  try {
    await pushSender.sendNotification(pushToken, t("push.title"), t("push.body"));
  } catch (error) {
    logger.warn(getLoggableFields(error), "Push notification failed");
  }
}

/** A repeated `id` returns the stored message and sends no second notification. */
export async function sendMessage(
  dependencies: AppDependencies,
  user: UserRow,
  request: SendMessageRequest,
): Promise<Message> {
  await consumeRateLimit(dependencies, SEND_LIMIT, user.id);

  const { message, recipient } = await runLinkTransaction(
    dependencies,
    user,
    async (repositories, { link }) => {
      const storedMessage = await repositories.message.findMessage(link.id, request.id);
      if (storedMessage) return { message: storedMessage };

      const message = {
        linkId: link.id,
        id: request.id,
        senderId: user.id,
        text: request.text,
        openerId: request.openerId ?? null,
        sentAt: dependencies.clock.getNow(),
        isRead: false,
      };
      await repositories.message.insertMessage(message);
      const recipientId = user.role === "tracker" ? link.partner.id : link.tracker.id;
      return { message, recipient: await repositories.account.findUser(recipientId) };
    },
  );

  if (message.senderId !== user.id) {
    throw new AppError("id_conflict", "id: used by a message of another sender");
  }
  // Not awaited, so a slow push service cannot delay the response.
  if (recipient) void notifyRecipient(dependencies, recipient);
  return toMessage(message);
}

export async function listMessages(
  dependencies: AppDependencies,
  user: UserRow,
  beforeId: string | undefined,
): Promise<MessagesResponse> {
  const repository = dependencies.repositories.message;
  const link = await requireEntitledLink(dependencies, user);
  const cursor = beforeId ? await repository.findMessage(link.id, beforeId) : undefined;
  if (beforeId && !cursor) throw new AppError("not_found", "beforeId: no such message");

  const rows = await repository.listMessages(link.id, PAGE_SIZE + 1, cursor?.sequence);
  return {
    messages: rows.slice(0, PAGE_SIZE).map(toMessage),
    hasMore: rows.length > PAGE_SIZE,
    unreadCount: await repository.countUnreadMessages(link.id, user.id),
  };
}

export async function markMessagesRead(
  dependencies: AppDependencies,
  user: UserRow,
  messageId: string,
): Promise<void> {
  const repository = dependencies.repositories.message;
  const link = await requireEntitledLink(dependencies, user);
  const message = await repository.findMessage(link.id, messageId);
  if (!message) throw new AppError("not_found", "messageId: no such message");
  await repository.markMessagesRead(link.id, user.id, message.sequence);
}
