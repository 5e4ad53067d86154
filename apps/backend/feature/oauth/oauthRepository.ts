import type { OAuthProvider } from "@twotide/contracts";
import { oauthIdentities, oauthNonces } from "@twotide/drizzle";
import { and, eq, lte } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

type NonceRow = typeof oauthNonces.$inferSelect;
export type IdentityRow = typeof oauthIdentities.$inferSelect;

export type OAuthRepository = {
  insertNonce: (nonce: NonceRow) => Promise<void>;
  /** Returns the deleted row, expired or not. */
  deleteNonce: (nonceHash: string) => Promise<NonceRow | undefined>;
  deleteExpiredNonces: (now: Date) => Promise<void>;
  findIdentity: (provider: OAuthProvider, subject: string) => Promise<IdentityRow | undefined>;
  listIdentities: (accountId: string) => Promise<IdentityRow[]>;
  /** Inserts the row, or replaces the one with the same `provider` and `subject`. */
  saveIdentity: (identity: IdentityRow) => Promise<void>;
};

export function createOAuthRepository(database: QueryExecutor): OAuthRepository {
  return {
    async insertNonce(nonce) {
      await database.insert(oauthNonces).values(nonce);
    },
    async deleteNonce(nonceHash) {
      const [nonce] = await database
        .delete(oauthNonces)
        .where(eq(oauthNonces.nonceHash, nonceHash))
        .returning();
      return nonce;
    },
    async deleteExpiredNonces(now) {
      await database.delete(oauthNonces).where(lte(oauthNonces.expiresAt, now));
    },
    async findIdentity(provider, subject) {
      const [identity] = await database
        .select()
        .from(oauthIdentities)
        .where(and(eq(oauthIdentities.provider, provider), eq(oauthIdentities.subject, subject)));
      return identity;
    },
    async listIdentities(accountId) {
      return database
        .select()
        .from(oauthIdentities)
        .where(eq(oauthIdentities.accountId, accountId));
    },
    async saveIdentity(identity) {
      await database
        .insert(oauthIdentities)
        .values(identity)
        .onConflictDoUpdate({
          target: [oauthIdentities.provider, oauthIdentities.subject],
          set: identity,
        });
    },
  };
}
