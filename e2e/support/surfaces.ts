import { fileURLToPath } from "node:url";

import { getRequestListener } from "@hono/node-server";
import type { Page, ViewportSize } from "@playwright/test";

import { type Listener, openListener } from "@dailies/server/http/listener";
import { createWebsiteRoutes } from "@dailies/server/http/website";
import type { TestAccount } from "@dailies/test/accounts";

export type Surface = "website" | "phone";

export const WEBSITE_BUILD_DIRECTORY = fileURLToPath(
  new URL("../../apps/web/dist", import.meta.url),
);
const PHONE_BUILD_DIRECTORY = fileURLToPath(new URL("../../dev/phone/dist", import.meta.url));

// dev/phone reads these local storage keys. It is a CommonJS workspace, so they cannot be imported.
const SERVER_URL_KEY = "dailies.serverUrl";
const TOKEN_KEY = "dailies.token";

/** Where a surface is served, and how a browser signs in to it. */
export interface Site {
  url: string;
  viewport: ViewportSize;
  /** A document without scripts at the same origin. Opening it keeps the renderer process alive. */
  idlePath: string;
  /** Stores what the app reads when it starts. `page` must be at `idlePath`. */
  prepareStorage(page: Page, user: TestAccount | null): Promise<void>;
}

export function defineWebsiteSite(serverUrl: string): Site {
  return {
    url: serverUrl,
    viewport: { width: 1320, height: 840 },
    idlePath: "/icon.svg",
    async prepareStorage(page, user) {
      if (!user) return;
      const [, name = "", value = ""] = /^([^=]+)=(.*)$/.exec(user.cookie) ?? [];
      await page
        .context()
        .addCookies([{ name, value, url: serverUrl, httpOnly: true, sameSite: "Lax" }]);
    },
  };
}

export function definePhoneSite(serverUrl: string, phoneUrl: string): Site {
  return {
    url: phoneUrl,
    viewport: { width: 390, height: 844 },
    idlePath: "/metadata.json",
    async prepareStorage(page, user) {
      const items = { [SERVER_URL_KEY]: serverUrl, ...(user && { [TOKEN_KEY]: user.token }) };
      await page.evaluate((values) => void Object.assign(localStorage, values), items);
    },
  };
}

/** Serves the phone's web build, which cannot change during a run and so is cached. */
export async function servePhoneBuild(): Promise<Listener> {
  const listener = await openListener("127.0.0.1", 0);
  listener.setRequestHandler(
    getRequestListener(async (request) => {
      // Created on request, because a run of the website project has no phone build.
      const response = await createWebsiteRoutes(PHONE_BUILD_DIRECTORY).fetch(request);
      response.headers.set("cache-control", "max-age=3600, immutable");
      return response;
    }),
  );
  return listener;
}
