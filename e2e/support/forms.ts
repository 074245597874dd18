import type { Locator, Page } from "@playwright/test";

export function getField(page: Page, label: string): Locator {
  return page.getByRole("textbox", { name: label, exact: true });
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

export async function pickDate(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name }).or(page.getByRole("checkbox", { name })).click();
}
