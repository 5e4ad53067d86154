import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** The connection pool, or the connection of one transaction. */
export type QueryExecutor = PgDatabase<PgQueryResultHKT>;

/** For statements that always return a row, such as an upsert with `returning`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected the statement to return a row");
  return row;
}
