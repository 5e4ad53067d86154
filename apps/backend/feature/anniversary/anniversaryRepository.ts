import type { Anniversary } from "@twotide/domain";
import { anniversaries } from "@twotide/drizzle";
import { and, eq } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

export type AnniversaryRepository = {
  /** Sorted by month, day and ID. */
  listAnniversaries: (trackerId: string) => Promise<Anniversary[]>;
  /** Inserts the anniversary, or replaces the tracker's one with the same ID. */
  saveAnniversary: (trackerId: string, anniversary: Anniversary) => Promise<void>;
  deleteAnniversary: (trackerId: string, id: string) => Promise<void>;
};

export function createAnniversaryRepository(database: QueryExecutor): AnniversaryRepository {
  return {
    async listAnniversaries(trackerId) {
      const { id, month, day, title } = anniversaries;
      return database
        .select({ id, month, day, title })
        .from(anniversaries)
        .where(eq(anniversaries.trackerId, trackerId))
        .orderBy(month, day, id);
    },
    async saveAnniversary(trackerId, anniversary) {
      await database
        .insert(anniversaries)
        .values({ trackerId, ...anniversary })
        .onConflictDoUpdate({
          target: [anniversaries.trackerId, anniversaries.id],
          set: anniversary,
        });
    },
    async deleteAnniversary(trackerId, id) {
      await database
        .delete(anniversaries)
        .where(and(eq(anniversaries.trackerId, trackerId), eq(anniversaries.id, id)));
    },
  };
}
