import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";

import { generateScratchDatabaseUrl } from "../database/databaseUrl";

export type DevApiProcess = {
  url: string;
  /** Kills the process and starts another on the same port and database. */
  restartServer: () => Promise<void>;
  /** Ends the process and drops its database. */
  stopServer: () => Promise<void>;
};

// Relative to the repository root: Jest loads this file as CommonJS, which has no `import.meta`.
const ENTRY_PATH = "dev/backend/testing/devApiProcessEntry.ts";
const EPHEMERAL_PORT = 0;

function forkDevApi(
  databaseUrl: string,
  requestedPort: number,
): Promise<{ child: ChildProcess; port: number }> {
  const child = fork(ENTRY_PATH, {
    execArgv: ["--import", "tsx"],
    env: { ...process.env, SCRATCH_DATABASE_URL: databaseUrl, PORT: String(requestedPort) },
  });

  return new Promise((resolve, reject) => {
    child.once("message", (port) => resolve({ child, port: Number(port) }));
    child.once("exit", (exitCode) => {
      reject(new Error(`The dev API exited with code ${exitCode} before listening`));
    });
  });
}

/** Starts the dev API, without test logins, on a loopback port and a scratch database. */
export async function startDevApiProcess(): Promise<DevApiProcess> {
  const databaseUrl = generateScratchDatabaseUrl();
  let { child, port } = await forkDevApi(databaseUrl, EPHEMERAL_PORT);

  return {
    url: `http://127.0.0.1:${port}`,
    restartServer: async () => {
      child.kill("SIGKILL");
      await once(child, "exit");
      ({ child } = await forkDevApi(databaseUrl, port));
    },
    stopServer: async () => {
      if (!child.connected) return;
      child.disconnect();
      await once(child, "exit");
    },
  };
}
