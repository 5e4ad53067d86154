import { type ChildProcessWithoutNullStreams, spawn } from "node:child_process";
import { once } from "node:events";

export type NodeProcess = {
  child: ChildProcessWithoutNullStreams;
  /** Standard output and standard error so far. */
  getOutput: () => string;
  /** Resolves once the output is complete, to `null` when a signal ended the process. */
  exitCode: Promise<number | null>;
};

/** `scriptPath` is relative to the repository root. The process gets `environment` and nothing else. */
export function startNodeProcess(
  scriptPath: string,
  environment: NodeJS.ProcessEnv,
  scriptArguments: string[] = [],
): NodeProcess {
  const child = spawn(process.execPath, ["--import", "tsx", scriptPath, ...scriptArguments], {
    env: environment,
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => {
      output += text;
    });
  }

  return { child, getOutput: () => output, exitCode: once(child, "close").then(([code]) => code) };
}
