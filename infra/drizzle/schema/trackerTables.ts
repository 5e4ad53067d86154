import type { CycleSettings, DayLog, Severity, SharingSettings, SymptomId } from "@twotide/domain";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "./accountTables";
import { isHistoryRow } from "./historyCondition";
import { defineInstant } from "./instantColumn";

/** What the server needs to order edits to one record. All values are ISO instants. */
export type EditTimes = {
  /** The `editedAt` of the winning edit, by field. */
  fields: Record<string, string>;
  /** Recent edits whose `editedAt` lay in the future, with the time that replaced it. */
  adjustments: { claimedAt: string; assignedAt: string }[];
};

/** One row per tracker. Its row lock serializes every change that affects what is shared. */
export const trackers = pgTable("trackers", {
  id: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  revision: integer().notNull(),
  recordsEpoch: integer().notNull(),
  recordsDeletedAt: defineInstant(),
  cycleSettings: jsonb().$type<CycleSettings>().notNull(),
  cycleSettingsEditTimes: jsonb().$type<EditTimes>().notNull(),
  sharingSettings: jsonb().$type<SharingSettings>().notNull(),
  /**
   * `linkedAt` of the active link, or `null`. A query that waits for the lock rereads only the
   * locked row, so a join to `links` could miss a concurrent unlink.
   */
  linkedAt: date(),
});

/** The fields that cycle analysis reads are columns, so a history query loads nothing else. */
export const dayLogs = pgTable(
  "day_logs",
  {
    trackerId: uuid()
      .notNull()
      .references(() => trackers.id, { onDelete: "cascade" }),
    date: date().notNull(),
    /** Unique per tracker, so a page of changes can end on any row. */
    revision: integer().notNull(),
    periodFlag: text().$type<DayLog["periodFlag"]>().notNull(),
    isOneDayPeriod: boolean().notNull(),
    symptoms: jsonb().$type<DayLog["symptoms"]>().notNull(),
    otherFields: jsonb()
      .$type<Omit<DayLog, "date" | "periodFlag" | "isOneDayPeriod" | "symptoms">>()
      .notNull(),
    editTimes: jsonb().$type<EditTimes>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.trackerId, table.date] }),
    index().on(table.trackerId, table.revision),
    // One tracker's rows are spread over the table, so this index covers the history queries.
    index("day_logs_history_index")
      .on(table.trackerId, table.date, table.periodFlag, table.isOneDayPeriod, table.symptoms)
      .where(isHistoryRow(table)),
  ],
);

export const patternAlerts = pgTable(
  "pattern_alerts",
  {
    trackerId: uuid()
      .notNull()
      .references(() => trackers.id, { onDelete: "cascade" }),
    symptomId: text().$type<SymptomId>().notNull(),
    severity: text().$type<Severity>().notNull(),
    cycleDay: integer().notNull(),
    cyclesMatched: integer().notNull(),
    /** `null` while the period is late. */
    expectedDate: date(),
  },
  (table) => [primaryKey({ columns: [table.trackerId, table.symptomId, table.cycleDay] })],
);

export const anniversaries = pgTable(
  "anniversaries",
  {
    trackerId: uuid()
      .notNull()
      .references(() => trackers.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
    month: integer().notNull(),
    day: integer().notNull(),
    title: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.trackerId, table.id] })],
);
