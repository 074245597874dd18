import { expect } from "@playwright/test";

import { createCrew, createJob, createProduction, requireSuccess } from "@dailies/test/fixtures";

import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { selectTab } from "../support/tabs";
import { test } from "../support/test";

test("a production reads an applicant's note and declines them", async ({ server, openAs }) => {
  const production = await createProduction(server);
  const job = await createJob(production);
  const crewPage = await openAs(await createCrew(server), `/jobs/${job.id}`);

  await crewPage.getByRole("textbox", { name: "Note" }).fill("a".repeat(501));
  await pressButton(crewPage, "Apply");
  await expect(crewPage.getByText("Note can be at most 500 characters.")).toBeVisible();
  await crewPage.getByRole("textbox", { name: "Note" }).fill("I know the studio well.");
  await checkScreen(crewPage, "job-detail");
  await pressButton(crewPage, "Apply");
  await expect(crewPage.getByText("You have applied.")).toBeVisible();

  const productionPage = await openAs(production, `/jobs/${job.id}?tab=applicants`);
  await expect(productionPage.getByText("I know the studio well.")).toBeVisible();
  await checkScreen(productionPage, "applicants");
  await pressButton(productionPage, "Decline Tom Okafor");
  await pressButton(productionPage.getByRole("alertdialog"), "Decline");

  await expect(productionPage.getByText("Declined", { exact: true })).toBeVisible();
  await expect(productionPage.getByText("Declined applicants")).toBeVisible();
  await expect(crewPage.getByText("Northlight declined your application.")).toBeVisible();
});

test("crew who withdraw cannot apply again", async ({ server, openAs }) => {
  const crew = await createCrew(server);
  const job = await createJob(await createProduction(server));
  await requireSuccess(crew.post(`/jobs/${job.id}/applications`, {}));
  const page = await openAs(crew, "/home");

  await selectTab(page, "Applied to");
  await page.getByRole("link", { name: "Brand film" }).click();
  await pressButton(page, "Withdraw application");
  await pressButton(page.getByRole("alertdialog"), "Withdraw");

  await expect(page.getByText("You withdrew your application")).toBeVisible();
  await expect(page.getByRole("button", { name: "Apply" })).toBeHidden();
});
