import { Hono } from "hono";
import * as z from "zod";

import { Refusal } from "@dailies/core/refusal";
import type { AppEnv } from "@dailies/server/http/env";
import type { Services } from "@dailies/server/start-server";

import { createDevSession, drainTasks, moveClock, type StandIns } from "./controls";
import { listAddressedPushes } from "./push-recorder";

const SessionInput = z.object({ email: z.email(), staff: z.boolean().optional() });
const ClockInput = z.object({ now: z.iso.datetime({ offset: true }) });

/** Validates a request body. A `body` that cannot be decoded is refused like a missing one. */
export async function parseInput<Input>(
  schema: z.ZodType<Input>,
  body: Promise<unknown>,
): Promise<Input> {
  const result = schema.safeParse(await body.catch(() => undefined));
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => issue.message);
  throw new Refusal(400, "invalid_input", messages.join(" "));
}

/** The JSON development controls, mounted at /dev. */
export function createControlRoutes(
  services: Services,
  { clock, mailbox, pushRecorder }: StandIns,
) {
  const routes = new Hono<AppEnv>();

  routes.post("/sessions", async (c) => {
    const { email, staff } = await parseInput(SessionInput, c.req.json());
    const { token, userId, setCookie } = await createDevSession(services, email, staff);
    return c.json({ token, userId }, 200, { "set-cookie": setCookie });
  });

  routes.post("/clock", async (c) => {
    const { now } = await parseInput(ClockInput, c.req.json());
    await moveClock(services, clock, new Date(now));
    return c.json({ now: clock.now() });
  });

  routes.get("/mail", async (c) => {
    await drainTasks(services);
    return c.json({ items: mailbox.listMail(c.req.query("to")), nextCursor: null });
  });

  routes.get("/push", async (c) => {
    await drainTasks(services);
    const items = await listAddressedPushes(services.context.db, pushRecorder, c.req.query("to"));
    return c.json({ items, nextCursor: null });
  });

  return routes;
}
