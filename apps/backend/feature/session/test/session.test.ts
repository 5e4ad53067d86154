import { it } from "@twotide/dev-backend/testing/serverTest";
import { DAY_MS } from "@twotide/domain";
import { expect } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";

const EMAIL = "mina@example.com";

it("never stores a session token", async ({ server }) => {
  const { token } = await server.signUpTracker();

  expect(JSON.stringify(await server.database.readTables())).not.toContain(token);
});

it("ends only the caller's session on sign-out", async ({ server }) => {
  const firstDevice = await server.signUpTracker({ email: EMAIL });
  const secondDevice = server.createClient((await server.signIn(EMAIL)).token);

  await firstDevice.signOut();

  await expectRefusal(firstDevice.getAccount(), "session_ended");
  await expect(secondDevice.getAccount()).resolves.toHaveProperty("user");
});

it("ends only the account's other sessions on sign-out-others", async ({ server }) => {
  const { tracker, partner } = await server.createLinkedCouple({ tracker: { email: EMAIL } });
  const secondDevice = server.createClient((await server.signIn(EMAIL)).token);

  await tracker.signOutOtherDevices();

  await expectRefusal(secondDevice.getAccount(), "session_ended");
  await expect(Promise.all([tracker.getAccount(), partner.getAccount()])).resolves.toHaveLength(2);
});

it("ends a session that is unused for a year", async ({ server }) => {
  const tracker = await server.signUpTracker();
  server.clock.advanceTime(365 * DAY_MS);

  await expectRefusal(tracker.getAccount(), "session_ended");
});

it("extends a session that is in use", async ({ server }) => {
  const tracker = await server.signUpTracker();
  server.clock.advanceTime(300 * DAY_MS);
  await tracker.getAccount();
  server.clock.advanceTime(300 * DAY_MS);

  await expect(tracker.getAccount()).resolves.toHaveProperty("user");
});
