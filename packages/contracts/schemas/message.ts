import { createTextSchema } from "@twotide/domain";
import * as z from "zod";

import { contentIdSchema } from "./identifier";

export const MAX_MESSAGE_LENGTH = 300;

export const sendMessageRequestSchema = z.object({
  id: z.uuid(),
  text: createTextSchema(MAX_MESSAGE_LENGTH).trim().min(1),
  openerId: contentIdSchema.optional(),
});
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;

export const messageSchema = z.object({
  id: z.uuid(),
  senderId: z.uuid(),
  text: z.string(),
  openerId: z.string().nullable(),
  sentAt: z.iso.datetime(),
});
export type Message = z.infer<typeof messageSchema>;

export const messagesQuerySchema = z.object({ beforeId: z.uuid().optional() });

/** `messages` is one page, newest first. `unreadCount` covers the whole thread. */
export const messagesResponseSchema = z.object({
  messages: z.array(messageSchema),
  hasMore: z.boolean(),
  unreadCount: z.int(),
});
export type MessagesResponse = z.infer<typeof messagesResponseSchema>;

/** Marks the message `messageId` and every earlier one as read. */
export const markReadRequestSchema = z.object({ messageId: z.uuid() });
