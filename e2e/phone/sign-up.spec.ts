import { expect } from "@playwright/test";

import { createCrew, createProduction } from "@dailies/test/fixtures";

import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { signInByMail } from "../support/sign-in";
import { test } from "../support/test";

test("the next person on the same phone sees only their own account", async ({
  server,
  openAs,
}) => {
  const production = await createProduction(server);
  const page = await openAs(await createCrew(server), "/account");
  await page.getByRole("link", { name: "Settings" }).click();
  await pressButton(page, "Sign out");

  await pressButton(page, "Sign in or join");
  await signInByMail(page, server, production.email);
  await page.getByRole("tab", { name: "Company" }).click();

  await expect(page.getByRole("heading", { name: "Northlight" })).toBeVisible();
  await checkScreen(page, "account");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Tom Okafor");
});

test("a link opened while signed out opens after sign-in", async ({ server, openAs }) => {
  const crew = await createCrew(server);
  const page = await openAs(null, "/payouts");

  await pressButton(page, "Sign in or join");
  await signInByMail(page, server, crew.email);

  await expect(page.getByRole("heading", { name: "Payouts", exact: true })).toBeVisible();
  await pressButton(page, "Back");
  await expect(page).toHaveURL("/home");
});
