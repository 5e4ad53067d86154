import { isDeepStrictEqual } from "node:util";

import {
  createEmptyDayLog,
  type DayLog,
  type DayLogEdit,
  type LocalDate,
  mergeDayLogEdit,
} from "@twotide/domain";

import { EMPTY_EDIT_TIMES, resolveEditTime } from "../tracker/editTimes";
import { HISTORY_FIELDS } from "../tracker/historyRepository";
import type { StoredDayLog } from "./dayLogRepository";

type EditInput = {
  storedLogs: StoredDayLog[];
  edits: DayLogEdit[];
  /** Each edit takes one revision, from this one on. */
  firstRevision: number;
  now: Date;
};

type EditResult = {
  /** One log per edited date. */
  editedLogs: StoredDayLog[];
  /** Whether any edit changed one of the `HISTORY_FIELDS`. */
  isHistoryChanged: boolean;
};

function createEmptyStoredLog(date: LocalDate): StoredDayLog {
  return { dayLog: createEmptyDayLog(date), editTimes: EMPTY_EDIT_TIMES, revision: 0 };
}

function applyEdit(
  stored: StoredDayLog,
  edit: DayLogEdit,
  revision: number,
  now: Date,
): StoredDayLog {
  const { editedAt, adjustments } = resolveEditTime(stored.editTimes, edit.editedAt, now);
  const { dayLog, fieldEditedAt } = mergeDayLogEdit(
    { dayLog: stored.dayLog, fieldEditedAt: stored.editTimes.fields },
    { ...edit, editedAt },
  );
  return { dayLog, editTimes: { fields: fieldEditedAt, adjustments }, revision };
}

function hasHistoryChange(storedLog: DayLog, editedLog: DayLog): boolean {
  return HISTORY_FIELDS.some((field) => !isDeepStrictEqual(storedLog[field], editedLog[field]));
}

export function applyEdits({ storedLogs, edits, firstRevision, now }: EditInput): EditResult {
  const storedLogByDate = new Map(storedLogs.map((stored) => [stored.dayLog.date, stored]));
  const editedLogByDate = new Map<LocalDate, StoredDayLog>();
  let isHistoryChanged = false;

  for (const [index, edit] of edits.entries()) {
    const { date } = edit;
    const stored =
      editedLogByDate.get(date) ?? storedLogByDate.get(date) ?? createEmptyStoredLog(date);
    const edited = applyEdit(stored, edit, firstRevision + index, now);
    editedLogByDate.set(date, edited);
    isHistoryChanged ||= hasHistoryChange(stored.dayLog, edited.dayLog);
  }
  return { editedLogs: [...editedLogByDate.values()], isHistoryChanged };
}
