import { expect } from "@playwright/test";

import {
  createHeldPencil,
  createOfferedPencil,
  createProduction,
  requireSuccess,
} from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { submitCard } from "../support/payment-provider";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("an unanswered pencil expires after 24 hours and frees its days", async ({
  server,
  openAs,
}) => {
  await server.setClock("2027-03-01T09:00:00Z");
  const { crew, pencil } = await createOfferedPencil(server);
  const page = await openAs(crew, `/pencils/${pencil.id}`);
  await expectText(page, "Answer by tomorrow");
  await checkScreen(page, "pencil-offered");

  await server.setClock(pencil.expiresAt);

  await expect(page.getByRole("heading", { name: "Pencil expired" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Accept hold" })).toBeHidden();
  await page.goto("/calendar");
  await expect(page.getByRole("button", { name: "Wednesday 3 March, Free" })).toBeVisible();
});

test("a production releases a pencil after confirming", async ({ server, openAs }) => {
  const { production, pencil } = await createHeldPencil(server);
  const page = await openAs(production, `/pencils/${pencil.id}`);
  await expectText(page, "Held until");
  await checkScreen(page, "pencil-held");

  await pressButton(page, "Release");
  await pressButton(page.getByRole("alertdialog"), "Release pencil");

  await expect(page.getByRole("heading", { name: "Pencil released" })).toBeVisible();
});

test("Home leads a production to its hold", async ({ server, openAs }) => {
  const { production, pencil } = await createHeldPencil(server);
  const page = await openAs(production, "/home");
  await expectText(page, "Tom Okafor is held until tomorrow");

  await page.getByRole("link", { name: /View hold|1 hold waiting for payment/ }).click();

  await expect(page).toHaveURL(`/pencils/${pencil.id}`);
});

test("a narrow job screen leads to the holds that await payment", async ({ server, openAs }) => {
  const { production, job } = await createHeldPencil(server);
  await createHeldPencil(server, { production, job });
  const page = await openAs(production, `/jobs/${job.id}`);
  await page.setViewportSize({ width: 360, height: 740 });

  await followLink(page, "Choose who to book");

  await expect(page.getByRole("link", { name: "Confirm and pay" })).toHaveCount(2);
});

test("a declined pencil is offered again from its own screen", async ({ server, openAs }) => {
  const { crew, production, pencil } = await createOfferedPencil(server);
  await requireSuccess(crew.post(`/pencils/${pencil.id}/decline`));
  const page = await openAs(production, `/pencils/${pencil.id}`);

  await pressButton(page, "Pencil again");
  await pressButton(page, "Offer pencil");

  await expectText(page, "Pencil offered to Tom Okafor");
});

test("a pencil cannot be answered offline", async ({ server, openAs }) => {
  const { crew, pencil } = await createOfferedPencil(server);
  const page = await openAs(crew, `/pencils/${pencil.id}`);
  await expectText(page, "Accept hold");

  await page.context().setOffline(true);

  await expect(page.getByRole("button", { name: "Accept hold" })).toBeDisabled();
  await expect(page.getByRole("button", { name: "Decline" })).toBeDisabled();
});

test("paying releases a clashing pencil, whose production is told and offered the rest", async ({
  server,
  surface,
  openAs,
}) => {
  const { crew, production, pencil } = await createHeldPencil(server);
  const clash = await createHeldPencil(server, {
    crew,
    production: await createProduction(server, { name: "Quayside Pictures" }),
    jobInput: { title: "Music video", dates: ["2027-03-04", "2027-03-05"] },
  });
  const payerPage = await openAs(production, `/pencils/${pencil.id}/pay`);

  await pressButton(payerPage, "Pay £880.00");
  await submitCard(payerPage, surface, "Successful card");
  await expectText(payerPage, "Tom Okafor is booked");
  await server.drainTasks();

  const page = await openAs(clash.production, "/notifications");
  await followLink(page, "released");
  await expectText(
    page,
    "Tom Okafor was booked elsewhere on Thu 4 March. You can pencil Fri 5 March again.",
  );
  await pressButton(page, "Pencil the other days");
  await expectText(page, "Waiting for an answer");
});
