import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { addDays } from "../../date";
import { assertProperty, historyArbitrary } from "../../test/arbitraries";
import { analyzeLogs, applyChanges } from "../../test/builders";
import { createPeriodSelection, planPeriodSelection, togglePeriodDay } from "..";
import { analyzeMarks, getMarchDate, getMarksAfter } from "./marchLogs";

const ENDED = { 2: "start", 6: "end" };

function planToggles(context, dates) {
  const { cycles, averages, today } = context;
  let selection = createPeriodSelection(cycles);
  for (const date of dates) {
    selection = togglePeriodDay({ selection, date, avgPeriod: averages.avgPeriod, today });
  }
  return { selection, ...planPeriodSelection({ ...context, selection }) };
}

function applyToggles(marks, days) {
  const context = analyzeMarks(marks);
  return getMarksAfter(context, planToggles(context, days.map(getMarchDate)).changes);
}

describe("editing period days", () => {
  it("adds three past periods of the usual length with three taps", () => {
    const context = analyzeMarks({});
    const { changes } = planToggles(context, ["2026-02-26", "2026-01-01", "2026-01-31"]);
    const { averages } = analyzeLogs(applyChanges([], changes), context.today);
    expect(averages).toMatchObject({
      averagedLengths: [30, 26],
      avgPeriod: 5,
      averagedPeriodCount: 3,
    });
  });

  it("leaves a period open when it reaches today", () => {
    expect(applyToggles({}, [29])).toEqual({ 29: "start", 31: "ongoing" });
  });

  it("extends a period by one day with a tap beside it", () => {
    expect(applyToggles(ENDED, [7])).toEqual({ 2: "start", 6: "ongoing", 7: "end" });
  });

  it("adds no End when only the start of an open period moves", () => {
    expect(applyToggles({ 2: "start" }, [1])).toEqual({ 1: "start", 2: "ongoing" });
  });

  it("removes a period whose days are all deselected", () => {
    expect(applyToggles(ENDED, [2, 3, 4, 5, 6])).toEqual({});
  });

  it("does not touch unedited periods, even adjacent ones", () => {
    const marks = { 1: "start", 2: "ongoing", 3: "start" };
    expect(applyToggles(marks, [20])).toEqual({ ...marks, 20: "start", 24: "end" });
  });

  it("asks when a deselected day splits a period", () => {
    expect(planToggles(analyzeMarks(ENDED), ["2026-03-04"]).kind).toBe("askSameOrNew");
  });

  it("changes nothing when a day is toggled twice", () => {
    expect(planToggles(analyzeMarks(ENDED), ["2026-03-04", "2026-03-04"]).kind).toBe("unchanged");
  });

  it("ignores a tap on a future day", () => {
    expect(planToggles(analyzeMarks({}), ["2026-04-01"]).kind).toBe("unchanged");
  });

  it("keeps an ignored End, which counts once an open period reaches it", () => {
    expect(applyToggles({ 1: "start", 2: "ongoing", 11: "end" }, [1])).toEqual({
      2: "start",
      11: "end",
    });
  });

  it("stores exactly the selected days in a history with no ignored mark", () => {
    assertProperty(
      { history: historyArbitrary, offsets: fc.array(fc.nat(45)) },
      ({ history, offsets }) => {
        const { today } = history;
        const periodDates = createPeriodSelection(analyzeLogs(history.dayLogs, today).cycles);
        const dayLogs = history.dayLogs.filter(({ date }) => periodDates.has(date));
        const plan = planToggles(
          analyzeLogs(dayLogs, today),
          offsets.map((offset) => addDays(today, -offset)),
        );
        const changedLogs = applyChanges(dayLogs, plan.changes ?? plan.newPeriodChanges ?? []);
        expect(createPeriodSelection(analyzeLogs(changedLogs, today).cycles)).toEqual(
          plan.selection,
        );
      },
      1500,
    );
  });
});
