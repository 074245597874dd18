import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { Hono } from "hono";
import { cors } from "hono/cors";

const FILE_NAMES = ["pdf.min.mjs", "pdf.worker.min.mjs"];

/** Serves PDF.js to the phone preview's PDF view, which keeps it out of the Metro bundle. */
export function createPdfjsRoutes() {
  const routes = new Hono();
  for (const fileName of FILE_NAMES) {
    const path = createRequire(import.meta.url).resolve(`pdfjs-dist/legacy/build/${fileName}`);
    routes.get(`/${fileName}`, cors(), async (c) =>
      c.body(await readFile(path, "utf8"), 200, { "content-type": "text/javascript" }),
    );
  }
  return routes;
}
