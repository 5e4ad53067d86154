import { drizzle } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient } from "pg";

import { createRepositories, type Repositories, type RunTransaction } from "./repositories";

export const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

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
      try {
        const runOnClient = runnerByClient.get(client) ?? createTransactionRunner(client);
        runnerByClient.set(client, runOnClient);
        return await runOnClient(operation);
      } finally {
        client.release();
      }
    },
    closeConnections: () => pool.end(),
  };
}
