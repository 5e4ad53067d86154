import { describe, expect, it } from "vitest";

import { addDays } from "../../date";
import { analyzeLogs, applyChanges, START } from "../../test/builders";

const STARTS = ["2026-01-04", "2026-02-01", "2026-03-01"];

/** `daysByCycle` lists the cycle days with a headache for each entry of `starts`. */
function listAlerts(daysByCycle, today, { severity = "severe", starts = STARTS, settings } = {}) {
  const changes = starts.flatMap((startDate, index) => [
    { date: startDate, changedFields: START },
    ...daysByCycle[index].map((cycleDay) => ({
      date: addDays(startDate, cycleDay - 1),
      changedFields: { symptoms: { headache: severity } },
    })),
  ]);
  return analyzeLogs(applyChanges([], changes), today, settings).patternAlerts;
}

describe("pattern alerts", () => {
  it("acceptance check 10: a severe headache on day 3 of the last two cycles names the coming day 3", () => {
    expect(listAlerts([[], [3], [3]], "2026-03-24")).toEqual([
      {
        symptomId: "headache",
        severity: "severe",
        cycleDay: 3,
        cyclesMatched: 2,
        expectedDate: "2026-03-31",
        records: [
          { date: "2026-02-03", cycleDay: 3, severity: "severe" },
          { date: "2026-03-03", cycleDay: 3, severity: "severe" },
        ],
      },
    ]);
  });

  it.each([
    ["moderate", 1],
    ["mild", 0],
  ])("a %s symptom gives %i alerts", (severity, alertCount) => {
    expect(listAlerts([[], [3], [3]], "2026-03-24", { severity })).toHaveLength(alertCount);
  });

  it.each(["2026-03-01", "2026-03-03"])("survives the new start on %s", (today) => {
    expect(listAlerts([[3], [3], []], today)).toMatchObject([{ expectedDate: "2026-03-03" }]);
  });

  it("ends once the current cycle passes the day without the symptom", () => {
    expect(listAlerts([[3], [3], []], "2026-03-04")).toEqual([]);
  });

  it.each([
    [3, 4],
    [4, 3],
  ])("alerts on the earlier of days %i and %i", (previousDay, latestDay) => {
    expect(listAlerts([[], [previousDay], [latestDay]], "2026-03-24")).toMatchObject([
      { cycleDay: 3 },
    ]);
  });

  it("does not match days that differ by two", () => {
    expect(listAlerts([[], [2], [4]], "2026-03-24")).toEqual([]);
  });

  it("makes one alert of consecutive matching days", () => {
    expect(listAlerts([[], [1, 2, 3], [1, 2, 3]], "2026-03-24")).toMatchObject([{ cycleDay: 1 }]);
  });

  it("lists separate days of one symptom soonest first", () => {
    expect(listAlerts([[3, 26], [3, 26], [3]], "2026-03-24")).toMatchObject([
      { expectedDate: "2026-03-26" },
      { expectedDate: "2026-03-31" },
    ]);
  });

  it("counts every consecutive cycle that matches", () => {
    expect(listAlerts([[2], [3], [3]], "2026-03-24")).toMatchObject([{ cyclesMatched: 3 }]);
  });

  it("takes no pattern from an excluded cycle", () => {
    const settings = { excludedCycleStarts: ["2026-02-01"] };
    expect(listAlerts([[3], [3], [3]], "2026-03-24", { settings })).toEqual([]);
  });

  it("takes no pattern from an out-of-range cycle", () => {
    expect(listAlerts([[3], [3]], "2026-03-24", { starts: ["2025-12-01", "2026-03-01"] })).toEqual(
      [],
    );
  });

  it("names the day and no date while the period is late", () => {
    expect(listAlerts([[], [3], [3]], "2026-03-30")).toMatchObject([
      { cycleDay: 3, expectedDate: null },
    ]);
  });

  it("stops past cycle day 60", () => {
    expect(listAlerts([[], [3], [3]], "2026-04-30")).toEqual([]);
  });

  it("stops while predictions are paused", () => {
    const settings = { pauseRanges: [{ startDate: "2026-03-02", endDate: null }] };
    expect(listAlerts([[3], [3], []], "2026-03-02", { settings })).toEqual([]);
  });
});
