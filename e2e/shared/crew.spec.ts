import { expect } from "@playwright/test";

import {
  createCrew,
  createJob,
  createPaidBooking,
  createProduction,
  requireSuccess,
} from "@dailies/test/fixtures";

import { chooseOption, pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("a booked day shows as booked and cannot be pencilled", async ({ server, openAs }) => {
  const { crew } = await createPaidBooking(server, { jobInput: { dates: ["2027-03-03"] } });
  const production = await createProduction(server, { name: "Quayside Pictures" });
  const job = await createJob(production, { dates: ["2027-03-03", "2027-03-04"] });
  const page = await openAs(production, `/crew/${crew.userId}?jobId=${job.id}`);

  await pressButton(page, "Pencil Tom Okafor");
  const bookedDay = page.getByRole("checkbox", { name: "Wednesday 3 March, Booked" });
  await expect(bookedDay).toBeDisabled();
  await expect(bookedDay).not.toBeChecked();
  await pressButton(page, "Offer pencil");

  await expect(page.getByText("Pencil offered to Tom Okafor")).toBeVisible();
  const { items } = await requireSuccess(production.get("/pencils"));
  expect(items).toMatchObject([{ dates: ["2027-03-04"] }]);
});

test("a production searches by a role's other name and pencils for a chosen job", async ({
  server,
  openAs,
}) => {
  await createCrew(server);
  await createCrew(server, { displayName: "Callum Reid", grade: "2nd-ac" });
  const production = await createProduction(server);
  const job = await createJob(production);
  await createJob(production, { title: "Music video" });
  const page = await openAs(production, "/crew");
  await expect(page.getByRole("link", { name: "Callum Reid" })).toBeVisible();
  await checkScreen(page, "crew-search");

  await page.getByRole("textbox", { name: "Name or role" }).fill("focus puller");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("link", { name: /Tom Okafor|Callum Reid/ })).toHaveText([
    /Tom Okafor/,
  ]);

  await pressButton(page, "Pencil Tom Okafor");
  await page.getByText("Brand film").filter({ visible: true }).click();
  await pressButton(page, "Offer pencil");
  await expect(page.getByText("Pencil offered to Tom Okafor")).toBeVisible();
  const { items } = await requireSuccess(production.get("/pencils"));
  expect(items).toMatchObject([{ jobId: job.id }]);
});

test("filters narrow the suggested crew until they are cleared", async ({
  server,
  openAs,
  surface,
}) => {
  await createCrew(server);
  await createCrew(server, { displayName: "Priya Nair", dayRatePence: 600_00 });
  const production = await createProduction(server);
  const job = await createJob(production);
  const page = await openAs(production, `/jobs/${job.id}`);
  const crewLinks = page.getByRole("link", { name: /Tom Okafor|Priya Nair/ });

  if (surface === "phone") await pressButton(page, "Filters");
  await chooseOption(page, "Maximum rate", "Up to £500");
  await expect(crewLinks).toHaveText([/Tom Okafor/]);

  await page.getByText("Insured", { exact: true }).click();
  await expect(page.getByText("Nobody matches these filters")).toBeVisible();
  // The website keeps its filters in the URL.
  if (surface === "website") await page.reload();

  await pressButton(page, "Clear filters");
  await expect(crewLinks).toHaveCount(2);
});
