import { describe, expect, it } from "vitest";

import { DEFAULT_CYCLE_SETTINGS } from "../../cycle";
import { applyChangedFields, createEmptyDayLog } from "../../dayLog";
import { buildAppointmentSummary } from "../buildAppointmentSummary";

const START = { periodFlag: "start" };
const END = { periodFlag: "end" };

function buildSummary(fieldsByDate, options = {}) {
  const dayLogs = Object.entries(fieldsByDate).map(([date, fields]) =>
    applyChangedFields(createEmptyDayLog(date), fields),
  );
  return buildAppointmentSummary({
    dayLogs,
    cycleSettings: DEFAULT_CYCLE_SETTINGS,
    today: "2026-06-15",
    monthCount: 3,
    ...options,
  });
}

describe("range", () => {
  it.each([
    ["2026-06-15", 3, "2026-03-16"],
    ["2026-06-15", 6, "2025-12-16"],
    ["2026-06-15", 12, "2025-06-16"],
    ["2026-05-31", 3, "2026-03-01"],
  ])("on %s, starts %i months at %s", (today, monthCount, startDate) => {
    expect(buildSummary({}, { today, monthCount })).toMatchObject({ startDate, endDate: today });
  });

  it("counts only non-empty logs inside the range", () => {
    const summary = buildSummary({
      "2026-03-15": { mood: "good" },
      "2026-03-16": { mood: "good" },
      "2026-04-01": {},
      "2026-06-16": { mood: "good" },
    });

    expect(summary.loggedDayCount).toBe(1);
  });
});

describe("cycles", () => {
  it("has no statistics without a completed cycle or period", () => {
    expect(buildSummary({ "2026-06-01": START })).toMatchObject({
      cycleLengths: null,
      periodLengths: null,
    });
  });

  it("includes the cycle that was running when the range began", () => {
    const { cycles } = buildSummary({
      "2026-02-01": START,
      "2026-03-01": START,
      "2026-03-29": START,
    });

    expect(cycles.map(({ startDate }) => startDate)).toEqual(["2026-03-01", "2026-03-29"]);
  });

  it("gives the average, shortest and longest cycle length", () => {
    const summary = buildSummary({ "2026-04-01": START, "2026-05-01": START, "2026-05-28": START });

    expect(summary.cycleLengths).toEqual({ count: 2, average: 29, shortest: 27, longest: 30 });
  });

  it("gives no period length to a period without an End", () => {
    const { cycles } = buildSummary({
      "2026-04-01": START,
      "2026-04-04": END,
      "2026-05-01": START,
    });

    expect(cycles.map(({ periodLength }) => periodLength)).toEqual([4, null]);
  });

  it("lists an out-of-range cycle without counting it", () => {
    const summary = buildSummary({ "2026-03-01": START, "2026-05-10": START, "2026-06-07": START });

    expect(summary.cycles[0]).toMatchObject({ cycleLength: 70, exclusion: "outOfRange" });
    expect(summary.cycleLengths).toMatchObject({ count: 1, average: 28 });
  });
});

describe("gynecology", () => {
  const COURSE = {
    "2026-05-01": { gyn: { cystitis: true, sawDoctor: true, notes: "Antibiotics" } },
    "2026-05-02": { gyn: { onMedication: true } },
    "2026-05-03": { gyn: { onMedication: true } },
    "2026-05-05": { gyn: { onMedication: true } },
  };

  it("merges consecutive identical days into one record", () => {
    expect(buildSummary(COURSE).gynRecords).toEqual([
      {
        startDate: "2026-05-01",
        endDate: "2026-05-01",
        flags: ["cystitis", "sawDoctor"],
        notes: "Antibiotics",
      },
      { startDate: "2026-05-02", endDate: "2026-05-03", flags: ["onMedication"], notes: "" },
      { startDate: "2026-05-05", endDate: "2026-05-05", flags: ["onMedication"], notes: "" },
    ]);
  });

  it("counts the days of each condition, doctor visit and medication", () => {
    expect(buildSummary(COURSE).gynTotals).toEqual([
      { flag: "cystitis", dayCount: 1 },
      { flag: "sawDoctor", dayCount: 1 },
      { flag: "onMedication", dayCount: 3 },
    ]);
  });
});

describe("symptoms", () => {
  const DAYS = {
    "2026-05-01": { ...START, symptoms: { cramps: "severe", headache: "severe" } },
    "2026-05-20": { symptoms: { headache: "mild" } },
  };

  it("sorts symptoms by frequency", () => {
    const symptomIds = buildSummary(DAYS).frequentSymptoms.map(({ symptomId }) => symptomId);

    expect(symptomIds).toEqual(["headache", "cramps"]);
  });

  it("counts a symptom's days by severity and during periods", () => {
    expect(buildSummary(DAYS).frequentSymptoms[0]).toEqual({
      symptomId: "headache",
      dayCount: 2,
      dayCountBySeverity: { mild: 1, moderate: 0, severe: 1 },
      periodDayCount: 1,
    });
  });
});

describe("private notes", () => {
  const DAYS = { "2026-05-01": { notes: "Private thought", gyn: { itching: true } } };

  it("omits them by default", () => {
    expect(JSON.stringify(buildSummary(DAYS))).not.toContain("Private thought");
  });

  it("includes them when chosen", () => {
    expect(buildSummary(DAYS, { includesNotes: true }).notes).toEqual([
      { date: "2026-05-01", text: "Private thought" },
    ]);
  });
});
