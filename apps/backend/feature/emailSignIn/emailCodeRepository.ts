import { emailCodes } from "@twotide/drizzle";
import { eq, lte, sql } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

type EmailCodeRow = typeof emailCodes.$inferSelect;

export type EmailCodeRepository = {
  /** Replaces the address's previous code. */
  saveCode: (emailCode: EmailCodeRow) => Promise<void>;
  /** Returns the row after the increment. */
  incrementAttemptCount: (emailHash: string) => Promise<EmailCodeRow | undefined>;
  /** Returns whether a row was deleted. */
  deleteCode: (emailHash: string) => Promise<boolean>;
  deleteExpiredCodes: (now: Date) => Promise<void>;
};

export function createEmailCodeRepository(database: QueryExecutor): EmailCodeRepository {
  return {
    async saveCode(emailCode) {
      await database
        .insert(emailCodes)
        .values(emailCode)
        .onConflictDoUpdate({ target: emailCodes.emailHash, set: emailCode });
    },
    async incrementAttemptCount(emailHash) {
      const [emailCode] = await database
        .update(emailCodes)
        .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
        .where(eq(emailCodes.emailHash, emailHash))
        .returning();
      return emailCode;
    },
    async deleteCode(emailHash) {
      const rows = await database
        .delete(emailCodes)
        .where(eq(emailCodes.emailHash, emailHash))
        .returning();
      return rows.length > 0;
    },
    async deleteExpiredCodes(now) {
      await database.delete(emailCodes).where(lte(emailCodes.expiresAt, now));
    },
  };
}
