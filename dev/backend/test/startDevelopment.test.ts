import { expect, it, onTestFinished } from "vitest";

import { startNodeProcess } from "../testing/startNodeProcess";
import { startTcpServer } from "../testing/startTcpServer";

async function runUntilFailure(environment, scriptArguments = []) {
  const { child, exitCode, getOutput } = startNodeProcess(
    "dev/backend/startDevelopment.ts",
    environment,
    scriptArguments,
  );
  onTestFinished(() => void child.kill());

  expect(await exitCode).toBe(1);
  return getOutput().trim();
}

async function occupyPort() {
  const server = await startTcpServer();
  onTestFinished(server.stopListening);
  return server;
}

function createDatabaseMessagePattern(port) {
  return new RegExp(`^.*127.0.0.1:${port}.*DATABASE_URL.*npm run dev:memory.*$`);
}

it("stops with one message when the database refuses the connection", async () => {
  const { port, stopListening } = await occupyPort();
  await stopListening();

  const output = await runUntilFailure({
    DATABASE_URL: `postgres://user@127.0.0.1:${port}/twotide`,
  });

  expect(output).toMatch(createDatabaseMessagePattern(port));
});

it("stops with one message when the database never answers", async () => {
  const { port } = await occupyPort();

  const output = await runUntilFailure({
    DATABASE_URL: `postgres://user@127.0.0.1:${port}/twotide`,
  });

  expect(output).toMatch(createDatabaseMessagePattern(port));
});

it("names the expected form of a malformed DATABASE_URL", async () => {
  const output = await runUntilFailure({ DATABASE_URL: "twotide" });

  expect(output).toMatch(/^DATABASE_URL must have the form postgres:.*$/);
});

it("suggests PORT when the API's port is busy", async () => {
  const { port } = await occupyPort();

  const output = await runUntilFailure({ PORT: String(port) }, ["--memory"]);

  expect(output).toMatch(
    new RegExp(`^Port ${port} is not available.*PORT=\\d+ npm run dev:memory.*$`),
  );
});

it("suggests --port when Expo's port is busy", async () => {
  const { port } = await occupyPort();

  const output = await runUntilFailure({ PORT: "0" }, ["--memory", "--port", String(port)]);

  expect(output).toMatch(
    new RegExp(`^Port ${port} is not available.*npm run dev:memory -- --port.*$`),
  );
});
