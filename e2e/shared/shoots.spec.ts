import { expect } from "@playwright/test";

import { createCrew, createProduction } from "@dailies/test/fixtures";
import { createShoot } from "@dailies/test/shoots";

import { expectText } from "../support/content";
import { pressButton } from "../support/controls";
import { test } from "../support/test";

test("a production hires kit with a pencil from a shoot", async ({ server, openAs }) => {
  const kit = [{ name: "Focus kit", dailyHirePence: 75_00 }];
  const crew = await createCrew(server, { kit });
  const production = await createProduction(server);
  const shoot = await createShoot(production);
  const page = await openAs(production, `/shoots/${shoot.id}`);

  await pressButton(page, "Choose best matches");
  await pressButton(page, "Add kit from Tom Okafor");
  await page.getByRole("checkbox", { name: "Focus kit · £75 a day" }).click();
  await pressButton(page, "Done");
  await expectText(page, "£1,567.50");
  await pressButton(page, "Send 1 pencil");

  await expect(page.getByRole("dialog", { name: "1 offered" })).toBeVisible();
  expect((await crew.get("/pencils")).body.items).toMatchObject([{ kit }]);
});
