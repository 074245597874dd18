import "zod/compile";
import { Hono } from "hono";

import { createDevSession, drainTasks } from "@dailies/dev-server/controls";
import { createLogger } from "@dailies/logger/logger";
import { createCalendarFetcher } from "@dailies/server/adapters/calendar-fetcher";
import { createCalendarParser } from "@dailies/server/adapters/calendar-parser";
import { createGorushPushSender } from "@dailies/server/adapters/gorush-push-sender";
import { createPaymentProvider } from "@dailies/server/adapters/payment-provider";
import { createSmtpMailer } from "@dailies/server/adapters/smtp-mailer";
import { isAppRedirectUri } from "@dailies/server/guards/guards";
import { createPostgresRateLimiter } from "@dailies/server/guards/rate-limiter";
import type { AppEnv } from "@dailies/server/http/env";
import { openListener } from "@dailies/server/http/listener";
import { exitOnUncaughtError, stopOnSignal } from "@dailies/server/process";
import { type Services, startServer } from "@dailies/server/start-server";
import { scheduledTasks } from "@dailies/server/tasks/registry";

import {
  CALLBACK_SECRET,
  PROVIDER_API_KEY,
  PROVIDER_TIMEOUT_MS,
  type ServerConfig,
} from "./server-config";
import { createSharedClock } from "./shared-clock";

const DATABASE_POOL_SIZE = 5;

const SETTINGS = {
  publicUrl: "https://dailies.example",
  secret: "dailies-soak-placeholder-4Hn8Rw2LcZ6p",
  operator: {
    name: "Dailies Ltd",
    address: "1 Example Street, London W1F 0AA",
    email: "help@dailies.example",
    vatNumber: "GB999999973",
  },
};

function createControlRoutes(services: Services) {
  return new Hono<AppEnv>()
    .post("/dev/sessions", async (c) => {
      const { email, isStaff } = await c.req.json<{ email: string; isStaff: boolean }>();
      return c.json(await createDevSession(services, email, isStaff));
    })
    .post("/dev/scheduled-tasks", async (c) => {
      for (const task of scheduledTasks) await task.run(services.context);
      return c.body(null, 204);
    })
    .post("/dev/queued-tasks", async (c) => {
      await drainTasks(services);
      return c.body(null, 204);
    });
}

exitOnUncaughtError();
// The IPC channel closes when the driver exits, and no server may outlive the driver.
process.on("disconnect", () => process.exit(1));

const config: ServerConfig = JSON.parse(String(process.argv[2]));
const logger = createLogger("error");
const rateLimiter = createPostgresRateLimiter(config.databaseUrl, SETTINGS.secret, logger);

const server = await startServer({
  listener: await openListener("127.0.0.1", 0),
  databaseUrl: config.databaseUrl,
  databasePoolSize: DATABASE_POOL_SIZE,
  paymentCallbackSecret: CALLBACK_SECRET,
  schedulesEnabled: true,
  guards: { rateLimiter, trustedProxyCount: 0, isRedirectAllowed: isAppRedirectUri },
  dependencies: {
    logger,
    clock: createSharedClock(config.clockPath),
    calendarFetcher: createCalendarFetcher({ allowIPAddressList: ["127.0.0.1"] }),
    calendarParser: createCalendarParser({ commandArguments: [config.calendarParserPath] }),
    mailer: createSmtpMailer(config.smtpUrl, SETTINGS.operator.email),
    paymentProvider: createPaymentProvider({
      url: config.providerUrl,
      apiKey: PROVIDER_API_KEY,
      timeoutMs: PROVIDER_TIMEOUT_MS,
    }),
    pushSender: createGorushPushSender({
      ...config.pushRelay,
      iosBundleId: "uk.dailies.app",
      logger,
    }),
    settings: SETTINGS,
  },
  createSiteRoutes: createControlRoutes,
});

stopOnSignal(async () => {
  await server.stop();
  await rateLimiter.close();
});
process.send?.(server.url);
