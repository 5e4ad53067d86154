import { generateHistory } from "@twotide/dev-backend/seed/generateHistory";
import { it, NOW, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

function buildBatch(dates: string[]) {
  const edits = dates.map((date) => ({ date, changedFields: { sleepHours: 8 }, editedAt: NOW }));
  return { edits, recordsEpoch: 0 };
}

it("returns only the logs changed after sinceRevision", async ({ server }) => {
  const tracker = await server.signUpTracker();
  await tracker.putDayLogBatch(buildBatch(["2026-03-01", "2026-03-02"]));
  const { revision } = await tracker.getDayLogs();

  await tracker.putDayLog("2026-03-01", { mood: "good" });

  expect((await tracker.getDayLogs(revision)).dayLogs).toMatchObject([{ date: "2026-03-01" }]);
});

it("skips no log when a page ends inside a batch", async ({ server }) => {
  const tracker = await server.signUpTracker();
  const history = generateHistory({ today: TODAY, dayCount: 600, seed: 1 });
  await tracker.putHistory(history.slice(0, 100));
  await tracker.putHistory(history.slice(100));

  const firstPage = await tracker.getDayLogs();
  const secondPage = await tracker.getDayLogs(firstPage.revision);

  const pulledDates = [...firstPage.dayLogs, ...secondPage.dayLogs].map(({ date }) => date);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(pulledDates).toEqual(history.map(({ date }) => date));
});

it("stores no edit of a batch that holds a future date", async ({ server }) => {
  const tracker = await server.signUpTracker();

  await expectRefusal(
    tracker.putDayLogBatch(buildBatch([TODAY, "2027-01-01"])),
    "invalid_request",
    "2027-01-01",
  );

  expect((await tracker.getDayLogs()).dayLogs).toEqual([]);
});

it("merges the edits of a batch that have the same date", async ({ server }) => {
  const tracker = await server.signUpTracker();
  const edits = [{ mood: "good" }, { sleepHours: 8 }].map((changedFields) => ({
    date: TODAY,
    changedFields,
    editedAt: NOW,
  }));

  await tracker.putDayLogBatch({ edits, recordsEpoch: 0 });

  expect((await tracker.getDayLogs()).dayLogs).toMatchObject([{ mood: "good", sleepHours: 8 }]);
});

it("loses no field under concurrent edits of one day", async ({ server }) => {
  const tracker = await server.signUpTracker();

  await Promise.all([
    tracker.putDayLog(TODAY, { mood: "good" }),
    tracker.putDayLog(TODAY, { symptoms: { acne: "mild" } }),
    tracker.putDayLog(TODAY, { symptoms: { cramps: "severe" } }),
  ]);

  expect((await tracker.getDayLogs()).dayLogs).toMatchObject([
    { mood: "good", symptoms: { acne: "mild", cramps: "severe" } },
  ]);
});

it("reports the server's time", async ({ server }) => {
  const tracker = await server.signUpTracker();

  expect((await tracker.getDayLogs()).serverTime).toBe(NOW);
});
