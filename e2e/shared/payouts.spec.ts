import { expect } from "@playwright/test";

import { createCrew, createHeldPencil } from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { submitOnboarding } from "../support/payment-provider";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("crew are prompted from a pencil and finish payout setup", async ({
  server,
  surface,
  openAs,
}) => {
  const crew = await createCrew(server, { payoutsEnabled: false });
  const { pencil } = await createHeldPencil(server, { crew });
  const page = await openAs(crew, `/pencils/${pencil.id}`);

  await followLink(page, "Set up payouts");
  await expectText(page, "You can’t be paid yet");
  await checkScreen(page, "payouts");
  await pressButton(page, "Finish setup");
  await submitOnboarding(page, surface);

  await expectText(page, "You’re ready to be paid");
  expect((await crew.get("/payouts")).body.payoutsEnabled).toBe(true);
});

test("crew whose payouts are ready can reopen the provider's page", async ({
  server,
  surface,
  openAs,
}) => {
  const page = await openAs(await createCrew(server), "/payouts");

  await pressButton(page, "Change bank details");
  await submitOnboarding(page, surface);

  await expect(page.getByRole("button", { name: "Change bank details" })).toBeEnabled();
  await expectText(page, "You’re ready to be paid");
});
