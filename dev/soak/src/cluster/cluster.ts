import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";

import { createPool } from "@dailies/db/pool";
import { createCallbackSender } from "@dailies/dev-server/sandbox/callbacks";
import { CALLBACK_PATH, type ProviderCallback } from "@dailies/server/adapters/payment-protocol";
import { createTestDatabase, createUnmigratedDatabase } from "@dailies/test/database";
import { startGorushListener } from "@dailies/test/gorush-listener";
import { startSmtpListener } from "@dailies/test/smtp-listener";

import type { Monitor } from "../monitor";
import type { Random } from "../random";
import { buildBundles } from "./bundle";
import { startCalendarHost } from "./calendar-host";
import { startProvider } from "./provider";
import { CALLBACK_SECRET } from "./server-config";
import { startServerProcess } from "./server-process";
import { createServers } from "./servers";
import { createSharedClock } from "./shared-clock";

const DRIVER_POOL_SIZE = 3;
export const DRIVER_APPLICATION_NAME = "soak-driver";
/** Two days before the clocks go forward. */
const START_TIME = new Date("2027-03-26T09:00:00Z");
/** Inside the repository, so that the server bundle resolves its external packages. */
const CACHE_DIRECTORY = join(import.meta.dirname, "../../../../node_modules/.cache");

export type Cleanup = () => Promise<unknown>;
export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Starts the servers and everything that they call, on loopback. Appends each undo to `cleanups`. */
export async function startCluster(monitor: Monitor, random: Random, cleanups: Cleanup[]) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const runDirectory = await mkdtemp(join(CACHE_DIRECTORY, "dailies-soak-"));
  cleanups.push(() => rm(runDirectory, { recursive: true }));
  const { serverPath, calendarParserPath } = await buildBundles(runDirectory);
  const clockPath = join(runDirectory, "clock");
  const clock = createSharedClock(clockPath);
  clock.setTime(START_TIME);

  const database = await createTestDatabase();
  cleanups.push(database.drop);
  const pool = createPool({
    databaseUrl: database.url,
    size: DRIVER_POOL_SIZE,
    options: `-c application_name=${DRIVER_APPLICATION_NAME} -c jit=off`,
    // A query on a lost connection rejects, which ends the run.
    onConnectionError: () => {},
  });
  cleanups.push(() => pool.end());

  const servers = createServers(monitor, random);
  /** Makes one attempt. The server's log shows any error, and the reconciler covers the loss. */
  async function sendCallback(callback: ProviderCallback): Promise<void> {
    const [server] = random.shuffleItems(servers.listRunning());
    if (!server) return;
    await createCallbackSender(
      server.url + CALLBACK_PATH,
      CALLBACK_SECRET,
    )(callback).catch(() => {});
  }

  const providerDatabase = await createUnmigratedDatabase();
  cleanups.push(providerDatabase.drop);
  const provider = await startProvider(providerDatabase.url, clock, sendCallback);
  cleanups.push(provider.stop);
  const smtp = await startSmtpListener();
  cleanups.push(smtp.stop);
  const pushRelay = await startGorushListener();
  cleanups.push(pushRelay.stop);
  const calendarHost = await startCalendarHost(random, clock);
  cleanups.push(calendarHost.close);

  const config = {
    databaseUrl: database.url,
    clockPath,
    calendarParserPath,
    smtpUrl: smtp.url,
    pushRelay: { url: pushRelay.url, accessToken: pushRelay.accessToken },
  };
  async function startMissingServers(): Promise<void> {
    const usedUrls = new Set(servers.listRunning().map((server) => server.providerUrl));
    const startups = provider.apiUrls
      .filter((providerUrl) => !usedUrls.has(providerUrl))
      .map((providerUrl) => startServerProcess(serverPath, { ...config, providerUrl }, monitor));
    await Promise.all(startups.map(async (startup) => servers.addProcess(await startup)));
  }
  async function stopServers(signal: "SIGTERM" | "SIGKILL"): Promise<void> {
    await Promise.all(servers.listRunning().map((server) => server.stop(signal)));
  }
  cleanups.push(() => stopServers("SIGKILL"));
  await startMissingServers();

  return {
    databaseUrl: database.url,
    pool,
    clock,
    provider,
    smtp,
    calendarUrl: calendarHost.url,
    servers,
    startMissingServers,
    stopServers,
  };
}
