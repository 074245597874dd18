import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";

import { createCrew, createPaidBooking } from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { selectTab } from "../support/tabs";
import { test } from "../support/test";

async function captureDownload(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent("download"), startDownload()]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), "utf8"),
  };
}

test("a production opens an invoice from the Inbox and saves its PDF", async ({
  server,
  openAs,
}) => {
  const { production, booking } = await createPaidBooking(server, {
    jobInput: { poNumber: "NL-2041" },
  });
  const { number } = booking.invoices[0];
  const page = await openAs(production, "/inbox");

  await selectTab(page, "Invoices");
  await expectText(page, "Commission · Brand film");
  await checkScreen(page, "invoices");
  await followLink(page, number);
  await expect(page.getByLabel(number)).toBeVisible();
  await checkScreen(page, "invoice");
  const file = await captureDownload(page, () => page.getByText(/^(Download|Share) PDF$/).click());

  expect(file).toEqual({ fileName: `${number}.pdf`, content: expect.stringMatching(/^%PDF/) });
});

test("crew see what they were paid and export the tax year", async ({ server, openAs }) => {
  const { crew, booking } = await createPaidBooking(server);
  const page = await openAs(crew, "/payouts");

  await expectText(page, "£800.00");
  await checkScreen(page, "earnings");
  await followLink(page, "View invoices");
  await pressButton(page, "Export");
  await expectText(page, "6 April 2026 – 5 April 2027");
  await checkScreen(page, "invoice-export");
  const file = await captureDownload(page, () => pressButton(page, "Export CSV"));

  expect(file).toEqual({
    fileName: "dailies-invoices-2026-04-06-to-2027-04-05.csv",
    content: expect.stringContaining(booking.invoices[0].number),
  });
});

test("the invoice list explains why it is empty", async ({ server, openAs }) => {
  const page = await openAs(await createCrew(server), "/inbox?tab=invoices");

  await expect(page.getByText("No invoices yet")).toBeVisible();
});

test("a PDF that fails to load can be tried again", async ({
  server,
  openAs,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/500/);
  const { crew, booking } = await createPaidBooking(server);
  const { number } = booking.invoices[0];
  const page = await openAs(crew, `/bookings/${booking.id}`);
  await page.route("**/pdf", (route) => route.fulfill({ status: 500 }));

  await followLink(page, number);
  await expectText(page, "Something went wrong");
  await page.unroute("**/pdf");
  await pressButton(page, "Try again");

  await expect(page.getByLabel(number)).toBeVisible();
});
