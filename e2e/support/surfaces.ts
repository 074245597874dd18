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

/** The functions that dev/phone defines once it has loaded. */
interface PreviewWindow extends Window {
  startApp?: (path: string) => void;
  stopApp?: () => Promise<boolean>;
}

/** Where a surface is served, and how a browser runs its app. */
export interface Site {
  url: string;
  viewport: ViewportSize;
  /** Leaves `page` at this origin without a running app, which keeps its renderer process alive. */
  stopApp(page: Page): Promise<void>;
  /** Stores what the app reads when it starts. The app must be stopped. */
  prepareStorage(page: Page, user: TestAccount | null): Promise<void>;
  startApp(page: Page, path: string): Promise<void>;
}

export function defineWebsiteSite(serverUrl: string): Site {
  return {
    url: serverUrl,
    viewport: { width: 1280, height: 720 },
    stopApp: async (page) => void (await page.goto("/apple-touch-icon.png")),
    async prepareStorage(page, user) {
      if (!user) return;
      const [, name = "", value = ""] = /^([^=]+)=(.*)$/.exec(user.cookie) ?? [];
      await page
        .context()
        .addCookies([{ name, value, url: serverUrl, httpOnly: true, sameSite: "Lax" }]);
    },
    startApp: async (page, path) => void (await page.goto(path)),
  };
}

export function definePhoneSite(serverUrl: string, phoneUrl: string): Site {
  return {
    url: phoneUrl,
    viewport: { width: 390, height: 844 },
    async stopApp(page) {
      const isStopped = await page
        .evaluate(() => (window as PreviewWindow).stopApp?.())
        // A navigation in progress interrupts the call.
        .catch(() => false);
      if (!isStopped) await page.goto("/metadata.json");
    },
    async prepareStorage(page, user) {
      const items = { [SERVER_URL_KEY]: serverUrl, ...(user && { [TOKEN_KEY]: user.token }) };
      await page.evaluate((values) => void Object.assign(localStorage, values), items);
    },
    async startApp(page, path) {
      const isLoaded = await page.evaluate((launchPath) => {
        const { startApp }: PreviewWindow = window;
        startApp?.(launchPath);
        return startApp !== undefined;
      }, path);
      if (!isLoaded) await page.goto(path);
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
