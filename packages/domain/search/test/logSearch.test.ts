import { describe, expect, it } from "vitest";

import { applyChanges, createLogs } from "../../test/builders";
import { createLogSearch } from "..";

const SPANISH_LABELS = {
  headache: "Dolor de cabeza",
  cramps: "Cólicos",
  itching: "Picor",
  salty: "Salado",
  weights: "Pesas",
};
const DAY_LOGS = createLogs({
  "2026-03-01": { symptoms: { cramps: "severe", headache: "mild" } },
  "2026-03-02": { gyn: { itching: true, notes: "Pedir cita" }, exerciseType: "weights" },
  "2026-03-03": {
    cravings: ["salty", "Kimchi"],
    exerciseType: "custom",
    exerciseCustom: "Escalada",
  },
  "2026-03-04": { notes: "Me duele la cabeza" },
});

function getLabel(id) {
  return SPANISH_LABELS[id] ?? "Otro";
}

const searchLogs = createLogSearch({
  getSymptomLabel: getLabel,
  getGynLabel: getLabel,
  getCravingLabel: getLabel,
  getExerciseLabel: getLabel,
});

function runQuery(query, options) {
  return searchLogs({ sortedDayLogs: DAY_LOGS, query, category: null, limit: 10, ...options });
}

function listResultDates(query, options) {
  return runQuery(query, options).results.map(({ dayLog }) => dayLog.date);
}

function searchNotes(notes, query) {
  return runQuery(query, { sortedDayLogs: createLogs({ "2026-03-01": { notes } }) }).results;
}

describe("text matching", () => {
  it.each([
    ["今日は頭痛がひどい", "頭痛", ["頭痛"]],
    ["今天头痛", "头痛", ["头痛"]],
    ["심한두통", "두통", ["두통"]],
    ["심한두통".normalize("NFD"), "두통", ["두통".normalize("NFD")]],
    ["Náuseas", "nauseas", ["Náuseas"]],
    ["Cafe\u0301 solo", "CAFÉ", ["Cafe\u0301"]],
    ["ＰＭＳがつらい", "pms", ["ＰＭＳ"]],
    ["朝ﾖｶﾞをした", "ヨガ", ["ﾖｶﾞ"]],
    ["😀… Head, head", "head", ["Head", "head"]],
    ["Dose (2.5 mg)", "(2.5", ["(2.5"]],
    ["Long walk today", " today  long ", ["Long", "today"]],
  ])("in %s, the query %s highlights %j", (notes, query, expected) => {
    const [{ ranges }] = searchNotes(notes, query)[0].matches[0].entries;
    expect(ranges.map(({ start, end }) => notes.slice(start, end))).toEqual(expected);
  });

  it.each([
    ["두통", "토"],
    ["かぎ", "かき"],
    ["パン", "ハ"],
    ["Long walk", ".*"],
    ["Long walk", "long run"],
  ])("in %s, the query %s finds nothing", (notes, query) => {
    expect(searchNotes(notes, query)).toEqual([]);
  });
});

describe("log search", () => {
  it.each([
    ["colicos", "symptoms"],
    ["picor", "gynecology"],
    ["cita", "gynecology"],
    ["salado", "cravings"],
    ["kimchi", "cravings"],
    ["pesas", "exercise"],
    ["escalada", "exercise"],
  ])("finds %s under %s", (query, category) => {
    expect(runQuery(query).results).toMatchObject([{ matches: [{ category }] }]);
  });

  it("does not match stored IDs", () => {
    expect(listResultDates("salty")).toEqual([]);
  });

  it("lists the newest day first", () => {
    expect(listResultDates("cabeza")).toEqual(["2026-03-04", "2026-03-01"]);
  });

  it("searches only the chosen category", () => {
    expect(listResultDates("cabeza", { category: "symptoms" })).toEqual(["2026-03-01"]);
  });

  it("lists every day of a category for an empty query", () => {
    expect(listResultDates("", { category: "exercise" })).toEqual(["2026-03-03", "2026-03-02"]);
  });

  it("puts the matching entry of a category first", () => {
    expect(runQuery("dolor").results[0].matches[0].entries).toEqual([
      { text: "Dolor de cabeza", severity: "mild", ranges: [{ start: 0, end: 5 }] },
      { text: "Cólicos", severity: "severe", ranges: [] },
    ]);
  });

  it.each([
    [1, true],
    [2, false],
  ])("with limit %i of 2 results sets hasMore to %s", (limit, expected) => {
    const { results, hasMore } = runQuery("cabeza", { limit });
    expect([results.length, hasMore]).toEqual([limit, expected]);
  });

  it("finds text that was edited after an earlier search", () => {
    runQuery("siesta");
    const sortedDayLogs = applyChanges(DAY_LOGS, [
      { date: "2026-03-04", changedFields: { notes: "Siesta" } },
    ]);
    expect(listResultDates("siesta", { sortedDayLogs })).toEqual(["2026-03-04"]);
  });
});
