import { mock } from "node:test";

import type { Browser, BrowserContextOptions, Page } from "@playwright/test";

import type { Site } from "./surfaces";

/** A browser context with one page. */
export interface Device {
  page: Page;
  /** The errors that the context's pages have logged or thrown since the last reset. */
  consoleErrors: string[];
  /** False once a test has changed something that `reset` cannot undo. */
  isReusable(): boolean;
  /** Stops the app, and clears all state but cached files and the phone's loaded modules. */
  reset(): Promise<void>;
}

/** Returns a function that tells whether a method that Playwright cannot undo has been called. */
function spyOnIrreversibleMethods(page: Page): () => boolean {
  const context = page.context();
  const sharedNames = ["addInitScript", "exposeFunction", "routeWebSocket"] as const;
  const clockNames = ["install", "pauseAt", "setFixedTime", "setSystemTime"] as const;
  const spies = [
    ...sharedNames.flatMap((name) => [mock.method(page, name), mock.method(context, name)]),
    ...clockNames.map((name) => mock.method(context.clock, name)),
    mock.method(context, "newCDPSession"),
    mock.method(page, "emulateMedia"),
  ];
  return () => spies.some((spy) => spy.mock.callCount() > 0);
}

/** Opens a device whose app is stopped. */
export async function createDevice(
  browser: Browser,
  site: Site,
  options?: BrowserContextOptions,
): Promise<Device> {
  const { url: baseURL, viewport } = site;
  const context = await browser.newContext({
    baseURL,
    viewport,
    reducedMotion: "reduce",
    ...options,
  });
  const consoleErrors: string[] = [];
  context.on("weberror", (webError) => consoleErrors.push(String(webError.error())));
  context.on("console", (message) => {
    if (message.type() === "error") {
      consoleErrors.push(`${message.text()} ${message.location().url}`);
    }
  });

  const page = await context.newPage();
  await site.stopApp(page);
  const cdpSession = await context.newCDPSession(page);
  const hasIrreversibleChange = spyOnIrreversibleMethods(page);

  async function reset(): Promise<void> {
    for (const otherPage of context.pages()) if (otherPage !== page) await otherPage.close();
    page.removeAllListeners();
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await context.unrouteAll({ behavior: "ignoreErrors" });
    await context.setOffline(false);
    // A running app could write to the storage after it is cleared.
    await site.stopApp(page);

    await page.evaluate(() => {
      localStorage.clear();
      sessionStorage.clear();
    });
    await context.clearCookies();
    await context.clearPermissions();
    await cdpSession.send("Page.resetNavigationHistory");
    await page.setViewportSize(viewport);
    await page.mouse.move(-1, -1);
    consoleErrors.length = 0;
  }

  return {
    page,
    consoleErrors,
    isReusable: () => !page.isClosed() && !hasIrreversibleChange(),
    reset,
  };
}
