import { parseEnvironment } from "@dailies/config/environment";
import { createLogger } from "@dailies/logger/logger";
import { openListener } from "@dailies/server/http/listener";
import { exitOnUncaughtError } from "@dailies/server/process";

import { createMovableClock } from "../clock";
import { DevConfig } from "../config";
import { drainTasks } from "../controls";
import { ensureDatabase } from "../database";
import { createMailbox } from "../mailbox";
import { createPushRecorder } from "../push-recorder";
import { startDevServer } from "../start-dev-server";
import { getDemoEmail } from "./demo";
import { seedDemo } from "./seed";
import { STAFF_LOGIN } from "./staff";

exitOnUncaughtError();

const config = parseEnvironment(DevConfig, process.env);
const clock = createMovableClock();

await ensureDatabase(config.DATABASE_URL);
// A server of its own provides the sandbox provider, whether or not `npm run dev` is running.
const server = await startDevServer({
  listener: await openListener("127.0.0.1", 0),
  databaseUrl: config.DATABASE_URL,
  databasePoolSize: 5,
  schedulesEnabled: false,
  logger: createLogger(config.LOG_LEVEL),
  standIns: { clock, mailbox: createMailbox(), pushRecorder: createPushRecorder() },
});
const wasSeeded = await seedDemo(server.context, clock);
await drainTasks(server);
await server.stop();

console.log(wasSeeded ? "Added the demo data." : "The demo data is already there.");
console.log(`With \`npm run dev\` running, open /dev and sign in as:
  ${getDemoEmail("tom")} (crew)
  ${getDemoEmail("northlight")} (production)
  ${getDemoEmail(STAFF_LOGIN)} (staff)`);
