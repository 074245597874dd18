import { expect } from "@playwright/test";

import {
  completeProviderPage,
  createOpenCheckout,
  createPaidBooking,
  createStaff,
  requireSuccess,
} from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { selectTab } from "../support/tabs";
import { test } from "../support/test";

test("staff decline a request to cancel with a reason", async ({ server, openAs }) => {
  const { crew, booking } = await createPaidBooking(server);
  await requireSuccess(
    crew.post(`/bookings/${booking.id}/cancellation`, { reason: "I have been offered a feature." }),
  );
  const page = await openAs(await createStaff(server), `/staff/bookings/${booking.id}`);
  await expectText(page, "Tom Okafor asked to cancel");
  await checkScreen(page, "staff-booking");

  await pressButton(page, "Decline request");
  await page.getByLabel("Reason").fill("The production cannot find cover.");
  await pressButton(page.getByRole("dialog"), "Decline request");

  await expect(page.getByRole("region", { name: "Cancellation" })).toContainText(
    "Dailies staff declined",
  );
});

test("staff see why the provider refused a refund", async ({ server, openAs }) => {
  const { checkout } = await createOpenCheckout(server, { jobInput: { poNumber: "77812" } });
  await completeProviderPage(server, checkout.url, { card: "refund_refused" });
  const page = await openAs(await createStaff(server), "/staff/bookings");

  await page.getByRole("textbox", { name: "Search bookings" }).fill("77812");
  await page.keyboard.press("Enter");
  await followLink(page, "Brand film");
  await pressButton(page, "Refund in full");
  await page.getByLabel("Reason").fill("Booked twice by mistake.");
  await pressButton(page, "Refund £880.00");
  await expectText(page, "The card issuer refused the refund.");
  await page.goBack();
  await selectTab(page, "Needs attention 1");

  await expect(page.getByRole("link", { name: "Brand film" })).toContainText("Refund refused");
  await checkScreen(page, "staff-bookings");
});
