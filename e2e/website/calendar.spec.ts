import { expect } from "@playwright/test";

import { createCrew } from "@dailies/test/fixtures";

import { test } from "../support/test";

test("the keyboard moves across months and selects a day that survives a reload", async ({
  server,
  openAs,
}) => {
  const page = await openAs(await createCrew(server), "/calendar");
  await page.getByRole("button", { name: "Thursday 25 February, Free" }).focus();

  await page.keyboard.press("ArrowDown");
  await expect(page.getByRole("button", { name: "Thursday 4 March, Free" })).toBeFocused();
  await page.keyboard.press("Enter");

  await expect(page).toHaveURL("/calendar?date=2027-03-04");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Thursday 4 March" })).toBeVisible();
});
