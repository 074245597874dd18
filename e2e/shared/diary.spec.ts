import { join } from "node:path";

import { expect } from "@playwright/test";

import { SAMPLE_CALENDAR_URL } from "@dailies/dev-server/outside-calendars";
import { createOfferedPencil, createPaidBooking } from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { pickDate } from "../support/forms";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

const FIXTURE_PATH = join(
  import.meta.dirname,
  "../../apps/server/test/calendar/fixtures/google.ics",
);

test("an outside pencil warns before a hold, then becomes a block", async ({ server, openAs }) => {
  const { crew, pencil } = await createOfferedPencil(server, {
    jobInput: { dates: ["2027-02-24"] },
  });
  const page = await openAs(crew, "/calendar");

  await followLink(page, "Add outside pencil");
  await page.getByLabel("Private note").fill("Quiz show");
  await pickDate(page, "Wednesday 24 February");
  await checkScreen(page, "outside-pencil");
  await pressButton(page, "Save outside pencil");
  await expect(page).toHaveURL(/\/calendar/);

  await page.goto(`/pencils/${pencil.id}`);
  await expectText(page, "You’re pencilled elsewhere: Quiz show (Wed 24 February).");

  await page.goto("/calendar");
  await pressButton(page, "Wednesday 24 February, Pencilled");
  await page.getByRole("button", { name: "Turn into block" }).first().click();
  await pressButton(page, "Decline and mark");
  await expect(page.getByRole("button", { name: "24 February, Unavailable" })).toBeVisible();
});

test("a confirmed diary lists a weekly block beside a booking", async ({
  server,
  openAs,
  surface,
}) => {
  const { crew } = await createPaidBooking(server, { jobInput: { dates: ["2027-02-24"] } });
  await server.setClock("2027-02-17T09:00:00Z");
  const page = await openAs(crew, "/calendar");

  await followLink(page, "Block days");
  await page.getByRole("radio", { name: "Every week" }).click();
  await pickDate(page, "Friday");
  await page.getByLabel("Private note").fill("Teaching");
  await checkScreen(page, "block-days");
  await pressButton(page, "Save block");

  await pressButton(page, "Confirm diary");
  await expectText(page, "Diary confirmed today");
  if (surface === "phone") await page.getByRole("radio", { name: "Agenda" }).click();
  await expectText(page, "Blocked · Every Friday until Fri 28 May");
  await expectText(page, "£400.00");
  if (surface === "phone") await checkScreen(page, "agenda");
});

test("linked calendars show their clash with a pencil", async ({ server, openAs }) => {
  const { crew } = await createOfferedPencil(server);
  const page = await openAs(crew, "/diary/calendars");

  await followLink(page, "Import a file");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^(Choose a file|Calendar file)/);
  await (await fileChooser).setFiles(FIXTURE_PATH);
  await expect(page.getByRole("checkbox", { name: "Wed 3 – Fri 5 March" })).toBeChecked();
  await expect(page.getByRole("checkbox", { name: "Sat 13 March" })).not.toBeChecked();
  await checkScreen(page, "import-preview");
  await pressButton(page, "Import 8 days");

  await followLink(page, "Subscribe to a calendar");
  await page.getByLabel("Calendar address").fill(SAMPLE_CALENDAR_URL);
  await page.getByRole("textbox", { name: "Name" }).fill("Family");
  await checkScreen(page, "subscribe");
  await pressButton(page, "Subscribe");
  await expectText(page, /24 busy days/);

  await pressButton(page, "Create private link");
  await expectText(page, /dailies\.ics/);
  await checkScreen(page, "linked-calendars");

  await page.goto("/calendar");
  await expectText(page, "Clashes on Wed 3 – Thu 4 March");
});
