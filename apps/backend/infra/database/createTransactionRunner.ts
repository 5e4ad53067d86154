import type { Pool, PoolClient } from "pg";

import { AppError, callExternalService } from "../../appError";
import { createQueryExecutor } from "./queryExecutor";
import { createRepositories, type Repositories, type RunTransaction } from "./repositories";

async function sendCommand(client: PoolClient, command: string): Promise<void> {
  await callExternalService("database", () => client.query(command));
}

function isRefusal(error: unknown): boolean {
  return error instanceof AppError && error.code !== "service_unavailable";
}

/**
 * Drizzle's `transaction` would send `rollback` on a connection that has just timed out, and wait
 * out a second timeout. Here any error but a refusal closes the connection, which also rolls back.
 */
export function createTransactionRunner(pool: Pool): RunTransaction {
  // Repositories hold prepared statements, so each connection keeps its own across transactions.
  const repositoriesByClient = new WeakMap<PoolClient, Repositories>();

  function getRepositories(client: PoolClient): Repositories {
    const repositories =
      repositoriesByClient.get(client) ?? createRepositories(createQueryExecutor(client));
    repositoriesByClient.set(client, repositories);
    return repositories;
  }

  return async (operation) => {
    const client = await callExternalService("database", () => pool.connect());
    let hasTransactionEnded = false;
    try {
      await sendCommand(client, "begin");
      const result = await operation(getRepositories(client));
      await sendCommand(client, "commit");
      hasTransactionEnded = true;
      return result;
    } catch (error) {
      if (isRefusal(error)) {
        await sendCommand(client, "rollback");
        hasTransactionEnded = true;
      }
      throw error;
    } finally {
      client.release(!hasTransactionEnded);
    }
  };
}
