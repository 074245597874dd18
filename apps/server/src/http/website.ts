import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { serveStatic } from "@hono/node-server/serve-static";
import { type Handler, Hono, type MiddlewareHandler } from "hono";

import type { AppEnv } from "./env";

const PREVIEW_IMAGE_PATH_PATTERN = /(?<=property="og:image" content=")[^"]+/;

function setCacheControl(value: string): MiddlewareHandler {
  return async (c, next) => {
    await next();
    if (c.res.ok) c.res.headers.set("cache-control", value);
  };
}

/** Serves Vite's output in `root`. Any path that is not a file gets the single-page app. */
export function createWebsiteRoutes(root: string): Hono<AppEnv> {
  const serveFile = serveStatic({ root, precompressed: true });
  // Link previews need an absolute image URL, and the build does not know the public URL.
  const serveIndex: Handler<AppEnv> = async (c) => {
    const html = await readFile(join(root, "index.html"), "utf8");
    const toAbsoluteUrl = (path: string) => c.get("context").settings.publicUrl + path;
    return c.html(html.replace(PREVIEW_IMAGE_PATH_PATTERN, toAbsoluteUrl));
  };

  const routes = new Hono<AppEnv>();
  // File names under /assets contain a content hash.
  routes.get("/assets/*", setCacheControl("public, max-age=31536000, immutable"), serveFile, (c) =>
    c.notFound(),
  );
  routes.get("/", setCacheControl("no-cache"), serveIndex);
  routes.get("*", setCacheControl("no-cache"), serveFile, serveIndex);
  return routes;
}
