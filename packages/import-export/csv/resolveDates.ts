import { countDaysBetween, type LocalDate } from "@twotide/domain";

import type { DateOrder, DateOrderQuestion } from "../parse/parseResult";
import { type DateReadings, readDateCell } from "./readDateCell";

type DateCell = { line: number; value: string };
type ReadCell = DateCell & DateReadings;

/** Taking a day for the year moves two different days most of a year apart, or more. */
const MIN_MISREAD_SPAN_DAY_COUNT = 300;
/** The span of fewer dates can be a coincidence. */
const MIN_SPAN_DATE_COUNT = 3;

function countReadableCells(cells: ReadCell[], order: DateOrder): number {
  return cells.filter((cell) => cell[order]).length;
}

function measureDaySpan(cells: ReadCell[], order: DateOrder): number {
  const dates = cells.flatMap((cell) => cell[order] ?? []).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  return firstDate && lastDate ? countDaysBetween(firstDate, lastDate) : 0;
}

/** "24.06.01" is 2024-06-01 in Korea, Japan and China, and also reads day first as 2001-06-24. */
function inferYearPosition(cells: ReadCell[]): "first" | "last" | "unknown" {
  const comparableCells = cells.filter((cell) => cell.yearFirst && cell.dayFirst);
  const dateCount = new Set(comparableCells.map(({ value }) => value)).size;
  if (dateCount < MIN_SPAN_DATE_COUNT) return "unknown";

  const spanDifference =
    measureDaySpan(comparableCells, "dayFirst") - measureDaySpan(comparableCells, "yearFirst");
  if (spanDifference <= -MIN_MISREAD_SPAN_DAY_COUNT) return "last";
  const isYearFirst =
    spanDifference >= MIN_MISREAD_SPAN_DAY_COUNT &&
    countReadableCells(cells, "yearFirst") > countReadableCells(cells, "monthFirst");
  return isYearFirst ? "first" : "unknown";
}

/** Returns the orders that `cells` do not rule out. Cells that contradict each other rule out none. */
function listPossibleOrders(cells: ReadCell[]): DateOrder[] {
  const yearPosition = inferYearPosition(cells);
  if (yearPosition === "first") return ["yearFirst"];

  const hasDayFirstCell = cells.some((cell) => cell.dayFirst && !cell.monthFirst);
  const hasMonthFirstCell = cells.some((cell) => cell.monthFirst && !cell.dayFirst);
  // The other two orders have the month in the middle, so a day there rules out both.
  if (hasMonthFirstCell && !hasDayFirstCell) return ["monthFirst"];

  const yearLastOrders: DateOrder[] =
    hasDayFirstCell && !hasMonthFirstCell ? ["dayFirst"] : ["dayFirst", "monthFirst"];
  return yearPosition === "last" ? yearLastOrders : [...yearLastOrders, "yearFirst"];
}

/** Maps each readable cell value to its date, or asks about the first one that is ambiguous. */
export function resolveDates(
  dateCells: DateCell[],
  dateOrder: DateOrder | undefined,
): Map<string, LocalDate> | DateOrderQuestion {
  const cells = dateCells.map((cell) => ({ ...cell, ...readDateCell(cell.value) }));
  const orders = dateOrder ? [dateOrder] : listPossibleOrders(cells);

  const dateByValue = new Map<string, LocalDate>();
  for (const cell of cells) {
    const readings = orders.flatMap((order) => {
      const date = cell[order];
      return date ? [{ order, date }] : [];
    });
    const date = readings[0]?.date;
    if (readings.some((reading) => reading.date !== date)) {
      return { status: "needsDateOrder", line: cell.line, value: cell.value, readings };
    }
    if (date) dateByValue.set(cell.value, date);
  }
  return dateByValue;
}
