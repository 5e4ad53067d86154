import type { ActiveLink } from "@twotide/backend/feature/link/linkRepository";
import { getFirstRow } from "@twotide/backend/infra/database/queryExecutor";
import type { Repositories } from "@twotide/backend/infra/database/repositories";

import type { MemoryTables } from "./memoryTables";

function findActiveLink(tables: MemoryTables, userId: string): ActiveLink | undefined {
  const link = tables.links.findRow(
    ({ status, trackerId, partnerId }) =>
      status === "active" && [trackerId, partnerId].includes(userId),
  );
  if (!link?.partnerId || !link.linkedAt) return undefined;

  const tracker = getFirstRow(tables.users.listRows({ id: link.trackerId }));
  const partner = getFirstRow(tables.users.listRows({ id: link.partnerId }));
  return {
    id: link.id,
    linkedAt: link.linkedAt,
    tracker,
    partner,
    trackerSubscription: tables.subscriptions.findRow({ ownerId: tracker.id }) ?? null,
    partnerSubscription: tables.subscriptions.findRow({ ownerId: partner.id }) ?? null,
    sharedDay: tables.sharedDays.findRow({ trackerId: tracker.id }) ?? null,
  };
}

export function createLinkRepository(tables: MemoryTables): Repositories["link"] {
  const { links } = tables;

  return {
    async insertLink(link) {
      if (link.code && links.findRow({ code: link.code })) return false;
      links.insertRow(link);
      return true;
    },
    findActiveLink: async (userId) => findActiveLink(tables, userId),
    findPendingLink: async (trackerId) => links.findRow({ status: "pending", trackerId }),
    findLinkByCode: async (code) => links.findRow({ code }),
    async updateLink(id, changes) {
      links.updateRows({ id }, () => changes);
    },
    async deletePendingLink(trackerId) {
      links.deleteRows({ status: "pending", trackerId });
    },
    async deleteExpiredPendingLinks(now) {
      links.deleteRows((link) => link.status === "pending" && link.codeExpiresAt <= now);
    },
  };
}

export function createSharedDayRepository({ sharedDays }: MemoryTables): Repositories["sharedDay"] {
  return {
    findSharedDay: async (trackerId) => sharedDays.findRow({ trackerId }),
    saveSharedDay: async (row) => sharedDays.upsertRow({ trackerId: row.trackerId }, row),
    async deleteSharedDay(trackerId) {
      sharedDays.deleteRows({ trackerId });
    },
  };
}
