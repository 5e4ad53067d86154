import type { Repositories } from "@twotide/backend/infra/database/repositories";

import type { MemoryTable } from "./memoryTable";
import type { MemoryTables } from "./memoryTables";

async function deleteExpiredRows<Row extends { expiresAt: Date }>(
  table: MemoryTable<Row>,
  now: Date,
): Promise<void> {
  table.deleteRows((row) => row.expiresAt <= now);
}

export function createSessionRepository({
  sessions,
  users,
}: MemoryTables): Repositories["session"] {
  return {
    async insertSession(session) {
      sessions.insertRow(session);
    },
    async findSession(tokenHash) {
      const session = sessions.findRow({ tokenHash });
      return session && { session, user: users.findRow({ id: session.accountId }) ?? null };
    },
    async extendSession(tokenHash, expiresAt) {
      sessions.updateRows({ tokenHash }, () => ({ expiresAt }));
    },
    async deleteSession(tokenHash) {
      sessions.deleteRows({ tokenHash });
    },
    async deleteOtherSessions({ accountId, tokenHash }) {
      sessions.deleteRows((row) => row.accountId === accountId && row.tokenHash !== tokenHash);
    },
    deleteExpiredSessions: (now) => deleteExpiredRows(sessions, now),
  };
}

export function createEmailCodeRepository({ emailCodes }: MemoryTables): Repositories["emailCode"] {
  return {
    saveCode: async (emailCode) =>
      emailCodes.upsertRow({ emailHash: emailCode.emailHash }, emailCode),
    incrementAttemptCount: async (emailHash) =>
      emailCodes.updateRows({ emailHash }, (row) => ({ attemptCount: row.attemptCount + 1 }))[0],
    deleteCode: async (emailHash) => emailCodes.deleteRows({ emailHash }).length > 0,
    deleteExpiredCodes: (now) => deleteExpiredRows(emailCodes, now),
  };
}

export function createOAuthRepository({
  oauthIdentities,
  oauthNonces,
}: MemoryTables): Repositories["oauth"] {
  return {
    async insertNonce(nonce) {
      oauthNonces.insertRow(nonce);
    },
    deleteNonce: async (nonceHash) => oauthNonces.deleteRows({ nonceHash })[0],
    deleteExpiredNonces: (now) => deleteExpiredRows(oauthNonces, now),
    findIdentity: async (provider, subject) => oauthIdentities.findRow({ provider, subject }),
    listIdentities: async (accountId) => oauthIdentities.listRows({ accountId }),
    saveIdentity: async (identity) =>
      oauthIdentities.upsertRow(
        { provider: identity.provider, subject: identity.subject },
        identity,
      ),
  };
}

export function createRateLimitRepository({ rateLimits }: MemoryTables): Repositories["rateLimit"] {
  return {
    async incrementCounter({ subject, name, expiresAt }, now) {
      const storedCounter = rateLimits.findRow({ subject, name });
      const counter =
        storedCounter && storedCounter.expiresAt > now
          ? { ...storedCounter, count: storedCounter.count + 1 }
          : { subject, name, expiresAt, count: 1 };
      rateLimits.upsertRow({ subject, name }, counter);
      return counter;
    },
    async decrementCounter(subject, name) {
      rateLimits.updateRows({ subject, name }, ({ count }) => ({ count: Math.max(0, count - 1) }));
    },
    async deleteCounters(subjects) {
      rateLimits.deleteRows(({ subject }) => subjects.includes(subject));
    },
    deleteExpiredCounters: (now) => deleteExpiredRows(rateLimits, now),
  };
}
