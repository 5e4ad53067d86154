import { toStoredDayLog } from "@twotide/backend/feature/dayLog/dayLogRepository";
import type { HistoryEntry } from "@twotide/backend/feature/tracker/historyRepository";
import type { Repositories } from "@twotide/backend/infra/database/repositories";
import { compareByDate } from "@twotide/domain";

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

export function createDayLogRepository({ dayLogs }: MemoryTables): Repositories["dayLog"] {
  return {
    listDayLogs: async (trackerId, dates) =>
      dayLogs
        .listRows((row) => row.trackerId === trackerId && dates.includes(row.date))
        .map(toStoredDayLog),
    async saveDayLogs(trackerId, storedDayLogs) {
      for (const { dayLog, ...metadata } of storedDayLogs) {
        const { date, periodFlag, isOneDayPeriod, symptoms, ...otherFields } = dayLog;
        dayLogs.upsertRow(
          { trackerId, date },
          { trackerId, date, periodFlag, isOneDayPeriod, symptoms, otherFields, ...metadata },
        );
      }
    },
    listChangedDayLogs: async (trackerId, sinceRevision, limit) =>
      dayLogs
        .listRows((row) => row.trackerId === trackerId && row.revision > sinceRevision)
        .sort((left, right) => left.revision - right.revision)
        .slice(0, limit)
        .map(toStoredDayLog),
    async deleteDayLogs(trackerId) {
      dayLogs.deleteRows({ trackerId });
    },
  };
}

function isHistoryEntry({ periodFlag, symptoms }: HistoryEntry): boolean {
  return periodFlag !== "none" || Object.values(symptoms).some((severity) => severity !== "mild");
}

export function createHistoryRepository({ dayLogs }: MemoryTables): Repositories["history"] {
  function listEntries(trackerId: string): HistoryEntry[] {
    return dayLogs
      .listRows((row) => row.trackerId === trackerId && isHistoryEntry(row))
      .sort(compareByDate)
      .map(({ trackerId, revision, editTimes, otherFields, ...entry }) => entry);
  }

  return {
    async listRecentEntries(trackerId, today, cycleCount) {
      const entries = listEntries(trackerId).filter(({ date }) => date <= today);
      const starts = entries.filter(({ periodFlag }) => periodFlag === "start");
      const [firstStart] = starts.slice(-cycleCount);
      return entries.filter(({ date }) => firstStart && date >= firstStart.date);
    },
    async listMarksThroughLastEnd(trackerId, beforeDate) {
      const marks = listEntries(trackerId).filter(
        ({ date, periodFlag }) => date < beforeDate && periodFlag !== "none",
      );
      const lastEndIndex = marks.findLastIndex(
        ({ periodFlag, isOneDayPeriod }) => periodFlag === "end" || isOneDayPeriod,
      );
      return marks.slice(0, lastEndIndex + 1);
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
