import { Pool } from "pg";

import { createTransactionRunner } from "./createTransactionRunner";
import { createQueryExecutor } from "./queryExecutor";
import { createRepositories, type Repositories, type RunTransaction } from "./repositories";

export const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;
/** Enforced by the driver, for a connection that stops answering without closing. */
const RESPONSE_TIMEOUT_MS = QUERY_TIMEOUT_MS + 1000;

export type DatabaseConnection = {
  repositories: Repositories;
  runTransaction: RunTransaction;
  closeConnections: () => Promise<void>;
};

// A lost connection rejects its pending query, and the pool replaces it. The same error is also
// emitted as an event, which would end the process if nothing listened.
function ignoreConnectionError(): void {}

/** Opens connections on first use, and again after the database restarts. */
export function connectDatabase(
  databaseUrl: string,
  poolSize: number = DEFAULT_POOL_SIZE,
): DatabaseConnection {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    query_timeout: RESPONSE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: QUERY_TIMEOUT_MS,
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));

  return {
    repositories: createRepositories(createQueryExecutor(pool)),
    runTransaction: createTransactionRunner(pool),
    closeConnections: () => pool.end(),
  };
}
