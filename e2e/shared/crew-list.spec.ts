import { expect } from "@playwright/test";

import { createCrew, createJob, createProduction } from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { fillFields } from "../support/forms";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("a production saves someone with a note, then filters Search by its crew list", async ({
  server,
  openAs,
  surface,
}) => {
  const crew = await createCrew(server, { payoutsEnabled: false });
  await createCrew(server, { displayName: "Siân Rees", payoutsEnabled: false });
  const page = await openAs(await createProduction(server), `/crew/${crew.userId}`);
  await expectText(page, "Phone and e-mail appear once a booking is paid.");
  await fillFields(page, { "Private note": "Great on long lenses." });
  await pressButton(page, "Save to crew list");
  await expectText(page, "Saved, not booked yet");
  await checkScreen(page, "crew-profile");

  await page.goto("/crew-list");
  await expect(page.getByRole("link", { name: "Tom Okafor" })).toContainText(
    "Great on long lenses.",
  );
  await checkScreen(page, "crew-list");

  await followLink(page, "See who is free");
  await expect(page.getByRole("button", { name: "Pencil Tom Okafor" })).toBeVisible();
  await expect(page.getByText("Siân Rees")).toHaveCount(0);
  if (surface === "phone") await pressButton(page, "Filters · 1");
  await page.getByText("Our crew list", { exact: true }).click();
  await expectText(page, "Siân Rees");
});

test("listing an unlisted job puts it in the feed", async ({ server, openAs }) => {
  const crew = await createCrew(server, { payoutsEnabled: false });
  const production = await createProduction(server);
  const job = await createJob(production, { isUnlisted: true });
  const page = await openAs(production, `/jobs/${job.id}/edit`);
  await page.getByRole("switch", { name: "Unlisted" }).uncheck();
  await checkScreen(page, "unlisted-job");
  await pressButton(page, "Save changes");
  await expectText(page, "Job saved");
  expect((await crew.get("/feed")).body.items).toMatchObject([{ id: job.id }]);
});
