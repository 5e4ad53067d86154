import { type ChildProcess, spawn } from "node:child_process";
import { createRequire } from "node:module";

const WORKSPACE_URL = new URL("../mobile/", import.meta.url);

/** Expo inherits the terminal, so it shows its QR code and reads its key commands. */
export function startExpo(apiPort: number, expoArguments: string[]): ChildProcess {
  const cliPath = createRequire(WORKSPACE_URL).resolve("expo/bin/cli");

  return spawn(process.execPath, [cliPath, "start", ...expoArguments], {
    cwd: WORKSPACE_URL,
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
  });
}
