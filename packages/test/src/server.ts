import type { Mail, Mailer } from "@dailies/core/ports/mailer";
import type { Push, PushSender } from "@dailies/core/ports/push-sender";
import { runScheduledTasks, type StandIns } from "@dailies/dev-server/controls";
import { createMailbox } from "@dailies/dev-server/mailbox";
import { createPushRecorder } from "@dailies/dev-server/push-recorder";
import { type DevServerOptions, startDevServer } from "@dailies/dev-server/start-dev-server";
import { createLogger, type Logger } from "@dailies/logger/logger";
import type { Guards } from "@dailies/server/guards/guards";
import { openListener } from "@dailies/server/http/listener";
import type { RunningServer } from "@dailies/server/start-server";

import { insertAccount, signInAccount, type TestAccount } from "./accounts";
import { type ApiClient, createApiClient } from "./api-client";
import { inProcessCalendarParser } from "./calendar-parser";
import { createTestClock } from "./clock";
import { createTestDatabase, type TestDatabase } from "./database";
import { connectSocket, type SocketCredentials, type TestSocket } from "./socket";
import { disableTaskNotifications, drainDueTasks } from "./tasks";

/** A Monday. Every test server's clock starts here. */
export const TEST_START_TIME = "2027-02-15T09:00:00.000Z";

/** With the queue's and Socket.IO's five connections, a server holds at most ten. */
const DATABASE_POOL_SIZE = 5;

/** By default a connection plans a prepared statement six times, and few here run it more often. */
const PLAN_CACHE_SETTING = "plan_cache_mode = force_generic_plan";

export interface TestServerOptions extends Pick<
  DevServerOptions,
  "calendarFetcher" | "websiteRoutes" | "wrapPaymentProvider"
> {
  /** Defaults to the level in LOG_LEVEL, or `error`. */
  logger?: Logger;
  /** Receives each mail before the mailbox records it. */
  mailer?: Mailer;
  /** Receives each batch of pushes before the recorder does. */
  pushSender?: PushSender;
  /** Defaults to a new migrated database. `stop` drops it. */
  database?: TestDatabase;
  /** Defaults to the development guards, which have no rate limits. */
  guards?: Guards;
}

export type TestUser = TestAccount & ApiClient;

export interface TestServer extends RunningServer, StandIns {
  database: TestDatabase;
  /** A client with no session. */
  anonymous: ApiClient;
  /** Signs `email` in, creating its account if necessary. The default address is unique. */
  signIn(email?: string, options?: { staff?: boolean }): Promise<TestUser>;
  /** Returns a client that sends the session of `user` to this server. */
  createClient(user: { token: string }): ApiClient;
  connectSocket(credentials: SocketCredentials): Promise<TestSocket>;
  /** Moves the clock, then runs every scheduled task unless `runDueWork` is false. */
  setClock(instant: string | Date, options?: { runDueWork?: boolean }): Promise<void>;
  advanceClock(durationMs: number, options?: { runDueWork?: boolean }): Promise<void>;
  /** Waits until no server on the database has a task ready or running. */
  drainTasks(): Promise<void>;
  /** Drains the tasks, then returns the mail sent to the address `to`, oldest first. */
  readMail(to?: string): Promise<Mail[]>;
  /** Drains the tasks, then returns the pushes sent to the device `token`, oldest first. */
  readPushes(token: string): Promise<Push[]>;
  /** Runs raw SQL and returns its rows. */
  query<Row = any>(text: string, values?: unknown[]): Promise<Row[]>;
  /** Starts another server with the same database and stand-ins. */
  startSecondServer(overrides?: Pick<TestServerOptions, "guards">): Promise<TestServer>;
}

/** What the servers on one database share. */
interface Cluster {
  database: TestDatabase;
  standIns: StandIns;
  options: TestServerOptions;
  servers: Set<RunningServer>;
}

async function addServer(cluster: Cluster): Promise<TestServer> {
  const { database, standIns, options, servers } = cluster;
  const server = await startDevServer({
    listener: await openListener("127.0.0.1", 0),
    databaseUrl: database.url,
    databasePoolSize: DATABASE_POOL_SIZE,
    schedulesEnabled: false,
    guards: options.guards,
    logger: options.logger ?? createLogger(process.env.LOG_LEVEL ?? "error"),
    standIns,
    calendarFetcher: options.calendarFetcher,
    calendarParser: inProcessCalendarParser,
    websiteRoutes: options.websiteRoutes,
    wrapPaymentProvider: options.wrapPaymentProvider,
  });
  servers.add(server);
  await disableTaskNotifications(server);
  const drainTasks = () => drainDueTasks([...servers]);

  function createClient({ token }: { token: string }): ApiClient {
    return createApiClient(server.url, { authorization: `Bearer ${token}` });
  }

  async function setClock(instant: string | Date, { runDueWork = true } = {}): Promise<void> {
    await drainTasks();
    standIns.clock.setTime(new Date(instant));
    if (runDueWork) await runScheduledTasks(server);
    await drainTasks();
  }

  return {
    ...server,
    ...standIns,
    database,
    anonymous: createApiClient(server.url),
    createClient,
    async signIn(email, { staff = false } = {}) {
      const account = email
        ? await signInAccount(server, email, staff)
        : await insertAccount(server, staff);
      return { ...createClient(account), ...account };
    },
    connectSocket: (credentials) => connectSocket(server.url, credentials),
    setClock,
    advanceClock: (durationMs, clockOptions) =>
      setClock(new Date(standIns.clock.now().getTime() + durationMs), clockOptions),
    drainTasks,
    async readMail(to) {
      await drainTasks();
      return standIns.mailbox.listMail(to);
    },
    async readPushes(token) {
      await drainTasks();
      return standIns.pushRecorder.listPushes().filter((push) => push.token === token);
    },
    query: async (text, values) => (await server.pool.query(text, values)).rows,
    startSecondServer: (overrides) =>
      addServer({ ...cluster, options: { ...options, ...overrides } }),
    async stop() {
      if (servers.delete(server)) await server.stop();
    },
  };
}

/**
 * Starts the server in this process with the development stand-ins and no cron schedules. Its
 * `stop` also stops any second server and drops the database.
 */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = options.database ?? (await createTestDatabase([PLAN_CACHE_SETTING]));
  const clock = createTestClock(new Date(TEST_START_TIME));
  const mailbox = createMailbox((mail) => options.mailer?.sendMail(mail));
  const standIns = { clock, mailbox, pushRecorder: createPushRecorder(options.pushSender) };
  const servers = new Set<RunningServer>();

  return {
    ...(await addServer({ database, standIns, options, servers })),
    async stop() {
      await Promise.all([...servers].map((server) => server.stop()));
      servers.clear();
      await database.drop();
    },
  };
}
