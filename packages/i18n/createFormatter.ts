import type { LocalDate } from "@twotide/domain";

/** The examples are in en-US. */
const DATE_STYLES = {
  /** Mar 24 */
  short: { month: "short", day: "numeric" },
  /** Mar 24, 2027 */
  shortWithYear: { year: "numeric", month: "short", day: "numeric" },
  /** Wed, Mar 24 */
  shortWithWeekday: { weekday: "short", month: "short", day: "numeric" },
  /** March 24 */
  long: { month: "long", day: "numeric" },
  /** March 24, 2027 */
  longWithYear: { year: "numeric", month: "long", day: "numeric" },
  /** Wednesday, March 24 */
  longWithWeekday: { weekday: "long", month: "long", day: "numeric" },
  /** March */
  month: { month: "long" },
  /** Mar */
  monthShort: { month: "short" },
  /** March 2027 */
  monthWithYear: { year: "numeric", month: "long" },
  /** 2027 */
  year: { year: "numeric" },
  /** Wed */
  weekdayShort: { weekday: "short" },
  /** W */
  weekdayNarrow: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type Formatter = {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  formatDateRange: (startDate: LocalDate, endDate: LocalDate, style?: DateStyle) => string;
  /** Formats the time of day of the ISO `instant` in the device's time zone. */
  formatTime: (instant: string) => string;
  formatNumber: (value: number) => string;
  /** `ratio` is from 0 to 1. */
  formatPercent: (ratio: number) => string;
  formatPrice: (amount: number, currencyCode: string) => string;
};

export function createFormatter(locale: string, timeZone: string): Formatter {
  const dateFormatByStyle: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    hour: "numeric",
    minute: "2-digit",
  });
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent" });

  function formatDate(date: LocalDate, style: DateStyle): string {
    // `new Date("YYYY-MM-DD")` is midnight UTC, so formatting in UTC keeps the calendar day.
    dateFormatByStyle[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      timeZone: "UTC",
    });
    return dateFormatByStyle[style].format(new Date(date));
  }

  return {
    formatDate,
    formatDateRange: (startDate, endDate, style = "short") =>
      startDate === endDate
        ? formatDate(startDate, style)
        : `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`,
    formatTime: (instant) => timeFormat.format(new Date(instant)),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatPrice: (amount, currency) =>
      new Intl.NumberFormat(locale, { style: "currency", currency }).format(amount),
  };
}
