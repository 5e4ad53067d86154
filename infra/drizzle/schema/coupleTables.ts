import type { SharedDay } from "@twotide/domain";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "./accountTables";
import { defineInstant } from "./instantColumn";
import { trackers } from "./trackerTables";

export const links = pgTable(
  "links",
  {
    id: uuid().primaryKey(),
    trackerId: uuid()
      .notNull()
      .references(() => trackers.id, { onDelete: "cascade" }),
    partnerId: uuid().references(() => users.id, { onDelete: "cascade" }),
    status: text().$type<"pending" | "active" | "unlinked">().notNull(),
    /** Set only while `status` is pending. */
    code: text().unique(),
    codeExpiresAt: defineInstant().notNull(),
    linkedAt: date(),
  },
  (table) => [
    index().on(table.trackerId),
    index().on(table.partnerId),
    uniqueIndex("links_open_tracker_index")
      .on(table.trackerId)
      .where(sql`${table.status} <> 'unlinked'`),
    uniqueIndex("links_active_partner_index")
      .on(table.partnerId)
      .where(sql`${table.status} = 'active'`),
  ],
);

/** The only source of a partner's card. One row per tracker, because only today is served. */
export const sharedDays = pgTable("shared_days", {
  trackerId: uuid()
    .primaryKey()
    .references(() => trackers.id, { onDelete: "cascade" }),
  date: date().notNull(),
  /** `json` keeps the key order, so a stored and a freshly built response are byte-identical. */
  fields: json().$type<SharedDay>(),
});

// The tables below hold client-generated IDs. Each primary key includes the owner, so an ID cannot
// address another owner's row.

export const messages = pgTable(
  "messages",
  {
    linkId: uuid()
      .notNull()
      .references(() => links.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    senderId: uuid().notNull(),
    text: text().notNull(),
    openerId: text(),
    sentAt: defineInstant().notNull(),
    isRead: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.id] }),
    index().on(table.linkId, table.sequence),
    index("messages_unread_index").on(table.linkId).where(sql`not ${table.isRead}`),
  ],
);

export const coachingRecords = pgTable(
  "coaching_records",
  {
    linkId: uuid()
      .notNull()
      .references(() => links.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    partnerId: uuid().notNull(),
    suggestionId: text().notNull(),
    date: date().notNull(),
    doneAt: defineInstant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.id] }),
    index().on(table.linkId, table.sequence),
  ],
);

export const partnerNotes = pgTable(
  "partner_notes",
  {
    partnerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
    date: date().notNull(),
    text: text().notNull(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.partnerId, table.id] })],
);
