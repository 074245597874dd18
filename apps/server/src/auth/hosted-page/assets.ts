import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { Hono } from "hono";

import { PAGE_STYLES } from "./styles";

const FONT_SPECIFIERS = {
  "sans.woff2": "@fontsource-variable/dm-sans/files/dm-sans-latin-wght-normal.woff2",
  "serif.woff2": "@fontsource/dm-serif-display/files/dm-serif-display-latin-400-normal.woff2",
  "mono.woff2": "@fontsource-variable/geist-mono/files/geist-mono-latin-wght-normal.woff2",
};

const CACHE_HEADERS = { "cache-control": "public, max-age=3600" };

function readPackageFile(specifier: string) {
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

/** Serves the hosted page's stylesheet and fonts. */
export function createAssetRoutes() {
  const routes = new Hono();

  // The page does not use Tailwind, so the theme block becomes plain custom properties.
  const tokens = String(readPackageFile("@dailies/theme/tokens.css"));
  const stylesheet = tokens.replace(/@theme[^{]*/g, ":root ") + PAGE_STYLES;
  routes.get("/styles.css", (c) =>
    c.body(stylesheet, 200, { ...CACHE_HEADERS, "content-type": "text/css; charset=utf-8" }),
  );

  for (const [fileName, specifier] of Object.entries(FONT_SPECIFIERS)) {
    const font = readPackageFile(specifier);
    routes.get(`/${fileName}`, (c) =>
      c.body(font, 200, { ...CACHE_HEADERS, "content-type": "font/woff2" }),
    );
  }
  return routes;
}
