import { expect } from "@playwright/test";

import { createProduction } from "@dailies/test/fixtures";

import { pressButton } from "../support/controls";
import { test } from "../support/test";

test("a refused form scrolls to its first error", async ({ server, openAs }) => {
  const page = await openAs(await createProduction(server), "/jobs/new");
  await page.getByRole("textbox").last().fill("Two studio days.");
  await expect(page.getByRole("textbox").first()).not.toBeInViewport();

  await pressButton(page, /^Publish/);

  await expect(page.getByRole("alert").first()).toBeInViewport();
});
