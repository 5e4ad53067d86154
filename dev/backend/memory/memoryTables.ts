import * as schema from "@twotide/drizzle";

import type { RowByTableName } from "../database/devDatabase";
import { createMemoryTable, type MemoryTable } from "./memoryTable";

/** One table for each table of the Drizzle schema. */
export type MemoryTables = { [Name in keyof RowByTableName]: MemoryTable<RowByTableName[Name]> };

export function createMemoryTables(): MemoryTables {
  const entries = Object.keys(schema).map((name) => [name, createMemoryTable()]);
  return Object.fromEntries(entries);
}

/** Does the work of the schema's `on delete cascade` foreign keys. */
export function deleteAccountRows(tables: MemoryTables, id: string): void {
  const links = tables.links.deleteRows((link) => link.trackerId === id || link.partnerId === id);
  for (const { id: linkId } of links) {
    tables.messages.deleteRows({ linkId });
    tables.coachingRecords.deleteRows({ linkId });
  }
  tables.dayLogs.deleteRows({ trackerId: id });
  tables.patternAlerts.deleteRows({ trackerId: id });
  tables.anniversaries.deleteRows({ trackerId: id });
  tables.sharedDays.deleteRows({ trackerId: id });
  tables.partnerNotes.deleteRows({ partnerId: id });
  tables.subscriptions.deleteRows({ ownerId: id });
  tables.sessions.deleteRows({ accountId: id });
  tables.oauthIdentities.deleteRows({ accountId: id });
  tables.trackers.deleteRows({ id });
  tables.users.deleteRows({ id });
  tables.accounts.deleteRows({ id });
}
