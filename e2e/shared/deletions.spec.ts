import { expect } from "@playwright/test";

import { createHeldPencil, createPaidBooking } from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("crew download their data, then delete their account", async ({
  server,
  openAs,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/401/);
  const { crew, production, pencil } = await createHeldPencil(server);
  const page = await openAs(crew, "/settings");
  await followLink(page, "Delete account");
  await expectText(page, "Issued invoices stay with the other party");

  const download = page.waitForEvent("download");
  await pressButton(page, "Download my data");
  expect((await download).suggestedFilename()).toBe("dailies-data-2027-02-15.zip");

  await pressButton(page, "Delete my account");
  await pressButton(page.getByRole("alertdialog"), "Delete for good");
  await expect(page).toHaveURL(({ pathname }) => pathname === "/");
  await expectText(page, "Your account has been deleted.");

  const productionPage = await openAs(production, `/pencils/${pencil.id}`);
  await expectText(productionPage, "Deleted account");
  await expect(productionPage.getByText(/Pencil again|View (crew )?profile/)).toHaveCount(0);
});

test("an upcoming paid booking prevents deletion", async ({ server, openAs }) => {
  const { production } = await createPaidBooking(server);
  const page = await openAs(production, "/delete-account");
  await expectText(page, "You have a paid booking for Brand film");
  await expect(page.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  await checkScreen(page, "delete-account");
});

test("the privacy and terms pages name the operator when signed out", async ({ openAs }) => {
  for (const name of ["privacy", "terms"]) {
    const page = await openAs(null, `/${name}`);
    await expectText(page, /Dailies is run by Dailies/);
    await checkScreen(page, name);
  }
});
