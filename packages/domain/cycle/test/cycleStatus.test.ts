import { describe, expect, it } from "vitest";

import { analyzeFields, END, START } from "../../test/builders";
import { getCycleStatus } from "..";

function getStatus(today, settings) {
  return getCycleStatus(analyzeFields({ "2026-03-01": START }, today, settings));
}

describe("getCycleStatus", () => {
  it("is empty with no start", () => {
    expect(getCycleStatus(analyzeFields({}, "2026-03-01"))).toEqual({ kind: "empty" });
  });

  it.each([
    ["2026-03-01", { kind: "period", cycleDay: 1, daysUntilNextStart: 28, isAssumed: false }],
    ["2026-03-05", { kind: "period", cycleDay: 5, isAssumed: true }],
    ["2026-03-24", { kind: "countdown", daysUntilNextStart: 5 }],
    ["2026-03-29", { kind: "countdown", daysUntilNextStart: 0 }],
    ["2026-04-03", { kind: "late", daysLate: 5, isInLikelyRange: true }],
    ["2026-04-04", { kind: "late", daysLate: 6, isInLikelyRange: false }],
    ["2026-04-29", { kind: "late", cycleDay: 60 }],
    ["2026-04-30", { kind: "stale", cycleDay: 61 }],
  ])("after a start on 2026-03-01, on %s is %j", (today, expected) => {
    expect(getStatus(today)).toMatchObject(expected);
  });

  it("has no phase and no countdown months after the last start", () => {
    const status = getCycleStatus(analyzeFields({ "2026-02-01": START }, "2026-07-30"));
    expect(status).toEqual({ kind: "stale", cycleDay: 180, cycle: expect.anything() });
  });

  it("reports only a logged period day while paused", () => {
    const pauseRanges = [{ startDate: "2026-02-01", endDate: null }];
    expect(getStatus("2026-03-01", { pauseRanges })).toEqual({ kind: "paused", periodDay: 1 });
  });
});

describe("phase", () => {
  it.each([
    ["2026-03-05", "menstrual"],
    ["2026-03-06", "follicular"],
    ["2026-03-13", "follicular"],
    ["2026-03-14", "ovulatory"],
    ["2026-03-16", "ovulatory"],
    ["2026-03-17", "luteal"],
    ["2026-04-10", "luteal"],
  ])("on %s is %s", (today, expected) => {
    expect(getStatus(today).phase).toBe(expected);
  });

  it("is menstrual when the period overlaps ovulation", () => {
    expect(getStatus("2026-03-04", { typicalCycleLength: 17 }).phase).toBe("menstrual");
  });

  it("is follicular on the day after an early End", () => {
    const context = analyzeFields({ "2026-03-01": START, "2026-03-02": END }, "2026-03-03");
    expect(getCycleStatus(context).phase).toBe("follicular");
  });

  it("is follicular around ovulation when the fertile window is hidden", () => {
    expect(getStatus("2026-03-16", { isFertileWindowHidden: true }).phase).toBe("follicular");
  });
});
