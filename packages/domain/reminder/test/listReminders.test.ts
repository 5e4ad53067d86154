import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { analyzeFields, START } from "../../test/builders";
import { listReminders } from "..";

const MARCH_START = { "2026-03-01": START };

function listRemindersAt(localTime, fields = MARCH_START, settings = {}) {
  return listReminders(
    analyzeFields(fields, localTime.slice(0, 10), settings).analysis,
    new Date(localTime),
  );
}

beforeEach(() => {
  vi.stubEnv("TZ", "America/New_York");
});
afterEach(() => vi.unstubAllEnvs());

describe("listReminders", () => {
  it("schedules 09:00 local time 2 days before and after the start, across a clock change", () => {
    expect(listRemindersAt("2026-03-01T12:00")).toEqual([
      { kind: "upcoming", date: "2026-03-27", triggerAt: new Date("2026-03-27T09:00:00-04:00") },
      { kind: "late", date: "2026-03-31", triggerAt: new Date("2026-03-31T09:00:00-04:00") },
    ]);
  });

  it.each([
    ["2026-03-27T08:59", ["upcoming", "late"]],
    ["2026-03-27T09:00", ["late"]],
    ["2026-07-30T08:00", []],
  ])("at %s keeps only %j", (localTime, expected) => {
    expect(listRemindersAt(localTime).map(({ kind }) => kind)).toEqual(expected);
  });

  it("moves the late notice to the next cycle once a start is logged", () => {
    const reminders = listRemindersAt("2026-05-09T12:00", {
      "2026-04-12": START,
      "2026-05-09": START,
    });
    expect(reminders.map(({ date }) => date)).toEqual(["2026-06-03", "2026-06-07"]);
  });

  it("returns none with no start", () => {
    expect(listRemindersAt("2026-03-01T12:00", {})).toEqual([]);
  });

  it("returns none while predictions are paused", () => {
    const pauseRanges = [{ startDate: "2026-03-01", endDate: null }];
    expect(listRemindersAt("2026-03-01T12:00", MARCH_START, { pauseRanges })).toEqual([]);
  });
});
