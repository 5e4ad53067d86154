import { describe, expect, it } from "vitest";

import { isOpenerId, OPENER_IDS_BY_ROLE } from "../openerIds";

describe("OPENER_IDS_BY_ROLE", () => {
  it.each(["partner", "tracker"])("gives the %s at least 12 distinct openers", (role) => {
    expect(new Set(OPENER_IDS_BY_ROLE[role]).size).toBeGreaterThanOrEqual(12);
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
