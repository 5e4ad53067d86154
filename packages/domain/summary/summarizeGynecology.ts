import { addDays, type LocalDate } from "../date";
import { type DayLog, GYN_FLAGS, type GynFlag } from "../dayLog";

/** Consecutive days with identical gynecology entries. */
export type GynRecord = {
  startDate: LocalDate;
  endDate: LocalDate;
  flags: GynFlag[];
  notes: string;
};

export type GynSummary = {
  /** Oldest first. Their notes are written for a doctor, so they are always included. */
  gynRecords: GynRecord[];
  /** The flags that were logged, in `GYN_FLAGS` order. `sawDoctor` counts the visits. */
  gynTotals: { flag: GynFlag; dayCount: number }[];
};

function isContinuation(previous: GynRecord, record: GynRecord): boolean {
  return (
    addDays(previous.endDate, 1) === record.startDate &&
    previous.notes === record.notes &&
    previous.flags.join() === record.flags.join()
  );
}

export function summarizeGynecology(sortedDayLogs: readonly DayLog[]): GynSummary {
  const gynRecords: GynRecord[] = [];
  for (const { date, gyn } of sortedDayLogs) {
    const flags = GYN_FLAGS.filter((flag) => gyn[flag]);
    const record = { startDate: date, endDate: date, flags, notes: gyn.notes.trim() };
    if (flags.length === 0 && record.notes === "") continue;
    const previous = gynRecords.at(-1);
    if (previous && isContinuation(previous, record)) previous.endDate = date;
    else gynRecords.push(record);
  }

  const gynTotals = GYN_FLAGS.map((flag) => ({
    flag,
    dayCount: sortedDayLogs.filter(({ gyn }) => gyn[flag]).length,
  })).filter(({ dayCount }) => dayCount > 0);
  return { gynRecords, gynTotals };
}
