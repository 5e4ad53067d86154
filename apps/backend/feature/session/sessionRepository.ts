import { sessions, users } from "@twotide/drizzle";
import { and, eq, lte, ne, sql } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";
import type { UserRow } from "../account/accountRepository";

export type SessionRow = typeof sessions.$inferSelect;

export type SessionRepository = {
  insertSession: (session: SessionRow) => Promise<void>;
  /** Returns an expired session too. `user` is `null` until `POST /account`. */
  findSession: (
    tokenHash: string,
  ) => Promise<{ session: SessionRow; user: UserRow | null } | undefined>;
  extendSession: (tokenHash: string, expiresAt: Date) => Promise<void>;
  deleteSession: (tokenHash: string) => Promise<void>;
  deleteOtherSessions: (session: SessionRow) => Promise<void>;
  deleteExpiredSessions: (now: Date) => Promise<void>;
};

export function createSessionRepository(database: QueryExecutor): SessionRepository {
  const sessionQuery = database
    .select({ session: sessions, user: users })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.accountId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session");

  return {
    async insertSession(session) {
      await database.insert(sessions).values(session);
    },
    async findSession(tokenHash) {
      const [row] = await sessionQuery.execute({ tokenHash });
      return row;
    },
    async extendSession(tokenHash, expiresAt) {
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    },
    async deleteSession(tokenHash) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
    async deleteOtherSessions({ accountId, tokenHash }) {
      await database
        .delete(sessions)
        .where(and(eq(sessions.accountId, accountId), ne(sessions.tokenHash, tokenHash)));
    },
    async deleteExpiredSessions(now) {
      await database.delete(sessions).where(lte(sessions.expiresAt, now));
    },
  };
}
