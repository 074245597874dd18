// Compiles each schema on its first use. It must be imported before any schema is defined.
import "zod/compile";
import { fileURLToPath } from "node:url";

import { Config } from "@dailies/config/config";
import { parseEnvironment } from "@dailies/config/environment";
import { createLogger } from "@dailies/logger/logger";

import { createCalendarFetcher } from "./adapters/calendar-fetcher";
import { createCalendarParser } from "./adapters/calendar-parser";
import { createGorushPushSender } from "./adapters/gorush-push-sender";
import { createPaymentProvider } from "./adapters/payment-provider";
import { createSmtpMailer } from "./adapters/smtp-mailer";
import { systemClock } from "./adapters/system-clock";
import { isAppRedirectUri } from "./guards/guards";
import { createPostgresRateLimiter } from "./guards/rate-limiter";
import { openListener } from "./http/listener";
import { createWebsiteRoutes } from "./http/website";
import { serveMetrics } from "./metrics";
import { exitOnUncaughtError, limitHeapGrowth, stopOnSignal } from "./process";
import { startServer } from "./start-server";

/** Relative to the bundle in apps/server/dist/js. */
const WEBSITE_DIRECTORY = fileURLToPath(new URL("../../../web/dist", import.meta.url));
const PARSER_COMMAND_PATH = fileURLToPath(new URL("parse-calendar-command.js", import.meta.url));

exitOnUncaughtError();
limitHeapGrowth();

const config = parseEnvironment(Config, process.env);
const logger = createLogger(config.LOG_LEVEL);
const { PAYMENT_PROVIDER_URL: providerUrl, PAYMENT_PROVIDER_API_KEY: apiKey } = config;
const rateLimiter = createPostgresRateLimiter(config.DATABASE_URL, config.APP_SECRET, logger);

const server = await startServer({
  listener: await openListener(config.HOST, config.PORT),
  databaseUrl: config.DATABASE_URL,
  databasePoolSize: config.DATABASE_POOL_SIZE,
  paymentCallbackSecret: config.PAYMENT_PROVIDER_CALLBACK_SECRET,
  schedulesEnabled: true,
  guards: {
    rateLimiter,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    isRedirectAllowed: isAppRedirectUri,
  },
  dependencies: {
    logger,
    clock: systemClock,
    calendarFetcher: createCalendarFetcher(),
    calendarParser: createCalendarParser({ commandArguments: [PARSER_COMMAND_PATH] }),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    paymentProvider:
      providerUrl && apiKey ? createPaymentProvider({ url: providerUrl, apiKey }) : null,
    pushSender: config.PUSH_RELAY_URL
      ? createGorushPushSender({
          url: config.PUSH_RELAY_URL,
          accessToken: config.PUSH_RELAY_TOKEN,
          iosBundleId: config.APP_IDENTIFIER,
          logger,
        })
      : null,
    settings: {
      publicUrl: config.PUBLIC_URL,
      secret: config.APP_SECRET,
      operator: {
        name: config.OPERATOR_NAME,
        address: config.OPERATOR_ADDRESS,
        email: config.OPERATOR_EMAIL,
        vatNumber: config.OPERATOR_VAT_NUMBER ?? null,
      },
    },
  },
  createSiteRoutes: () => createWebsiteRoutes(WEBSITE_DIRECTORY),
});

if (config.METRICS_PORT !== undefined) {
  const metricsListener = await openListener(config.METRICS_HOST, config.METRICS_PORT);
  serveMetrics(metricsListener, server.metrics);
  logger.info({ url: metricsListener.url }, "Metrics listening");
}

stopOnSignal(async () => {
  logger.info("Server stopping");
  await server.stop();
  await rateLimiter.close();
});
logger.info({ url: server.url }, "Server listening");
