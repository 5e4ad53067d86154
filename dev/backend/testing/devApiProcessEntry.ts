import { once } from "node:events";

import { startHttpServer } from "@twotide/backend/infra/httpServer";

import { createDevApp } from "../createDevApp";
import { dropDatabase } from "../database/databaseAdmin";
import { openPostgresDatabase } from "../database/openPostgresDatabase";
import { createDevDependencies } from "../devDependencies";

// The child process of `startDevApiProcess`. It drops its database, so it never reads DATABASE_URL.
const databaseUrl = process.env.SCRATCH_DATABASE_URL;
if (!databaseUrl) throw new Error("Expected SCRATCH_DATABASE_URL, which startDevApiProcess sets");

// Ctrl-C also ends the parent, which closes the IPC channel and so starts the cleanup below.
process.on("SIGINT", () => {});
const disconnection = process.connected && once(process, "disconnect");

const database = await openPostgresDatabase(databaseUrl);
const app = createDevApp(createDevDependencies(database), database);
const { port } = await startHttpServer(app, Number(process.env.PORT), "127.0.0.1");
if (process.connected) process.send?.(port);

await disconnection;
await dropDatabase(databaseUrl);
process.exit();
