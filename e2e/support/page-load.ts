/// <reference lib="dom" />
/// <reference lib="dom.iterable" />
import { gzipSync } from "node:zlib";

import type { Page, Request, Response } from "@playwright/test";

/** The most gzipped JavaScript that a first screen may load, in units of 1,000 bytes. */
export const SCRIPT_BUDGETS_KB = { signIn: 170, home: 185 };

/** Waits for a heading with no skeleton, on the page titled `title` if one is given. */
export async function waitForContent(page: Page, title = ""): Promise<void> {
  // Unlike a locator, this checks on every frame, so it can be timed.
  await page.waitForFunction(
    (titlePrefix) =>
      document.title.startsWith(titlePrefix) &&
      document.querySelector("h1") !== null &&
      document.querySelector("[aria-busy=true]") === null,
    title,
  );
}

/** Loads `path` and measures its requests until the network is idle, lazy imports included. */
export async function measurePageLoad(page: Page, path: string) {
  const scriptBodiesByUrl = new Map<string, Promise<Buffer>>();
  const roundsByUrl = new Map<string, number>();
  let answeredRound = 0;

  /** A repeated URL is a background refetch, for which no screen waits. */
  function recordRequest(request: Request): void {
    if (request.resourceType() === "fetch" && !roundsByUrl.has(request.url())) {
      roundsByUrl.set(request.url(), answeredRound + 1);
    }
  }

  function recordResponse(response: Response): void {
    answeredRound = Math.max(answeredRound, roundsByUrl.get(response.url()) ?? 0);
    if (response.url().endsWith(".js")) scriptBodiesByUrl.set(response.url(), response.body());
  }

  // Ends the previous document's requests, which must not be counted.
  await page.goto("about:blank");
  page.on("request", recordRequest).on("response", recordResponse);
  await page.goto(path);
  await waitForContent(page);
  await page.waitForLoadState("networkidle");
  page.off("request", recordRequest).off("response", recordResponse);

  const scriptBodies = await Promise.all(scriptBodiesByUrl.values());
  const scriptBytes = scriptBodies.reduce((sum, body) => sum + gzipSync(body).length, 0);
  return { scriptKb: scriptBytes / 1000, roundCount: Math.max(0, ...roundsByUrl.values()) };
}
