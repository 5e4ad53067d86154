import type { Language, Plan, Role, ThemeName } from "@twotide/domain";
import { pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { defineInstant } from "./instantColumn";

/** A sign-in identity. Every row that belongs to a person cascades from this table. */
export const accounts = pgTable("accounts", {
  id: uuid().primaryKey(),
  email: text().unique(),
  createdAt: defineInstant().notNull(),
});

/** The profile of an account. It exists from `POST /account` on. */
export const users = pgTable("users", {
  id: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: "cascade" }),
  role: text().$type<Role>().notNull(),
  displayName: text().notNull(),
  language: text().$type<Language>().notNull(),
  theme: text().$type<ThemeName>().notNull(),
  timeZone: text().notNull(),
  createdAt: defineInstant().notNull(),
  trialEndsAt: defineInstant(),
  pushToken: text(),
});

export const subscriptions = pgTable(
  "subscriptions",
  {
    ownerId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: "cascade" }),
    plan: text().$type<Plan>().notNull(),
    status: text().$type<"trial" | "active" | "expired">().notNull(),
    expiresAt: defineInstant().notNull(),
    /** `null`, like `storeSubscriptionId`, for a subscription that the operator granted. */
    store: text().$type<"appStore" | "googlePlay">(),
    storeSubscriptionId: text(),
  },
  (table) => [unique("subscriptions_store_unique").on(table.store, table.storeSubscriptionId)],
);
