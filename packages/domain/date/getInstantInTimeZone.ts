import { getDateInTimeZone, HOUR_MS, MINUTE_MS } from "./clock";
import type { LocalDate } from "./localDate";

// iOS can apply the phone's 24-hour setting to any locale, so AM and PM are optional.
const TIME_PATTERN = /(\d+):(\d+)\s*([AP]M)?/;

function getTimeOfDayMs(instant: Date, timeZone: string): number {
  const text = instant.toLocaleTimeString("en-US", {
    timeZone,
    hour: "numeric",
    minute: "2-digit",
  });
  const [, hourText, minuteText, dayPeriod] = TIME_PATTERN.exec(text) ?? [];
  const hour = (Number(hourText) % (dayPeriod ? 12 : 24)) + (dayPeriod === "PM" ? 12 : 0);
  return hour * HOUR_MS + Number(minuteText) * MINUTE_MS;
}

/** `instantMs` must be a whole minute. */
function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const instant = new Date(instantMs);
  const midnightMs = Date.parse(getDateInTimeZone(instant, timeZone));
  return midnightMs + getTimeOfDayMs(instant, timeZone) - instantMs;
}

/**
 * Returns the instant at which clocks in `timeZone` show `hour` o'clock on `date`. Date's local
 * methods cannot be used, since Hermes keeps the old UTC offset after a time zone change, and
 * dayjs's timezone plugin does not run on Hermes.
 */
export function getInstantInTimeZone(date: LocalDate, hour: number, timeZone: string): Date {
  const localTimeMs = Date.parse(date) + hour * HOUR_MS;
  // A daylight saving change can lie between `localTimeMs` and the result.
  const estimateMs = localTimeMs - getUtcOffsetMs(localTimeMs, timeZone);
  return new Date(localTimeMs - getUtcOffsetMs(estimateMs, timeZone));
}
