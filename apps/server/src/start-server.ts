import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";
import type { Pool } from "pg";
import type { PgBoss } from "pg-boss";

import type { Context } from "@dailies/core/context";
import { createDatabase } from "@dailies/db/client";
import { migrateDatabase } from "@dailies/db/migrate";
import { createPool } from "@dailies/db/pool";

import { createApp } from "./app";
import { type Auth, createAuth } from "./auth/create-auth";
import type { Guards } from "./guards/guards";
import type { AppEnv } from "./http/env";
import type { Listener } from "./http/listener";
import { createAdapterPool, endAdapterPool } from "./live/adapter-pool";
import { acceptConnections } from "./live/connections";
import { createLiveEvents } from "./live/live-events";
import { createSocketServer } from "./live/socket-server";
import { createMetrics, type Metrics } from "./metrics";
import { createTaskQueue, startBoss } from "./tasks/queue";
import { scheduledTasks, taskHandlers } from "./tasks/registry";
import { startSchedule, startWorker } from "./tasks/workers";

const TASK_SHUTDOWN_TIMEOUT_MS = 15_000;

/**
 * JIT compilation and starting a parallel worker each take longer than any query here. The default
 * `random_page_cost` assumes a spinning disk, and prefers sorting an account's whole history to
 * reading one page of it in index order.
 */
const PLANNER_OPTIONS = "-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1";

export interface Services {
  context: Context;
  auth: Auth;
  pool: Pool;
  boss: PgBoss;
  metrics: Metrics;
}

interface ServerOptions {
  listener: Listener;
  databaseUrl: string;
  databasePoolSize: number;
  /** The members of the use-case context that differ between entry points. */
  dependencies: Omit<Context, "db" | "queue" | "liveEvents">;
  guards: Guards;
  /** Verifies the payment provider's callbacks. Without it there is no callback route. */
  paymentCallbackSecret?: string;
  schedulesEnabled: boolean;
  /** Builds the routes outside /api, such as the website. */
  createSiteRoutes(services: Services): Hono<AppEnv> | Promise<Hono<AppEnv>>;
}

export interface RunningServer extends Services {
  url: string;
  /** Finishes the requests and tasks in flight, then closes every connection. */
  stop(): Promise<void>;
}

/** Migrates the database, starts the task workers and serves HTTP and Socket.IO on `listener`. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { listener, databaseUrl, dependencies } = options;
  const { logger } = dependencies;

  const onConnectionError = (error: Error) =>
    logger.warn({ err: error }, "Database connection lost");
  const pool = createPool({
    databaseUrl,
    size: options.databasePoolSize,
    options: PLANNER_OPTIONS,
    onConnectionError,
  });
  await migrateDatabase(pool);

  const adapterPool = createAdapterPool(databaseUrl, onConnectionError);
  const io = createSocketServer(adapterPool, logger);
  const boss = await startBoss(databaseUrl, logger);
  const context: Context = {
    ...dependencies,
    db: createDatabase(pool),
    queue: createTaskQueue(boss),
    liveEvents: createLiveEvents(io),
  };
  const auth = createAuth(context);
  const metrics = createMetrics(() => io.sockets.sockets.size);
  const services = { context, auth, pool, boss, metrics };

  const app = createApp({
    ...services,
    guards: options.guards,
    paymentCallbackSecret: options.paymentCallbackSecret,
    siteRoutes: await options.createSiteRoutes(services),
  });
  for (const handler of taskHandlers) await startWorker(services, handler);
  acceptConnections(io, { context, auth, rateLimiter: options.guards.rateLimiter });
  io.attach(listener.httpServer);
  listener.setRequestHandler(getRequestListener(app.fetch));
  if (options.schedulesEnabled) {
    for (const task of scheduledTasks) await startSchedule(services, task);
  }

  return {
    ...services,
    url: listener.url,
    async stop() {
      // Requests in flight still enqueue tasks, so pg-boss keeps its pool until they are answered.
      await boss.stop({ close: false, timeout: TASK_SHUTDOWN_TIMEOUT_MS });
      await Promise.all([listener.close(), io.close()]);
      await Promise.all([boss.stop(), endAdapterPool(adapterPool, io), pool.end()]);
    },
  };
}
