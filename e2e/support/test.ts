import { type BrowserContextOptions, expect, type Page, test as baseTest } from "@playwright/test";

import { createWebsiteRoutes } from "@dailies/server/http/website";
import { type ReusableServer, startReusableServer } from "@dailies/test/reusable-server";
import type { TestServer, TestUser } from "@dailies/test/server";

import { createDevice, type Device } from "./devices";
import {
  definePhoneSite,
  defineWebsiteSite,
  servePhoneBuild,
  type Site,
  type Surface,
  WEBSITE_BUILD_DIRECTORY,
} from "./surfaces";

/** Chromium itself logs every API refusal, and every request made while a context is offline. */
const BROWSER_LOG_PATTERNS = [
  /responded with a status of 4\d\d .*\/api\//,
  /net::ERR_INTERNET_DISCONNECTED/,
];

interface OpenOptions extends BrowserContextOptions {
  /** Defaults to the project's surface. */
  surface?: Surface;
  /** Opens a device that has downloaded none of the app's files. */
  hasEmptyCache?: boolean;
}

interface TestFixtures {
  surface: Surface;
  /** A server that no other test is using, with an empty database and its clock at the start. */
  server: TestServer;
  /** A console error fails the test unless it matches a pattern that was pushed here. */
  expectedConsoleErrors: RegExp[];
  /**
   * Opens `path` on a separate device, signed in as `user`, or signed out when `user` is null.
   * Without `path`, the app starts on the test's first navigation.
   */
  openAs: (user: TestUser | null, path?: string, options?: OpenOptions) => Promise<Page>;
}

/** A worker resets its server and devices, because starting them costs more than most journeys. */
interface WorkerFixtures {
  reusableServer: ReusableServer;
  sites: Record<Surface, Site>;
  idleDevices: Record<Surface, Device[]>;
}

// oxlint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern.
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  surface: ["website", { option: true }],

  reusableServer: [
    async ({}, provide) => {
      const server = await startReusableServer({
        websiteRoutes: createWebsiteRoutes(WEBSITE_BUILD_DIRECTORY),
      });
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  sites: [
    async ({ reusableServer }, provide) => {
      const phoneListener = await servePhoneBuild();
      await provide({
        website: defineWebsiteSite(reusableServer.url),
        phone: definePhoneSite(reusableServer.url, phoneListener.url),
      });
      await phoneListener.close();
    },
    { scope: "worker" },
  ],

  idleDevices: [({}, provide) => provide({ website: [], phone: [] }), { scope: "worker" }],

  async server({ reusableServer }, provide) {
    await provide(reusableServer);
    await reusableServer.reset();
  },

  async expectedConsoleErrors({}, provide) {
    await provide([...BROWSER_LOG_PATTERNS]);
  },

  async openAs(
    // Depending on `server` makes Playwright reset it after the devices have stopped calling it.
    {
      browser,
      server: _server,
      sites,
      idleDevices,
      surface: projectSurface,
      expectedConsoleErrors,
    },
    provide,
  ) {
    const leases: { device: Device; pool?: Device[] }[] = [];

    await provide(
      async (user, path, { surface = projectSurface, hasEmptyCache, ...options } = {}) => {
        const needsNewDevice = hasEmptyCache || Object.keys(options).length > 0;
        const pool = needsNewDevice ? undefined : idleDevices[surface];
        const device = pool?.pop() ?? (await createDevice(browser, sites[surface], options));
        leases.unshift({ device, pool });
        await sites[surface].prepareStorage(device.page, user);
        if (path) await sites[surface].startApp(device.page, path);
        return device.page;
      },
    );

    const unexpectedErrors = leases
      .flatMap(({ device }) => device.consoleErrors)
      .filter((text) => !expectedConsoleErrors.some((pattern) => pattern.test(text)));
    for (const { device, pool } of leases) {
      if (pool && device.isReusable()) {
        await device.reset();
        pool.push(device);
      } else {
        await device.page.context().close();
      }
    }
    expect(unexpectedErrors, "console errors").toEqual([]);
  },
});
