import { it } from "@twotide/dev-backend/testing/serverTest";
import { expect } from "vitest";

it("rolls back the writes of a transaction that rejects", async ({ server }) => {
  const tracker = await server.signUpTracker();

  const transaction = server.database.runTransaction(async ({ account }) => {
    await account.deleteAccount(tracker.user.id);
    throw new Error("Rollback");
  });

  await expect(transaction).rejects.toThrow("Rollback");
  expect(await tracker.getAccount()).toHaveProperty("user", tracker.user);
});

it("runs transactions that lock one tracker in sequence", async ({ server }) => {
  const { user } = await server.signUpTracker();

  async function incrementRevision({ tracker }) {
    const { revision } = await tracker.lockTracker(user.id);
    await tracker.updateTracker(user.id, { revision: revision + 1 });
  }
  await Promise.all(
    Array.from({ length: 5 }, () => server.database.runTransaction(incrementRevision)),
  );

  expect(await server.database.repositories.tracker.findTracker(user.id)).toHaveProperty(
    "revision",
    5,
  );
});
