import { countDaysBetween, type LocalDate } from "@twotide/domain";

import type { DateOrder, DateOrderQuestion } from "../parse/parseResult";
import { type DateReadings, type FieldOrder, readDateCell } from "./readDateCell";

type DateCell = { line: number; value: string };
type ReadCell = DateCell & DateReadings;

/** Taking a day for the year moves two different days most of a year apart, or more. */
const MIN_MISREAD_SPAN_DAY_COUNT = 300;

function countReadableCells(cells: ReadCell[], order: FieldOrder): number {
  return cells.filter((cell) => cell[order]).length;
}

function measureDaySpan(cells: ReadCell[], order: FieldOrder): number {
  const dates = cells.flatMap((cell) => cell[order] ?? []).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  return firstDate && lastDate ? countDaysBetween(firstDate, lastDate) : 0;
}

/** "24.06.01" is 2024-06-01 in Korea, Japan and China, and also reads day first as 2001-06-24. */
function isYearFirst(cells: ReadCell[]): boolean {
  const ambiguousCells = cells.filter((cell) => cell.yearFirst && cell.dayFirst);
  const spanDifference =
    measureDaySpan(ambiguousCells, "dayFirst") - measureDaySpan(ambiguousCells, "yearFirst");
  return (
    spanDifference >= MIN_MISREAD_SPAN_DAY_COUNT &&
    countReadableCells(cells, "yearFirst") > countReadableCells(cells, "monthFirst")
  );
}

/** Returns `undefined` when no cell proves an order, or when cells prove both. */
function inferDateOrder(cells: ReadCell[]): DateOrder | undefined {
  const hasDayFirstCell = cells.some((cell) => cell.dayFirst && !cell.monthFirst);
  const hasMonthFirstCell = cells.some((cell) => cell.monthFirst && !cell.dayFirst);
  if (hasDayFirstCell === hasMonthFirstCell) return undefined;
  return hasDayFirstCell ? "dayFirst" : "monthFirst";
}

/** Maps each readable cell value to its date, under one field order for the whole file. */
export function resolveDates(
  dateCells: DateCell[],
  dateOrder: DateOrder | undefined,
): Map<string, LocalDate> | DateOrderQuestion {
  const cells = dateCells.map((cell) => ({ ...cell, ...readDateCell(cell.value) }));
  const order = dateOrder ?? (isYearFirst(cells) ? "yearFirst" : inferDateOrder(cells));

  const dateByValue = new Map<string, LocalDate>();
  for (const cell of cells) {
    const { line, value, dayFirst: dayFirstDate, monthFirst: monthFirstDate } = cell;
    if (!order && dayFirstDate && monthFirstDate && dayFirstDate !== monthFirstDate) {
      return { status: "needsDateOrder", line, value, dayFirstDate, monthFirstDate };
    }
    const date = order ? cell[order] : (dayFirstDate ?? monthFirstDate);
    if (date) dateByValue.set(value, date);
  }
  return dateByValue;
}
