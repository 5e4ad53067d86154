import { MAX_NOTES_LENGTH } from "@twotide/domain";
import { describe, expect, it } from "vitest";

import { getFieldsByDate, listPeriodBounds, parseText } from "./helpers";

describe("a row per day", () => {
  const CLEAN_TEXT = 'Date,Flow,Notes\n2026-03-01,heavy,"Sore, tired"\n2026-03-02,light,\n';

  it.each([
    ["no irregularity", CLEAN_TEXT],
    ["semicolons", "Date;Flow;Notes\n2026-03-01;heavy;Sore, tired\n2026-03-02;light;"],
    ["tabs", "Date\tFlow\tNotes\n2026-03-01\theavy\tSore, tired\n2026-03-02\tlight"],
    ["a byte order mark", `\uFEFF${CLEAN_TEXT}`],
    ["CRLF", CLEAN_TEXT.replaceAll("\n", "\r\n")],
    ["mixed line ends", CLEAN_TEXT.replace("\n", "\r\n")],
    ["a sep= line", `sep=,\n${CLEAN_TEXT}`],
    ["a title that reads as a header", `Period start dates,,\n\n${CLEAN_TEXT}`],
    [
      "empty rows and columns",
      ',Date,,Flow,Notes,\n,,,\n,2026-03-01,,heavy,"Sore, tired",\n \n,2026-03-02,,light',
    ],
    [
      "padded cells",
      'DATE , FLOW , NOTES\n 2026-03-01 , Heavy , "Sore, tired" \n2026-03-02, LIGHT',
    ],
    [
      "numeric flows",
      'Date,Flow (0-3),Notes\n2026-03-01,3,"Sore, tired"\n2026-03-02,1.0\n2026-03-03,0\n2026-03-04,-',
    ],
    ["Korean words", '날짜,생리량,메모\n2026-03-01,많음,"Sore, tired"\n2026-03-02,적음'],
    ["Japanese words", '日付,経血量,メモ\n2026-03-01,多い,"Sore, tired"\n2026-03-02,少ない'],
    ["Chinese words", '日期,经量,备注\n2026-03-01,多,"Sore, tired"\n2026-03-02,少量'],
    ["Spanish words", "Día;Flujo;Notas\n2026-03-01;Abundante;Sore, tired\n2026-03-02;Ligero"],
  ])("reads a file with %s", (_description, text) => {
    const result = parseText(text);

    expect(result.skippedEntries).toEqual([]);
    expect(getFieldsByDate(result)).toEqual({
      "2026-03-01": { periodFlag: "start", flow: "heavy", notes: "Sore, tired" },
      "2026-03-02": { periodFlag: "end", flow: "light" },
    });
  });

  it("reads 1 under Period as a period day without a flow", () => {
    expect(parseText("Date,Period\n2026-03-01,1").dayLogs).toMatchObject([
      { periodFlag: "start", flow: null },
    ]);
  });

  it.each([
    ["X", ""],
    ["O", "X"],
    ["○", "×"],
    ["√", "x"],
  ])("reads %j as a period day and %j as none", (yesMark, noMark) => {
    const result = parseText(`Date,Period\n2026-03-01,${yesMark}\n2026-03-02,${noMark}`);

    expect(result).toMatchObject({ dayLogs: [{ date: "2026-03-01" }], skippedEntries: [] });
  });

  it("pairs an end mark with a start more than 10 days earlier", () => {
    const result = parseText("Date,Period\n2026-03-01,start\n2026-03-14,end");

    expect(listPeriodBounds(result)).toEqual([["2026-03-01", "2026-03-14"]]);
  });

  it("dates a form response by its Date, not its Timestamp", () => {
    const result = parseText("Timestamp,Date,Flow\n2026-03-09 10:00,2026-03-01,light");

    expect(result.dayLogs).toMatchObject([{ date: "2026-03-01" }]);
  });

  it.each(["?", "-1", "1.5", "4"])("reports the flow %s", (flow) => {
    expect(parseText(`Date,Flow\n2026-03-01,${flow}`).skippedEntries).toMatchObject([
      { reason: "invalidValue" },
    ]);
  });

  it("names the line of a bad row below a title and a multi-line note", () => {
    const text =
      'My log\nDate,Flow,Notes\n2026-03-01,light,"a\nb"\n2026-02-30,light\n2026-03-03,teal';

    expect(parseText(text).skippedEntries).toEqual([
      { line: 5, reason: "invalidDate", value: "2026-02-30" },
      { line: 6, reason: "invalidValue", date: "2026-03-03", value: "Flow: teal" },
    ]);
  });

  it("counts the cells of columns that have no field", () => {
    const { skippedEntries } = parseText("Date,Flow,Weight,Sex,Steps\n2026-03-01,,61,yes,900");

    expect(skippedEntries.map(({ reason }) => reason)).toEqual(["weight", "sex", "otherRecord"]);
  });

  it("joins different notes of one day", () => {
    const text = "Date,Flow,Notes\n2026-03-01,,Morning\n2026-03-01,,Evening\n2026-03-01,,Evening";

    expect(parseText(text).dayLogs[0].notes).toBe("Morning\nEvening");
  });

  it("reports the part of a note past the limit, without splitting a character", () => {
    const keptText = "a".repeat(MAX_NOTES_LENGTH - 1);

    expect(parseText(`Date,Flow,Notes\n2026-03-01,,${keptText}🌊 rest`)).toMatchObject({
      dayLogs: [{ notes: keptText }],
      skippedEntries: [{ line: 2, reason: "noteTooLong", value: "🌊 rest" }],
    });
  });
});

