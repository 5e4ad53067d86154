import { addDays, type LocalDate, normalizeText } from "@twotide/domain";
import dayjs from "dayjs";
import english from "dayjs/locale/en.js";
import spanish from "dayjs/locale/es.js";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import utc from "dayjs/plugin/utc.js";

import { isLocalDate } from "../parse/importEntry";
import type { DateOrder } from "../parse/parseResult";

dayjs.extend(utc);
dayjs.extend(customParseFormat);

/** The date under each field order, or `undefined` when that order gives no valid date. */
export type DateReadings = Partial<Record<DateOrder, LocalDate>>;

const SERIAL_NUMBER_EPOCH = "1899-12-30";
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const TIME_SUFFIX = /(?<!\d)\d{1,2}\s?[:時时点시].*$/;
const CJK_YEAR_UNIT = /[년年]/;
const CJK_WEEKDAY =
  /\(.*\)|[월화수목금토일]요일|[月火水木金土日]曜日?|(星期|周)[一二三四五六日天]/g;
const FILLER_WORD =
  /^(st|nd|rd|th|of|at|t|de|del|o|a|las?|[년월일年月日号]?(오[전후]|午[前後]|[上下]午)?)$/;
const MAX_DATE_LENGTH = 100;
const MIN_ABBREVIATION_LENGTH = 3;

const LOCALES = [english, spanish];
const MONTH_NAMES = LOCALES.flatMap((locale) => locale.months ?? []).map(normalizeText);
const WEEKDAY_NAMES = LOCALES.flatMap((locale) => locale.weekdays ?? []).map(normalizeText);

function findNameIndex(names: string[], word: string): number {
  if (word.length < MIN_ABBREVIATION_LENGTH) return -1;
  return names.findIndex((name) => name.startsWith(word));
}

function isDateWord(word: string): boolean {
  return FILLER_WORD.test(word) || findNameIndex([...MONTH_NAMES, ...WEEKDAY_NAMES], word) >= 0;
}

function buildDate(year: string, month: string, day: string): LocalDate | undefined {
  const format = year.length === 2 ? "YY-M-D" : "YYYY-M-D";
  const date = dayjs.utc(`${year}-${Number(month)}-${Number(day)}`, format, true);
  return date.isValid() ? date.format("YYYY-MM-DD") : undefined;
}

function createCertainReadings(date: LocalDate | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function readNumericDate(
  [first = "", second = "", third = ""]: string[],
  hasYearUnit: boolean,
): DateReadings {
  const yearFirst = third.length <= 2 ? buildDate(first, second, third) : undefined;
  if (first.length === 4 || hasYearUnit) return createCertainReadings(yearFirst);
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst,
  };
}

function readNamedMonthDate(month: number, [first = "", second = ""]: string[]): DateReadings {
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return createCertainReadings(buildDate(year, String(month), day));
}

/** Ignores a weekday and a time of day. Returns no readings when `text` is not one whole date. */
export function readDateCell(text: string): DateReadings {
  if (text.length > MAX_DATE_LENGTH) return {};
  if (isLocalDate(text)) return createCertainReadings(text);
  if (SERIAL_NUMBER.test(text)) {
    return createCertainReadings(addDays(SERIAL_NUMBER_EPOCH, Number.parseInt(text, 10)));
  }

  const dateText = normalizeText(text)
    .replace(CJK_WEEKDAY, " ")
    .replace(TIME_SUFFIX, "")
    .trim()
    .replace(COMPACT_DATE, "$1-$2-$3");
  const numbers = dateText.match(/\d+/g) ?? [];
  const words = dateText.match(/\p{L}+/gu) ?? [];
  if (!words.every(isDateWord)) return {};

  // The last match, because "mar" before the month is the Spanish Tuesday.
  const monthIndex = words
    .map((word) => findNameIndex(MONTH_NAMES, word))
    .findLast((index) => index >= 0);
  if (monthIndex === undefined) {
    return numbers.length === 3 ? readNumericDate(numbers, CJK_YEAR_UNIT.test(dateText)) : {};
  }
  return numbers.length === 2 ? readNamedMonthDate((monthIndex % 12) + 1, numbers) : {};
}
