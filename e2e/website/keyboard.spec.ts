import { expect, type Locator } from "@playwright/test";

import { createCrew, createJob, createProduction } from "@dailies/test/fixtures";

import { expectText } from "../support/content";
import { test } from "../support/test";

const MAX_TAB_COUNT = 60;

/** Presses Tab until `control` has the focus, then presses Enter. */
async function activateByKeyboard(control: Locator): Promise<void> {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element.matches(":focus-visible"))) break;
    await keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await keyboard.press("Enter");
}

test("crew are pencilled, held and paid by keyboard alone", async ({ server, openAs }) => {
  const crew = await createCrew(server);
  const production = await createProduction(server);
  await createJob(production);
  const productionPage = await openAs(production, "/home");

  await activateByKeyboard(productionPage.getByRole("link", { name: /Brand film/ }));
  await activateByKeyboard(productionPage.getByRole("button", { name: "Pencil Tom Okafor" }));
  await activateByKeyboard(productionPage.getByRole("button", { name: "Offer pencil" }));

  const crewPage = await openAs(crew, "/home");
  await activateByKeyboard(crewPage.getByRole("button", { name: "Accept hold" }));

  await activateByKeyboard(productionPage.getByRole("link", { name: "Confirm and pay" }));
  await activateByKeyboard(productionPage.getByRole("button", { name: /^Pay £/ }));
  await activateByKeyboard(productionPage.getByRole("link", { name: "Successful card" }));
  await expect(productionPage.getByLabel("Card number")).not.toBeEmpty();
  await activateByKeyboard(productionPage.getByRole("button", { name: /^Pay £/ }));

  await expectText(productionPage, "Tom Okafor is booked");
});

test("arrow keys move between tabs and wrap around", async ({ server, openAs }) => {
  const page = await openAs(await createCrew(server), "/inbox");
  await page.getByRole("tab", { name: "Messages" }).press("ArrowLeft");

  await page.keyboard.press("Enter");

  await expect(page.getByRole("tabpanel", { name: "Reviews" })).toBeVisible();
});
