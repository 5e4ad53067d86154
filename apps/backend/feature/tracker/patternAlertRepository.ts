import { patternAlerts } from "@twotide/drizzle";
import { eq, sql } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

type PatternAlertRow = typeof patternAlerts.$inferSelect;

export type PatternAlertRepository = {
  /** In no particular order. */
  listAlerts: (trackerId: string) => Promise<PatternAlertRow[]>;
  replaceAlerts: (trackerId: string, alerts: PatternAlertRow[]) => Promise<void>;
};

export function createPatternAlertRepository(database: QueryExecutor): PatternAlertRepository {
  const alertsQuery = database
    .select()
    .from(patternAlerts)
    .where(eq(patternAlerts.trackerId, sql.placeholder("trackerId")))
    .prepare("list_pattern_alerts");

  return {
    listAlerts: (trackerId) => alertsQuery.execute({ trackerId }),
    async replaceAlerts(trackerId, alerts) {
      await database.delete(patternAlerts).where(eq(patternAlerts.trackerId, trackerId));
      if (alerts.length > 0) await database.insert(patternAlerts).values(alerts);
    },
  };
}
