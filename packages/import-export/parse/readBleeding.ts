import type { EntryContent } from "./importEntry";
import { createTermLookup, parseNumber } from "./vocabulary";

const LEVELS_BY_NUMBER = ["none", "light", "medium", "heavy"] as const;
const DASHES_ONLY = /^[\s\p{Pd}]+$/u;
const FLOW_QUALIFIER = /\b(flow|flujo)\b/i;

const findBleedingLevel = createTermLookup([
  ["none", "no n none false na × falso ninguno nada"],
  ["none", "없음 아니요 아니오 なし 無し 無 いいえ 无 否 没有"],
  ["unrated", "yes y true x o period ongoing ✓ ✔ ✔️ ✅ √ ○ 〇 ◯ ● sí verdadero regla"],
  ["unrated", "예 네 있음 생리 あり 有り はい 生理 有 是 月经"],
  ["start", "start started inicio 시작 開始 开始"],
  ["end", "end ended fin 종료 끝 終了 结束"],
  ["spotting", "spotting spot manchado goteo 부정출혈 점상출혈 不正出血 点状出血 点滴 点滴出血"],
  ["light", "light verylight low ligero ligera leve poco escaso bajo"],
  ["light", "적음 적다 소량 조금 少ない 少なめ 軽い 少量 少 较少 偏少 量少 轻"],
  ["medium", "medium med moderate normal medio media moderado moderada"],
  ["medium", "보통 중간 普通 ふつう 中 中等 中量 适中 正常 一般"],
  ["heavy", "heavy veryheavy high abundante muyabundante fuerte intenso mucho alto"],
  ["heavy", "많음 많다 매우많음 多い 多め とても多い 重い 多 大量 较多 偏多 量多 很多"],
]);

function getBleedingLevel(text: string): ReturnType<typeof findBleedingLevel> {
  if (DASHES_ONLY.test(text)) return "none";
  return findBleedingLevel(text.replace(FLOW_QUALIFIER, "")) ?? LEVELS_BY_NUMBER[parseNumber(text)];
}

/** Reads 0 to 3, or a flow word in any supported language. "None" gives no fields. */
export function readBleeding(text: string): EntryContent {
  const level = getBleedingLevel(text);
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
