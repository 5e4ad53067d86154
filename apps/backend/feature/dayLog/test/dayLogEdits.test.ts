import { it, NOW, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { createEmptyDayLog, MINUTE_MS } from "@twotide/domain";
import { describe, expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

it("returns the whole merged log", async ({ server }) => {
  const tracker = await server.signUpTracker();

  const dayLog = await tracker.putDayLog(TODAY, { mood: "good" });

  expect(dayLog).toEqual({ ...createEmptyDayLog(TODAY), mood: "good", updatedAt: NOW });
});

it("keeps the latest edit of each field, whatever the order of arrival", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.putDayLog(TODAY, { mood: "good" });

  const dayLog = await tracker.putDayLog(
    TODAY,
    { mood: "down", sleepHours: 7 },
    { editedAt: `${TODAY}T08:00:00Z` },
  );

  expect(dayLog).toMatchObject({ mood: "good", sleepHours: 7 });
});

it("keeps the losing text of concurrent notes edits", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.putDayLog(TODAY, { notes: "Phone" }, { replacedText: { notes: "" } });

  await tracker.putDayLog(TODAY, { notes: "Tablet" }, { replacedText: { notes: "" } });

  expect((await tracker.getDayLogs()).dayLogs).toMatchObject([
    { notes: "Tablet", conflictingNotes: [{ field: "notes", text: "Phone" }] },
  ]);
});

it("allows exactly one day of skew", async ({ server }) => {
  const tracker = await server.signUpTracker();

  await tracker.putDayLog("2026-03-25", { mood: "good" });

  await expectRefusal(tracker.putDayLog("2026-03-26", { mood: "good" }), "invalid_request", "date");
});

it("stores a start at 21:30 in Toronto on the local date", async ({ server }) => {
  server.clock.setNow(new Date("2026-04-28T21:30:00-04:00"));
  const tracker = await server.signUpTracker({ timeZone: "America/Toronto" });

  await tracker.putDayLog("2026-04-28", { periodFlag: "start" });

  expect((await tracker.getDayLogs()).dayLogs).toMatchObject([
    { date: "2026-04-28", periodFlag: "start" },
  ]);
});

it("keeps one record for three saves of a day in Los Angeles", async ({ server }) => {
  server.clock.setNow(new Date("2026-10-13T20:00:00-07:00"));
  const tracker = await server.signUpTracker({ timeZone: "America/Los_Angeles" });

  for (const sleepHours of [6, 7, 8]) await tracker.putDayLog("2026-10-13", { sleepHours });

  expect((await tracker.getDayLogs()).dayLogs).toMatchObject([
    { date: "2026-10-13", sleepHours: 8 },
  ]);
});

it("saves a positive ovulation test as the first record", async ({ server }) => {
  const { tracker } = await server.createLinkedCouple();

  const dayLog = await tracker.putDayLog(TODAY, { ovulationTest: "positive" });

  expect(dayLog.ovulationTest).toBe("positive");
});

it("refuses a partner's edit with wrong_role", async ({ server }) => {
  const { partner } = await server.createLinkedCouple();

  await expectRefusal(partner.putDayLog(TODAY, { mood: "good" }), "wrong_role");
});

describe("an editedAt far in the future", () => {
  const FUTURE_EDIT = { editedAt: "2099-01-01T00:00:00.000Z" };

  it("keeps the order of that phone's edits", async ({ server }) => {
    const tracker = await server.signUpTracker();
    await tracker.putDayLog(TODAY, { mood: "good" }, FUTURE_EDIT);

    const dayLog = await tracker.putDayLog(
      TODAY,
      { mood: "down" },
      { editedAt: "2099-01-01T00:00:01Z" },
    );

    expect(dayLog.mood).toBe("down");
  });

  it("does not block a later edit from a correct clock", async ({ server }) => {
    const tracker = await server.signUpTracker();
    await tracker.putDayLog(TODAY, { mood: "good" }, FUTURE_EDIT);
    server.clock.advanceTime(MINUTE_MS);

    expect((await tracker.putDayLog(TODAY, { mood: "down" })).mood).toBe("down");
  });

  it("does not undo a later edit when it is replayed", async ({ server }) => {
    const tracker = await server.signUpTracker();
    await tracker.putDayLog(TODAY, { mood: "good" }, FUTURE_EDIT);
    server.clock.advanceTime(MINUTE_MS);
    await tracker.putDayLog(TODAY, { mood: "down" });
    server.clock.advanceTime(MINUTE_MS);

    expect((await tracker.putDayLog(TODAY, { mood: "good" }, FUTURE_EDIT)).mood).toBe("down");
  });
});
