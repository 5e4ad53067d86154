import type { DayLog, LocalDate } from "@twotide/domain";
import { dayLogs, type EditTimes } from "@twotide/drizzle";
import { and, eq, gt, sql } from "drizzle-orm";

import type { QueryExecutor } from "../../infra/database/queryExecutor";

export type StoredDayLog = { dayLog: DayLog; editTimes: EditTimes; revision: number };

export type DayLogRepository = {
  /** Returns the logs that exist for `dates`, in no particular order. */
  listDayLogs: (trackerId: string, dates: LocalDate[]) => Promise<StoredDayLog[]>;
  /** Inserts each log, or replaces the one with the same date. The dates must be distinct. */
  saveDayLogs: (trackerId: string, storedDayLogs: StoredDayLog[]) => Promise<void>;
  /** Returns at most `limit` logs with `revision > sinceRevision`, by ascending revision. */
  listChangedDayLogs: (
    trackerId: string,
    sinceRevision: number,
    limit: number,
  ) => Promise<StoredDayLog[]>;
  deleteDayLogs: (trackerId: string) => Promise<void>;
};

export function toStoredDayLog(row: typeof dayLogs.$inferSelect): StoredDayLog {
  const { date, periodFlag, isOneDayPeriod, symptoms, otherFields, editTimes, revision } = row;
  return {
    dayLog: { date, periodFlag, isOneDayPeriod, symptoms, ...otherFields },
    editTimes,
    revision,
  };
}

/** The keys are the SQL column names, which `json_populate_recordset` expects. */
function toJsonRow(trackerId: string, { dayLog, editTimes, revision }: StoredDayLog): object {
  const { date, periodFlag, isOneDayPeriod, symptoms, ...otherFields } = dayLog;
  return {
    tracker_id: trackerId,
    date,
    revision,
    period_flag: periodFlag,
    is_one_day_period: isOneDayPeriod,
    symptoms,
    other_fields: otherFields,
    edit_times: editTimes,
  };
}

export function createDayLogRepository(database: QueryExecutor): DayLogRepository {
  const dayLogsQuery = database
    .select()
    .from(dayLogs)
    .where(
      and(
        eq(dayLogs.trackerId, sql.placeholder("trackerId")),
        sql`${dayLogs.date} = any(${sql.placeholder("dates")})`,
      ),
    )
    .prepare("list_day_logs");

  // With the rows in one JSON parameter, one prepared statement serves every batch size.
  const saveQuery = database
    .insert(dayLogs)
    .select(
      sql`select * from json_populate_recordset(null::${dayLogs}, ${sql.placeholder("rows")})`,
    )
    .onConflictDoUpdate({
      target: [dayLogs.trackerId, dayLogs.date],
      set: {
        revision: sql`excluded.revision`,
        periodFlag: sql`excluded.period_flag`,
        isOneDayPeriod: sql`excluded.is_one_day_period`,
        symptoms: sql`excluded.symptoms`,
        otherFields: sql`excluded.other_fields`,
        editTimes: sql`excluded.edit_times`,
      },
    })
    .prepare("save_day_logs");

  return {
    async listDayLogs(trackerId, dates) {
      return (await dayLogsQuery.execute({ trackerId, dates })).map(toStoredDayLog);
    },
    async saveDayLogs(trackerId, storedDayLogs) {
      const rows = storedDayLogs.map((storedDayLog) => toJsonRow(trackerId, storedDayLog));
      await saveQuery.execute({ rows: JSON.stringify(rows) });
    },
    async listChangedDayLogs(trackerId, sinceRevision, limit) {
      const rows = await database
        .select()
        .from(dayLogs)
        .where(and(eq(dayLogs.trackerId, trackerId), gt(dayLogs.revision, sinceRevision)))
        .orderBy(dayLogs.revision)
        .limit(limit);
      return rows.map(toStoredDayLog);
    },
    async deleteDayLogs(trackerId) {
      await database.delete(dayLogs).where(eq(dayLogs.trackerId, trackerId));
    },
  };
}
