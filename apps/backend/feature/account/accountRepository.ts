import { accounts, sessions, users } from "@twotide/drizzle";
import { and, eq, lt, notExists } from "drizzle-orm";

import { getFirstRow, type QueryExecutor } from "../../infra/database/queryExecutor";

type AccountRow = typeof accounts.$inferSelect;
export type UserRow = typeof users.$inferSelect;

export type AccountRepository = {
  /** Returns the existing account instead when one has the same non-null `email`. */
  findOrInsertAccount: (account: AccountRow) => Promise<AccountRow>;
  findAccount: (id: string) => Promise<AccountRow | undefined>;
  findAccountByEmail: (email: string) => Promise<AccountRow | undefined>;
  /** Holds the row lock until the transaction ends. Take it before a user's lock. */
  lockAccount: (id: string) => Promise<AccountRow | undefined>;
  /** Cascades to every row that references the account, its user, its tracker or its links. */
  deleteAccount: (id: string) => Promise<void>;
  /** Deletes accounts created before `createdBefore` that have neither a user nor a session. */
  deleteAbandonedAccounts: (createdBefore: Date) => Promise<void>;
  /** Returns false, and changes nothing, when the account already has a user. */
  insertUser: (user: UserRow) => Promise<boolean>;
  findUser: (id: string) => Promise<UserRow | undefined>;
  /** Holds the row lock until the transaction ends. Take it before a tracker's lock. */
  lockUser: (id: string) => Promise<UserRow | undefined>;
  /** `changes` must not be empty. */
  updateUser: (id: string, changes: Partial<UserRow>) => Promise<void>;
};

export function createAccountRepository(database: QueryExecutor): AccountRepository {
  return {
    async findOrInsertAccount(account) {
      const rows = await database
        .insert(accounts)
        .values(account)
        .onConflictDoUpdate({ target: accounts.email, set: { email: account.email } })
        .returning();
      return getFirstRow(rows);
    },
    async findAccount(id) {
      const [account] = await database.select().from(accounts).where(eq(accounts.id, id));
      return account;
    },
    async findAccountByEmail(email) {
      const [account] = await database.select().from(accounts).where(eq(accounts.email, email));
      return account;
    },
    async lockAccount(id) {
      const [account] = await database
        .select()
        .from(accounts)
        .where(eq(accounts.id, id))
        .for("no key update");
      return account;
    },
    async deleteAccount(id) {
      await database.delete(accounts).where(eq(accounts.id, id));
    },
    async deleteAbandonedAccounts(createdBefore) {
      const user = database.select().from(users).where(eq(users.id, accounts.id));
      const session = database.select().from(sessions).where(eq(sessions.accountId, accounts.id));
      await database
        .delete(accounts)
        .where(and(lt(accounts.createdAt, createdBefore), notExists(user), notExists(session)));
    },
    async insertUser(user) {
      const rows = await database.insert(users).values(user).onConflictDoNothing().returning();
      return rows.length > 0;
    },
    async findUser(id) {
      const [user] = await database.select().from(users).where(eq(users.id, id));
      return user;
    },
    async lockUser(id) {
      const [user] = await database
        .select()
        .from(users)
        .where(eq(users.id, id))
        .for("no key update");
      return user;
    },
    async updateUser(id, changes) {
      await database.update(users).set(changes).where(eq(users.id, id));
    },
  };
}
