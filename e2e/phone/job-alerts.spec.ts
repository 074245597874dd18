import { expect } from "@playwright/test";

import { createCrew, createJob, createProduction } from "@dailies/test/fixtures";

import { pressButton } from "../support/controls";
import { test } from "../support/test";

const SOUND_ROLE = { department: "sound", grade: "sound-recordist" };
const SOUND_PROFILE = { ...SOUND_ROLE, homePostcode: "W1D 6PA", travelRadiusMiles: 30 };
const JOB_20_MILES_AWAY = { ...SOUND_ROLE, title: "Slough interview", postcode: "SL1 1EP" };
const JOB_40_MILES_AWAY = { ...SOUND_ROLE, title: "Reading promo", postcode: "RG31 5AJ" };

for (const [crewSurface, productionSurface] of [
  ["phone", "website"],
  ["website", "phone"],
] as const) {
  test(`a job posted on the ${productionSurface} alerts crew on the ${crewSurface} only within their radius`, async ({
    server,
    openAs,
  }) => {
    const crew = await createCrew(server, SOUND_PROFILE);
    const production = await createProduction(server);
    const draft = await createJob(production, { ...JOB_20_MILES_AWAY, status: "draft" });
    const crewPage = await openAs(crew, "/home", { surface: crewSurface });
    await expect(crewPage.getByText("No matching jobs yet — widen your radius")).toBeVisible();

    await createJob(production, JOB_40_MILES_AWAY);
    await server.drainTasks();
    const productionPage = await openAs(production, `/jobs/${draft.id}/edit`, {
      surface: productionSurface,
    });
    await pressButton(productionPage, "Publish");

    await expect(crewPage.getByRole("link", { name: "Slough interview" })).toContainText(
      "20 miles",
    );
    await expect(crewPage.getByText("Reading promo")).toHaveCount(0);
    await pressButton(crewPage, "Notifications, 1 unread");
    await crewPage.getByText("New job: Slough interview").click();
    await expect(crewPage).toHaveURL(`/jobs/${draft.id}`);
  });
}

test("allowing notifications from Home gets job alerts pushed to the phone", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server);
  const page = await openAs(crew, "/home");
  await expect(page.getByText("Be the first to hear")).toBeVisible();

  await pressButton(page, "Allow notifications");
  await expect(page.getByText("Be the first to hear")).toBeHidden();
  await expect.poll(async () => (await crew.get("/alert-prefs")).body.deviceCount).toBe(1);

  await createJob(await createProduction(server));
  expect(await server.readPushes("phone-preview")).toMatchObject([
    { title: "New job: Brand film" },
  ]);
});
