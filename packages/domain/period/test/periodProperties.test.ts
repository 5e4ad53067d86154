import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  addDays,
  findCycle,
  invertChanges,
  isDayLogEmpty,
  listPeriodDates,
  PERIOD_FLAGS,
} from "../..";
import { assertProperty, historyArbitrary } from "../../test/arbitraries";
import { analyzeLogs, applyChanges } from "../../test/builders";
import { planPastPeriod, planPeriodAction } from "..";

/** Accepts the suggested start date, and answers "same or new" with `isSamePeriod`. */
function resolvePlan(context, plan, isSamePeriod) {
  if (plan.kind === "askStartDate") {
    const range = { startDate: plan.suggestedStartDate, endDate: plan.endDate };
    return resolvePlan(context, planPastPeriod({ ...context, ...range }), isSamePeriod);
  }
  if (plan.kind !== "askSameOrNew") return plan.changes ?? [];
  return isSamePeriod ? plan.samePeriodChanges : plan.newPeriodChanges;
}

/** Taps one of `actions` on a recent day of a random history, and passes the result on. */
function assertAfterTap(actions, checkResult) {
  const arbitraries = {
    history: historyArbitrary,
    action: fc.constantFrom(...actions),
    dayOffset: fc.integer({ min: -45, max: 0 }),
    isSamePeriod: fc.boolean(),
  };
  assertProperty(arbitraries, ({ history, action, dayOffset, isSamePeriod }) => {
    const { dayLogs, today, cycleSettings } = history;
    const date = addDays(today, dayOffset);
    const before = analyzeLogs(dayLogs, today, cycleSettings);
    const plan = planPeriodAction({ ...before, action, date });
    const changes = resolvePlan(before, plan, isSamePeriod);
    const after = analyzeLogs(applyChanges(dayLogs, changes), today, cycleSettings);
    checkResult({ date, before, changes, after });
  });
}

function removeEmptyLogs(dayLogs) {
  return dayLogs.filter((dayLog) => !isDayLogEmpty(dayLog));
}

describe("a period tap on any history", () => {
  it("makes its date a period day", () => {
    assertAfterTap(["start", "ongoing", "end"], ({ date, after }) => {
      expect(date <= findCycle(after.cycles, date).lastMarkedDate).toBe(true);
    });
  });

  it("keeps every period day, if it is Start or Ongoing", () => {
    assertAfterTap(["start", "ongoing"], ({ before, after }) => {
      expect(after.cycles.flatMap(listPeriodDates)).toEqual(
        expect.arrayContaining(before.cycles.flatMap(listPeriodDates)),
      );
    });
  });

  it("is reverted by its inverse", () => {
    assertAfterTap(PERIOD_FLAGS, ({ before, changes, after }) => {
      const undoChanges = invertChanges(before.sortedDayLogs, changes);
      expect(removeEmptyLogs(applyChanges(after.sortedDayLogs, undoChanges))).toEqual(
        removeEmptyLogs(before.sortedDayLogs),
      );
    });
  });
});
