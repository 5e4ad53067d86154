// A spreadsheet that expects another delimiter ignores the quotes and splits inside the text, so
// a cell can also start after any delimiter or line break.
const CELL_START = String.raw`(?<=^|[,;\t\r\n])`;
// Text that already has an apostrophe there gets one more, which keeps the escape reversible.
const FORMULA_AHEAD = String.raw`(?=['" ]*[=+\-@＝＋－＠\t\r])`;

const FORMULA_START = new RegExp(`${CELL_START}${FORMULA_AHEAD}`, "g");
const ESCAPED_FORMULA_START = new RegExp(`${CELL_START}'${FORMULA_AHEAD}`, "g");

export function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START, "'");
}

export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPED_FORMULA_START, "");
}
