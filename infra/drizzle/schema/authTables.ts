import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { accounts } from "./accountTables";
import { defineInstant } from "./instantColumn";

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    expiresAt: defineInstant().notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.expiresAt)],
);

export const emailCodes = pgTable("email_codes", {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineInstant().notNull(),
});

export const oauthIdentities = pgTable(
  "oauth_identities",
  {
    provider: text().$type<"apple" | "google">().notNull(),
    subject: text().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    clientId: text().notNull(),
    /** Kept only to revoke Apple's authorization when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index().on(table.accountId),
  ],
);

export const oauthNonces = pgTable("oauth_nonces", {
  nonceHash: text().primaryKey(),
  expiresAt: defineInstant().notNull(),
});

/** Fixed-window counters. `subject` is an account ID, or the keyed hash of an address. */
export const rateLimits = pgTable(
  "rate_limits",
  {
    subject: text().notNull(),
    name: text().notNull(),
    count: integer().notNull(),
    expiresAt: defineInstant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.name] })],
);
