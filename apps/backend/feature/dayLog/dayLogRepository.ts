import type { DayLog, LocalDate } from "@twotide/domain";
import { dayLogs, type EditTimes } from "@twotide/drizzle";
import { and, eq, gt, gte, sql } from "drizzle-orm";

import { getFirstRow, type QueryExecutor } from "../../infra/database/queryExecutor";

export type StoredDayLog = { dayLog: DayLog; editTimes: EditTimes; revision: number };

/** The fields that pattern alerts and the shared cycle fields are derived from. */
export const HISTORY_FIELDS = ["date", "periodFlag", "isOneDayPeriod", "symptoms"] as const;
type HistoryEntry = Pick<DayLog, (typeof HISTORY_FIELDS)[number]>;

export type DayLogRepository = {
  findDayLog: (trackerId: string, date: LocalDate) => Promise<StoredDayLog | undefined>;
  /** Inserts the log, or replaces the one with the same date. */
  saveDayLog: (trackerId: string, storedDayLog: StoredDayLog) => Promise<void>;
  /** Returns at most `limit` logs with `revision > sinceRevision`, by ascending revision. */
  listChangedDayLogs: (
    trackerId: string,
    sinceRevision: number,
    limit: number,
  ) => Promise<StoredDayLog[]>;
  /** Returns the days from `startDate` on with a period flag or a symptom, by ascending date. */
  listHistory: (trackerId: string, startDate: LocalDate) => Promise<HistoryEntry[]>;
  deleteDayLogs: (trackerId: string) => Promise<void>;
};

function toStoredDayLog(row: typeof dayLogs.$inferSelect): StoredDayLog {
  const { date, periodFlag, isOneDayPeriod, symptoms, otherFields, editTimes, revision } = row;
  return {
    dayLog: { date, periodFlag, isOneDayPeriod, symptoms, ...otherFields },
    editTimes,
    revision,
  };
}

export function createDayLogRepository(database: QueryExecutor): DayLogRepository {
  const isOwnLog = eq(dayLogs.trackerId, sql.placeholder("trackerId"));

  const dayLogQuery = database
    .select()
    .from(dayLogs)
    .where(and(isOwnLog, eq(dayLogs.date, sql.placeholder("date"))))
    .prepare("find_day_log");

  const saveQuery = database
    .insert(dayLogs)
    .values({
      trackerId: sql.placeholder("trackerId"),
      date: sql.placeholder("date"),
      revision: sql.placeholder("revision"),
      periodFlag: sql.placeholder("periodFlag"),
      isOneDayPeriod: sql.placeholder("isOneDayPeriod"),
      symptoms: sql.placeholder("symptoms"),
      otherFields: sql.placeholder("otherFields"),
      editTimes: sql.placeholder("editTimes"),
    })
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
    .prepare("save_day_log");

  const history = database
    .select({
      date: dayLogs.date,
      periodFlag: sql`${dayLogs.periodFlag}`.as("periodFlag"),
      isOneDayPeriod: sql`${dayLogs.isOneDayPeriod}`.as("isOneDayPeriod"),
      symptoms: dayLogs.symptoms,
    })
    .from(dayLogs)
    .where(
      and(
        isOwnLog,
        gte(dayLogs.date, sql.placeholder("startDate")),
        sql`(${dayLogs.periodFlag} <> 'none' or ${dayLogs.symptoms} <> '{}')`,
      ),
    )
    .orderBy(dayLogs.date)
    .as("history");
  // One JSON value decodes faster than one driver row per day.
  const historyQuery = database
    .select({ entries: sql<HistoryEntry[]>`coalesce(json_agg(history), '[]')` })
    .from(history)
    .prepare("list_history");

  return {
    async findDayLog(trackerId, date) {
      const [row] = await dayLogQuery.execute({ trackerId, date });
      return row && toStoredDayLog(row);
    },
    async saveDayLog(trackerId, { dayLog, editTimes, revision }) {
      const { date, periodFlag, isOneDayPeriod, symptoms, ...otherFields } = dayLog;
      await saveQuery.execute({
        trackerId,
        date,
        revision,
        periodFlag,
        isOneDayPeriod,
        symptoms,
        otherFields,
        editTimes,
      });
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
    async listHistory(trackerId, startDate) {
      return getFirstRow(await historyQuery.execute({ trackerId, startDate })).entries;
    },
    async deleteDayLogs(trackerId) {
      await database.delete(dayLogs).where(eq(dayLogs.trackerId, trackerId));
    },
  };
}
