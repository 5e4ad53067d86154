import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/**
 * Matches the day logs that can affect cycles or patterns: those with a period mark, or with a
 * moderate or severe symptom. A query must repeat a partial index's condition to use that index.
 */
export function isHistoryRow(columns: Record<"periodFlag" | "symptoms", PgColumn>): SQL {
  return sql`(${columns.periodFlag} <> 'none' or ${columns.symptoms} @? '$.* ? (@ != "mild")')`;
}
