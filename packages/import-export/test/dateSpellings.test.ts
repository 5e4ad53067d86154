import { expect, it } from "vitest";

import { parseText } from "./helpers";

function parseStarts(values, dateOrder) {
  return parseText(["Start;End", ...values].join("\n"), dateOrder);
}

function readDates(values, dateOrder) {
  return parseStarts(values, dateOrder).dayLogs.map(({ date }) => date);
}

it.each([
  "2026/3/17",
  "20260317",
  "17.03.2026",
  "3/17/26",
  "46098",
  "2026-03-17T23:30:00-08:00",
  "3/17/2026 11:30 PM",
  "17-Mar-26",
  "Tuesday, March 17th, 2026",
  "martes, 17 de marzo de 2026",
  "2026. 3. 17. 오후 3:00:00",
  "2026년 3월 17일 화요일",
  "26년 3월 17일",
  "2026年3月17日(火)",
  "２０２６年３月１７日",
  "2026年3月17日 星期二",
])("reads %s", (value) => {
  expect(readDates([value])).toEqual(["2026-03-17"]);
});

it.each(["17 March", "2026-02-30", "2026-03-17 to 2026-03-20", "17 Foo 2026", "1900-01-01", "12"])(
  "reports %s as an invalid date",
  (value) => {
    expect(parseStarts([value]).skippedEntries).toEqual([
      { line: 2, reason: "invalidDate", value },
    ]);
  },
);

it("asks for the order when no date proves it", () => {
  expect(parseStarts(["03/03/2026", "04/05/2026"])).toEqual({
    status: "needsDateOrder",
    line: 3,
    value: "04/05/2026",
    readings: [
      { order: "dayFirst", date: "2026-05-04" },
      { order: "monthFirst", date: "2026-04-05" },
    ],
  });
});

it("asks for the order when dates prove both", () => {
  expect(parseStarts(["13/01/2026", "02/13/2026", "04/05/2026"]).status).toBe("needsDateOrder");
});

it.each([
  ["dayFirst", "2026-05-04"],
  ["monthFirst", "2026-04-05"],
])("applies the answer %s", (dateOrder, expectedDate) => {
  expect(readDates(["04/05/2026"], dateOrder)).toEqual([expectedDate]);
});

it("applies the order that one date proves to the whole file", () => {
  expect(readDates(["04/05/2026", "31/05/2026"])).toEqual(["2026-05-04", "2026-05-31"]);
});

it("reads two-digit years in first position", () => {
  expect(readDates(["26.03.01", "26.03.29", "26.04.26"])).toEqual([
    "2026-03-01",
    "2026-03-29",
    "2026-04-26",
  ]);
});

it.each([[["24.06.01"]], [["15/03/20", "15/04/24"]]])("asks where the year is in %j", (values) => {
  const { readings } = parseStarts(values);

  expect(readings.map(({ order }) => order)).toEqual(["dayFirst", "yearFirst"]);
});

it("offers all three orders for a date that reads three ways", () => {
  const { readings } = parseStarts(["11.06.01"]);

  expect(readings.map(({ date }) => date)).toEqual(["2001-06-11", "2001-11-06", "2011-06-01"]);
});

it("applies the answer yearFirst", () => {
  expect(readDates(["24.06.01"], "yearFirst")).toEqual(["2024-06-01"]);
});

it("keeps the year last when only a mistyped date would read with the year first", () => {
  expect(readDates(["18/01/24", "15/02/24", "15/03/24", "31/04/24"])).toEqual([
    "2024-01-18",
    "2024-02-15",
    "2024-03-15",
  ]);
});