describe("a row per period", () => {
  it.each([
    "Start,End",
    "period_start_date,period_end_date",
    "First day of period,Last day of period",
    "생리 시작일,생리 종료일",
    "生理開始日,生理終了日",
    "开始日期,结束日期",
    "Fecha de inicio,Fecha de finalización",
  ])("reads the header %s", (header) => {
    const result = parseText(`${header}\n2026-03-01,2026-03-05`);

    expect(listPeriodBounds(result)).toEqual([["2026-03-01", "2026-03-05"]]);
  });

  it("invents no end for a list of starts", () => {
    expect(listPeriodBounds(parseText("Start;;\n2026-03-01;;\n2026-03-29;;"))).toEqual([
      ["2026-03-01", null],
      ["2026-03-29", null],
    ]);
  });

  it("reads an end on the start day as a one-day period", () => {
    expect(listPeriodBounds(parseText("Start,End\n2026-03-01,2026-03-01"))).toEqual([
      ["2026-03-01", "2026-03-01"],
    ]);
  });

  it("derives the end from a period length", () => {
    const result = parseText("Start,Period length\n2026-03-01,5 days");

    expect(listPeriodBounds(result)).toEqual([["2026-03-01", "2026-03-05"]]);
  });

  it("merges overlapping ranges", () => {
    const result = parseText("Start,End\n2026-03-04,2026-03-08\n2026-03-01,2026-03-05");

    expect(listPeriodBounds(result)).toEqual([["2026-03-01", "2026-03-08"]]);
  });

  it("keeps every start when the rows span whole cycles", () => {
    const result = parseText("Start,End\n2026-03-01,2026-03-28\n2026-03-29,2026-04-25");

    expect(listPeriodBounds(result)).toEqual([
      ["2026-03-01", null],
      ["2026-03-29", null],
    ]);
  });

  it.each(["soon", "2026-02-27", "2026-04-05"])(
    "keeps the start and reports the end %s",
    (value) => {
      expect(parseText(`Start,End\n2026-03-01,${value}`)).toMatchObject({
        dayLogs: [{ date: "2026-03-01", periodFlag: "start" }],
        skippedEntries: [{ line: 2, reason: "invalidEndDate", value }],
      });
    },
  );
});
