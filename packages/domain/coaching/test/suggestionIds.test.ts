import { describe, expect, it } from "vitest";

import { PHASES } from "../../cycle";
import {
  ANY_DAY_SUGGESTION_IDS,
  isSuggestionId,
  SUGGESTION_IDS,
  SUGGESTION_IDS_BY_PHASE,
} from "../suggestionIds";

describe("suggestion catalog", () => {
  it("has at least 80 suggestions", () => {
    expect(SUGGESTION_IDS.length).toBeGreaterThanOrEqual(80);
  });

  it("assigns each ID to one list only", () => {
    expect([...new Set(SUGGESTION_IDS)]).toEqual(SUGGESTION_IDS);
  });

  it.each(PHASES)("has at least 8 suggestions for the %s phase", (phase) => {
    expect(SUGGESTION_IDS_BY_PHASE[phase].length).toBeGreaterThanOrEqual(8);
  });

  it("has at least 8 suggestions for any day", () => {
    expect(ANY_DAY_SUGGESTION_IDS.length).toBeGreaterThanOrEqual(8);
  });
});

describe("isSuggestionId", () => {
  it("accepts an ID from the catalog", () => {
    expect(isSuggestionId("bringHeatPad")).toBe(true);
  });

  it.each(["addedInLaterVersion", "constructor", ""])("rejects %j", (value) => {
    expect(isSuggestionId(value)).toBe(false);
  });
});
