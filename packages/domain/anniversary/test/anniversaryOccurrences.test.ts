import { describe, expect, it } from "vitest";

import {
  anniversaryFieldsSchema,
  getNextExactDate,
  listAnniversaryOccurrences,
  listUpcomingAnniversaries,
} from "..";

const LEAP_DAY = { month: 2, day: 29, title: "First date" };
const TRIP = { month: 4, day: 18, title: "First trip" };

describe("anniversaries", () => {
  it("shows February 29 on the 28th in common years", () => {
    const occurrences = listAnniversaryOccurrences([LEAP_DAY], "2026-03-01", "2028-12-31");
    expect(occurrences.map(({ date }) => date)).toEqual(["2027-02-28", "2028-02-29"]);
  });

  it("finds the next real February 29", () => {
    expect(getNextExactDate(LEAP_DAY, "2028-03-01")).toBe("2032-02-29");
  });

  it("lists the next occurrences from today on, soonest first", () => {
    expect(listUpcomingAnniversaries([LEAP_DAY, TRIP], "2027-04-18")).toEqual([
      { date: "2027-04-18", anniversary: TRIP },
      { date: "2028-02-29", anniversary: LEAP_DAY },
    ]);
  });

  it("rejects a day that its month never has", () => {
    expect(anniversaryFieldsSchema.safeParse({ ...LEAP_DAY, day: 30 }).success).toBe(false);
  });
});
