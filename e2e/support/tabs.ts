import type { Page } from "@playwright/test";

/** Selects a tab on the website, or the segment that stands for it on the phone. */
export async function selectTab(page: Page, name: string | RegExp): Promise<void> {
  const options = { name, exact: true };
  await page.getByRole("tab", options).or(page.getByRole("radio", options)).click();
}
