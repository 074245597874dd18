import { expect, type Page } from "@playwright/test";

import { createCrew, createOfferedPencil, createProduction } from "@dailies/test/fixtures";

import { checkScreen } from "../support/screens";
import { test } from "../support/test";

async function toggleAndWaitForSave(page: Page, name: string): Promise<void> {
  const saved = page.waitForResponse((response) => response.request().method() === "PUT");
  await page.getByRole("switch", { name }).click();
  await saved;
}

test("the toggles in Settings decide which mail arrives", async ({ server, openAs }) => {
  const crew = await createCrew(server);
  const page = await openAs(crew, "/settings");
  await expect(page.getByRole("switch", { name: "New jobs: E-mail" })).not.toBeChecked();

  await toggleAndWaitForSave(page, "New jobs: E-mail");
  await toggleAndWaitForSave(page, "Pencils: E-mail");
  await checkScreen(page, "alert-settings");
  await page.reload();
  await expect(page.getByRole("switch", { name: "New jobs: E-mail" })).toBeChecked();

  await createOfferedPencil(server, { crew });
  expect(await server.readMail(crew.email)).toMatchObject([{ subject: "New job: Brand film" }]);
});

test("turning alerts off hides the toggles and is stored", async ({ server, openAs }) => {
  const production = await createProduction(server);
  const page = await openAs(production, "/settings");

  await toggleAndWaitForSave(page, "Send me alerts");

  await expect(page.getByRole("switch", { name: "Pencils: Push" })).toBeHidden();
  expect((await production.get("/alert-prefs")).body.enabled).toBe(false);
});

test("a toggle that cannot be saved goes back and says why", async ({ server, openAs }) => {
  const page = await openAs(await createProduction(server), "/settings");
  const toggle = page.getByRole("switch", { name: "Messages: Push" });
  await expect(toggle).toBeChecked();
  const refusal = { code: "rate_limited", message: "Too many changes. Try again shortly." };
  await page.route("**/alert-prefs", (route) =>
    route.request().method() === "PUT"
      ? route.fulfill({ status: 429, json: refusal })
      : route.continue(),
  );

  await toggle.click();

  await expect(page.getByText(refusal.message)).toBeVisible();
  await expect(toggle).toBeChecked();
});
