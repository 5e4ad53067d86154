import { runWithClient } from "@twotide/dev-backend/database/databaseAdmin";
import { buildTestServer, TODAY } from "@twotide/dev-backend/testing/createTestServer";
import { describe, expect, onTestFinished, vi } from "vitest";

import { connectDatabase } from "../../infra/database/connectDatabase";
import { expectRefusal } from "../expectRefusal";
import { startDatabaseProxy } from "./startDatabaseProxy";
import { it, waitForBlockedQuery } from "./systemTest";

const PHONE_TIMEOUT_MS = 15_000;

/** The pool has one connection, so a connection that is not replaced fails every later request. */
async function connectThroughProxy(databaseUrl) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const database = connectDatabase(proxy.url, 1);
  onTestFinished(database.closeConnections);
  return { proxy, database, tracker: await buildTestServer(database).signUpTracker() };
}

/** Discards the next query, and then advances the timers by the time that a phone would wait. */
async function timeOutNextQuery(proxy) {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldClearNativeTimers: true });
  await proxy.discardQueries();
  vi.advanceTimersByTime(PHONE_TIMEOUT_MS);
  vi.useRealTimers();
}

it("answers 503 while the database refuses connections", async ({ databaseUrl }) => {
  const { proxy, tracker } = await connectThroughProxy(databaseUrl);

  await proxy.stopListening();

  await expectRefusal(tracker.getAccount(), "service_unavailable", "database");
});

it("answers 503 when PostgreSQL ends the connection during a write", async ({ databaseUrl }) => {
  const { tracker } = await connectThroughProxy(databaseUrl);

  await runWithClient(databaseUrl, async (client) => {
    await client.query("begin; lock table day_logs");

    await Promise.all([
      expectRefusal(tracker.putDayLog(TODAY, { mood: "good" }), "service_unavailable"),
      waitForBlockedQuery(client).then((processId) =>
        client.query("select pg_terminate_backend($1)", [processId]),
      ),
    ]);
  });
});

describe("a connection that stops answering without closing", () => {
  it("gives 503 before the phone times out", async ({ databaseUrl }) => {
    const { proxy, tracker } = await connectThroughProxy(databaseUrl);

    await Promise.all([
      timeOutNextQuery(proxy),
      expectRefusal(tracker.getAccount(), "service_unavailable"),
    ]);
  });

  it("is replaced after a query times out", async ({ databaseUrl }) => {
    const { proxy, tracker } = await connectThroughProxy(databaseUrl);

    await Promise.allSettled([timeOutNextQuery(proxy), tracker.getAccount()]);

    expect(await tracker.getAccount()).toHaveProperty("user", tracker.user);
  });

  it("is replaced after a transaction times out, and commits nothing", async ({ databaseUrl }) => {
    const { proxy, database, tracker } = await connectThroughProxy(databaseUrl);

    const transaction = database.runTransaction(async ({ account, health }) => {
      await account.deleteAccount(tracker.user.id);
      await Promise.all([timeOutNextQuery(proxy), health.checkConnection()]);
    });

    await expect(transaction).rejects.toThrow("select 1");
    expect(await tracker.getAccount()).toHaveProperty("user", tracker.user);
  });
});
