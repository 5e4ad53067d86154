import { Client, escapeIdentifier } from "pg";

import { getDatabaseName, replaceDatabaseName } from "./databaseUrl";

const MAINTENANCE_DATABASE_NAME = "postgres";
const CONNECTION_TIMEOUT_MS = 5000;

/** Runs `operation` on a connection of its own. */
export async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithClient(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    async (client) => {
      const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
      if (rowCount === 0) await client.query(`create database ${escapeIdentifier(name)}`);
    },
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), (client) =>
    client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`),
  );
}
