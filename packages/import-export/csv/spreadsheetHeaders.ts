import { normalizeText } from "@twotide/domain";

import { createTermLookup } from "../parse/vocabulary";

/** A hint such as "(dd/mm/yyyy)". */
const HEADER_HINT = /\(.*\)|\[.*\]/g;

/** Without these words, "Period start date", "Fecha de inicio" and "생리 시작일" all mean "start". */
const BOUND_QUALIFIER =
  /period[os]?|menstrua(l|tion|cion)|bleeding|regla|dates?|fecha|\b(of|on|the|my|del?|la)\b|생리|월경|날짜|일자|[일날]$|生理期?|月経|月经|经期|例假|日付|日期|时间|日$/g;

const findPeriodBound = createTermLookup([
  ["start", "start started starts starting startDay begin began beginning from firstDay"],
  ["start", "cycleStart inicio comienzo desde primerDía díaInicio inicioCiclo"],
  ["start", "시작 첫 開始 初 始まり 开始 起始 第一天"],
  ["end", "end ended ends ending endDay finish finished stop to until lastDay"],
  ["end", "fin final finalización término hasta últimoDía díaFin"],
  ["end", "종료 끝 마지막 終了 最終 終わり 结束 截止 最后一天"],
]);

const findColumn = createTermLookup([
  ["date", "date dates day fecha día 날짜 일자 日付 年月日 日にち 日期"],
  ["flow", "flow flowLevel flowIntensity periodFlow menstrualFlow bleeding"],
  ["flow", "flujo flujoMenstrual sangrado 양 생리량 생리양 월경량 출혈 출혈량"],
  ["flow", "量 経血量 経血 出血 出血量 生理の量 月経量 流量 经量 经血量 月经量"],
  ["periodMark", "period onPeriod periodDay menstruation regla periodo menstruación"],
  ["periodMark", "생리 생리여부 월경 生理 月経 月经 经期 生理期 例假"],
  ["periodLength", "periodLength periodDuration duraciónDelPeriodo duraciónDeLaRegla"],
  ["periodLength", "생리기간 생리일수 生理日数 生理期間 经期天数 经期长度"],
  ["notes", "notes note comments comment memo remarks notas nota comentarios observaciones"],
  ["notes", "메모 노트 비고 メモ ノート 備考 コメント 备注 笔记"],
]);

function removeHint(header: string): string {
  return normalizeText(header).replace(HEADER_HINT, "").replaceAll("_", " ").trim();
}

export function identifyDayColumn(header: string): string | undefined {
  return findColumn(removeHint(header));
}

export function identifyPeriodColumn(header: string): string | undefined {
  const bound = findPeriodBound(removeHint(header).replace(BOUND_QUALIFIER, ""));
  if (bound) return bound === "start" ? "date" : "endDate";
  // In this layout "Period" is a row number, and a bare "Date" is not the start.
  const column = identifyDayColumn(header);
  return column === "periodMark" || column === "date" ? undefined : column;
}
