import type { DayLog, LocalDate } from "@twotide/domain";
import { dayLogs } from "@twotide/drizzle";
import { isHistoryRow } from "@twotide/drizzle/schema/historyCondition";
import { and, between, desc, eq, lt, lte, max, min, type SQL, sql } from "drizzle-orm";

import { getFirstRow, type QueryExecutor } from "../../infra/database/queryExecutor";

/** The fields that pattern alerts and the shared cycle fields are derived from. */
export const HISTORY_FIELDS = ["date", "periodFlag", "isOneDayPeriod", "symptoms"] as const;
export type HistoryEntry = Pick<DayLog, (typeof HISTORY_FIELDS)[number]>;

/** Each list is sorted by ascending date. */
export type HistoryRepository = {
  /**
   * Returns the days of the latest `cycleCount` cycles up to `today` that have a period mark, or a
   * moderate or severe symptom.
   */
  listRecentEntries: (
    trackerId: string,
    today: LocalDate,
    cycleCount: number,
  ) => Promise<HistoryEntry[]>;
  /** Returns the days with a period mark, up to the last End that precedes `beforeDate`. */
  listMarksThroughLastEnd: (trackerId: string, beforeDate: LocalDate) => Promise<HistoryEntry[]>;
};

const { date, periodFlag, isOneDayPeriod, symptoms } = dayLogs;
const isOwnEntry = and(eq(dayLogs.trackerId, sql.placeholder("trackerId")), isHistoryRow(dayLogs));
const isMark = sql`${periodFlag} <> 'none'`;
const isStart = sql`${periodFlag} = 'start'`;
const isEnd = sql`(${periodFlag} = 'end' or ${isOneDayPeriod})`;

function prepareEntriesQuery(
  database: QueryExecutor,
  statementName: string,
  condition: SQL | undefined,
): (parameters: Record<string, unknown>) => Promise<HistoryEntry[]> {
  const entry = database
    .select({
      date,
      periodFlag: sql`${periodFlag}`.as("periodFlag"),
      isOneDayPeriod: sql`${isOneDayPeriod}`.as("isOneDayPeriod"),
      symptoms,
    })
    .from(dayLogs)
    .where(and(isOwnEntry, condition))
    .orderBy(date)
    .as("entry");
  // One JSON value decodes faster than one driver row per day.
  const query = database
    .select({ entries: sql<HistoryEntry[]>`coalesce(json_agg(entry), '[]')` })
    .from(entry)
    .prepare(statementName);
  return async (parameters) => getFirstRow(await query.execute(parameters)).entries;
}

export function createHistoryRepository(database: QueryExecutor): HistoryRepository {
  const recentStarts = database
    .select({ date })
    .from(dayLogs)
    .where(and(isOwnEntry, isStart, lte(date, sql.placeholder("today"))))
    .orderBy(desc(date))
    .limit(sql.placeholder("cycleCount"))
    .as("recent_starts");
  const firstStartDate = database.select({ date: min(recentStarts.date) }).from(recentStarts);
  const queryRecentEntries = prepareEntriesQuery(
    database,
    "list_recent_entries",
    between(date, firstStartDate, sql.placeholder("today")),
  );

  const lastEndDate = database
    .select({ date: max(date) })
    .from(dayLogs)
    .where(and(isOwnEntry, isEnd, lt(date, sql.placeholder("beforeDate"))));
  const queryMarks = prepareEntriesQuery(
    database,
    "list_marks_through_last_end",
    and(isMark, lte(date, lastEndDate)),
  );

  return {
    listRecentEntries: (trackerId, today, cycleCount) =>
      queryRecentEntries({ trackerId, today, cycleCount }),
    listMarksThroughLastEnd: (trackerId, beforeDate) => queryMarks({ trackerId, beforeDate }),
  };
}
