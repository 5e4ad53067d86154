import { once } from "node:events";
import { createServer } from "node:net";
import { parseArgs } from "node:util";

import { startHttpServer } from "@twotide/backend/infra/httpServer";

import { createDevApp } from "./createDevApp";
import { createDatabaseIfMissing } from "./database/databaseAdmin";
import { DATABASE_URL } from "./database/databaseUrl";
import type { DevDatabase } from "./database/devDatabase";
import { openPostgresDatabase } from "./database/openPostgresDatabase";
import { createDevDependencies } from "./devDependencies";
import type { TestLogin } from "./devSchemas";
import { createMemoryDatabase } from "./memory/createMemoryDatabase";
import { listTestLogins, seedTestLogins } from "./seed/testLogins";
import { startExpo } from "./startExpo";

const DEFAULT_API_PORT = 3000;
const DEFAULT_EXPO_PORT = 8081;
const PARENT_POLL_INTERVAL_MS = 500;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function openDatabase(): Promise<DevDatabase> {
  if (!URL.canParse(DATABASE_URL)) {
    exitWithMessage("DATABASE_URL must have the form postgres://user:password@host:5432/database.");
  }
  await createDatabaseIfMissing(DATABASE_URL).catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot use PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message || error.code}). ` +
        "Start it, set DATABASE_URL to another server, or run `npm run dev:memory`.",
    ),
  );
  return openPostgresDatabase(DATABASE_URL);
}

async function requireFreePort(port: number, alternativeCommand: string): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, "listening").catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Port ${port} is not available (${error.code}). ` +
        `Stop the program that uses it, or run \`${alternativeCommand}\`.`,
    ),
  );
  await once(probe.close(), "close");
}

function printSummary(apiPort: number, expoPort: number, testLogins: TestLogin[]): void {
  const loginLines = testLogins.map(
    ({ email, description }) => `  ${email.padEnd(20)}${description}`,
  );
  console.log(`
Browser preview: http://localhost:${expoPort}
Dev API:         http://localhost:${apiPort}

Test logins (sign-in codes for any address are printed here):
${loginLines.join("\n")}
`);
}

const { values: options } = parseArgs({
  strict: false,
  options: { memory: { type: "boolean" }, port: { type: "string", short: "p" } },
});
const expoArguments = process.argv.slice(2).filter((argument) => argument !== "--memory");
const apiPort = Number(process.env.PORT || DEFAULT_API_PORT);
const expoPort = Number(options.port ?? DEFAULT_EXPO_PORT);
const command = options.memory ? "npm run dev:memory" : "npm run dev";

const database = options.memory ? createMemoryDatabase() : await openDatabase();
await requireFreePort(apiPort, `PORT=${apiPort + 1} ${command}`);
await requireFreePort(expoPort, `${command} -- --port ${expoPort + 1}`);

const dependencies = createDevDependencies(database, { printLine: console.log });
await seedTestLogins(dependencies);
await startHttpServer(createDevApp(dependencies, database), apiPort);
printSummary(apiPort, expoPort, await listTestLogins(dependencies));

const expo = startExpo(apiPort, expoArguments);
expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
for (const event of ["SIGINT", "SIGTERM", "SIGHUP", "exit"]) process.on(event, () => expo.kill());

// npm forwards SIGTERM only to the shell that runs this script, and that shell exits alone.
const parentProcessId = process.ppid;
setInterval(() => {
  if (process.ppid !== parentProcessId) expo.kill();
}, PARENT_POLL_INTERVAL_MS);
