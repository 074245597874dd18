import { fileURLToPath } from "node:url";

import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import * as z from "zod";

import { HOUR_MS } from "@dailies/rules/dates";
import { toLondonInstant } from "@dailies/rules/london-time";
import type { AppEnv } from "@dailies/server/http/env";
import type { Services } from "@dailies/server/start-server";

import { parseInput } from "../control-routes";
import { createDevSession, moveClock, type StandIns } from "../controls";
import { listAccounts } from "./accounts";
import { renderDevPage } from "./view";

const STYLESHEET_PATH = fileURLToPath(new URL("styles.css", import.meta.url));
const MAX_LISTED_MAIL_COUNT = 50;

const SignInForm = z.object({ email: z.email(), staff: z.stringbool().optional() });
const AdvanceClockForm = z.object({ hours: z.coerce.number().min(1).max(1000) });
const SetClockForm = z.object({ londonTime: z.iso.datetime({ local: true, precision: -1 }) });

/** The page at /dev and the targets of its forms. */
export function createDevPageRoutes(services: Services, { clock, mailbox }: StandIns) {
  const routes = new Hono<AppEnv>();

  routes.get("/", async (c) => {
    const actor = await c.get("context").findActor();
    const page = renderDevPage({
      accounts: await listAccounts(services.context.db),
      signedInUserId: actor?.userId,
      mail: mailbox.listMail().slice(-MAX_LISTED_MAIL_COUNT).reverse(),
      now: clock.now(),
    });
    return c.html(page, 200, { "cache-control": "no-store" });
  });

  routes.get("/styles.css", serveStatic({ path: STYLESHEET_PATH }));

  routes.post("/forms/sign-in", async (c) => {
    const { email, staff } = await parseInput(SignInForm, c.req.parseBody());
    const { setCookie } = await createDevSession(services, email, staff);
    c.header("set-cookie", setCookie);
    return c.redirect("/home", 303);
  });

  routes.post("/forms/advance-clock", async (c) => {
    const { hours } = await parseInput(AdvanceClockForm, c.req.parseBody());
    await moveClock(services, clock, new Date(clock.now().getTime() + hours * HOUR_MS));
    return c.redirect("/dev", 303);
  });

  routes.post("/forms/set-clock", async (c) => {
    const { londonTime } = await parseInput(SetClockForm, c.req.parseBody());
    await moveClock(
      services,
      clock,
      toLondonInstant(londonTime.slice(0, 10), londonTime.slice(11, 16)),
    );
    return c.redirect("/dev", 303);
  });

  routes.post("/forms/reset-clock", async (c) => {
    await moveClock(services, clock, new Date());
    return c.redirect("/dev", 303);
  });

  return routes;
}
