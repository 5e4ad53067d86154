import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** SQLSTATE classes: connection exception, insufficient resources, and shutdown or timeout. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

/** Whether a query failed because of the connection or the database's state, not its content. */
export function isDatabaseOutage(error: Error): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  // The driver raises a `DatabaseError` only when PostgreSQL has answered.
  if (!(error.cause instanceof DatabaseError)) return true;
  return OUTAGE_SQLSTATE_PATTERN.test(error.cause.code ?? "");
}
