import { createApiClient } from "@twotide/contracts";
import { createDatabaseIfMissing, dropDatabase } from "@twotide/dev-backend/database/databaseAdmin";
import { generateScratchDatabaseUrl } from "@twotide/dev-backend/database/databaseUrl";
import { createHttpTransport } from "@twotide/dev-backend/fetchTransport";
import { startNodeProcess } from "@twotide/dev-backend/testing/startNodeProcess";
import { createUserFactory } from "@twotide/dev-backend/users/createUserFactory";
import { test, vi } from "vitest";

import { migrateDatabase } from "../../infra/database/migrateDatabase";
import { systemClock } from "../../infra/systemClock";
import { startSmtpInbox } from "./startSmtpInbox";

export const SERVER_PATH = "apps/backend/server.ts";

export function waitUntil(getValue) {
  return vi.waitUntil(getValue, { timeout: 40_000, interval: 20 });
}

async function waitForPort({ child, getOutput }) {
  return waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited: ${getOutput()}`);
    return getOutput().match(/"port":(\d+),/)?.[1];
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
    const serverProcess = startNodeProcess(SERVER_PATH, {
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      MAIL_FROM: "hello@example.com",
      AUTH_SECRET: "a-test-secret-of-at-least-32-characters",
      HOST: "127.0.0.1",
      PORT: "0",
      ...environment,
    });
    onTestFinished(async () => {
      serverProcess.child.kill("SIGKILL");
      await serverProcess.exitCode;
    });

    const url = `http://127.0.0.1:${await waitForPort(serverProcess)}`;
    return { ...serverProcess, ...createHttpApi(url, inbox), url };
  });
