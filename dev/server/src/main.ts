import { parseArgs } from "node:util";

import pretty from "pino-pretty";
import * as z from "zod";

import { parseEnvironment } from "@dailies/config/environment";
import { createLogger } from "@dailies/logger/logger";
import { createCalendarFetcher } from "@dailies/server/adapters/calendar-fetcher";
import { openListener } from "@dailies/server/http/listener";
import { exitOnUncaughtError, stopOnSignal } from "@dailies/server/process";

import { createMovableClock } from "./clock";
import { DevConfig } from "./config";
import { ensureDatabase } from "./database";
import { createMailbox, printMail } from "./mailbox";
import { startPhonePreview } from "./phone-preview";
import { createPushRecorder } from "./push-recorder";
import { startDevServer } from "./start-dev-server";
import { openWebsite, WEBSITE_MODES } from "./website";

exitOnUncaughtError();

const { values: flags } = parseArgs({
  options: { website: { type: "string", default: "none" }, phone: { type: "boolean" } },
});
const config = parseEnvironment(DevConfig, process.env);

await ensureDatabase(config.DATABASE_URL);
const listener = await openListener(config.HOST, config.PORT);
const website = await openWebsite(z.enum(WEBSITE_MODES).parse(flags.website), listener);
const server = await startDevServer({
  listener,
  publicUrl: config.PUBLIC_URL,
  databaseUrl: config.DATABASE_URL,
  databasePoolSize: 10,
  schedulesEnabled: true,
  logger: createLogger(config.LOG_LEVEL, pretty({ ignore: "pid,hostname", sync: true })),
  standIns: {
    clock: createMovableClock(),
    mailbox: createMailbox(printMail),
    pushRecorder: createPushRecorder(),
  },
  calendarFetcher: createCalendarFetcher(),
  websiteRoutes: website.routes,
});

stopOnSignal(async () => {
  await website.close?.();
  await server.stop();
});

const { publicUrl } = server.context.settings;
console.log(`Dailies is running at ${publicUrl}`);
console.log(`Test logins, mailbox and clock: ${publicUrl}/dev`);
if (flags.phone) {
  const phoneUrl = startPhonePreview(publicUrl, config.PHONE_PORT ?? config.PORT + 1);
  console.log(`The phone app in a browser: ${phoneUrl} (the first load compiles it)`);
}
