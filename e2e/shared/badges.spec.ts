import { expect, type Page } from "@playwright/test";

import { BADGE_EXPIRY_DATE, createCertificate } from "@dailies/test/badges";
import { createCrew, createProduction, createStaff } from "@dailies/test/fixtures";

import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import type { Surface } from "../support/surfaces";
import { test } from "../support/test";

async function chooseDocument(page: Page, surface: Surface, file: File): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  if (surface === "phone") await pressButton(page, "Choose PDF");
  else await page.getByLabel("Document", { exact: true }).click();
  const buffer = Buffer.from(await file.arrayBuffer());
  await (await fileChooser).setFiles({ name: file.name, mimeType: "application/pdf", buffer });
  await expect(page.getByText(file.name)).toBeVisible();
}

async function chooseExpiryDate(page: Page, surface: Surface): Promise<void> {
  if (surface === "phone") await pressButton(page, /^Expiry date/);
  await page.getByRole("textbox", { name: "Expiry date" }).fill(BADGE_EXPIRY_DATE);
  if (surface === "phone") await pressButton(page, "Done");
}

test("an uploaded badge shows as pending, then as verified, on the public profile", async ({
  server,
  openAs,
  surface,
}) => {
  const crew = await createCrew(server, { payoutsEnabled: false });
  const crewPage = await openAs(crew, "/badges");
  await pressButton(crewPage, "Upload Insurance");
  await pressButton(crewPage, "Send for checking");
  await expect(crewPage.getByText("Choose a file.")).toBeVisible();

  await chooseDocument(crewPage, surface, new File(["<html></html>"], "page.pdf"));
  await chooseExpiryDate(crewPage, surface);
  await pressButton(crewPage, "Send for checking");
  await expect(crewPage.getByText("We can’t read that file.")).toBeVisible();
  await checkScreen(crewPage, "badge-form");

  await chooseDocument(crewPage, surface, await createCertificate());
  await pressButton(crewPage, "Send for checking");
  await expect(crewPage.getByText("Pending", { exact: true })).toBeVisible();
  const productionPage = await openAs(await createProduction(server), `/crew/${crew.userId}`);
  await expect(productionPage.getByText("Pending", { exact: true })).toBeVisible();

  const staffPage = await openAs(await createStaff(server), "/staff", { surface: "website" });
  await pressButton(staffPage, "Approve");
  await expect(staffPage.getByText("Nothing to check")).toBeVisible();

  await expect(crewPage.getByText("Valid until 30 June 2027.")).toBeVisible();
  await checkScreen(crewPage, "badges");
  await productionPage.reload();
  await expect(productionPage.getByText("Verified", { exact: true })).toBeVisible();
});
