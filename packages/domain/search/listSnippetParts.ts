import type { MatchRange } from "./matchText";

/** In UTF-16 code units. */
const SNIPPET_LENGTH = 90;
const LEADING_CONTEXT_LENGTH = 24;
const MAX_WORD_LENGTH = 12;

const LOW_SURROGATE = /[\udc00-\udfff]/;

/** `start` is the offset of the part in the original text. */
export type SnippetPart = { start: number; text: string; isMatch: boolean };

/** Moves `offset` back to the start of its word, or of its character in text without spaces. */
function findCutOffset(text: string, offset: number): number {
  if (offset <= 0) return 0;
  if (offset >= text.length) return text.length;
  const wordStart = text.lastIndexOf(" ", offset - 1) + 1;
  if (offset - wordStart <= MAX_WORD_LENGTH) return wordStart;
  return LOW_SURROGATE.test(text.charAt(offset)) ? offset - 1 : offset;
}

function findSnippetEnd(text: string, snippetStart: number): number {
  if (text.length - snippetStart <= SNIPPET_LENGTH + MAX_WORD_LENGTH) return text.length;
  return text.slice(0, findCutOffset(text, snippetStart + SNIPPET_LENGTH)).trimEnd().length;
}

/** Splits `text` into matching and other parts. A long text is cut to the area of its first match. */
export function listSnippetParts(text: string, ranges: readonly MatchRange[]): SnippetPart[] {
  const contextStart = (ranges[0]?.start ?? 0) - LEADING_CONTEXT_LENGTH;
  const snippetStart = findCutOffset(text, Math.min(contextStart, text.length - SNIPPET_LENGTH));
  const snippetEnd = findSnippetEnd(text, snippetStart);

  const parts: SnippetPart[] = [];
  let offset = snippetStart;
  function addPart(end: number, isMatch: boolean): void {
    const partText = text.slice(offset, Math.min(end, snippetEnd));
    if (partText === "") return;
    parts.push({ start: offset, text: partText.replace(/\s+/g, " "), isMatch });
    offset += partText.length;
  }

  if (snippetStart > 0) parts.push({ start: 0, text: "…", isMatch: false });
  for (const { start, end } of ranges) {
    addPart(start, false);
    addPart(end, true);
  }
  addPart(snippetEnd, false);
  if (snippetEnd < text.length) parts.push({ start: snippetEnd, text: "…", isMatch: false });
  return parts;
}
