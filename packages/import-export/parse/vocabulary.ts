import { normalizeText } from "@twotide/domain";

import type { EntryContent } from "./importEntry";
import type { SkipReason } from "./skippedEntry";

/** Makes "Very heavy", "very_heavy" and "VeryHeavy" equal. */
function normalizeTerm(text: string): string {
  return normalizeText(text).replace(/[\s\p{P}]/gu, "");
}

/** `termsByKey` lists each key's space-separated terms. The lookup ignores case and punctuation. */
export function createTermLookup<Key extends string>(
  termsByKey: [key: Key, terms: string][],
): (text: string) => Key | undefined {
  const keyByTerm = new Map<string, Key>();
  for (const [key, terms] of termsByKey) {
    for (const term of terms.split(" ")) keyByTerm.set(normalizeTerm(term), key);
  }
  return (text) => keyByTerm.get(normalizeTerm(text));
}

/** Accepts a decimal comma and full-width digits. Returns NaN for other non-blank text. */
export function parseNumber(text: string): number {
  return Number(normalizeText(text).replace(",", "."));
}

export function readNote(text: string): EntryContent {
  return { fields: { notes: text.normalize("NFC").replaceAll("\u00a0", " ").trim() } };
}

const UNSUPPORTED_RECORD_PATTERNS: [SkipReason, RegExp][] = [
  ["sex", /sex|desire|libido|intercourse|intima|relaciones|관계|성욕|性交|性行為|性生活|同房/],
  ["temperature", /temperatur|bbt|^temp$|체온|体温/],
  ["weight", /^weight|^peso|체중|몸무게|体重/],
  ["cervicalFluid", /mucus|fluid|discharge|moco|분비물|おりもの|白带/],
  ["contraception", /birthcontrol|contracep|anticoncep|^pill|^iud|피임|避妊|避孕/],
];

/** Classifies a record type or column that has no DayLog field by its `name`. */
export function skipUnsupportedRecord(name: string): EntryContent {
  const term = normalizeTerm(name);
  const match = UNSUPPORTED_RECORD_PATTERNS.find(([, pattern]) => pattern.test(term));
  return { skipReason: match?.[0] ?? "otherRecord" };
}
