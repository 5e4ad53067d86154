import type { Repositories } from "@twotide/backend/infra/database/repositories";

import type { DevDatabase } from "../database/devDatabase";
import { wrapRepositoryMethods } from "../database/wrapRepositoryMethods";
import { createAccountRepository, createSubscriptionRepository } from "./accountRepositories";
import {
  createEmailCodeRepository,
  createOAuthRepository,
  createRateLimitRepository,
  createSessionRepository,
} from "./authRepositories";
import { createLinkRepository, createSharedDayRepository } from "./linkRepositories";
import { createMemoryTables, type MemoryTables } from "./memoryTables";
import {
  createCoachingRepository,
  createMessageRepository,
  createPartnerNoteRepository,
} from "./partnerRepositories";
import {
  createAnniversaryRepository,
  createDayLogRepository,
  createHistoryRepository,
  createPatternAlertRepository,
  createTrackerRepository,
} from "./trackerRepositories";

function createRepositories(tables: MemoryTables): Repositories {
  return {
    account: createAccountRepository(tables),
    anniversary: createAnniversaryRepository(tables),
    coaching: createCoachingRepository(tables),
    dayLog: createDayLogRepository(tables),
    emailCode: createEmailCodeRepository(tables),
    health: { checkConnection: async () => {} },
    history: createHistoryRepository(tables),
    link: createLinkRepository(tables),
    message: createMessageRepository(tables),
    oauth: createOAuthRepository(tables),
    partnerNote: createPartnerNoteRepository(tables),
    patternAlert: createPatternAlertRepository(tables),
    rateLimit: createRateLimitRepository(tables),
    session: createSessionRepository(tables),
    sharedDay: createSharedDayRepository(tables),
    subscription: createSubscriptionRepository(tables),
    tracker: createTrackerRepository(tables),
  };
}

/**
 * Transactions run one at a time, which makes row locks unnecessary. As in PostgreSQL, a call
 * outside a transaction is a transaction of its own, so it never sees uncommitted rows.
 */
export function createMemoryDatabase(): DevDatabase {
  const tables = createMemoryTables();
  const transactionRepositories = createRepositories(tables);
  let previousTransaction: Promise<unknown> = Promise.resolve();

  function runTransaction<Result>(
    operation: (repositories: Repositories) => Promise<Result>,
  ): Promise<Result> {
    const transaction = previousTransaction.then(async () => {
      const savepoints = Object.values(tables).map((table) => table.createSavepoint());
      try {
        return await operation(transactionRepositories);
      } catch (error) {
        for (const restoreRows of savepoints) restoreRows();
        throw error;
      }
    });
    previousTransaction = Promise.allSettled([transaction]);
    return transaction;
  }

  return {
    repositories: wrapRepositoryMethods(transactionRepositories, runTransaction),
    runTransaction,
    closeConnections: async () => {},
    readTables: () =>
      runTransaction(async () => {
        const entries = Object.entries(tables).map(([name, table]) => [name, table.listAllRows()]);
        return Object.fromEntries(entries);
      }),
    resetRateLimits: () => runTransaction(async () => tables.rateLimits.deleteAllRows()),
    deleteAllRows: () =>
      runTransaction(async () => {
        for (const table of Object.values(tables)) table.deleteAllRows();
      }),
  };
}
