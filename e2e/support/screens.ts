import { join } from "node:path";

import { expect, type Page, test } from "@playwright/test";

import { expectAccessible } from "./accessibility";

const NARROW_VIEWPORT = { width: 360, height: 780 };

/** A half-finished fade would change the measured contrast. Spinners never finish. */
export async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== "running" || effect?.getTiming().iterations === Infinity,
      ),
  );
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  const path = join(
    outputDirectory,
    test.info().project.name,
    `${name}-${page.viewportSize()!.width}.png`,
  );
  await page.screenshot({ path, fullPage: true, animations: "disabled" });
}

/**
 * Asserts that the screen meets WCAG 2.2 AA and does not scroll sideways at 360 pixels. Call it
 * once the content is visible. With SCREENSHOT_DIRECTORY set, it saves a picture at both widths.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  const originalViewport = page.viewportSize()!;
  // axe would report a control that is scrolled under the sticky header as too small.
  await page.evaluate(() => window.scrollTo(0, 0));
  await waitForTransitions(page);
  await expectAccessible(page, name);
  await saveScreenshot(page, name);

  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, name);
  await expect
    .poll(() => page.evaluate(() => document.documentElement.scrollWidth), `width of ${name}`)
    .toBeLessThanOrEqual(NARROW_VIEWPORT.width);
  await page.setViewportSize(originalViewport);
}
