import { expect, type Page } from "@playwright/test";

export async function followLink(page: Page, name: string): Promise<void> {
  await page.getByRole("link", { name }).click();
}

/** Ignores hidden matches, because the phone keeps the screens below the top one mounted. */
export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function expectPriceLine(page: Page, label: string, amount: string): Promise<void> {
  const lines = page.getByText(label, { exact: true }).filter({ visible: true }).locator("..");
  await expect(lines.first()).toBeVisible();
  // A booking in the app repeats its total in the summary.
  for (const line of await lines.all()) await expect(line).toHaveText(`${label}${amount}`);
}
