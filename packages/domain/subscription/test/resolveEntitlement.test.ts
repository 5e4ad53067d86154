import { describe, expect, it } from "vitest";

import { countRemainingDays, resolveEntitlement } from "..";

const NOW = new Date("2026-03-10T12:00:00.000Z");
const PAST = "2026-03-01T00:00:00.000Z";
const FUTURE = "2026-03-13T00:00:00.000Z";
const YEARLY = { plan: "yearly", status: "active", expiresAt: FUTURE };

function resolveGrants(grants) {
  return resolveEntitlement({
    trialEndsAt: null,
    ownSubscription: null,
    linkedSubscription: null,
    now: NOW,
    ...grants,
  });
}

describe("resolveEntitlement", () => {
  it("has no source for a user with no trial and no subscription", () => {
    expect(resolveGrants({})).toEqual({
      status: "expired",
      source: null,
      plan: null,
      expiresAt: null,
    });
  });

  it("grants the signup trial until it ends", () => {
    expect(resolveGrants({ trialEndsAt: FUTURE })).toEqual({
      status: "trial",
      source: "signupTrial",
      plan: null,
      expiresAt: FUTURE,
    });
  });

  it("expires at the instant the trial ends", () => {
    expect(resolveGrants({ trialEndsAt: NOW.toISOString() }).status).toBe("expired");
  });

  it("prefers the user's own subscription", () => {
    const grants = { trialEndsAt: FUTURE, ownSubscription: YEARLY, linkedSubscription: YEARLY };
    expect(resolveGrants(grants).source).toBe("ownSubscription");
  });

  it("covers a user through the linked person's subscription", () => {
    const grants = { ownSubscription: { ...YEARLY, expiresAt: PAST }, linkedSubscription: YEARLY };
    expect(resolveGrants(grants)).toEqual({ ...YEARLY, source: "linkedSubscription" });
  });

  it("grants nothing for a subscription that was revoked before its expiry", () => {
    expect(resolveGrants({ ownSubscription: { ...YEARLY, status: "expired" } }).status).toBe(
      "expired",
    );
  });

  it("names the grant that expired last", () => {
    const ownSubscription = { ...YEARLY, expiresAt: "2026-02-27T00:00:00.000Z" };
    expect(resolveGrants({ trialEndsAt: PAST, ownSubscription }).source).toBe("signupTrial");
  });
});

describe("countRemainingDays", () => {
  it("rounds a partial day up", () => {
    expect(countRemainingDays(resolveGrants({ trialEndsAt: FUTURE }), NOW)).toBe(3);
  });
});
