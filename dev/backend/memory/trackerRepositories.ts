import type { StoredDayLog } from "@twotide/backend/feature/dayLog/dayLogRepository";
import type { Repositories } from "@twotide/backend/infra/database/repositories";
import type * as schema from "@twotide/drizzle";

import type { MemoryTables } from "./memoryTables";

export function createTrackerRepository({ trackers }: MemoryTables): Repositories["tracker"] {
  return {
    async insertTracker(tracker) {
      trackers.insertRow(tracker);
    },
    findTracker: async (id) => trackers.findRow({ id }),
    lockTracker: async (id) => trackers.findRow({ id }),
    reserveRevisions: async (id, revisionCount) =>
      trackers.updateRows({ id }, ({ revision }) => ({ revision: revision + revisionCount }))[0],
    async updateTracker(id, changes) {
      trackers.updateRows({ id }, () => changes);
    },
  };
}

function toStoredDayLog(row: typeof schema.dayLogs.$inferSelect): StoredDayLog {
  const { trackerId, revision, editTimes, otherFields, ...columnFields } = row;
  return { dayLog: { ...columnFields, ...otherFields }, editTimes, revision };
}

export function createDayLogRepository({ dayLogs }: MemoryTables): Repositories["dayLog"] {
  return {
    async findDayLog(trackerId, date) {
      const row = dayLogs.findRow({ trackerId, date });
      return row && toStoredDayLog(row);
    },
    async saveDayLog(trackerId, { dayLog, ...metadata }) {
      const { date, periodFlag, isOneDayPeriod, symptoms, ...otherFields } = dayLog;
      const key = { trackerId, date };
      dayLogs.upsertRow(key, {
        ...key,
        ...metadata,
        periodFlag,
        isOneDayPeriod,
        symptoms,
        otherFields,
      });
    },
    listChangedDayLogs: async (trackerId, sinceRevision, limit) =>
      dayLogs
        .listRows((row) => row.trackerId === trackerId && row.revision > sinceRevision)
        .sort((left, right) => left.revision - right.revision)
        .slice(0, limit)
        .map(toStoredDayLog),
    listHistory: async (trackerId, startDate) =>
      dayLogs
        .listRows((row) => row.trackerId === trackerId && row.date >= startDate)
        .filter((row) => row.periodFlag !== "none" || Object.keys(row.symptoms).length > 0)
        .sort((left, right) => left.date.localeCompare(right.date))
        .map(({ date, periodFlag, isOneDayPeriod, symptoms }) => ({
          date,
          periodFlag,
          isOneDayPeriod,
          symptoms,
        })),
    async deleteDayLogs(trackerId) {
      dayLogs.deleteRows({ trackerId });
    },
  };
}

export function createPatternAlertRepository({
  patternAlerts,
}: MemoryTables): Repositories["patternAlert"] {
  return {
    listAlerts: async (trackerId) => patternAlerts.listRows({ trackerId }),
    async replaceAlerts(trackerId, alerts) {
      patternAlerts.deleteRows({ trackerId });
      for (const alert of alerts) patternAlerts.insertRow(alert);
    },
  };
}

export function createAnniversaryRepository({
  anniversaries,
}: MemoryTables): Repositories["anniversary"] {
  return {
    listAnniversaries: async (trackerId) =>
      anniversaries
        .listRows({ trackerId })
        .sort(
          (left, right) =>
            left.month - right.month || left.day - right.day || left.id.localeCompare(right.id),
        )
        .map(({ id, month, day, title }) => ({ id, month, day, title })),
    saveAnniversary: async (trackerId, anniversary) =>
      anniversaries.upsertRow({ trackerId, id: anniversary.id }, { trackerId, ...anniversary }),
    async deleteAnniversary(trackerId, id) {
      anniversaries.deleteRows({ trackerId, id });
    },
  };
}
