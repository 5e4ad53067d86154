import { readFile } from "node:fs/promises";

import {
  createDatabaseIfMissing,
  dropDatabase,
  runWithClient,
} from "@twotide/dev-backend/database/databaseAdmin";
import { generateScratchDatabaseUrl } from "@twotide/dev-backend/database/databaseUrl";
import { openPostgresDatabase } from "@twotide/dev-backend/database/openPostgresDatabase";
import { buildTestServer } from "@twotide/dev-backend/testing/createTestServer";
import { readCoupleState } from "@twotide/dev-backend/testing/readCoupleState";
import { describe, expect, it, onTestFinished } from "vitest";

import { dumpedAt, expectedState, partnerToken, trackerToken } from "./fixtures/version1.json";

async function restoreAndMigrateDump() {
  const databaseUrl = generateScratchDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const dump = await readFile(new URL("fixtures/version1.sql", import.meta.url), "utf8");
  await runWithClient(databaseUrl, (client) => client.query(dump));

  const database = await openPostgresDatabase(databaseUrl);
  onTestFinished(database.closeConnections);
  const server = buildTestServer(database);
  server.clock.setNow(dumpedAt);
  return { tracker: server.createClient(trackerToken), partner: server.createClient(partnerToken) };
}

describe("a migrated version 1 database", () => {
  it("serves everything that version 1 served", async () => {
    const couple = await restoreAndMigrateDump();

    expect(await readCoupleState(couple)).toMatchObject(expectedState);
  });

  it("orders a new edit against the stored edit times", async () => {
    const { tracker } = await restoreAndMigrateDump();
    const olderEdit = {
      changedFields: { mood: "good", flow: "light" },
      editedAt: "2026-03-24T00:00:00Z",
      recordsEpoch: 0,
    };

    const dayLog = await tracker.putDayLog("2026-03-24", olderEdit);

    expect(dayLog).toMatchObject({ mood: "drained", flow: "light" });
  });

  it("adds a new message after the stored ones", async () => {
    const { tracker, partner } = await restoreAndMigrateDump();

    const message = await partner.sendMessage({ id: crypto.randomUUID(), text: "Hola" });

    const { messages } = await tracker.getMessages();
    expect(messages).toMatchObject([message, ...expectedState.trackerThread.messages]);
  });
});
