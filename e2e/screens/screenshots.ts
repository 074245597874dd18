import type { Page, ViewportSize } from "@playwright/test";

import { waitForTransitions } from "../support/screens";

const MAX_HEIGHT = 2400;

/** Resizes the window, and waits for the frames in which the app measures itself again. */
export async function resizeWindow(page: Page, size: ViewportSize): Promise<void> {
  await page.setViewportSize(size);
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
  await waitForTransitions(page);
}

/** Runs in the page. Returns the most that the page or a visible list in it can scroll. */
function measureScrollRange(): number {
  const containers = [...document.querySelectorAll("div")].filter((element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY),
  );
  return Math.max(
    ...[document.documentElement, ...containers].map(
      ({ scrollHeight, clientHeight }) => scrollHeight - clientHeight,
    ),
  );
}

/** Grows the window to fit the content, since `fullPage` misses what the phone's views scroll. */
export async function saveScreenshot(page: Page, path: string): Promise<void> {
  const { width, height } = page.viewportSize()!;
  const scrollRange = await page.evaluate(measureScrollRange);
  await resizeWindow(page, { width, height: Math.min(height + scrollRange, MAX_HEIGHT) });
  await page.screenshot({ path, animations: "disabled" });
}
