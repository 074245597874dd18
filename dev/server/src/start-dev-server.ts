import { Hono } from "hono";

import type { Settings } from "@dailies/core/context";
import type { CalendarFetcher, CalendarParser } from "@dailies/core/ports/outside-calendars";
import type { PaymentProvider } from "@dailies/core/ports/payment-provider";
import type { Logger } from "@dailies/logger/logger";
import { createCalendarParser } from "@dailies/server/adapters/calendar-parser";
import { CALLBACK_PATH } from "@dailies/server/adapters/payment-protocol";
import { createPaymentProvider } from "@dailies/server/adapters/payment-provider";
import type { Guards } from "@dailies/server/guards/guards";
import type { AppEnv } from "@dailies/server/http/env";
import type { Listener } from "@dailies/server/http/listener";
import { type RunningServer, startServer } from "@dailies/server/start-server";

import { createControlRoutes } from "./control-routes";
import type { StandIns } from "./controls";
import { allowLoopbackOrigins, DEV_GUARDS, setDevPagePolicy } from "./guards";
import { createSampleCalendarFetcher, PARSER_COMMAND_ARGUMENTS } from "./outside-calendars";
import { createDevPageRoutes } from "./page/routes";
import { createPdfjsRoutes } from "./pdfjs-routes";
import { createSandboxApp } from "./sandbox/app";
import { createCallbackSender } from "./sandbox/callbacks";
import { migrateSandbox } from "./sandbox/migrate";

const SANDBOX_PATH = "/dev/provider";
const SANDBOX_API_KEY = "sandbox-placeholder-api-key";
export const SANDBOX_CALLBACK_SECRET = `whsec_${btoa("sandbox-placeholder-callback-secret")}`;

const DEV_SETTINGS: Omit<Settings, "publicUrl"> = {
  // The production server refuses any secret that contains "placeholder".
  secret: "dailies-development-placeholder-7Qm2Xv9KfT4w",
  operator: {
    name: "Dailies Ltd",
    address: "1 Example Street, London W1F 0AA",
    email: "help@dailies.example",
    vatNumber: null,
  },
};

export interface DevServerOptions {
  listener: Listener;
  /** Defaults to the listener's address. */
  publicUrl?: string;
  databaseUrl: string;
  databasePoolSize: number;
  schedulesEnabled: boolean;
  logger: Logger;
  standIns: StandIns;
  /** Defaults to `DEV_GUARDS`. */
  guards?: Guards;
  websiteRoutes?: Hono<AppEnv>;
  /** Without it, only the sample calendar can be subscribed to. */
  calendarFetcher?: CalendarFetcher;
  /** Defaults to the production adapter, which starts a process for each calendar. */
  calendarParser?: CalendarParser;
  /** Wraps or removes the adapter that calls the sandbox provider. */
  wrapPaymentProvider?(provider: PaymentProvider): PaymentProvider | null;
}

/** Starts the product's server with the stand-ins as its adapters and the controls at /dev. */
export async function startDevServer(options: DevServerOptions): Promise<RunningServer> {
  const { logger, standIns, websiteRoutes, publicUrl = options.listener.url, ...rest } = options;
  const { wrapPaymentProvider = (provider) => provider } = options;
  await migrateSandbox(options.databaseUrl);

  return startServer({
    ...rest,
    paymentCallbackSecret: SANDBOX_CALLBACK_SECRET,
    guards: options.guards ?? DEV_GUARDS,
    dependencies: {
      logger,
      clock: standIns.clock,
      mailer: standIns.mailbox,
      pushSender: standIns.pushRecorder,
      calendarFetcher: createSampleCalendarFetcher(options.calendarFetcher),
      calendarParser:
        options.calendarParser ??
        createCalendarParser({ commandArguments: PARSER_COMMAND_ARGUMENTS }),
      paymentProvider: wrapPaymentProvider(
        createPaymentProvider({
          url: options.listener.url + SANDBOX_PATH,
          apiKey: SANDBOX_API_KEY,
        }),
      ),
      settings: { ...DEV_SETTINGS, publicUrl },
    },
    createSiteRoutes(services) {
      const sandbox = createSandboxApp({
        db: services.context.db,
        clock: standIns.clock,
        logger,
        baseUrl: publicUrl + SANDBOX_PATH,
        apiKey: SANDBOX_API_KEY,
        deliverCallback: createCallbackSender(
          options.listener.url + CALLBACK_PATH,
          SANDBOX_CALLBACK_SECRET,
        ),
      });
      const routes = new Hono<AppEnv>();
      routes.use("/dev/*", setDevPagePolicy);
      // The phone preview's payment sheet calls this route from its own port.
      routes.use(`${SANDBOX_PATH}/complete`, allowLoopbackOrigins);
      routes.route(SANDBOX_PATH, sandbox);
      routes.route("/dev/pdfjs", createPdfjsRoutes());
      routes.route("/dev", createControlRoutes(services, standIns));
      routes.route("/dev", createDevPageRoutes(services, standIns));
      if (websiteRoutes) routes.route("/", websiteRoutes);
      return routes;
    },
  });
}
