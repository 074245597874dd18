import { expect } from "@playwright/test";

import { createProduction, requireSuccess } from "@dailies/test/fixtures";
import { acceptOpenPencil, createRoleCrew } from "@dailies/test/shoots";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { fillFields, pickDate } from "../support/forms";
import { submitCard } from "../support/payment-provider";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

const FIRST_AC = { department: "camera", grade: "1st-ac" };
const KEY_GRIP = { department: "grip", grade: "key-grip" };

test("a production creates a shoot, then pencils, releases and pays from its list", async ({
  server,
  surface,
  openAs,
}) => {
  test.slow();
  const production = await createProduction(server);
  const firstChoice = await createRoleCrew(server, FIRST_AC, "Tom Okafor");
  await createRoleCrew(server, FIRST_AC, "Priya Nair");
  const grip = await createRoleCrew(server, KEY_GRIP, "Kofi Mensah");
  const page = await openAs(production, "/home");

  await followLink(page, "Shoots");
  await followLink(page, "New shoot");
  await fillFields(page, { "Shoot name": "Spring car commercial", "Location postcode": "SL0 0NH" });
  await pickDate(page, "Wednesday 24 February");
  await pickDate(page, "Thursday 25 February");
  await pickDate(page, "Friday 26 February");
  for (const gradeName of ["1st AC", "Key Grip"]) {
    await pressButton(page, "Add a role");
    await fillFields(page, { Role: gradeName });
    await followLink(page, gradeName);
    await expect(page.getByRole("dialog")).toBeHidden();
    await fillFields(page, { [`${gradeName} day rate`]: "400" });
  }
  await checkScreen(page, "new-shoot");
  await pressButton(page, "Create shoot");

  await pressButton(page, "Find crew for 1st AC");
  await page.getByRole("checkbox", { name: "Choose Tom Okafor" }).click();
  await page.getByRole("checkbox", { name: "Choose Priya Nair" }).click();
  await checkScreen(page, "shoot-suggestions");
  await pressButton(page, "Done");
  await pressButton(page, "Choose best matches");
  await pressButton(page, "Send 3 pencils");
  await pressButton(page.getByRole("dialog", { name: "3 offered" }), "Close");

  await Promise.all([firstChoice, grip].map(acceptOpenPencil));
  await expectText(page, "2 held");
  await checkScreen(page, "shoot");
  await page.getByRole("checkbox", { name: "Select Priya Nair" }).click();
  await pressButton(page, "Release 1 pencil");
  await pressButton(page.getByRole("alertdialog"), "Release");
  await pressButton(page.getByRole("dialog", { name: "1 released" }), "Close");

  await pressButton(page, "Manage shoot");
  const download = page.waitForEvent("download");
  await page.getByText("Cost report (CSV)").click();
  expect((await download).suggestedFilename()).toMatch(/\.csv$/);

  await followLink(page, "Pay for 2 holds");
  await expectText(page, "2 bookings");
  await checkScreen(page, "shoot-pay");
  await pressButton(page, "Pay £2,640.00");
  await submitCard(page, surface, "Successful card");
  await expectText(page, "You paid £2,640.00.");
  await checkScreen(page, "shoot-paid");
  const { items } = await requireSuccess(production.get("/bookings"));
  expect(items).toMatchObject([{ status: "paid" }, { status: "paid" }]);
});
