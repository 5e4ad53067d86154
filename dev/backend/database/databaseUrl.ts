import { randomBytes } from "node:crypto";
import { URL } from "node:url";

export const DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/twotide";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Names a database that does not exist yet, on the server at `DATABASE_URL`. */
export function generateScratchDatabaseUrl(): string {
  return replaceDatabaseName(DATABASE_URL, `twotide_test_${randomBytes(8).toString("hex")}`);
}
