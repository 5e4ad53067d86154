import dayjs from "dayjs";

import type { CycleAnalysis } from "../cycle";
import { addDays, type LocalDate } from "../date";

export const REMINDER_KINDS = ["upcoming", "late"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** `triggerAt` is 09:00 on `date` in the device's time zone. */
export type Reminder = { kind: ReminderKind; date: LocalDate; triggerAt: Date };

const REMINDER_HOUR = 9;
const DAY_OFFSET_BY_KIND: Record<ReminderKind, number> = { upcoming: -2, late: 2 };

/** Returns at most one reminder of each kind, and none whose instant is `now` or earlier. */
export function listReminders({ prediction }: CycleAnalysis, now: Date): Reminder[] {
  if (prediction === null) return [];
  return REMINDER_KINDS.map((kind) => {
    const date = addDays(prediction.nextStart, DAY_OFFSET_BY_KIND[kind]);
    return { kind, date, triggerAt: dayjs(date).hour(REMINDER_HOUR).toDate() };
  }).filter(({ triggerAt }) => triggerAt > now);
}
