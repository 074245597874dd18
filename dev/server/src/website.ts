import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import { Hono } from "hono";

import type { AppEnv } from "@dailies/server/http/env";
import type { Listener } from "@dailies/server/http/listener";
import { createWebsiteRoutes } from "@dailies/server/http/website";

const WEB_DIRECTORY = fileURLToPath(new URL("../../../apps/web", import.meta.url));

/** Serves the website's source through Vite, with hot reload on the same listener. */
async function createViteRoutes({ httpServer }: Listener) {
  // Imported on demand, so that the other modes start without loading Vite.
  const { createServer } = await import("vite");
  const vite = await createServer({
    root: WEB_DIRECTORY,
    clearScreen: false,
    server: { middlewareMode: true, hmr: { server: httpServer } },
  });
  const routes = new Hono<AppEnv>().get("*", (c) => {
    vite.middlewares(c.env.incoming, c.env.outgoing);
    return RESPONSE_ALREADY_SENT;
  });
  return { routes, close: () => vite.close() };
}

export const WEBSITE_MODES = ["source", "built", "none"] as const;

export async function openWebsite(
  mode: (typeof WEBSITE_MODES)[number],
  listener: Listener,
): Promise<{ routes: Hono<AppEnv>; close?(): Promise<void> }> {
  switch (mode) {
    case "source":
      return createViteRoutes(listener);
    case "built":
      return { routes: createWebsiteRoutes(join(WEB_DIRECTORY, "dist")) };
    case "none":
      return { routes: new Hono<AppEnv>().get("/", (c) => c.redirect("/dev")) };
  }
}
