import { messages } from "@twotide/drizzle";
import { and, desc, eq, lt, lte, ne, not, type SQL } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

export type MessageRow = typeof messages.$inferSelect;

export type MessageRepository = {
  /** Assigns a `sequence` greater than that of every earlier message. */
  insertMessage: (message: Omit<MessageRow, "sequence">) => Promise<void>;
  findMessage: (linkId: string, id: string) => Promise<MessageRow | undefined>;
  /** Returns at most `limit` messages below `beforeSequence`, if given, by descending sequence. */
  listMessages: (linkId: string, limit: number, beforeSequence?: number) => Promise<MessageRow[]>;
  /** Counts the unread messages that `readerId` did not send. */
  countUnreadMessages: (linkId: string, readerId: string) => Promise<number>;
  /** Marks the messages that `readerId` did not send, up to and including `lastSequence`. */
  markMessagesRead: (linkId: string, readerId: string, lastSequence: number) => Promise<void>;
  deleteMessages: (linkId: string) => Promise<void>;
};

function isUnreadBy(linkId: string, readerId: string): SQL | undefined {
  return and(eq(messages.linkId, linkId), ne(messages.senderId, readerId), not(messages.isRead));
}

export function createMessageRepository(database: QueryExecutor): MessageRepository {
  return {
    async insertMessage(message) {
      await database.insert(messages).values(message);
    },
    async findMessage(linkId, id) {
      const [message] = await database
        .select()
        .from(messages)
        .where(and(eq(messages.linkId, linkId), eq(messages.id, id)));
      return message;
    },
    async listMessages(linkId, limit, beforeSequence = Number.MAX_SAFE_INTEGER) {
      return database
        .select()
        .from(messages)
        .where(and(eq(messages.linkId, linkId), lt(messages.sequence, beforeSequence)))
        .orderBy(desc(messages.sequence))
        .limit(limit);
    },
    async countUnreadMessages(linkId, readerId) {
      return database.$count(messages, isUnreadBy(linkId, readerId));
    },
    async markMessagesRead(linkId, readerId, lastSequence) {
      await database
        .update(messages)
        .set({ isRead: true })
        .where(and(isUnreadBy(linkId, readerId), lte(messages.sequence, lastSequence)));
    },
    async deleteMessages(linkId) {
      await database.delete(messages).where(eq(messages.linkId, linkId));
    },
  };
}
