import { runWithClient } from "@twotide/dev-backend/database/databaseAdmin";
import { TODAY } from "@twotide/dev-backend/testing/createTestServer";
import { REQUEST_TEXT, ROLE_CASES } from "@twotide/dev-backend/testing/routeTable";
import * as schema from "@twotide/drizzle";
import { getTableName } from "drizzle-orm";
import { expect, onTestFinished } from "vitest";

import { it } from "./systemTest";

const CHECK_VIOLATION = "23514";
const REQUEST_VALUES = [REQUEST_TEXT, TODAY, "@", "overwhelmed", "migraine", "vaginitis"];

async function alterEveryTable(databaseUrl, action) {
  await runWithClient(databaseUrl, async (client) => {
    for (const table of Object.values(schema)) {
      await client.query(`alter table ${getTableName(table)} ${action}`);
    }
  });
}

/** Links a couple, and returns it with the codes and tokens that this took. */
async function createCoupleWithSecrets(server, inbox) {
  const tracker = await server.signUpTracker();
  const partner = await server.signUpPartner();
  const { code } = await tracker.createLinkCode();
  await partner.joinLink(code);

  const secrets = [tracker, partner].flatMap(({ token, user }) => [
    token,
    inbox.findEmailCode(user.email),
  ]);
  return { couple: { tracker, partner }, secrets: [code, ...secrets] };
}

/** Returns the server's whole output without its timestamps and request IDs, which hold random digits. */
async function callEveryRoute(server, couple) {
  for (const { role, request } of ROLE_CASES) await couple[role].transport(request);
  server.child.kill("SIGTERM");
  await server.exitCode;
  return server.getOutput().replace(/"time":\d+|"requestId":"[\w-]+"/g, "");
}

function listLeakedValues(output, secrets) {
  return [...REQUEST_VALUES, ...secrets].filter((value) => output.includes(value));
}

it("logs no record, message, address, code or token on any route", async ({
  startServer,
  inbox,
}) => {
  const server = await startServer();
  const { couple, secrets } = await createCoupleWithSecrets(server, inbox);

  const output = await callEveryRoute(server, couple);

  expect(output).toContain('"route":"PUT /daylogs/:date","status":200');
  expect(listLeakedValues(output, secrets)).toEqual([]);
});

it("logs none of them when every write fails in the database", async ({
  startServer,
  inbox,
  databaseUrl,
}) => {
  const server = await startServer();
  const { couple, secrets } = await createCoupleWithSecrets(server, inbox);
  await alterEveryTable(databaseUrl, "add constraint refuse_writes check (false) not valid");
  onTestFinished(() => alterEveryTable(databaseUrl, "drop constraint refuse_writes"));

  const output = await callEveryRoute(server, couple);

  expect(output).toMatch(new RegExp(`"status":500,.*"errorCode":"${CHECK_VIOLATION}"`));
  expect(listLeakedValues(output, secrets)).toEqual([]);
});
