import { coachingRecords } from "@twotide/drizzle";
import { desc, eq } from "drizzle-orm";

import { getFirstRow, type QueryExecutor } from "../../infra/database/queryExecutor";

export type CoachingRow = Omit<typeof coachingRecords.$inferSelect, "sequence">;

export type CoachingRepository = {
  /** Returns the existing row, unchanged, when the link has one with the same ID. */
  findOrInsertRecord: (record: CoachingRow) => Promise<CoachingRow>;
  /** Returns at most `limit` records, the last inserted first. */
  listRecords: (linkId: string, limit: number) => Promise<CoachingRow[]>;
  deleteRecords: (linkId: string) => Promise<void>;
};

export function createCoachingRepository(database: QueryExecutor): CoachingRepository {
  return {
    async findOrInsertRecord(record) {
      const rows = await database
        .insert(coachingRecords)
        .values(record)
        .onConflictDoUpdate({
          target: [coachingRecords.linkId, coachingRecords.id],
          set: { id: record.id },
        })
        .returning();
      return getFirstRow(rows);
    },
    async listRecords(linkId, limit) {
      return database
        .select()
        .from(coachingRecords)
        .where(eq(coachingRecords.linkId, linkId))
        .orderBy(desc(coachingRecords.sequence))
        .limit(limit);
    },
    async deleteRecords(linkId) {
      await database.delete(coachingRecords).where(eq(coachingRecords.linkId, linkId));
    },
  };
}
