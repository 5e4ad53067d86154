import { describe, expect, it } from "vitest";

import { isOpenerId, OPENER_IDS_BY_ROLE } from "../openerIds";

describe("OPENER_IDS_BY_ROLE", () => {
  it("gives the partner at least 12 distinct openers", () => {
    expect(new Set(OPENER_IDS_BY_ROLE.partner).size).toBeGreaterThanOrEqual(12);
  });

  it("gives the tracker at least 8 distinct openers", () => {
    expect(new Set(OPENER_IDS_BY_ROLE.tracker).size).toBeGreaterThanOrEqual(8);
  });

  it("offers the tracker a thank-you first", () => {
    expect(OPENER_IDS_BY_ROLE.tracker[0]).toBe("thankYou");
  });
});

describe("isOpenerId", () => {
  it.each(["thinkingOfYou", "thankYou"])("accepts %s", (value) => {
    expect(isOpenerId(value)).toBe(true);
  });

  it.each(["addedInLaterVersion", "bringHeatPad", "partner"])("rejects %s", (value) => {
    expect(isOpenerId(value)).toBe(false);
  });
});
