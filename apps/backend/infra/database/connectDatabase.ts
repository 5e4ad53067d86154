import { drizzle } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient } from "pg";

import { AppError } from "../../appError";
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

function createTransactionRunner(client: PoolClient): RunTransaction {
  const database = drizzle({ client, casing: "snake_case" });
  const repositories = createRepositories(database);
  // `database` wraps one connection, so its repositories run inside that connection's transaction.
  return (operation) => database.transaction(() => operation(repositories));
}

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

  // Repositories hold prepared statements, so each connection keeps its own across transactions.
  const runnerByClient = new WeakMap<PoolClient, RunTransaction>();

  return {
    repositories: createRepositories(drizzle({ client: pool, casing: "snake_case" })),
    async runTransaction(operation) {
      const client = await pool.connect();
      const runOnClient = runnerByClient.get(client) ?? createTransactionRunner(client);
      runnerByClient.set(client, runOnClient);
      let shouldDestroyClient = false;
      try {
        return await runOnClient(operation);
      } catch (error) {
        // After any error but a refusal, the connection may be dead or still in the transaction.
        shouldDestroyClient = !(error instanceof AppError);
        throw error;
      } finally {
        client.release(shouldDestroyClient);
      }
    },
    closeConnections: () => pool.end(),
  };
}
