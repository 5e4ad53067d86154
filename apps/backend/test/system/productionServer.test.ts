import { isNetworkError } from "@twotide/contracts";
import { runWithClient } from "@twotide/dev-backend/database/databaseAdmin";
import { createDevClient } from "@twotide/dev-backend/devClient";
import { startNodeProcess } from "@twotide/dev-backend/testing/startNodeProcess";
import { PRODUCTION_SERVER_PATH } from "@twotide/dev-backend/testing/startServerProcess";
import { expect } from "vitest";

import { it, waitForBlockedQuery, waitUntil } from "./systemTest";

it("signs a user in with a code that arrives over SMTP", async ({ startServer }) => {
  const server = await startServer();
  const tracker = await server.signUpTracker({ email: "mina@example.com" });

  const { token } = await server.signIn("mina@example.com");

  expect(await server.createClient(token).getAccount()).toHaveProperty("user", tracker.user);
});

it("exits and names each missing variable", async () => {
  const { exitCode, getOutput } = startNodeProcess(PRODUCTION_SERVER_PATH, {});

  expect(await exitCode).toBe(1);
  expect(getOutput()).toMatch(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*AUTH_SECRET/s);
});

it.for([
  {
    name: "a claimed subscription",
    body: { plan: "yearly", status: "active", expiresAt: "2099-01-01T00:00:00Z" },
  },
  { name: "a dev receipt", body: { store: "appStore", receipt: "dev:yearly:active:1" } },
])("refuses $name", async ({ body }, { startServer }) => {
  const server = await startServer();
  const tracker = await server.signUpTracker();

  const response = await tracker.transport({ method: "POST", path: "/subscription", body });

  expect(response.body).toHaveProperty("error");
  expect(await tracker.getAccount()).toHaveProperty("entitlement.source", "signupTrial");
});

it("unlocks both partners after the operator's grant command", async ({
  startServer,
  databaseUrl,
}) => {
  const server = await startServer();
  const { tracker, partner } = await server.createLinkedCouple();

  const { exitCode } = startNodeProcess(
    "apps/backend/grantSubscription.ts",
    { DATABASE_URL: databaseUrl },
    [tracker.user.email, "yearly"],
  );

  expect(await exitCode).toBe(0);
  expect(await partner.getAccount()).toHaveProperty("entitlement.source", "linkedSubscription");
});

it("has none of the dev routes", async ({ startServer }) => {
  const server = await startServer();

  for (const [name, callRoute] of Object.entries(createDevClient(server.createTransport()))) {
    await expect(callRoute(), name).rejects.toThrow("No such route");
  }
});

it("writes its buffered log lines before it exits", async ({ startServer }) => {
  const server = await startServer();
  await fetch(`${server.url}/health`);

  server.child.kill("SIGTERM");
  await server.exitCode;

  expect(server.getOutput()).toMatch(/GET \/health.*Server stopped/s);
});

it("finishes a request in progress before it exits on SIGTERM", async ({
  startServer,
  databaseUrl,
}) => {
  const server = await startServer();
  const tracker = await server.signUpTracker();

  const dayLog = await runWithClient(databaseUrl, async (client) => {
    await client.query("begin; lock table day_logs");
    const blockedWrite = tracker.putDayLog("2020-01-01", { mood: "good" });
    await waitForBlockedQuery(client);

    server.child.kill("SIGTERM");
    await waitUntil(() => tracker.getAccount().then(() => false, isNetworkError));
    await client.query("commit");
    return blockedWrite;
  });

  expect(dayLog.mood).toBe("good");
  expect(await server.exitCode).toBe(0);
});
