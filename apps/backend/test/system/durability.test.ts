import { expect, onTestFinished } from "vitest";

import { startDatabaseProxy } from "./startDatabaseProxy";
import { startWriteLoad } from "./startWriteLoad";
import { it } from "./systemTest";

const POOL_SIZE = 3;
// More outages than connections, so that a connection leaked in each would exhaust the pool.
const OUTAGE_COUNT = 4 * POOL_SIZE;

async function startLoad(server) {
  const { tracker } = await server.createLinkedCouple();
  const load = startWriteLoad([tracker, await server.signUpTracker()]);
  onTestFinished(load.stopWriters);
  await load.waitForAcknowledgements(40);
  return load;
}

it("loses no acknowledged write when the server is killed under load", async ({ startServer }) => {
  const server = await startServer();
  const load = await startLoad(server);

  server.child.kill("SIGKILL");
  await load.waitForFailures(1);
  await load.stopWriters();

  expect(await load.listLostWrites(await startServer())).toEqual([]);
});

it("resumes by itself after database outages, with no acknowledged write lost", async ({
  startServer,
  databaseUrl,
}) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startServer({
    DATABASE_URL: proxy.url,
    DATABASE_POOL_SIZE: String(POOL_SIZE),
  });
  const load = await startLoad(server);

  for (let outageIndex = 0; outageIndex < OUTAGE_COUNT; outageIndex++) {
    await proxy.stopListening();
    await load.waitForFailures(4);
    await proxy.resumeListening();
    await load.waitForAcknowledgements(10);
  }
  await load.stopWriters();

  expect(await load.listLostWrites(server)).toEqual([]);
});

it("reports the database's state on /health", async ({ startServer, databaseUrl }) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  await proxy.stopListening();
  const server = await startServer({ DATABASE_URL: proxy.url });
  expect(await fetch(`${server.url}/health`)).toHaveProperty("status", 503);

  await proxy.resumeListening();

  expect(await fetch(`${server.url}/health`)).toHaveProperty("status", 200);
});
