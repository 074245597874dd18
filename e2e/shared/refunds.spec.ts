import { expect } from "@playwright/test";

import { createPaidBooking, createStaff } from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("a production asks to cancel, crew agree and staff refund", async ({ server, openAs }) => {
  const { crew, production, booking } = await createPaidBooking(server);

  const productionPage = await openAs(production, `/bookings/${booking.id}`);
  await expectText(productionPage, crew.email);
  await pressButton(productionPage, "Ask to cancel");
  await productionPage
    .getByRole("textbox", { name: "Reason" })
    .fill("The client has moved the shoot to May.");
  await checkScreen(productionPage, "ask-to-cancel");
  await pressButton(productionPage, "Send request");
  await expectText(productionPage, "You asked to cancel");

  const crewPage = await openAs(crew, `/bookings/${booking.id}`);
  await expectText(crewPage, "The client has moved the shoot to May.");
  await pressButton(crewPage, "Answer the request");
  await crewPage.getByRole("radio", { name: "I agree" }).click();
  await pressButton(crewPage, "Send answer");
  await expectText(crewPage, "You agreed");

  const staffPage = await openAs(await createStaff(server), "/staff/bookings", {
    surface: "website",
  });
  await followLink(staffPage, "Brand film");
  await expectText(staffPage, "Tom Okafor agreed");
  await pressButton(staffPage, "Refund in full");
  await staffPage.getByLabel("Reason").fill("Both sides agree.");
  await pressButton(staffPage, "Refund £880.00");

  await expectText(productionPage, "Cancelled and refunded");
  await expect(productionPage.getByRole("link", { name: "Credit note" })).toHaveCount(2);
  await expect(productionPage.getByText(crew.email)).toBeHidden();

  await staffPage.getByRole("link", { name: "Credit note" }).first().click();
  await expect(staffPage.getByRole("link", { name: "Download PDF" })).toBeVisible();
});
