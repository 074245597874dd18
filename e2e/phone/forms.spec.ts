import { expect } from "@playwright/test";

import { createCrew, createOfferedPencil, createProduction } from "@dailies/test/fixtures";

import { pressButton } from "../support/controls";
import { getField } from "../support/forms";
import { test } from "../support/test";

test("a refused form scrolls to its first error", async ({ server, openAs }) => {
  const page = await openAs(await createProduction(server), "/jobs/new");
  await page.getByRole("textbox").last().fill("Two studio days.");
  await expect(page.getByRole("textbox").first()).not.toBeInViewport();

  await pressButton(page, /^Publish/);

  await expect(page.getByRole("alert").first()).toBeInViewport();
});

test("a refusal stays when the keyboard closes", async ({ server, openAs }) => {
  const page = await openAs(await createCrew(server), "/profile/edit");
  const postcodeField = getField(page, "Home postcode");
  await postcodeField.fill("ZZ9 9ZZ");
  await pressButton(page, /^Save/);
  await expect(page.getByText("We do not recognise")).toBeVisible();

  await postcodeField.focus();
  await postcodeField.blur();

  await expect(page.getByText("We do not recognise")).toBeVisible();
});

test("a suggested rate survives closing its sheet", async ({ server, openAs }) => {
  const { crew, pencil } = await createOfferedPencil(server);
  const page = await openAs(crew, `/pencils/${pencil.id}`);
  await pressButton(page, "Suggest changes");
  await getField(page, "Day rate").fill("450");

  await pressButton(page, "Close");
  await expect(getField(page, "Day rate")).toBeHidden();
  await pressButton(page, "Suggest changes");

  await expect(getField(page, "Day rate")).toHaveValue("450");
});
