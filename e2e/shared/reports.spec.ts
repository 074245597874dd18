import { expect } from "@playwright/test";

import {
  createCrew,
  createPaidBooking,
  createProduction,
  createStaff,
} from "@dailies/test/fixtures";
import { suspendPerson, SUSPENSION_REASON } from "@dailies/test/moderation";
import { createThread, sendMessages } from "@dailies/test/threads";

import { expectText, followLink } from "../support/content";
import { chooseOption, pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("crew report a message", async ({ server, openAs }) => {
  const { crew, production, thread } = await createThread(server);
  await sendMessages(server, production, thread, "Pay the fee or else.");
  const page = await openAs(crew, `/threads/${thread.id}`);
  await expectText(page, "Pay the fee or else.");
  await checkScreen(page, "reportable-message");

  await pressButton(page, "Report message");
  await chooseOption(page, "Reason", "Spam or a scam");
  await checkScreen(page, "report");
  await pressButton(page, "Send report");

  await expectText(page, "Report sent");
  const staff = await createStaff(server);
  expect((await staff.get("/staff/reports")).body.items).toMatchObject([
    { reason: "scam", content: "Pay the fee or else." },
  ]);
});

test("a production blocks and unblocks a person", async ({
  server,
  openAs,
  expectedConsoleErrors,
}) => {
  // A live event can refetch the profile just before the screen closes.
  expectedConsoleErrors.push(/404/);
  const crew = await createCrew(server);
  const page = await openAs(await createProduction(server), `/crew/${crew.userId}`);
  await pressButton(page, "Block person");
  await pressButton(page.getByRole("alertdialog"), "Block");
  await expectText(page, "Since 15 February 2027");
  await checkScreen(page, "blocked");

  await pressButton(page, "Unblock Tom Okafor");
  await expectText(page, "You haven’t blocked anyone");
});

test("a suspended person sees why, and opens an invoice", async ({
  server,
  openAs,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/403/);
  const { crew } = await createPaidBooking(server);
  const page = await openAs(crew, "/home");
  await expectText(page, "Next booking");

  await suspendPerson(await createStaff(server), crew);
  await expectText(page, SUSPENSION_REASON);
  await expectText(page, "INV-");
  await checkScreen(page, "suspended");

  await followLink(page, "INV-");
  await expect(page).toHaveURL(/\/invoices\//);
});

test("a suspended person's settings offer no form that would be refused", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server, { payoutsEnabled: false });
  await suspendPerson(await createStaff(server), crew);

  const page = await openAs(crew, "/settings");

  await expectText(page, "Download my data");
  await expect(page.getByText(/Save contact details|Edit profile/)).toHaveCount(0);
});
