import type { Page } from "@playwright/test";

import { pressButton } from "./controls";

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Write a message" }).fill(text);
  await pressButton(page, "Send");
}
