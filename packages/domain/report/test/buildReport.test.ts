import { describe, expect, it } from "vitest";

import { analyzeFields, analyzeLengths, START } from "../../test/builders";
import { buildReport } from "..";

const HISTORY = {
  "2026-01-01": START,
  "2026-01-03": { symptoms: { headache: "severe" }, mood: "down" },
  "2026-02-04": { symptoms: { cramps: "mild" }, mood: "good" },
  "2026-02-05": START,
  "2026-02-07": { symptoms: { headache: "moderate" }, mood: "down" },
};

describe("buildReport", () => {
  const report = buildReport(analyzeFields(HISTORY, "2026-02-20"));

  it("needs two starts", () => {
    expect(buildReport(analyzeLengths([]))).toBeNull();
  });

  it("leads with a repeating pattern", () => {
    expect(report.finding).toEqual({
      kind: "pattern",
      symptomId: "headache",
      cycleDay: 3,
      isPeriodDay: true,
    });
  });

  it.each([
    [[30, 26], { kind: "lengthRange", shortestLength: 26, longestLength: 30 }],
    [[28, 28], { kind: "constantLength", cycleLength: 28, cycleCount: 2 }],
    [[90], { kind: "noValidCycle" }],
  ])("with lengths %j and no pattern leads with %j", (lengths, expected) => {
    expect(buildReport(analyzeLengths(lengths)).finding).toEqual(expected);
  });

  it.each([
    [[30, 117, 26], 4],
    [[28], null],
  ])("with lengths %j reports a variation of %s", (lengths, expected) => {
    expect(buildReport(analyzeLengths(lengths)).variation).toBe(expected);
  });

  it("marks a gap and keeps the scale of the valid cycles", () => {
    expect(buildReport(analyzeLengths([28, 117, 28])).cycleChart).toMatchObject({
      maxLength: 28,
      bars: [{ kind: "valid" }, { kind: "gap", cycleLength: 117 }, { kind: "valid" }],
    });
  });

  it("charts the last 6 completed cycles", () => {
    const { bars } = buildReport(analyzeLengths([24, 25, 26, 27, 28, 29, 30])).cycleChart;
    expect(bars.map(({ cycleLength }) => cycleLength)).toEqual([25, 26, 27, 28, 29, 30]);
  });

  it("counts symptoms by cycle day up to the longest cycle, most frequent first", () => {
    expect(report.symptomChart).toMatchObject({
      cycleDayCount: 35,
      maxCount: 2,
      rows: [
        { symptomId: "headache", countByCycleDay: Array(35).fill(0).with(2, 2), peakCycleDay: 3 },
        { symptomId: "cramps", countByCycleDay: Array(35).fill(0).with(34, 1), peakCycleDay: 35 },
      ],
    });
  });

  it("charts a symptom with a pattern before a more frequent one", () => {
    const acne = { symptoms: { acne: "mild" } };
    const acneLogs = { "2026-01-10": acne, "2026-01-11": acne, "2026-01-12": acne };
    const { symptomChart } = buildReport(analyzeFields({ ...HISTORY, ...acneLogs }, "2026-02-20"));
    expect(symptomChart.rows.map(({ symptomId }) => symptomId)).toEqual([
      "headache",
      "acne",
      "cramps",
    ]);
  });

  it("gives each mood's share of the days with a mood", () => {
    expect(report.moodDistribution).toEqual([
      { mood: "down", dayCount: 2, percentage: 67 },
      { mood: "good", dayCount: 1, percentage: 33 },
    ]);
  });
});
