import { setTimeout } from "node:timers/promises";

import {
  startTestServer,
  TEST_START_TIME,
  type TestServer,
  type TestServerOptions,
} from "./server";
import { inspectDatabase } from "./snapshot";

const POLL_INTERVAL_MS = 10;

export interface ReusableServer extends TestServer {
  /** Deletes every record, task, mail and push, and sets the clock to `TEST_START_TIME`. */
  reset(): Promise<void>;
}

/** Lets abandoned requests finish, so that none writes or holds a lock while rows are deleted. */
async function waitForIdlePool({ pool }: TestServer): Promise<void> {
  while (pool.idleCount < pool.totalCount) await setTimeout(POLL_INTERVAL_MS);
}

export async function startReusableServer(options?: TestServerOptions): Promise<ReusableServer> {
  const server = await startTestServer(options);
  const emptySnapshot = await (await inspectDatabase(server)).takeSnapshot();
  return {
    ...server,
    async reset() {
      await waitForIdlePool(server);
      // `restore` would run the queued tasks, whose results nothing reads.
      await server.query("delete from pgboss.job where state <> 'active'");
      await emptySnapshot.restore();
      await server.query("delete from pgboss.job");
      server.mailbox.clear();
      server.pushRecorder.clear();
      server.clock.setTime(new Date(TEST_START_TIME));
    },
  };
}
