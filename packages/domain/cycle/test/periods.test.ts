import { describe, expect, it } from "vitest";

import { analyzeFields, END, ONGOING, START } from "../../test/builders";

const TODAY = "2026-10-31";

describe("period marks", () => {
  it("counts unmarked days between two marks as period days", () => {
    const { cycles } = analyzeFields(
      { "2026-10-13": START, "2026-10-14": ONGOING, "2026-10-17": ONGOING },
      TODAY,
    );
    expect(cycles).toMatchObject([{ startDate: "2026-10-13", endDate: null, periodLength: 5 }]);
  });

  it.each([
    ["stays open through cycle day 10", ["2026-10-10"], 10],
    ["expires on cycle day 11 with no recent mark", ["2026-10-11"], 1],
    ["stays open past day 10 across 2 unmarked days", ["2026-10-10", "2026-10-13"], 13],
    ["expires past day 10 after 3 unmarked days", ["2026-10-10", "2026-10-14"], 10],
  ])("a period %s", (_, ongoingDates, periodLength) => {
    const marks = Object.fromEntries(ongoingDates.map((date) => [date, ONGOING]));
    expect(analyzeFields({ "2026-10-01": START, ...marks }, TODAY).cycles).toMatchObject([
      { periodLength },
    ]);
  });

  it("ignores marks after the End", () => {
    const { cycles } = analyzeFields(
      { "2026-10-01": START, "2026-10-03": END, "2026-10-04": ONGOING },
      TODAY,
    );
    expect(cycles).toMatchObject([{ endDate: "2026-10-03", periodLength: 3 }]);
  });

  it("ignores marks with no start", () => {
    expect(analyzeFields({ "2026-10-01": ONGOING, "2026-10-02": END }, TODAY).cycles).toEqual([]);
  });

  it("ignores logs dated after today", () => {
    expect(analyzeFields({ "2026-11-01": START }, TODAY).cycles).toEqual([]);
  });

  it("ends a one-day period on its start", () => {
    const { cycles } = analyzeFields({ "2026-10-01": { ...START, isOneDayPeriod: true } }, TODAY);
    expect(cycles).toMatchObject([{ endDate: "2026-10-01", lastPeriodDate: "2026-10-01" }]);
  });
});

describe("usual period length", () => {
  it("is assumed for a period with no End", () => {
    const { cycles } = analyzeFields({ "2026-10-01": START }, TODAY, { typicalPeriodLength: 7 });
    expect(cycles[0].lastPeriodDate).toBe("2026-10-07");
  });

  it("averages only ended periods", () => {
    const { averages } = analyzeFields(
      { "2026-09-01": START, "2026-09-03": END, "2026-10-01": START, "2026-10-09": ONGOING },
      TODAY,
    );
    expect(averages).toMatchObject({ avgPeriod: 3, averagedPeriodCount: 1 });
  });

  it("averages only the last 6 ended periods", () => {
    const fields = { "2026-01-01": START, "2026-01-10": END };
    for (const month of [2, 3, 4, 5, 6, 7]) {
      Object.assign(fields, { [`2026-0${month}-01`]: START, [`2026-0${month}-03`]: END });
    }
    expect(analyzeFields(fields, TODAY).averages.avgPeriod).toBe(3);
  });
});
