import type { PartnerNote } from "@twotide/contracts";
import { partnerNotes } from "@twotide/drizzle";
import { and, desc, eq, type SQL } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

export type PartnerNoteRow = typeof partnerNotes.$inferSelect;

export type PartnerNoteRepository = {
  insertNote: (note: PartnerNoteRow) => Promise<void>;
  findNote: (partnerId: string, id: string) => Promise<PartnerNoteRow | undefined>;
  /** Sorted by descending `date`, then by descending `createdAt`. */
  listNotes: (partnerId: string) => Promise<PartnerNoteRow[]>;
  countNotes: (partnerId: string) => Promise<number>;
  /** Returns false when the partner has no note with that ID. */
  updateNote: (partnerId: string, note: PartnerNote) => Promise<boolean>;
  deleteNote: (partnerId: string, id: string) => Promise<void>;
};

function isOwnNote(partnerId: string, id: string): SQL | undefined {
  return and(eq(partnerNotes.partnerId, partnerId), eq(partnerNotes.id, id));
}

export function createPartnerNoteRepository(database: QueryExecutor): PartnerNoteRepository {
  return {
    async insertNote(note) {
      await database.insert(partnerNotes).values(note);
    },
    async findNote(partnerId, id) {
      const [note] = await database.select().from(partnerNotes).where(isOwnNote(partnerId, id));
      return note;
    },
    async listNotes(partnerId) {
      return database
        .select()
        .from(partnerNotes)
        .where(eq(partnerNotes.partnerId, partnerId))
        .orderBy(desc(partnerNotes.date), desc(partnerNotes.createdAt));
    },
    async countNotes(partnerId) {
      return database.$count(partnerNotes, eq(partnerNotes.partnerId, partnerId));
    },
    async updateNote(partnerId, { id, date, text }) {
      const rows = await database
        .update(partnerNotes)
        .set({ date, text })
        .where(isOwnNote(partnerId, id))
        .returning();
      return rows.length > 0;
    },
    async deleteNote(partnerId, id) {
      await database.delete(partnerNotes).where(isOwnNote(partnerId, id));
    },
  };
}
