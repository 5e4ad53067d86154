import { describe, expect, it } from "vitest";

import { analyzeFields, analyzeLogs, applyChanges, START } from "../../test/builders";
import { getPeriodButtonState, planPastPeriod, planPeriodAction } from "..";
import { analyzeMarks, getMarchDate, getMarksAfter } from "./marchLogs";

const ENDED = { 1: "start", 5: "end" };

function planTap(marks, action, day) {
  return planPeriodAction({ ...analyzeMarks(marks), action, date: getMarchDate(day) });
}

function applyTap(marks, action, day, changesKey = "changes") {
  return getMarksAfter(analyzeMarks(marks), planTap(marks, action, day)[changesKey]);
}

describe("Start", () => {
  it("stores a start 11 days after another without asking", () => {
    expect(applyTap(ENDED, "start", 12)).toEqual({ ...ENDED, 12: "start" });
  });

  it("changes nothing on a start day", () => {
    expect(planTap(ENDED, "start", 1)).toEqual({ kind: "unchanged" });
  });

  it.each([5, 25])("asks on day %i, within 10 days of a start on day 15", (day) => {
    expect(planTap({ 15: "start" }, "start", day)).toMatchObject({
      kind: "askSameOrNew",
      nearbyStartDate: "2026-03-15",
    });
  });

  it("stores a second start for the answer 'new period'", () => {
    expect(applyTap(ENDED, "start", 8, "newPeriodChanges")).toEqual({ ...ENDED, 8: "start" });
  });

  it("reopens the earlier period for the answer 'same period'", () => {
    expect(applyTap(ENDED, "start", 8, "samePeriodChanges")).toEqual({
      1: "start",
      5: "ongoing",
      8: "ongoing",
    });
  });

  it("moves a later start back for the answer 'same period'", () => {
    expect(applyTap({ 5: "oneDay" }, "start", 3, "samePeriodChanges")).toEqual({
      3: "start",
      5: "end",
    });
  });

  it("keeps an expired period open for the answer 'same period'", () => {
    expect(applyTap({ 1: "start" }, "start", 11, "samePeriodChanges")).toEqual({
      1: "start",
      10: "ongoing",
      11: "ongoing",
    });
  });

  it("changes nothing inside a period for the answer 'same period'", () => {
    expect(planTap(ENDED, "start", 3).samePeriodChanges).toEqual([]);
  });
});

describe("Ongoing", () => {
  it("marks a day of the open period", () => {
    expect(applyTap({ 1: "start" }, "ongoing", 3)).toEqual({ 1: "start", 3: "ongoing" });
  });

  it("changes nothing on the start day", () => {
    expect(planTap({ 1: "start" }, "ongoing", 1)).toEqual({ kind: "unchanged" });
  });

  it("stores a start once the earlier period has expired", () => {
    expect(applyTap({ 1: "start" }, "ongoing", 29)).toEqual({ 1: "start", 29: "start" });
  });

  it("asks on the day after an End", () => {
    expect(planTap(ENDED, "ongoing", 6).kind).toBe("askSameOrNew");
  });
});

describe("End", () => {
  it("closes the open period with one change", () => {
    expect(planTap({ 1: "start" }, "end", 5).changes).toEqual([
      { date: "2026-03-05", changedFields: { periodFlag: "end" } },
    ]);
  });

  it("keeps the start and sets isOneDayPeriod on the start day", () => {
    expect(planTap({ 1: "start" }, "end", 1).changes).toEqual([
      { date: "2026-03-01", changedFields: { isOneDayPeriod: true } },
    ]);
  });

  it("clears the later marks of the period", () => {
    expect(applyTap({ ...ENDED, 4: "ongoing" }, "end", 3)).toEqual({ 1: "start", 3: "end" });
  });

  it("asks when the period started if none is open", () => {
    expect(planTap(ENDED, "end", 30)).toEqual({
      kind: "askStartDate",
      endDate: "2026-03-30",
      suggestedStartDate: "2026-03-26",
      minStartDate: "2026-03-01",
    });
  });

  it("suggests the logged start shortly after a period", () => {
    expect(planTap(ENDED, "end", 7).suggestedStartDate).toBe("2026-03-01");
  });
});

