import { trackers } from "@twotide/drizzle";
import { eq, sql } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

export type TrackerRow = typeof trackers.$inferSelect;

export type TrackerRepository = {
  insertTracker: (tracker: TrackerRow) => Promise<void>;
  findTracker: (id: string) => Promise<TrackerRow | undefined>;
  /** Holds the row lock until the transaction ends. */
  lockTracker: (id: string) => Promise<TrackerRow | undefined>;
  /** Takes the same lock, adds `revisionCount` to `revision` and returns the updated row. */
  reserveRevisions: (id: string, revisionCount: number) => Promise<TrackerRow | undefined>;
  updateTracker: (id: string, changes: Partial<TrackerRow>) => Promise<void>;
};

export function createTrackerRepository(database: QueryExecutor): TrackerRepository {
  const reserveRevisionsQuery = database
    .update(trackers)
    .set({ revision: sql`${trackers.revision} + ${sql.placeholder("revisionCount")}` })
    .where(eq(trackers.id, sql.placeholder("id")))
    .returning()
    .prepare("reserve_revisions");

  return {
    async insertTracker(tracker) {
      await database.insert(trackers).values(tracker);
    },
    async findTracker(id) {
      const [tracker] = await database.select().from(trackers).where(eq(trackers.id, id));
      return tracker;
    },
    async lockTracker(id) {
      const [tracker] = await database
        .select()
        .from(trackers)
        .where(eq(trackers.id, id))
        .for("no key update");
      return tracker;
    },
    async reserveRevisions(id, revisionCount) {
      const [tracker] = await reserveRevisionsQuery.execute({ id, revisionCount });
      return tracker;
    },
    async updateTracker(id, changes) {
      await database.update(trackers).set(changes).where(eq(trackers.id, id));
    },
  };
}
