import { describe, expect, it } from "vitest";

import { DEFAULT_CYCLE_SETTINGS } from "../../cycle";
import { analyzeLengths } from "../../test/builders";
import { confirmCycleLength, findUnloggedPeriod, setCycleExcluded } from "..";

const THIRD_START = "2026-02-26";

function findQuestion(lengths, settings) {
  const { cycles, cycleSettings } = analyzeLengths(lengths, settings);
  return findUnloggedPeriod(cycles, cycleSettings);
}

describe("findUnloggedPeriod", () => {
  it("suggests the middle of a cycle of twice the usual length", () => {
    expect(findQuestion([28, 28, 56])).toEqual({
      startDate: THIRD_START,
      cycleLength: 56,
      estimatedCycleCount: 2,
      suggestedStartDate: "2026-03-26",
    });
  });

  it("suggests the first missing start of a longer gap", () => {
    expect(findQuestion([28, 117, 28]).suggestedStartDate).toBe("2026-02-27");
  });

  it("asks at exactly 1.7 times the median", () => {
    expect(findQuestion([28, 32, 51]).cycleLength).toBe(51);
  });

  it("does not ask below 1.7 times the median", () => {
    expect(findQuestion([28, 32, 50])).toBeNull();
  });

  it("does not ask with only one other cycle", () => {
    expect(findQuestion([28, 56])).toBeNull();
  });

  it("does not ask again after the cycle is kept", () => {
    expect(
      findQuestion([28, 28, 56], confirmCycleLength(DEFAULT_CYCLE_SETTINGS, THIRD_START)),
    ).toBeNull();
  });

  it.each([true, false])("does not ask again after isExcluded is set to %s", (isExcluded) => {
    expect(
      findQuestion([28, 28, 56], setCycleExcluded(DEFAULT_CYCLE_SETTINGS, THIRD_START, isExcluded)),
    ).toBeNull();
  });
});
