import { fileURLToPath } from "node:url";

import { getRequestListener } from "@hono/node-server";
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from "@playwright/test";

import { openListener } from "@dailies/server/http/listener";
import { createWebsiteRoutes } from "@dailies/server/http/website";
import { startTestServer, type TestServer, type TestUser } from "@dailies/test/server";

import { buildPhoneOptions, buildWebsiteOptions, type Surface } from "./surfaces";

const WEBSITE_BUILD_DIRECTORY = fileURLToPath(new URL("../../apps/web/dist", import.meta.url));
const PHONE_BUILD_DIRECTORY = fileURLToPath(new URL("../../dev/phone/dist", import.meta.url));

/** Chromium itself logs every API refusal, and every request made while a context is offline. */
const BROWSER_LOG_PATTERNS = [
  /responded with a status of 4\d\d .*\/api\//,
  /net::ERR_INTERNET_DISCONNECTED/,
];

interface OpenOptions extends BrowserContextOptions {
  /** Defaults to the project's surface. */
  surface?: Surface;
}

interface TestFixtures {
  surface: Surface;
  /** This test's own server, database and clock. */
  server: TestServer;
  /** A console error fails the test unless it matches a pattern that was pushed here. */
  expectedConsoleErrors: RegExp[];
  /** Opens `path` on a new device, signed in as `user`, or signed out when `user` is null. */
  openAs: (user: TestUser | null, path: string, options?: OpenOptions) => Promise<Page>;
}

// oxlint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern.
export const test = baseTest.extend<TestFixtures, { phoneUrl: string }>({
  surface: ["website", { option: true }],

  phoneUrl: [
    async ({}, provide) => {
      const listener = await openListener("127.0.0.1", 0);
      // Created on request, because a run of the website project has no phone build.
      listener.setRequestHandler(
        getRequestListener((request) => createWebsiteRoutes(PHONE_BUILD_DIRECTORY).fetch(request)),
      );
      await provide(listener.url);
      await listener.close();
    },
    { scope: "worker" },
  ],

  async server({}, provide) {
    const server = await startTestServer({
      websiteRoutes: createWebsiteRoutes(WEBSITE_BUILD_DIRECTORY),
    });
    await provide(server);
    await server.stop();
  },

  async expectedConsoleErrors({}, provide) {
    await provide([...BROWSER_LOG_PATTERNS]);
  },

  async openAs(
    { browser, server, phoneUrl, surface: projectSurface, expectedConsoleErrors },
    provide,
  ) {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (user, path, { surface = projectSurface, ...options } = {}) => {
      const surfaceOptions =
        surface === "phone"
          ? buildPhoneOptions(server, user, phoneUrl)
          : buildWebsiteOptions(server, user);
      const context = await browser.newContext({
        reducedMotion: "reduce",
        ...surfaceOptions,
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (webError) => consoleErrors.push(String(webError.error())));
      context.on("console", (message) => {
        if (message.type() === "error")
          consoleErrors.push(`${message.text()} ${message.location().url}`);
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    const unexpectedErrors = consoleErrors.filter(
      (text) => !expectedConsoleErrors.some((pattern) => pattern.test(text)),
    );
    expect(unexpectedErrors, "console errors").toEqual([]);
  },
});
