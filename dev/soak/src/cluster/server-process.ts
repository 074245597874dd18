import { fork } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import type { Monitor } from "../monitor";
import type { ServerConfig } from "./server-config";
import { checkLogLine } from "./server-log";

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Starts the bundle in a child process on a free port, and resolves once it serves. */
export async function startServerProcess(
  bundlePath: string,
  config: ServerConfig,
  monitor: Monitor,
) {
  const child = fork(bundlePath, [JSON.stringify(config)], {
    env: { NODE_ENV: "production" },
    execArgv: [],
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  if (child.stdout) createInterface(child.stdout).on("line", (line) => checkLogLine(monitor, line));

  const exited = once(child, "close").then(([exitCode, signal]) => {
    if (!child.killed) monitor.reportViolation("No server exits by itself", { exitCode, signal });
  });
  const startMessage = await Promise.race([once(child, "message"), exited]);
  if (!startMessage) {
    throw new Error(`${bundlePath} exited during start-up: ${JSON.stringify(monitor.violations)}`);
  }

  return {
    url: String(startMessage[0]),
    providerUrl: config.providerUrl,
    isRunning: () => child.connected && !child.killed,
    async stop(signal: "SIGTERM" | "SIGKILL"): Promise<void> {
      child.kill(signal);
      await exited;
    },
  };
}
