import { describe, expect, it } from "vitest";

import { listReminders } from "..";

function listRemindersAt(instant) {
  const now = new Date(instant);
  return listReminders({ nextStart: "2026-03-29", timeZone: "America/New_York", now });
}

describe("listReminders", () => {
  it("schedules 09:00 local time 2 days before and after the start, across a clock change", () => {
    expect(listRemindersAt("2026-03-01T12:00-05:00")).toEqual([
      { kind: "upcoming", triggerAt: new Date("2026-03-27T09:00-04:00") },
      { kind: "late", triggerAt: new Date("2026-03-31T09:00-04:00") },
    ]);
  });

  it.each([
    ["2026-03-27T08:59-04:00", ["upcoming", "late"]],
    ["2026-03-27T09:00-04:00", ["late"]],
    ["2026-07-30T08:00-04:00", []],
  ])("at %s keeps only %j", (instant, expectedKinds) => {
    expect(listRemindersAt(instant).map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});
