import { serveStatic } from "@hono/node-server/serve-static";
import { Hono, type MiddlewareHandler } from "hono";

import type { AppEnv } from "./env";

function setCacheControl(value: string): MiddlewareHandler {
  return async (c, next) => {
    await next();
    if (c.res.ok) c.res.headers.set("cache-control", value);
  };
}

/** Serves Vite's output in `root`. Any path that is not a file gets the single-page app. */
export function createWebsiteRoutes(root: string): Hono<AppEnv> {
  const serveFile = serveStatic({ root, precompressed: true });
  const serveIndex = serveStatic({ root, path: "index.html", precompressed: true });

  const routes = new Hono<AppEnv>();
  // File names under /assets contain a content hash.
  routes.get("/assets/*", setCacheControl("public, max-age=31536000, immutable"), serveFile, (c) =>
    c.notFound(),
  );
  routes.get("*", setCacheControl("no-cache"), serveFile, serveIndex);
  return routes;
}
