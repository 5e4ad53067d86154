import { DEFAULT_CYCLE_SETTINGS, MAX_ANNIVERSARY_COUNT } from "@twotide/domain";
import { describe, expect, it } from "vitest";

import { createJsonExport } from "../index";
import {
  createRecords,
  importText,
  listPeriodBounds,
  NO_RECORDS,
  planText,
  readFixture,
} from "./helpers";

const START = { periodFlag: "start" };
const END = { periodFlag: "end" };
const MARCH_3_TO_7 = "Start,End\n2026-03-03,2026-03-07";

describe("preview", () => {
  it("counts what the import writes", () => {
    const text = createJsonExport(
      createRecords({
        "2026-03-01": START,
        "2026-03-04": { ...END, mood: "good" },
        "2026-04-02": { notes: "Tea" },
      }),
    );

    expect(planText(text).preview).toMatchObject({
      source: "twotide",
      periodCount: 1,
      dayCount: 3,
      symptomOrMoodDayCount: 1,
      noteCount: 1,
      dateRange: { startDate: "2026-03-01", endDate: "2026-04-02" },
    });
  });

  it("groups skipped entries by reason, correctable faults first", () => {
    const { preview } = planText("Date,Flow,Weight\n2026-03-01,teal,61\n2026-03-02,,62");

    expect(preview.skippedGroups.map(({ reason, entries }) => [reason, entries.length])).toEqual([
      ["invalidValue", 1],
      ["weight", 2],
    ]);
  });
});

describe("stored values", () => {
  const text = createJsonExport(
    createRecords({
      "2026-03-01": {
        mood: "down",
        symptoms: { cramps: "mild", acne: "mild" },
        exercised: true,
        exerciseType: "yoga",
      },
    }),
  );
  const storedRecords = createRecords({
    "2026-03-01": { mood: "good", symptoms: { cramps: "severe" }, exercised: false },
  });

  it("fills only empty fields", () => {
    expect(planText(text, storedRecords).dayLogChanges).toEqual([
      { date: "2026-03-01", changedFields: { symptoms: { acne: "mild" } } },
    ]);
  });

  it("reports the day on which a stored value won", () => {
    expect(planText(text, storedRecords).preview.skippedGroups).toMatchObject([
      { reason: "alreadyLogged", entries: [{ date: "2026-03-01" }] },
    ]);
  });

  it("does not reopen a pause that has ended since the export", () => {
    function createPausedRecords(endDate) {
      const pauseRanges = [{ startDate: "2026-03-01", endDate }];
      return { ...NO_RECORDS, cycleSettings: { ...DEFAULT_CYCLE_SETTINGS, pauseRanges } };
    }

    const plan = planText(
      createJsonExport(createPausedRecords(null)),
      createPausedRecords("2026-06-01"),
    );

    expect(plan.cycleSettingsChanges).toBeNull();
  });

  it("reports an anniversary past the limit", () => {
    const anniversaries = Array.from({ length: MAX_ANNIVERSARY_COUNT }, () => ({
      id: crypto.randomUUID(),
      month: 1,
      day: 1,
      title: "Stored",
    }));

    const plan = planText(readFixture("twotide-v1.json"), { ...NO_RECORDS, anniversaries });

    expect(plan.newAnniversaries).toEqual([]);
    expect(plan.preview.skippedGroups).toMatchObject([{ reason: "anniversaryLimit" }]);
  });
});

describe("a start within 10 days of a stored one", () => {
  const storedRecords = createRecords({ "2026-03-01": START, "2026-03-05": END });

  it("is listed with both sets of dates", () => {
    expect(planText(MARCH_3_TO_7, storedRecords).preview.periodConflicts).toMatchObject([
      {
        importedPeriod: { startDate: "2026-03-03", endDate: "2026-03-07" },
        storedPeriods: [{ startDate: "2026-03-01", endDate: "2026-03-05" }],
        keptDates: "stored",
      },
    ]);
  });

  it("changes nothing by default", () => {
    expect(planText(MARCH_3_TO_7, storedRecords).hasChanges).toBe(false);
  });

  it("replaces the stored dates when the file's are chosen", () => {
    const records = importText(MARCH_3_TO_7, storedRecords, ["2026-03-03"]);

    expect(listPeriodBounds(records)).toEqual([["2026-03-03", "2026-03-07"]]);
  });

  it("still adds the file's flow when the stored dates are kept", () => {
    const plan = planText("Date,Flow\n2026-03-04,heavy", storedRecords);

    expect(plan.dayLogChanges).toEqual([{ date: "2026-03-04", changedFields: { flow: "heavy" } }]);
  });

  it.each([
    ["2026-02-18", 0],
    ["2026-02-19", 1],
    ["2026-03-11", 1],
    ["2026-03-12", 0],
  ])("gives a start on %s %i conflicts", (startDate, conflictCount) => {
    const { preview } = planText(`Start\n${startDate}`, storedRecords);

    expect(preview.periodConflicts).toHaveLength(conflictCount);
  });
});

it("completes a stored start that has no end", () => {
  const records = importText(MARCH_3_TO_7, createRecords({ "2026-03-03": START }));

  expect(listPeriodBounds(records)).toEqual([["2026-03-03", "2026-03-07"]]);
});

it("does not split a long stored period with a start inside it", () => {
  const storedRecords = importText("Start,End\n2026-02-18,2026-03-04");

  expect(planText(MARCH_3_TO_7, storedRecords).dayLogChanges).toEqual([]);
});
