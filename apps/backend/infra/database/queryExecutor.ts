import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Pool, PoolClient } from "pg";

/** The connection pool, or the connection of one transaction. */
export type QueryExecutor = NodePgDatabase;

export function createQueryExecutor(client: Pool | PoolClient): QueryExecutor {
  return drizzle({ client, casing: "snake_case" });
}

/** For statements that always return a row, such as an upsert with `returning`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected the statement to return a row");
  return row;
}
