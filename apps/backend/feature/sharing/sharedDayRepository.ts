import { sharedDays } from "@twotide/drizzle";
import { eq, sql } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

export type SharedDayRow = typeof sharedDays.$inferSelect;

export type SharedDayRepository = {
  /** For writes. A response takes the row from `findActiveLink`, together with its authorization. */
  findSharedDay: (trackerId: string) => Promise<SharedDayRow | undefined>;
  /** Inserts the row, or replaces the tracker's. */
  saveSharedDay: (sharedDay: SharedDayRow) => Promise<void>;
  deleteSharedDay: (trackerId: string) => Promise<void>;
};

export function createSharedDayRepository(database: QueryExecutor): SharedDayRepository {
  const sharedDayQuery = database
    .select()
    .from(sharedDays)
    .where(eq(sharedDays.trackerId, sql.placeholder("trackerId")))
    .prepare("find_shared_day");

  const saveQuery = database
    .insert(sharedDays)
    .values({
      trackerId: sql.placeholder("trackerId"),
      date: sql.placeholder("date"),
      fields: sql.placeholder("fields"),
    })
    .onConflictDoUpdate({
      target: sharedDays.trackerId,
      set: { date: sql`excluded.date`, fields: sql`excluded.fields` },
    })
    .prepare("save_shared_day");

  return {
    async findSharedDay(trackerId) {
      const [sharedDay] = await sharedDayQuery.execute({ trackerId });
      return sharedDay;
    },
    async saveSharedDay(sharedDay) {
      await saveQuery.execute(sharedDay);
    },
    async deleteSharedDay(trackerId) {
      await database.delete(sharedDays).where(eq(sharedDays.trackerId, trackerId));
    },
  };
}
