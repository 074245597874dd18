import { readFileSync } from "node:fs";

import { expect, type Page } from "@playwright/test";
import type Axe from "axe-core";

/** The global that `AXE_SOURCE` defines in the page. */
declare const axe: typeof Axe;

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve("axe-core/axe.min.js")), "utf8");
const WCAG_22_AA_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

export async function expectAccessible(page: Page, name: string): Promise<void> {
  const isAxeLoaded = await page.evaluate(() => "axe" in window);
  if (!isAxeLoaded) await page.evaluate(AXE_SOURCE);

  const problems = await page.evaluate(async (tags) => {
    const { violations } = await axe.run({ runOnly: tags, resultTypes: ["violations"] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  }, WCAG_22_AA_TAGS);
  expect.soft(problems, `WCAG 2.2 AA violations on ${name}`).toEqual([]);
}
