import { once } from "node:events";

import { type NodeProcess, startNodeProcess } from "./startNodeProcess";

export const PRODUCTION_SERVER_PATH = "apps/backend/server.ts";

export type ServerProcess = NodeProcess & { url: string; killServer: () => Promise<void> };

const DEFAULT_ENVIRONMENT = {
  SMTP_URL: "smtp://127.0.0.1:0",
  MAIL_FROM: "hello@example.com",
  AUTH_SECRET: "a-test-secret-of-at-least-32-characters",
  HOST: "127.0.0.1",
  PORT: "0",
};

/** The script's first output must be one JSON line with its `port`, as the production server's is. */
export async function startServerProcess(
  scriptPath: string,
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const nodeProcess = startNodeProcess(scriptPath, { ...DEFAULT_ENVIRONMENT, ...environment });
  const { child, exitCode, getOutput } = nodeProcess;

  async function killServer(): Promise<void> {
    child.kill("SIGKILL");
    await exitCode;
  }

  await Promise.race([once(child.stdout, "data"), exitCode]);
  const port = getOutput().match(/"port":(\d+)/)?.[1];
  if (!port) {
    await killServer();
    throw new Error(`Expected ${scriptPath} to print its port, received: ${getOutput()}`);
  }
  return { ...nodeProcess, url: `http://127.0.0.1:${port}`, killServer };
}
