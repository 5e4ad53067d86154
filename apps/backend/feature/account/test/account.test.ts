import { it, NOW } from "@twotide/dev-backend/testing/serverTest";
import { expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

const PROFILE = { displayName: "Mina", language: "en", timeZone: "UTC" } as const;

it("answers account_required before the account is created", async ({ server }) => {
  const { token } = await server.signIn("mina@example.com");

  await expectRefusal(server.createClient(token).getAccount(), "account_required");
});

it("starts a 7-day trial for a tracker", async ({ server }) => {
  const tracker = await server.signUpTracker();

  expect(await tracker.getAccount()).toMatchObject({
    user: { createdAt: NOW, trialEndsAt: "2026-03-31T12:00:00.000Z" },
    entitlement: { status: "trial", source: "signupTrial" },
  });
});

it("starts no trial for a partner", async ({ server }) => {
  const partner = await server.signUpPartner();

  expect(await partner.getAccount()).toMatchObject({
    user: { trialEndsAt: null },
    entitlement: { status: "expired", source: null },
  });
});

it("refuses a tracker who has not consented", async ({ server }) => {
  const client = server.createClient((await server.signIn("mina@example.com")).token);

  await expectRefusal(
    client.createAccount({ ...PROFILE, role: "tracker" }),
    "invalid_request",
    "hasConsented",
  );
});

it("refuses to create the account a second time", async ({ server }) => {
  const tracker = await server.signUpTracker();

  await expectRefusal(tracker.createAccount({ ...PROFILE, role: "partner" }), "account_exists");
});

it("changes only the given profile fields", async ({ server }) => {
  const tracker = await server.signUpTracker();

  await tracker.updateProfile({ theme: "mint", language: "ko" });

  expect((await tracker.getAccount()).user).toEqual({
    ...tracker.user,
    theme: "mint",
    language: "ko",
  });
});

it("accepts an empty profile change", async ({ server }) => {
  const tracker = await server.signUpTracker();

  expect(await tracker.updateProfile({})).toEqual(tracker.user);
});

it.for([{ role: "partner" }, { trialEndsAt: "2099-01-01T00:00:00Z" }])(
  "refuses the profile change %j",
  async (body, { server }) => {
    const { transport } = await server.signUpTracker();

    expect((await transport({ method: "PATCH", path: "/account", body })).status).toBe(400);
  },
);

it("never sends the tracker's time zone or address to the partner", async ({ server }) => {
  const { partner } = await server.createLinkedCouple({
    tracker: { timeZone: "Asia/Seoul", email: "mina@example.com" },
  });

  const responses = await Promise.all([partner.getAccount(), partner.getSharedToday()]);

  expect(JSON.stringify(responses)).not.toMatch(/Seoul|mina@/);
});
