import type { EntryContent } from "./importEntry";
import type { SkipReason } from "./skippedEntry";

/** Lowercases, and removes Latin accents and full-width forms. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .toLowerCase();
}

/** Makes "Very heavy", "very_heavy" and "VeryHeavy" equal. */
export function normalizeTerm(text: string): string {
  return foldText(text).replace(/[\s\p{P}]/gu, "");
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

const findBleedingLevel = createTermLookup([
  [
    "none",
    "0 no n none false na falso ninguno nada 없음 아니요 아니오 なし 無し 無 いいえ 无 否 没有",
  ],
  ["unrated", "yes y true x o period ongoing ✓ ✔ ✔️ ✅ √ ○ 〇 ◯ ● sí verdadero regla"],
  ["unrated", "예 네 있음 생리 あり 有り はい 生理 有 是 月经"],
  ["start", "start started inicio 시작 開始 开始"],
  ["end", "end ended fin 종료 끝 終了 结束"],
  ["spotting", "spotting spot manchado goteo 부정출혈 점상출혈 不正出血 点状出血 点滴 点滴出血"],
  ["light", "1 light verylight low ligero ligera leve poco escaso bajo"],
  ["light", "적음 적다 소량 조금 少ない 少なめ 軽い 少量 少 较少 偏少 量少 轻"],
  ["medium", "2 medium med moderate normal medio media moderado moderada"],
  ["medium", "보통 중간 普通 ふつう 中 中等 中量 适中 正常 一般"],
  ["heavy", "3 heavy veryheavy high abundante muyabundante fuerte intenso mucho alto"],
  ["heavy", "많음 많다 매우많음 多い 多め とても多い 重い 多 大量 较多 偏多 量多 很多"],
]);

/** Reads a flow word in any supported language. A word for "no bleeding" gives no fields. */
export function readBleeding(text: string): EntryContent {
  const level = normalizeTerm(text) === "" ? "none" : findBleedingLevel(text);
  switch (level) {
    case undefined:
      return { skipReason: "invalidValue" };
    case "none":
      return { fields: {} };
    case "unrated":
      return { fields: { periodFlag: "ongoing" } };
    case "start":
    case "end":
      return { fields: { periodFlag: level } };
    case "spotting":
      return { fields: { gyn: { unexpectedBleeding: true } } };
    default:
      return { fields: { flow: level } };
  }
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
