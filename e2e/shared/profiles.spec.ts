import { expect } from "@playwright/test";

import { createCrew, createProduction, createStaff, requireSuccess } from "@dailies/test/fixtures";
import type { TestServer } from "@dailies/test/server";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { fillFields, getField } from "../support/forms";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

async function setMinimumRate(server: TestServer, minDayRatePence: number): Promise<void> {
  const staff = await createStaff(server);
  const minimum = { department: "camera", grade: "1st-ac", effectiveFrom: "2027-01-01" };
  await requireSuccess(staff.put("/staff/rate-minimums", { ...minimum, minDayRatePence }));
}

test("a day rate below the minimum is refused with a message citing it", async ({
  server,
  openAs,
}) => {
  await setMinimumRate(server, 300_00);
  const crew = await createCrew(server);
  const page = await openAs(crew, "/profile/edit");
  await expectText(page, "The minimum for 1st AC is £300 a day.");

  await fillFields(page, { "Day rate": "£250" });
  await pressButton(page, "Save profile");

  await expectText(page, "Day rate is below the minimum of £300 for Camera / 1st AC.");
  await expect(getField(page, "Day rate")).toHaveValue("£250");
  expect((await crew.get("/profile")).body.dayRatePence).toBe(400_00);
});

test("home prompts crew to raise a rate that a new minimum has overtaken", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server, { payoutsEnabled: false });
  await setMinimumRate(server, 420_00);
  const page = await openAs(crew, "/home");
  await expectText(page, "Your day rate of £400 is now below the minimum of £420 for 1st AC.");

  await followLink(page, "Update day rate");
  await fillFields(page, { "Day rate": "420" });
  await pressButton(page, "Save profile");

  await expect(page.getByRole("heading", { name: "You’re free today" })).toBeVisible();
  await expect(page.getByRole("link", { name: "Update day rate" })).toBeHidden();
});

test("kit, showreel, phone and invoicing details are saved as people type them", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server, { kit: [{ name: "Old monitor" }, { name: "Cart" }] });
  const page = await openAs(crew, "/profile/edit");

  await pressButton(page, "Add kit");
  await fillFields(page, {
    "Item 3": "Focus kit",
    "Daily hire 3": "£75.5",
    Showreel: "vimeo.com/123",
    "Phone number": "07700900456",
    "Trading name": "Okafor Focus",
    "VAT number": "gb 980 7806 84",
  });
  await pressButton(page, "Remove item 1");
  await checkScreen(page, "profile-edit");
  await pressButton(page, "Save profile");

  await expect(page).toHaveURL("/home");
  expect((await crew.get("/profile")).body).toMatchObject({
    kit: [
      { name: "Cart", dailyHirePence: null },
      { name: "Focus kit", dailyHirePence: 75_50 },
    ],
    showreelUrl: "https://vimeo.com/123",
    tradingName: "Okafor Focus",
    vatNumber: "GB980780684",
  });
  expect((await crew.get("/me")).body.phone).toMatch(/900456$/);
});

test("removing a refused kit row lets the profile be saved", async ({ server, openAs }) => {
  const page = await openAs(await createCrew(server), "/profile/edit");
  await pressButton(page, "Add kit");
  await page.getByLabel("Daily hire 1").fill("25");
  await pressButton(page, "Save profile");
  await expectText(page, "Kit name is required.");

  await pressButton(page, "Remove item 1");
  await pressButton(page, "Save profile");

  await expect(page).toHaveURL("/home");
});

test("a company's invalid VAT number can be corrected and saved", async ({ server, openAs }) => {
  const production = await createProduction(server);
  const page = await openAs(production, "/company");

  await fillFields(page, { "Company name": "Quayside Pictures", "VAT number": "123" });
  await pressButton(page, "Save company");
  await expectText(page, "Enter a UK VAT number");
  await checkScreen(page, "company");
  await fillFields(page, { "VAT number": "gb 980 7806 84", "Your name": "Asha Rao" });
  await pressButton(page, "Save company");

  await expect(page).toHaveURL("/home");
  expect((await production.get("/company")).body).toMatchObject({
    name: "Quayside Pictures",
    vatNumber: "GB980780684",
  });
  expect((await production.get("/me")).body.name).toBe("Asha Rao");
});