describe("clearing a mark", () => {
  it("returns to the empty state when the only start is cleared", () => {
    expect(applyTap({ 1: "oneDay" }, "none", 1)).toEqual({});
  });

  it("moves the start to the next period day", () => {
    expect(applyTap(ENDED, "none", 1)).toEqual({ 2: "start", 5: "end" });
  });

  it("moves the End to the previous period day", () => {
    expect(applyTap(ENDED, "none", 5)).toEqual({ 1: "start", 4: "end" });
  });

  it("ends the period before an assumed day", () => {
    expect(applyTap({ 1: "start" }, "none", 4)).toEqual({ 1: "start", 3: "end" });
  });

  it("ends the period before a last Ongoing day that would become assumed", () => {
    expect(applyTap({ 1: "start", 4: "ongoing" }, "none", 4)).toEqual({ 1: "start", 3: "end" });
  });

  it("stores no End when a last Ongoing day is past the usual length", () => {
    expect(applyTap({ 1: "start", 9: "ongoing" }, "none", 9)).toEqual({ 1: "start" });
  });

  it("clears the flow with the mark", () => {
    const context = analyzeFields({ "2026-03-01": { ...START, flow: "heavy" } }, "2026-03-01");
    const { changes } = planPeriodAction({ ...context, action: "none", date: "2026-03-01" });
    expect(changes[0].changedFields).toEqual({ periodFlag: "none", flow: null });
  });
});

describe("planPastPeriod", () => {
  function listCyclesAfter(marks, startDate, endDate) {
    const context = analyzeMarks(marks);
    const { changes } = planPastPeriod({ ...context, startDate, endDate });
    return analyzeLogs(applyChanges(context.sortedDayLogs, changes), context.today).cycles;
  }

  it("stores a period longer than 10 days so that it does not expire", () => {
    expect(listCyclesAfter({}, "2026-03-01", "2026-03-18")).toMatchObject([
      { endDate: "2026-03-18", periodLength: 18 },
    ]);
  });

  it("merges with a period that it overlaps", () => {
    expect(listCyclesAfter(ENDED, "2026-03-04", "2026-03-07")).toMatchObject([
      { startDate: "2026-03-01", endDate: "2026-03-07" },
    ]);
  });

  it("stores no End without an endDate", () => {
    expect(listCyclesAfter({}, "2026-03-04", null)).toMatchObject([
      { startDate: "2026-03-04", endDate: null },
    ]);
  });

  it("rejects an endDate before the startDate", () => {
    expect(() => listCyclesAfter({}, "2026-03-04", "2026-03-03")).toThrow("endDate");
  });
});

describe("getPeriodButtonState", () => {
  it.each([
    [{}, 1, { suggestedAction: "start", loggedActions: [] }],
    [{ 1: "start" }, 1, { suggestedAction: null, loggedActions: ["start"] }],
    [{ 1: "oneDay" }, 1, { loggedActions: ["start", "end"] }],
    [{ 1: "start" }, 2, { suggestedAction: "ongoing" }],
    [{ 1: "start", 2: "ongoing" }, 2, { loggedActions: ["ongoing"] }],
    [{ 1: "start" }, 5, { suggestedAction: "end", isAssumed: true }],
    [{ 1: "start" }, 20, { suggestedAction: "start", isAssumed: false }],
    [ENDED, 3, { loggedActions: [], periodDay: 3, isBetweenMarks: true }],
  ])("with marks %j on day %i is %j", (marks, day, expected) => {
    expect(getPeriodButtonState({ ...analyzeMarks(marks), date: getMarchDate(day) })).toMatchObject(
      expected,
    );
  });
});
