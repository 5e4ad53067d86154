import type { TestServer } from "@twotide/dev-backend/testing/createTestServer";
import { it } from "@twotide/dev-backend/testing/serverTest";
import { DAY_MS } from "@twotide/domain";
import { expect } from "vitest";

import { deleteExpiredRows } from "../cleanupUsecase";

async function createExpiringRows(server: TestServer) {
  const tracker = await server.signUpTracker();
  await tracker.createLinkCode();
  await tracker.createNonce();
  await tracker.startEmailSignIn({ email: "mina@example.com", language: "en" });
  await server.signIn("abandoned@example.com");
  return tracker;
}

it("deletes expired codes, nonces, counters, sessions and abandoned sign-ups", async ({
  server,
}) => {
  const tracker = await createExpiringRows(server);
  server.clock.advanceTime(366 * DAY_MS);

  await deleteExpiredRows(server.dependencies);

  expect(await server.database.readTables()).toMatchObject({
    emailCodes: [],
    oauthNonces: [],
    links: [],
    rateLimits: [],
    sessions: [],
    accounts: [{ id: tracker.user.id }],
  });
});

it("keeps rows that have not expired", async ({ server }) => {
  await createExpiringRows(server);
  const tablesBefore = await server.database.readTables();

  await deleteExpiredRows(server.dependencies);

  expect(await server.database.readTables()).toEqual(tablesBefore);
});

it("keeps an active link after its code has expired", async ({ server }) => {
  const { partner } = await server.createLinkedCouple();
  server.clock.advanceTime(DAY_MS);

  await deleteExpiredRows(server.dependencies);

  expect((await partner.getAccount()).link).not.toBeNull();
});
