import { normalizeText } from "@twotide/domain";

import type { CsvCell } from "./csvFormat";
import type { TableRow } from "./readTable";

const CIRCLE_OR_CHECK_MARK = /^(o$|[○〇◯●✓✔✅√])/;
const CROSS_MARK = /^x$/;

function hasMark({ column, text }: CsvCell, mark: RegExp): boolean {
  return (column === "periodMark" || column === "flow") && mark.test(normalizeText(text).trim());
}

/** An X marks a period day, except in a sheet that marks those with circles or check marks. */
export function omitNegativeMarks(rows: TableRow[]): TableRow[] {
  const allCells = rows.flatMap(({ cells }) => cells);
  if (!allCells.some((cell) => hasMark(cell, CIRCLE_OR_CHECK_MARK))) return rows;
  return rows.map(({ line, cells }) => ({
    line,
    cells: cells.filter((cell) => !hasMark(cell, CROSS_MARK)),
  }));
}
