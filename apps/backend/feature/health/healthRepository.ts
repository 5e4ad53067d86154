import { sql } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

export type HealthRepository = {
  /** Rejects when the database does not answer. */
  checkConnection: () => Promise<void>;
};

export function createHealthRepository(database: QueryExecutor): HealthRepository {
  return {
    async checkConnection() {
      await database.execute(sql`select 1`);
    },
  };
}
