import { createApiClient } from "@twotide/contracts";
import { createDatabaseIfMissing, dropDatabase } from "@twotide/dev-backend/database/databaseAdmin";
import { generateScratchDatabaseUrl } from "@twotide/dev-backend/database/databaseUrl";
import { createHttpTransport } from "@twotide/dev-backend/fetchTransport";
import {
  PRODUCTION_SERVER_PATH,
  startServerProcess,
} from "@twotide/dev-backend/testing/startServerProcess";
import { createUserFactory } from "@twotide/dev-backend/users/createUserFactory";
import { test, vi } from "vitest";

import { migrateDatabase } from "../../infra/database/migrateDatabase";
import { systemClock } from "../../infra/systemClock";
import { startSmtpInbox } from "./startSmtpInbox";

export function waitUntil(getValue) {
  return vi.waitUntil(getValue, { timeout: 40_000, interval: 20 });
}

/** Resolves to the process ID of a connection that waits for a lock of `client`. */
export function waitForBlockedQuery(client) {
  return waitUntil(async () => {
    const { rows } = await client.query(
      "select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))",
    );
    return rows[0]?.pid;
  });
}

/** Clients of the server at `url`, which sign in with a code from `inbox`. */
function createHttpApi(url, inbox) {
  const createTransport = (token) => createHttpTransport(url, token);
  const createClient = (token) => createApiClient(createTransport(token));

  async function signIn(email) {
    await createClient().startEmailSignIn({ email, language: "en" });
    return createClient().verifyEmailCode({ email, code: inbox.findEmailCode(email) });
  }

  return {
    ...createUserFactory({ signIn, createTransport, clock: systemClock }),
    createTransport,
    createClient,
    signIn,
  };
}

/** Vitest's `it` with `startServer(environment?)`, which runs the production entry as a process. */
export const it = test
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's dependencies from this pattern.
  .extend("databaseUrl", { scope: "file" }, async ({}, { onCleanup }) => {
    const databaseUrl = generateScratchDatabaseUrl();
    onCleanup(() => dropDatabase(databaseUrl));
    await createDatabaseIfMissing(databaseUrl);
    await migrateDatabase(databaseUrl);
    return databaseUrl;
  })
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's dependencies from this pattern.
  .extend("inbox", { scope: "file" }, async ({}, { onCleanup }) => {
    const inbox = await startSmtpInbox();
    onCleanup(inbox.stopServer);
    return inbox;
  })
  .extend("startServer", ({ databaseUrl, inbox, onTestFinished }) => async (environment = {}) => {
    const server = await startServerProcess(PRODUCTION_SERVER_PATH, {
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      ...environment,
    });
    onTestFinished(server.killServer);
    return { ...server, ...createHttpApi(server.url, inbox) };
  });
