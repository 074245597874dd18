import { setTimeout as sleep } from "node:timers/promises";

import { DRIVER_APPLICATION_NAME } from "../cluster/cluster";
import { PROVIDER_TIMEOUT_MS } from "../cluster/server-config";
import type { Fault, FaultContext } from "./fault";
import { interceptProviderCall, PROVIDER_CALLS } from "./provider-calls";

const CUT_COUNT = 3;
const OPERATIONS_BETWEEN_CUTS = 15;
const MAIL_OUTAGE_OPERATION_COUNT = 60;
const TIMEOUT_MARGIN_MS = 200;

/** Terminates the servers' connections to the run's own database, and waits until they close. */
async function terminateConnections({ cluster: { pool } }: FaultContext): Promise<void> {
  const { rows } = await pool.query(
    `select pid, pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and backend_type = 'client backend' and application_name <> $1`,
    [DRIVER_APPLICATION_NAME],
  );
  const pids = rows.map(({ pid }) => pid);
  while ((await pool.query("select from pg_stat_activity where pid = any($1)", [pids])).rowCount) {
    await sleep(10);
  }
}

export const outageFaults: Fault[] = [
  {
    name: "Cut the database connections",
    inject: (context) =>
      context.monitor.allowFailures("server_error", async () => {
        // The later cuts arrive while the servers are reconnecting.
        for (let count = 0; count < CUT_COUNT; count++) {
          await terminateConnections(context);
          await context.traffic.waitForOperations(OPERATIONS_BETWEEN_CUTS);
        }
      }),
  },
  {
    name: "Stop the mail server",
    async inject({ cluster, traffic }) {
      await cluster.smtp.stop();
      await traffic.waitForOperations(MAIL_OUTAGE_OPERATION_COUNT);
      await cluster.smtp.restart();
    },
  },
  ...Object.entries(PROVIDER_CALLS).map(([callName, pathPattern]): Fault => ({
    name: `Time out after the provider ${callName}`,
    inject: (context) =>
      interceptProviderCall(context, pathPattern, async ({ applyCall }) => {
        await applyCall();
        await sleep(PROVIDER_TIMEOUT_MS + TIMEOUT_MARGIN_MS);
      }),
  })),
];
