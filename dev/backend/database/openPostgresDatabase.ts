import { connectDatabase } from "@twotide/backend/infra/database/connectDatabase";
import { migrateDatabase } from "@twotide/backend/infra/database/migrateDatabase";
import * as schema from "@twotide/drizzle";
import { drizzle } from "drizzle-orm/node-postgres";

import { createDatabaseIfMissing } from "./databaseAdmin";
import type { DevDatabase } from "./devDatabase";

/** Creates the database at `databaseUrl` when it is missing, and applies pending migrations. */
export async function openPostgresDatabase(databaseUrl: string): Promise<DevDatabase> {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const connection = connectDatabase(databaseUrl);
  const admin = drizzle(databaseUrl, { casing: "snake_case" });
  // Without a listener, the loss of an idle connection would end the process.
  admin.$client.on("error", () => {});

  return {
    ...connection,
    async closeConnections() {
      await connection.closeConnections();
      await admin.$client.end();
    },
    async readTables() {
      const entries = [];
      for (const [name, table] of Object.entries(schema)) {
        entries.push([name, await admin.select().from(table)]);
      }
      return Object.fromEntries(entries);
    },
    async resetRateLimits() {
      await admin.delete(schema.rateLimits);
    },
    async deleteAllRows() {
      for (const table of Object.values(schema)) await admin.delete(table);
    },
  };
}
