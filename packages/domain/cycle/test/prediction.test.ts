import { describe, expect, it } from "vitest";

import { addDays } from "../../date";
import { assertProperty, historyArbitrary } from "../../test/arbitraries";
import { analyzeFields, analyzeLengths, analyzeLogs, START } from "../../test/builders";
import { DEFAULT_CYCLE_SETTINGS, pausePredictions, resumePredictions } from "..";

const POSITIVE_TEST = { ovulationTest: "positive" };

describe("average cycle length", () => {
  it("acceptance check 2: three starts 30 and 26 days apart average 28", () => {
    expect(analyzeLengths([30, 26]).prediction).toMatchObject({
      avgCycle: 28,
      assumedReason: null,
    });
  });

  it("counts only lengths from 15 to 60", () => {
    expect(analyzeLengths([14, 15, 60, 61]).prediction.averagedLengths).toEqual([15, 60]);
  });

  it("takes the last 6 lengths after dropping invalid ones", () => {
    const { prediction } = analyzeLengths([40, 25, 26, 27, 90, 28, 29, 30]);
    expect(prediction.averagedLengths).toEqual([25, 26, 27, 28, 29, 30]);
  });

  it.each([
    [[28, 29], 29],
    [[28, 117, 28], 28],
    [[28, 28, 56], 37],
  ])("of %j is %i", (lengths, expected) => {
    expect(analyzeLengths(lengths).prediction.avgCycle).toBe(expected);
  });

  it("leaves out an excluded cycle", () => {
    expect(
      analyzeLengths([28, 28, 56], { excludedCycleStarts: ["2026-02-26"] }).prediction.avgCycle,
    ).toBe(28);
  });

  it.each([
    [[], "noCompletedCycle"],
    [[70], "noValidCycle"],
  ])("is the typical length for %j because of %s", (lengths, assumedReason) => {
    expect(analyzeLengths(lengths, { typicalCycleLength: 31 }).prediction).toMatchObject({
      avgCycle: 31,
      assumedReason,
    });
  });
});

describe("next start", () => {
  it("is the last start plus the average", () => {
    const { prediction } = analyzeFields(
      { "2026-04-12": START, "2026-05-12": START },
      "2026-05-20",
    );
    expect(prediction).toMatchObject({ avgCycle: 30, nextStart: "2026-06-11" });
  });

  it("does not depend on the order in which starts were entered", () => {
    const [first, second, third] = analyzeLengths([30, 26]).sortedDayLogs;
    expect(analyzeLogs([third, first, second], "2026-03-01").prediction).toMatchObject({
      avgCycle: 28,
      nextStart: "2026-03-26",
    });
  });

  it("does not roll forward when the period is late", () => {
    expect(analyzeFields({ "2026-03-01": START }, "2026-04-28").prediction.nextStart).toBe(
      "2026-03-29",
    );
  });

  it.each([
    [[], 5],
    [[28], 5],
    [[20, 40], 4],
    [[27, 28, 30], 2],
    [[26, 28, 30], 3],
    [[15, 28, 60], 10],
  ])("after lengths %j has a likely range of ±%i days", (lengths, margin) => {
    const { nextStart, earliestStart, latestStart } = analyzeLengths(lengths).prediction;
    expect([earliestStart, latestStart]).toEqual([
      addDays(nextStart, -margin),
      addDays(nextStart, margin),
    ]);
  });
});

describe("ovulation", () => {
  it("is 14 days before the next start, in a window from -5 to +1", () => {
    expect(analyzeLengths([]).prediction).toMatchObject({
      ovulationDate: "2026-01-15",
      fertileStart: "2026-01-10",
      fertileEnd: "2026-01-16",
    });
  });

  it("acceptance check 3: a positive test on day 12 moves ovulation to day 13", () => {
    const { prediction } = analyzeFields(
      { "2026-03-01": START, "2026-03-12": POSITIVE_TEST },
      "2026-03-12",
    );
    expect(prediction).toMatchObject({
      ovulationDate: "2026-03-13",
      isOvulationFromTest: true,
      fertileStart: "2026-03-08",
      fertileEnd: "2026-03-14",
      nextStart: "2026-03-29",
    });
  });

  it("follows the latest positive test of the cycle", () => {
    const tests = {
      "2026-03-12": POSITIVE_TEST,
      "2026-03-16": POSITIVE_TEST,
      "2026-03-18": { ovulationTest: "negative" },
    };
    expect(
      analyzeFields({ "2026-03-01": START, ...tests }, "2026-03-20").prediction.ovulationDate,
    ).toBe("2026-03-17");
  });

  it("ignores a test of an earlier cycle", () => {
    const { prediction } = analyzeFields(
      { "2026-02-01": START, "2026-02-12": POSITIVE_TEST, "2026-03-01": START },
      "2026-03-02",
    );
    expect(prediction.ovulationDate).toBe("2026-03-15");
  });

  it("is not predicted when a positive test is the only record", () => {
    expect(analyzeFields({ "2026-03-12": POSITIVE_TEST }, "2026-03-12").prediction).toBeNull();
  });

  it("is the real next start minus 14 in a completed cycle", () => {
    expect(analyzeLengths([35, 25]).cycles[0].fertileWindow.ovulationDate).toBe("2026-01-22");
  });

  it("has a window that lies within its cycle", () => {
    assertProperty({ history: historyArbitrary }, ({ history: { dayLogs, today } }) => {
      const cycles = analyzeLogs(dayLogs, today).cycles.filter((cycle) => cycle.fertileWindow);
      for (const { startDate, lastCycleDate, fertileWindow } of cycles) {
        const dates = [
          startDate,
          fertileWindow.fertileStart,
          fertileWindow.fertileEnd,
          lastCycleDate ?? "2199-12-31",
        ];
        expect(dates).toEqual(dates.toSorted());
      }
    });
  });
});

describe("pausing", () => {
  const pausedSettings = pausePredictions(DEFAULT_CYCLE_SETTINGS, "2026-02-05");

  it("stops the prediction and keeps the cycles", () => {
    const { prediction, cycles } = analyzeLengths([28, 50], pausedSettings);
    expect([prediction, cycles.length]).toEqual([null, 3]);
  });

  it("excludes the cycle that spans the pause", () => {
    const { cycles } = analyzeLengths([28, 50], resumePredictions(pausedSettings, "2026-03-20"));
    expect(cycles.map(({ exclusion }) => exclusion)).toEqual([null, "pause", null]);
  });

  it("predicts the current cycle again after resuming", () => {
    const { prediction } = analyzeFields(
      { "2026-02-01": START },
      "2026-02-10",
      resumePredictions(pausedSettings, "2026-02-10"),
    );
    expect(prediction.nextStart).toBe("2026-03-01");
  });

  it("stores no range when resumed on the same day", () => {
    expect(resumePredictions(pausedSettings, "2026-02-05")).toEqual(DEFAULT_CYCLE_SETTINGS);
  });
});
