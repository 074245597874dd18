import { expect } from "@playwright/test";

import { createProduction, PRODUCTION_PHONE } from "@dailies/test/fixtures";

import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("a refused phone number can be corrected and saved", async ({ server, openAs }) => {
  const production = await createProduction(server);
  const page = await openAs(production, "/settings");

  await page.getByLabel("Phone number").fill("12");
  await pressButton(page, "Save contact details");
  await expect(page.getByLabel("Phone number")).toHaveAccessibleDescription(/Enter a phone number/);
  await page.getByLabel("Phone number").fill("+44 (0)7700 900456");
  await pressButton(page, "Save contact details");

  await expect(page.getByText("Contact details saved")).toBeVisible();
  expect((await production.get("/me")).body.phone).toBe("07700 900456");
});

test("leaving with unsaved changes asks first", async ({ server, openAs }) => {
  const page = await openAs(await createProduction(server), "/settings");
  await page.getByLabel("Your name").fill("Dana");

  await page.getByRole("link", { name: "Data credits" }).click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await checkScreen(page, "unsaved-changes");
  await pressButton(page, "Keep editing");
  await expect(page.getByLabel("Your name")).toHaveValue("Dana");

  await page.getByRole("link", { name: "Data credits" }).click();
  await pressButton(page, "Discard");
  await expect(page).toHaveURL("/data-credits");
});

test("a save while offline is refused and is not sent later", async ({ server, openAs }) => {
  const production = await createProduction(server);
  const page = await openAs(production, "/settings");
  await page.getByLabel("Phone number").fill("07700 900456");
  const banner = page.getByText("You’re offline. Showing what was last loaded.");

  await page.context().setOffline(true);
  await expect(banner).toBeVisible();
  await pressButton(page, "Save contact details");
  await expect(page.getByText("nothing was changed")).toBeVisible();
  await page.context().setOffline(false);

  await expect(banner).toBeHidden();
  expect((await production.get("/me")).body.phone).toBe(PRODUCTION_PHONE);
});

test("the data credits need no account", async ({ openAs }) => {
  const page = await openAs(null, "/data-credits");

  await expect(page.getByText("Contains Ordnance Survey data")).toBeVisible();
  await checkScreen(page, "data-credits");
});
