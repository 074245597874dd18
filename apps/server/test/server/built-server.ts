import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { brotliCompressSync } from "node:zlib";

import { vi } from "vitest";

const SERVER_DIRECTORY = join(import.meta.dirname, "../..");
/** Inside the repository, so that the bundle resolves its external packages. */
const CACHE_DIRECTORY = join(SERVER_DIRECTORY, "../../node_modules/.cache");

export const INDEX_HTML = "<title>Dailies</title>";
export const ASSET_SOURCE = "export {};";

export const runCommand = promisify(execFile);

/** Builds the server beside a minimal website, in a temporary directory laid out like apps/. */
export async function buildServer() {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const rootDirectory = await mkdtemp(join(CACHE_DIRECTORY, "dailies-build-"));
  const bundleDirectory = join(rootDirectory, "server/dist/js");
  await runCommand("npm", ["run", "build", "--", "--dir", bundleDirectory], {
    cwd: SERVER_DIRECTORY,
  });
  await writeFile(join(rootDirectory, "server/package.json"), '{ "type": "module" }');

  const assetsDirectory = join(rootDirectory, "web/dist/assets");
  await mkdir(assetsDirectory, { recursive: true });
  await writeFile(join(assetsDirectory, "../index.html"), INDEX_HTML);
  await writeFile(join(assetsDirectory, "app.js"), ASSET_SOURCE);
  await writeFile(join(assetsDirectory, "app.js.br"), brotliCompressSync(ASSET_SOURCE));
  return { rootDirectory, bundleDirectory };
}

/** Starts the bundle in a child process on free ports, and resolves once it serves. */
export async function spawnServer(bundleDirectory: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [join(bundleDirectory, "main.js")], {
    env: { ...environment, PORT: "0", METRICS_PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const logEntries: { msg: string; url: string }[] = [];
  createInterface(child.stdout).on("line", (line) => logEntries.push(JSON.parse(line)));

  function waitForLog(message: string) {
    return vi.waitUntil(() => logEntries.find(({ msg }) => msg === message), { timeout: 40_000 });
  }

  return {
    url: (await waitForLog("Server listening")).url,
    metricsUrl: (await waitForLog("Metrics listening")).url,
    /** Sends SIGTERM and resolves with the exit code. */
    async stop(): Promise<number | null> {
      child.kill("SIGTERM");
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
