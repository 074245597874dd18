import type { FindJobsOptions, PgBoss } from "pg-boss";

import { createLogger } from "@dailies/logger/logger";
import { MINUTE_MS } from "@dailies/rules/dates";
import { startBoss } from "@dailies/server/tasks/queue";

import type { Monitor } from "../monitor";
import type { Cluster } from "./cluster";
import { sendHttpRequest } from "./http";

/** The longest chain has three steps: a message's notification, its delayed mail, and a retry. */
const ROUND_COUNT = 3;
/** Short, so that expiring pencils cannot void the authorisations that the reconciler missed. */
const ROUND_DURATION_MS = 6 * MINUTE_MS;
const MAX_FLUSH_ATTEMPT_COUNT = 20;

/** Moves the shared clock forward, then has a server run every scheduled task. */
export function advanceClock({ clock, servers }: Cluster, durationMs: number) {
  clock.setTime(new Date(clock.now().getTime() + durationMs));
  return servers.sendRequest("/dev/scheduled-tasks", { method: "POST" });
}

async function listTasks(boss: PgBoss, options: FindJobsOptions) {
  const queues = await boss.getQueues();
  const names = queues.map(({ name }) => name).filter((name) => !name.startsWith("__pgboss__"));
  return (await Promise.all(names.map((name) => boss.findJobs(name, options)))).flat();
}

/** Runs every queued task without waiting for retry delays. Returns the tasks that remain. */
async function flushTasks({ servers }: Cluster, boss: PgBoss) {
  for (let attemptCount = 0; ; attemptCount++) {
    const activeTasks = await listTasks(boss, { where: { state: "active" } });
    const queuedTasks = await listTasks(boss, { queued: true });
    const pendingTasks = [...activeTasks, ...queuedTasks];
    if (attemptCount === MAX_FLUSH_ATTEMPT_COUNT) return pendingTasks;

    for (const { name, id } of queuedTasks) {
      await boss.update(name, undefined, { id, startAfter: new Date() });
    }
    await Promise.all(
      servers
        .listRunning()
        .map(({ url }) => sendHttpRequest(`${url}/dev/queued-tasks`, { method: "POST" })),
    );
    if (pendingTasks.length === 0) return pendingTasks;
    // An attempt that outlives the drain has lost its server. Its heartbeat timeout would fail it.
    for (const task of activeTasks) await boss.fail(task.name, task);
  }
}

/** Lets the servers finish their background work with no fault active, then stops them. */
export async function settleCluster(cluster: Cluster, monitor: Monitor): Promise<void> {
  const boss = await startBoss(cluster.databaseUrl, createLogger("error"));
  try {
    for (let round = 0; round < ROUND_COUNT; round++) {
      await advanceClock(cluster, ROUND_DURATION_MS);
      for (const { name, data } of await flushTasks(cluster, boss)) {
        monitor.reportViolation("Every background task completes", { name, data });
      }
    }
  } finally {
    await boss.stop();
  }
  await cluster.stopServers("SIGTERM");
}
