import { expect } from "@playwright/test";

import { createPaidBooking, PRODUCTION_PHONE } from "@dailies/test/fixtures";

import { expectPriceLine, expectText, followLink } from "../support/content";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("crew open a booking and see what they receive and whom to contact", async ({
  server,
  openAs,
}) => {
  const { crew, production } = await createPaidBooking(server);
  const page = await openAs(crew, "/bookings");
  await expect(page.getByRole("link", { name: "Northlight" })).toContainText("£800.00");
  await checkScreen(page, "bookings");

  await followLink(page, "Northlight");

  await expectPriceLine(page, "You receive", "£800.00");
  await expect(page.getByRole("link", { name: PRODUCTION_PHONE })).toBeVisible();
  await expect(page.getByRole("link", { name: production.email })).toBeVisible();
});

test("a booking moves to Past after its last day", async ({ server, openAs }) => {
  const { production } = await createPaidBooking(server);
  await server.setClock("2027-03-05T00:00:00Z");
  const page = await openAs(production, "/bookings");
  await expectText(page, "No upcoming bookings");

  await page.getByText("Past", { exact: true }).click();

  await expect(page.getByRole("link", { name: "Tom Okafor" })).toContainText("£880.00");
});
