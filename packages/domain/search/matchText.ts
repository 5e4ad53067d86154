import { memoizeByKey } from "./memoize";

/** UTF-16 offsets into the original text; `end` is exclusive. */
export type MatchRange = { start: number; end: number };

// Excludes the Japanese voicing marks U+3099 and U+309A, which distinguish words.
const ACCENTS = /[\u0300-\u036f]/g;

// A code point with what normalization can compose into it: accents, Hangul vowel and final jamo,
// and full-width and half-width voicing marks. Hermes has no Intl.Segmenter.
const CHARACTER_CLUSTERS = /.(?:[\u0300-\u036f]|[\u1160-\u11ff]|\u3099|\u309a|\uff9e|\uff9f)*/gsu;

/** Folds case, accents and width. Recomposing makes Korean match by syllable, not by jamo. */
export function normalizeText(text: string): string {
  return text.normalize("NFKD").toLowerCase().replace(ACCENTS, "").normalize("NFC");
}

const normalizeCluster = memoizeByKey(normalizeText);

/** Returns the sorted, disjoint ranges of `text` that match any of the normalized `terms`. */
export function findMatchRanges(text: string, terms: readonly string[]): MatchRange[] {
  const clusters = (text.match(CHARACTER_CLUSTERS) ?? []).map((original) => ({
    original,
    normalized: normalizeCluster(original),
  }));
  const normalizedText = clusters.map(({ normalized }) => normalized).join("");
  const matchMask = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    while (index !== -1) {
      matchMask.fill(true, index, index + term.length);
      index = normalizedText.indexOf(term, index + term.length);
    }
  }

  const ranges: MatchRange[] = [];
  let start = 0;
  let normalizedStart = 0;
  for (const { original, normalized } of clusters) {
    const end = start + original.length;
    const normalizedEnd = normalizedStart + normalized.length;
    if (matchMask.slice(normalizedStart, normalizedEnd).includes(true)) {
      const lastRange = ranges.at(-1);
      if (lastRange?.end === start) lastRange.end = end;
      else ranges.push({ start, end });
    }
    start = end;
    normalizedStart = normalizedEnd;
  }
  return ranges;
}
