import { expect } from "@playwright/test";

import {
  completeProviderPage,
  createCrew,
  createHeldPencil,
  createOpenCheckout,
  createPaidBooking,
  CREW_PHONE,
  listNotifications,
  PROFILE_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";

import { expectPriceLine, expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { submitCard } from "../support/payment-provider";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("a production sees the commission and pays, after a declined card", async ({
  server,
  surface,
  openAs,
}) => {
  const { production, pencil } = await createHeldPencil(server);
  const page = await openAs(production, `/pencils/${pencil.id}`);

  await followLink(page, "Confirm and pay");
  await expectPriceLine(page, "Subtotal", "£800.00");
  await expectPriceLine(page, "Commission (10%)", "£80.00");
  await expectPriceLine(page, "Total", "£880.00");
  await checkScreen(page, "confirm-and-pay");

  await pressButton(page, "Pay £880.00");
  await submitCard(page, surface, "Declined card");
  await expectText(page, "Card declined");
  await expectText(page, "still held until tomorrow");

  // The phone reports a decline on Confirm and pay itself.
  if (surface === "website") {
    await checkScreen(page, "payment-result");
    await followLink(page, "Try again");
  }
  await pressButton(page, "Pay £880.00");
  await submitCard(page, surface, "Successful card");

  await expectText(page, "Tom Okafor is booked");
  await expect(page.getByRole("link", { name: CREW_PHONE })).toBeVisible();
  await checkScreen(page, "booking");
  expect((await production.get("/bookings")).body.items).toMatchObject([
    { status: "paid", totalPence: 880_00 },
  ]);
});

test("payment is blocked while the crew member's payouts are not set up", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server, { payoutsEnabled: false });
  const { production, pencil } = await createHeldPencil(server, { crew });
  const page = await openAs(production, `/pencils/${pencil.id}/pay`);
  await expectText(page, "Crew payout setup incomplete");

  await pressButton(page, "Pay £880.00");

  await expectText(page, "Nothing was charged. We’ve asked Tom Okafor to finish setup");
  expect(await listNotifications(server, crew, "payout_setup_needed")).toHaveLength(1);
});

test("a changed total is shown before the card page opens", async ({ server, openAs }) => {
  const { crew, production, pencil } = await createHeldPencil(server);
  const page = await openAs(production, `/pencils/${pencil.id}/pay`);
  // The price changes while the request is in flight, so that no refetch can show it earlier.
  await page.route("**/api/v1/checkouts", async (route) => {
    await requireSuccess(crew.put("/profile", { ...PROFILE_INPUT, vatNumber: "GB980780684" }));
    await route.continue();
  });

  await pressButton(page, "Pay £880.00");

  await expectText(page, "The total has changed to £1,040.00");
  await expectPriceLine(page, "VAT (20%)", "£160.00");
  await expect(page.getByRole("button", { name: "Pay £1,040.00" })).toBeEnabled();
});

test("the return link settles a payment whose callback was lost", async ({ server, openAs }) => {
  const { production, booking, checkout } = await createOpenCheckout(server);
  await completeProviderPage(server, checkout.url, { callback: "never" });

  const page = await openAs(production, `/checkouts/${checkout.id}`);

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  await expectText(page, "Tom Okafor is booked");
});

test("the return link says why a card was not charged", async ({ server, openAs }) => {
  const { production, checkout } = await createOpenCheckout(server);
  await completeProviderPage(server, checkout.url, { card: "capture_refused" });

  const page = await openAs(production, `/checkouts/${checkout.id}`);

  await expectText(page, "You were not charged");
  await expectText(page, "The card issuer refused the payment.");
  await followLink(page, "Try again");
  await expect(page.getByRole("button", { name: "Pay £880.00" })).toBeEnabled();
});

test("a job with no place left on the days offers to add one", async ({ server, openAs }) => {
  const { production, job, pencil } = await createHeldPencil(server);
  await createPaidBooking(server, { production, job, pencilInput: { dates: [job.dates[0]] } });
  const page = await openAs(production, `/pencils/${pencil.id}/pay`);
  const payButton = page.getByRole("button", { name: "Pay £880.00" });
  await expect(payButton).toBeDisabled();

  await pressButton(page, "Add a place");

  await expect(payButton).toBeEnabled();
});
