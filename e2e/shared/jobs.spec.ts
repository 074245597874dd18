import { expect } from "@playwright/test";

import {
  createCrew,
  createJob,
  createProduction,
  createStaff,
  requireSuccess,
} from "@dailies/test/fixtures";

import { expectText } from "../support/content";
import { chooseOption, pressButton } from "../support/controls";
import { fillFields, pickDate } from "../support/forms";
import { checkScreen } from "../support/screens";
import { selectTab } from "../support/tabs";
import { test } from "../support/test";

test("a production posts a job, sees suggested crew and pencils one", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server, { kit: [{ name: "Focus kit", dailyHirePence: 75_00 }] });
  const page = await openAs(await createProduction(server), "/jobs/new");

  await chooseOption(page, "Department", "Camera");
  await chooseOption(page, "Grade", "1st AC");
  await fillFields(page, {
    Title: "Studio shoot",
    "Day rate": "£480",
    "Location postcode": "sl00nh",
    "Call time": "7.30",
  });
  await pressButton(page, "Next month");
  await page.getByRole("radio", { name: "Range" }).click();
  await pickDate(page, "Wednesday 3 March");
  await pickDate(page, "Friday 5 March");
  await checkScreen(page, "post-job");
  await pressButton(page, "Publish");

  await expect(page.getByText("07:30 call")).toBeVisible();
  await expect(page.getByRole("link", { name: "Tom Okafor" })).toBeVisible();
  await checkScreen(page, "suggested-crew");

  await pressButton(page, "Pencil Tom Okafor");
  await page.getByRole("checkbox", { name: "Focus kit" }).click();
  await page.getByRole("radio", { name: "24 hours" }).click();
  await expect(page.getByText("You will have first pencil.")).toBeVisible();
  await expect(page.getByText(/^Expires tomorrow, 09:\d\d\.$/)).toBeVisible();
  await expect(page.getByText("£1,831.50")).toBeVisible();
  await checkScreen(page, "pencil-offer");
  await pressButton(page, "Offer pencil");

  await expect(page.getByText("Your pencil", { exact: true })).toHaveCount(1);
  await selectTab(page, "Pencils 1");
  await expect(page.getByText("Waiting for an answer")).toBeVisible();
  const { items } = await requireSuccess(crew.get("/pencils"));
  expect(items).toMatchObject([
    { dates: ["2027-03-03", "2027-03-04", "2027-03-05"], price: { totalPence: 1831_50 } },
  ]);
});

test("a job below the minimum stays a draft until its rate is raised", async ({
  server,
  openAs,
}) => {
  const staff = await createStaff(server);
  await requireSuccess(
    staff.put("/staff/rate-minimums", {
      department: "camera",
      grade: "1st-ac",
      minDayRatePence: 300_00,
      effectiveFrom: "2027-01-01",
    }),
  );
  const production = await createProduction(server);
  const job = await createJob(production, { status: "draft" });
  const page = await openAs(production, `/jobs/${job.id}/edit`);

  await expect(page.getByText("The minimum for 1st AC is £300 a day.")).toBeVisible();
  await fillFields(page, { "Day rate": "250" });
  await pressButton(page, "Publish");
  await expect(
    page.getByText("Day rate is below the minimum of £300 for Camera / 1st AC."),
  ).toBeVisible();

  await pressButton(page, "Save draft");
  await expect(page.getByText("£250 a day")).toBeVisible();

  await page.getByText("Review and publish").click();
  await fillFields(page, { "Day rate": "300" });
  await pressButton(page, "Publish");
  await expectText(page, "Job published");
  expect(await requireSuccess(production.get(`/jobs/${job.id}`))).toMatchObject({
    status: "open",
    dayRatePence: 300_00,
  });
});

test("a cancelled job can be posted again as a duplicate", async ({ server, openAs, surface }) => {
  const production = await createProduction(server);
  await createJob(production);
  const page = await openAs(production, "/home");

  await page.getByRole("link", { name: "Brand film" }).click();
  if (surface === "phone") await pressButton(page, "Manage job");
  await pressButton(page, "Cancel job");
  await pressButton(page.getByRole("alertdialog"), "Cancel job");
  await expect(page.getByText("This job was cancelled.")).toBeVisible();

  await page.getByText("Duplicate", { exact: true }).click();
  await fillFields(page, { Title: "Reshoot" });
  await pressButton(page, "Publish");
  await expect(page.getByRole("heading", { name: "Reshoot" })).toBeVisible();

  await page.goto("/home");
  await expect(page.getByRole("link", { name: "Brand film" })).toContainText("Cancelled");
  await checkScreen(page, "production-home");
  await selectTab(page, "Open");
  await expect(page.getByRole("link", { name: "Brand film" })).toBeHidden();
  await expect(page.getByRole("link", { name: "Reshoot" })).toContainText("Wed 3 – Thu 4 March");
});
