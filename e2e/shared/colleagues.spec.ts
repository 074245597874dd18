import { expect } from "@playwright/test";

import { createInvitation } from "@dailies/test/colleagues";
import { createJob, createProduction } from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { fillFields, getField } from "../support/forms";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("an invited colleague joins without setup, and loses access when removed", async ({
  server,
  openAs,
  expectedConsoleErrors,
}) => {
  // The colleague's open screen refetches once after the removal.
  expectedConsoleErrors.push(/status of 40[34]/);
  const owner = await createProduction(server);
  await createJob(owner);
  const ownerPage = await openAs(owner, "/colleagues");
  await fillFields(ownerPage, { "Colleague’s e-mail address": "asha@example.com" });
  await pressButton(ownerPage, "Send invitation");
  await expectText(ownerPage, "Invited · expires");

  const colleaguePage = await openAs(await server.signIn("asha@example.com"), "/colleagues");
  await fillFields(colleaguePage, { "Your name": "Asha Rao" });
  await checkScreen(colleaguePage, "invitation");
  await pressButton(colleaguePage, "Accept invitation");
  await expectText(colleaguePage, "Brand film");

  await expectText(ownerPage, "Asha Rao");
  await checkScreen(ownerPage, "colleagues");
  await pressButton(ownerPage, "Remove Asha Rao");
  await pressButton(ownerPage.getByRole("alertdialog"), "Remove colleague");
  await expect(getField(colleaguePage, "Company name")).toHaveValue("");
  await expect(colleaguePage.getByText("Brand film")).toHaveCount(0);
});

test("someone who accepts from Company setup can later leave", async ({
  server,
  openAs,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 40[34]/);
  const invitee = await server.signIn();
  await invitee.patch("/me", { role: "production", name: "Asha Rao" });
  await createInvitation(await createProduction(server), invitee);
  const page = await openAs(invitee, "/company");
  await pressButton(page, "Accept invitation");
  await expect(page).toHaveURL(/\/home$/);

  await page
    .getByRole("button", { name: "Account menu" })
    .or(page.getByRole("tab", { name: "Company" }))
    .click();
  await followLink(page, "Colleagues");
  await pressButton(page, "Leave company");
  await pressButton(page.getByRole("alertdialog"), "Leave");
  await expect(getField(page, "Company name")).toHaveValue("");
});
