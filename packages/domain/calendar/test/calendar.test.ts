import { describe, expect, it } from "vitest";

import { listDates } from "../../date";
import { analyzeFields, END, START } from "../../test/builders";
import { findUpcomingFertileWindow, getCyclePosition, listCalendarDays } from "..";

const ENDED_PERIOD = { "2026-03-01": START, "2026-03-05": END };

function listDatesInState(context, ...states) {
  return listCalendarDays(context, "2026-01-01", "2026-12-31")
    .filter(({ state }) => states.includes(state))
    .map(({ date }) => date);
}

describe("listCalendarDays", () => {
  it("acceptance check 1: a first start marks today and predicts the next period in 28 days", () => {
    const days = listCalendarDays(
      analyzeFields({ "2026-03-01": START }, "2026-03-01"),
      "2026-03-01",
      "2026-03-29",
    );
    expect([days[0].state, days[27].state, days[28].state]).toEqual([
      "period",
      "none",
      "predicted",
    ]);
  });

  it("draws the assumed days and the next 3 periods as predicted", () => {
    expect(
      listDatesInState(analyzeFields({ "2026-03-01": START }, "2026-03-01"), "predicted"),
    ).toEqual([
      ...listDates("2026-03-02", "2026-03-05"),
      ...listDates("2026-03-29", "2026-04-02"),
      ...listDates("2026-04-26", "2026-04-30"),
      ...listDates("2026-05-24", "2026-05-28"),
    ]);
  });

  it("does not fill the days between two starts", () => {
    const context = analyzeFields({ "2026-04-12": START, "2026-05-12": START }, "2026-05-12");
    expect(listDatesInState(context, "period")).toEqual(["2026-04-12", "2026-05-12"]);
  });

  it("marks ovulation before each predicted period", () => {
    expect(listDatesInState(analyzeFields(ENDED_PERIOD, "2026-03-24"), "ovulation")).toEqual([
      "2026-03-15",
      "2026-04-12",
      "2026-05-10",
    ]);
  });

  it("gives period priority over predicted, and predicted over fertile", () => {
    const context = analyzeFields({ "2026-03-01": START }, "2026-03-01", {
      typicalCycleLength: 19,
      typicalPeriodLength: 2,
    });
    const states = listCalendarDays(context, "2026-03-01", "2026-03-03").map(({ state }) => state);
    expect(states).toEqual(["period", "predicted", "fertile"]);
  });

  it("draws no fertile day when the window is hidden", () => {
    const context = analyzeFields(ENDED_PERIOD, "2026-03-24", { isFertileWindowHidden: true });
    expect(listDatesInState(context, "fertile", "ovulation")).toEqual([]);
  });

  it("draws no fertile window after a late period's predicted start", () => {
    expect(listDatesInState(analyzeFields(ENDED_PERIOD, "2026-04-09"), "ovulation")).toEqual([
      "2026-03-15",
    ]);
  });

  it("draws no estimate while paused", () => {
    const pauseRanges = [{ startDate: "2026-03-20", endDate: null }];
    const context = analyzeFields(ENDED_PERIOD, "2026-03-24", { pauseRanges });
    expect(listDatesInState(context, "predicted", "fertile", "ovulation")).toEqual([]);
  });

  it("draws no predicted period past cycle day 60", () => {
    expect(listDatesInState(analyzeFields(ENDED_PERIOD, "2026-05-10"), "predicted")).toEqual([]);
  });
});

describe("findUpcomingFertileWindow", () => {
  it.each([
    ["2026-03-16", "2026-03-10"],
    ["2026-03-17", "2026-04-07"],
  ])("on %s starts on %s", (today, expected) => {
    expect(findUpcomingFertileWindow(analyzeFields(ENDED_PERIOD, today)).fertileStart).toBe(
      expected,
    );
  });
});

describe("getCyclePosition", () => {
  it.each([
    ["2026-02-28", null],
    ["2026-03-03", { cycleDay: 3, isPeriodDay: true }],
    ["2026-03-22", { cycleDay: 22, isPeriodDay: false }],
  ])("of %s is %j", (date, expected) => {
    expect(getCyclePosition(analyzeFields(ENDED_PERIOD, "2026-03-24").cycles, date)).toEqual(
      expected,
    );
  });
});
