import { expect } from "@playwright/test";

import { uploadBadge } from "@dailies/test/badges";
import { createCrew, createStaff, requireSuccess } from "@dailies/test/fixtures";
import { getRateCardPath } from "@dailies/test/rate-cards";

import { chooseOption, pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("staff without a role work the badge queue by keyboard", async ({ server, openAs }) => {
  const crew = await createCrew(server, { payoutsEnabled: false });
  await requireSuccess(uploadBadge(crew, { type: "insurance" }));
  await requireSuccess(uploadBadge(crew, { type: "licence" }));
  const page = await openAs(await createStaff(server), "/home");
  await expect(page.getByRole("region", { name: "Insurance for Tom Okafor" })).toBeFocused();
  await expect(page.getByLabel("Document from Tom Okafor").locator("canvas")).toBeVisible();
  await checkScreen(page, "staff-badges");

  await expect(page.getByRole("link", { name: "Badge queue 2 waiting" })).toBeVisible();

  await page.keyboard.press("j");
  await expect(page.getByRole("region", { name: "Licence for Tom Okafor" })).toBeFocused();
  await page.keyboard.press("r");
  await page.keyboard.type("That is an insurance certificate.");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("region", { name: "Insurance for Tom Okafor" })).toBeFocused();
  await page.keyboard.press("a");
  await expect(page.getByText("Nothing to check")).toBeVisible();

  await page.getByRole("link", { name: "Audit log" }).click();
  await expect(page.getByRole("list", { name: "Staff actions" }).getByRole("listitem")).toHaveText([
    /Approved a badge.*Insurance/,
    /Rejected a badge.*Licence/,
  ]);
  await checkScreen(page, "staff-audit");
  const crewPage = await openAs(crew, "/badges");
  await expect(crewPage.getByText("Reason: That is an insurance certificate.")).toBeVisible();
});

test("staff preview a rate card, then import it", async ({ server, openAs }) => {
  const staff = await createStaff(server);
  const minimum = {
    department: "camera",
    grade: "1st-ac",
    minDayRatePence: 300_00,
    effectiveFrom: "2027-01-01",
  };
  await requireSuccess(staff.put("/staff/rate-minimums", minimum));
  const page = await openAs(staff, "/staff/rate-minimums");

  await pressButton(page, "Import rate card");
  await page.getByLabel("CSV file").setInputFiles(getRateCardPath("as-saved"));
  await pressButton(page, "Preview");
  await expect(page.getByText("Line 8: Steadicam Operator has no rate.")).toBeVisible();
  await expect(page.getByText("Line 12: “Falconer” is not a role")).toBeVisible();
  await expect(page.getByText("Was £300")).toBeVisible();
  await checkScreen(page, "staff-rate-card");

  await pressButton(page, "Import 5 minimums");
  await expect(page.getByRole("textbox", { name: "2nd AC from 1 April 2027" })).toHaveValue(
    "322.50",
  );
  await expect(page.getByText("Future", { exact: true })).toHaveCount(5);
  await checkScreen(page, "staff-rate-minimums");
});

test("staff add, edit and remove a minimum", async ({ server, openAs }) => {
  const staff = await createStaff(server);
  const page = await openAs(staff, "/staff/rate-minimums");

  await pressButton(page, "Add minimum");
  await chooseOption(page, "Department", "Lighting");
  await chooseOption(page, "Grade", "Gaffer");
  await page.getByRole("textbox", { name: "Minimum day rate" }).fill("400");
  await pressButton(page, "Save");

  await page.getByRole("textbox", { name: "Gaffer from 15 February 2027" }).fill("425");
  await page.keyboard.press("Enter");
  await expect
    .poll(async () => (await staff.get("/rate-minimums")).body.items)
    .toMatchObject([{ minDayRatePence: 425_00 }]);

  await pressButton(page, "Remove Gaffer from 15 February 2027");
  await pressButton(page, "Remove minimum");
  await expect(page.getByText("No minimums yet")).toBeVisible();
});

test("a minimum that starts before the one in force is refused", async ({ server, openAs }) => {
  const staff = await createStaff(server);
  const minimum = { department: "lighting", grade: "gaffer", minDayRatePence: 300_00 };
  await staff.put("/staff/rate-minimums", { ...minimum, effectiveFrom: "2027-02-15" });
  const page = await openAs(staff, "/staff/rate-minimums");
  await page.getByRole("textbox", { name: "Gaffer from 15 February 2027" }).waitFor();

  await pressButton(page, "Add minimum");
  await chooseOption(page, "Department", "Lighting");
  await chooseOption(page, "Grade", "Gaffer");
  await page.getByRole("textbox", { name: "Minimum day rate" }).fill("320");
  await page.getByLabel("Start date").fill("2027-01-01");
  await pressButton(page, "Save");

  await expect(page.getByText("A later minimum is already in force")).toBeVisible();
});
