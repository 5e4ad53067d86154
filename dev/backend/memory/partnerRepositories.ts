import type { MessageRow } from "@twotide/backend/feature/message/messageRepository";
import type { Repositories } from "@twotide/backend/infra/database/repositories";

import type { MemoryTables } from "./memoryTables";

function isUnreadBy(message: MessageRow, linkId: string, readerId: string): boolean {
  return message.linkId === linkId && message.senderId !== readerId && !message.isRead;
}

export function createMessageRepository({ messages }: MemoryTables): Repositories["message"] {
  let nextSequence = 1;

  return {
    async insertMessage(message) {
      messages.insertRow({ ...message, sequence: nextSequence++ });
    },
    findMessage: async (linkId, id) => messages.findRow({ linkId, id }),
    listMessages: async (linkId, limit, beforeSequence = nextSequence) =>
      messages
        .listRows((message) => message.linkId === linkId && message.sequence < beforeSequence)
        .reverse()
        .slice(0, limit),
    countUnreadMessages: async (linkId, readerId) =>
      messages.listRows((message) => isUnreadBy(message, linkId, readerId)).length,
    async markMessagesRead(linkId, readerId, lastSequence) {
      messages.updateRows(
        (message) => isUnreadBy(message, linkId, readerId) && message.sequence <= lastSequence,
        () => ({ isRead: true }),
      );
    },
    async deleteMessages(linkId) {
      messages.deleteRows({ linkId });
    },
  };
}

export function createCoachingRepository({
  coachingRecords,
}: MemoryTables): Repositories["coaching"] {
  let nextSequence = 1;

  return {
    findOrInsertRecord: async (record) =>
      coachingRecords.findRow({ linkId: record.linkId, id: record.id }) ??
      coachingRecords.insertRow({ ...record, sequence: nextSequence++ }),
    listRecords: async (linkId, limit) =>
      coachingRecords.listRows({ linkId }).reverse().slice(0, limit),
    async deleteRecords(linkId) {
      coachingRecords.deleteRows({ linkId });
    },
  };
}

export function createPartnerNoteRepository({
  partnerNotes,
}: MemoryTables): Repositories["partnerNote"] {
  return {
    async insertNote(note) {
      partnerNotes.insertRow(note);
    },
    findNote: async (partnerId, id) => partnerNotes.findRow({ partnerId, id }),
    listNotes: async (partnerId) =>
      partnerNotes
        .listRows({ partnerId })
        .sort(
          (left, right) =>
            right.date.localeCompare(left.date) ||
            right.createdAt.getTime() - left.createdAt.getTime(),
        ),
    countNotes: async (partnerId) => partnerNotes.listRows({ partnerId }).length,
    updateNote: async (partnerId, { id, date, text }) =>
      partnerNotes.updateRows({ partnerId, id }, () => ({ date, text })).length > 0,
    async deleteNote(partnerId, id) {
      partnerNotes.deleteRows({ partnerId, id });
    },
  };
}
