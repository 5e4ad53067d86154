import { randomUUID } from "node:crypto";

import type { TestServer } from "@twotide/dev-backend/testing/createTestServer";
import { it } from "@twotide/dev-backend/testing/serverTest";
import { expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";
import { logHeadachePattern } from "../../../test/logHeadachePattern";

const TRACKER_EMAIL = "mina@example.com";
const NOTE = { id: randomUUID(), date: "2026-03-20", text: "Book the restaurant" };

/** Puts a row of the couple in every table that can hold a person's data. */
async function createPopulatedCouple(server: TestServer) {
  const { tracker, partner } = await server.createLinkedCouple({
    tracker: { email: TRACKER_EMAIL },
  });
  const { nonce, nonceHash } = await tracker.createNonce();
  const idToken = `dev:${TRACKER_EMAIL}:${nonceHash}`;
  await tracker.signInWithOAuth({ provider: "apple", nonce, idToken, authorizationCode: "code" });
  await tracker.startEmailSignIn({ email: TRACKER_EMAIL, language: "en" });
  await tracker.submitReceipt({ store: "appStore", receipt: "dev:yearly:active:1" });
  await tracker.putAnniversary({ id: randomUUID(), month: 5, day: 1, title: "First date" });
  await tracker.sendMessage({ id: randomUUID(), text: "Hello" });
  await logHeadachePattern(tracker);
  await partner.markCoachingDone({ id: randomUUID(), suggestionId: "makeTea" });
  await partner.createPartnerNote(NOTE);
  return { tracker, partner };
}

it("leaves no row of a deleted tracker in any table", async ({ server }) => {
  const { tracker, partner } = await createPopulatedCouple(server);
  const tablesBefore = Object.entries(await server.database.readTables());
  expect(tablesBefore.filter(([, rows]) => rows.length === 0)).toEqual([["oauthNonces", []]]);

  await tracker.deleteAccount();

  const tables = await server.database.readTables();
  // A counter named after a route belongs to an IP address, not to an account.
  tables.rateLimits = tables.rateLimits.filter(({ name }) => !name.startsWith("/"));
  const partnerId = partner.user.id;
  expect(Object.fromEntries(Object.entries(tables).filter(([, rows]) => rows.length > 0))).toEqual({
    accounts: [expect.objectContaining({ id: partnerId })],
    users: [expect.objectContaining({ id: partnerId })],
    sessions: [expect.objectContaining({ accountId: partnerId })],
    rateLimits: expect.toSatisfy((rows) => rows.every(({ subject }) => subject === partnerId)),
    partnerNotes: [expect.objectContaining({ partnerId })],
  });
});

it("keeps the partner's notes when the tracker is deleted", async ({ server }) => {
  const { tracker, partner } = await createPopulatedCouple(server);

  await tracker.deleteAccount();

  expect(await partner.getPartnerNotes()).toEqual({ notes: [NOTE] });
});

it("leaves no row of a deleted partner in any table", async ({ server }) => {
  const { partner } = await createPopulatedCouple(server);

  await partner.deleteAccount();

  expect(JSON.stringify(await server.database.readTables())).not.toContain(partner.user.id);
});

it("treats the partner's deletion as an unlink", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putSharing({ notes: true });

  await partner.deleteAccount();

  expect((await tracker.getSharing()).notes).toBe(false);
  await expect(tracker.createLinkCode()).resolves.toHaveProperty("code");
});

it("ends the session of a deleted account", async ({ server }) => {
  const tracker = await server.signUpTracker();

  await tracker.deleteAccount();

  await expectRefusal(tracker.getAccount(), "session_ended");
});
