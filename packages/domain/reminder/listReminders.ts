import { addDays, getInstantInTimeZone, type LocalDate } from "../date";

export const REMINDER_KINDS = ["upcoming", "late"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export type Reminder = { kind: ReminderKind; triggerAt: Date };

type ReminderInput = { nextStart: LocalDate; timeZone: string; now: Date };

const REMINDER_HOUR = 9;
const DAY_OFFSET_BY_KIND: Record<ReminderKind, number> = { upcoming: -2, late: 2 };

/** Returns at most one reminder of each kind, and none whose instant is `now` or earlier. */
export function listReminders({ nextStart, timeZone, now }: ReminderInput): Reminder[] {
  return REMINDER_KINDS.map((kind) => {
    const date = addDays(nextStart, DAY_OFFSET_BY_KIND[kind]);
    return { kind, triggerAt: getInstantInTimeZone(date, REMINDER_HOUR, timeZone) };
  }).filter(({ triggerAt }) => triggerAt > now);
}
