import type { DatabaseConnection } from "@twotide/backend/infra/database/connectDatabase";
import type * as schema from "@twotide/drizzle";

type Schema = typeof schema;

export type RowByTableName = { [Name in keyof Schema]: Schema[Name]["$inferSelect"] };

/** PostgreSQL or its in-memory stand-in. */
export type DevDatabase = DatabaseConnection & {
  /** Returns every row of every table, keyed by the table's name in the Drizzle schema. */
  readTables: () => Promise<{ [Name in keyof RowByTableName]: RowByTableName[Name][] }>;
  resetRateLimits: () => Promise<void>;
  deleteAllRows: () => Promise<void>;
};
