import { listDates } from "@twotide/domain";
import { expect, it } from "vitest";

import { listPeriodBounds, parseText } from "./helpers";

function inferPeriods(bleedingDates) {
  const rows = bleedingDates.map((date) => `${date},medium`);
  return listPeriodBounds(parseText(["Date,Flow", ...rows].join("\n")));
}

it("keeps a bleeding day 10 days after the start in the same period", () => {
  expect(inferPeriods(["2026-03-01", "2026-03-11"])).toEqual([["2026-03-01", "2026-03-11"]]);
});

it("starts a new period 11 days after the previous start", () => {
  expect(inferPeriods(["2026-03-01", "2026-03-12"])).toEqual([
    ["2026-03-01", "2026-03-01"],
    ["2026-03-12", "2026-03-12"],
  ]);
});

it("keeps a run of more than 10 days in one period", () => {
  expect(inferPeriods(listDates("2026-03-01", "2026-03-14"))).toEqual([
    ["2026-03-01", "2026-03-14"],
  ]);
});

it("leaves the current period open", () => {
  expect(inferPeriods(["2026-10-13", "2026-10-14"])).toEqual([["2026-10-13", null]]);
});

it("gives the same periods for rows in descending order", () => {
  expect(inferPeriods(["2026-03-03", "2026-03-01"])).toEqual([["2026-03-01", "2026-03-03"]]);
});
