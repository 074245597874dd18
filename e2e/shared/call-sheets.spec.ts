import { expect } from "@playwright/test";

import { CALL_SHEET_INPUT, createBookedShoot, sendCallSheet } from "@dailies/test/call-sheets";
import { createCrew, createPaidBooking } from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { fillFields } from "../support/forms";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("crew confirm a call sheet, and are asked again when it changes", async ({
  server,
  openAs,
}) => {
  const { crew, production, job, shoot } = await createBookedShoot(server);
  await createPaidBooking(server, {
    production,
    job,
    crew: await createCrew(server, { displayName: "Siân Rees" }),
  });
  const page = await openAs(production, `/shoots/${shoot.id}/call-sheets`);
  await expectText(page, "2 booked");
  await checkScreen(page, "call-sheet-days");
  await followLink(page, "Wednesday 3 March");
  await fillFields(page, {
    Address: CALL_SHEET_INPUT.address,
    Notes: CALL_SHEET_INPUT.notes,
    "Call time for Tom Okafor": "7.30",
  });
  await pressButton(page, "Send call sheet");
  await expectText(page, "0 of 2 confirmed");

  const crewPage = await openAs(crew, "/home");
  await followLink(crewPage, "Wed 3 March, 07:30 call");
  await expectText(crewPage, CALL_SHEET_INPUT.notes);
  await checkScreen(crewPage, "call-sheet-crew");
  await pressButton(crewPage, "Confirm call sheet");
  await expectText(page, "1 of 2 confirmed");
  await checkScreen(page, "call-sheet-production");

  await fillFields(page, { "Call time for Tom Okafor": "06:45" });
  await pressButton(page, "Send update");
  await expectText(crewPage, "06:45");
  await expect(crewPage.getByRole("button", { name: "Confirm call sheet" })).toBeEnabled();

  await followLink(crewPage, "View PDF");
  await expect(crewPage.locator("canvas, iframe, embed, object").first()).toBeVisible();
  await checkScreen(crewPage, "call-sheet-pdf");

  await pressButton(crewPage, "Back");
  await followLink(crewPage, "View booking");
  await expectText(crewPage, "See your call sheet");
});

test("a form in use takes a colleague's change and keeps what was typed", async ({
  server,
  openAs,
}) => {
  const scenario = await createBookedShoot(server);
  const page = await openAs(scenario.production, scenario.dayPath);
  await fillFields(page, { Notes: "Bring boots." });

  await sendCallSheet(scenario);

  await expect(page.getByLabel("Address")).toHaveValue(CALL_SHEET_INPUT.address);
  await expect(page.getByLabel("Notes")).toHaveValue("Bring boots.");
});
