import { rateLimits } from "@twotide/drizzle";
import { and, eq, gt, inArray, lte, sql } from "drizzle-orm";

import { getFirstRow, type QueryExecutor } from "../../infra/database/queryExecutor";

type RateLimitRow = typeof rateLimits.$inferSelect;

export type RateLimitRepository = {
  /**
   * Atomically adds 1 and returns the row. A missing row, or one with `expiresAt <= now`, starts
   * at count 1 with `counter.expiresAt`.
   */
  incrementCounter: (counter: Omit<RateLimitRow, "count">, now: Date) => Promise<RateLimitRow>;
  /** Subtracts 1 from a positive count. */
  decrementCounter: (subject: string, name: string) => Promise<void>;
  deleteCounters: (subjects: string[]) => Promise<void>;
  deleteExpiredCounters: (now: Date) => Promise<void>;
};

export function createRateLimitRepository(database: QueryExecutor): RateLimitRepository {
  const { count, expiresAt } = rateLimits;
  return {
    async incrementCounter(counter, now) {
      const isExpired = lte(expiresAt, now);
      const rows = await database
        .insert(rateLimits)
        .values({ ...counter, count: 1 })
        .onConflictDoUpdate({
          target: [rateLimits.subject, rateLimits.name],
          set: {
            count: sql`case when ${isExpired} then 1 else ${count} + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
          },
        })
        .returning();
      return getFirstRow(rows);
    },
    async decrementCounter(subject, name) {
      await database
        .update(rateLimits)
        .set({ count: sql`${count} - 1` })
        .where(and(eq(rateLimits.subject, subject), eq(rateLimits.name, name), gt(count, 0)));
    },
    async deleteCounters(subjects) {
      await database.delete(rateLimits).where(inArray(rateLimits.subject, subjects));
    },
    async deleteExpiredCounters(now) {
      await database.delete(rateLimits).where(lte(expiresAt, now));
    },
  };
}
