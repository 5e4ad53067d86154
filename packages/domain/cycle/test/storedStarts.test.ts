import { describe, expect, it } from "vitest";

import { DEFAULT_CYCLE_SETTINGS, findUnloggedPeriod, setCycleExcluded } from "../..";
import { analyzeLengths } from "../../test/builders";

/** The third start after lengths of 28 and 28. */
const STORED_START = "2026-02-26";
const EXCLUDING_SETTINGS = setCycleExcluded(DEFAULT_CYCLE_SETTINGS, STORED_START, true);

function listExcludedStarts(cycleLengths, cycleSettings = EXCLUDING_SETTINGS) {
  const { cycles } = analyzeLengths(cycleLengths, cycleSettings);
  return cycles.filter(({ exclusion }) => exclusion).map(({ startDate }) => startDate);
}

describe("an exclusion", () => {
  it.each([
    ["follows a start that moves 1 day later", [28, 29, 55], ["2026-02-27"]],
    ["follows a start that moves 7 days earlier", [28, 21, 63], ["2026-02-19"]],
    ["does not follow a start that moves 8 days", [28, 36, 48], []],
    ["does not spread to a nearby start", [28, 28, 5, 28], [STORED_START]],
  ])("%s", (_title, cycleLengths, expectedStarts) => {
    expect(listExcludedStarts(cycleLengths)).toEqual(expectedStarts);
  });

  it("stays when a nearby cycle is counted again", () => {
    const bothExcluded = setCycleExcluded(EXCLUDING_SETTINGS, "2026-03-03", true);
    const cycleSettings = setCycleExcluded(bothExcluded, "2026-03-03", false);
    expect(listExcludedStarts([28, 28, 5, 28], cycleSettings)).toEqual([STORED_START]);
  });

  it("can be removed through the corrected start", () => {
    const cycleSettings = setCycleExcluded(EXCLUDING_SETTINGS, "2026-02-27", false);
    expect(listExcludedStarts([28, 29, 55], cycleSettings)).toEqual([]);
  });
});

it("does not repeat the unlogged-period question after the start is corrected", () => {
  const { cycles, cycleSettings } = analyzeLengths([28, 29, 55], {
    confirmedCycleStarts: [STORED_START],
  });
  expect(findUnloggedPeriod(cycles, cycleSettings)).toBeNull();
});
