import { expect, type Page } from "@playwright/test";

/** An id outside an e-mail address, an ISO date, an enum value or a missing value. */
const RAW_VALUE_PATTERN =
  /(?<!-)\b[0-9a-f]{8}-[0-9a-f]{4}-|\b\d{4}-\d\d-\d\d\b|\b[a-z]+_[a-z_]+\b|\b(undefined|null|NaN)\b/g;

export async function expectNoRawValues(page: Page): Promise<void> {
  const text = await page.locator("body").innerText();
  expect.soft(text.match(RAW_VALUE_PATTERN) ?? [], "raw values in the text").toEqual([]);
}

/** Runs in the page. Returns the text that crosses the edge of the window or of a box around it. */
function listOverflowingText(): string[] {
  function isOverflowing(element: Element, textBox: DOMRect): boolean {
    const { overflowX, textOverflow, borderRightWidth, position } = getComputedStyle(element);
    const { left, right, width } = element.getBoundingClientRect();
    const isScreenReaderOnly = width <= 1;
    if (isScreenReaderOnly || textOverflow === "ellipsis" || /auto|scroll/.test(overflowX)) {
      return false;
    }
    const hasEdge = overflowX !== "visible" || borderRightWidth !== "0px" || !element.parentElement;
    if (hasEdge) return textBox.left < left - 1 || textBox.right > right + 1;
    return position !== "absolute" && isOverflowing(element.parentElement!, textBox);
  }

  const texts = new Set<string>();
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    range.selectNode(walker.currentNode);
    const textBox = range.getBoundingClientRect();
    if (textBox.width > 0 && isOverflowing(parentElement!, textBox)) {
      texts.add(textContent!.slice(0, 80));
    }
  }
  return [...texts];
}

export async function expectNoOverflow(page: Page): Promise<void> {
  const { width } = page.viewportSize()!;
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(pageWidth, `page width at ${width}`).toBeLessThanOrEqual(width);
  expect.soft(await page.evaluate(listOverflowingText), `overflowing text at ${width}`).toEqual([]);
}
