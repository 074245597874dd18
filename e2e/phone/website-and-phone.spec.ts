import { expect } from "@playwright/test";

import { createOfferedPencil } from "@dailies/test/fixtures";

import { expectText } from "../support/content";
import { pressButton } from "../support/controls";
import { test } from "../support/test";

test("one account is live on the website and the phone at once", async ({ server, openAs }) => {
  const { crew, pencil } = await createOfferedPencil(server);
  const path = `/pencils/${pencil.id}`;
  const website = await openAs(crew, path, { surface: "website" });
  const phone = await openAs(await server.signIn(crew.email), path);
  await expectText(website, "Answer by tomorrow");

  await pressButton(phone, "Accept hold");
  await expectText(website, "Held until tomorrow");

  await pressButton(website, "Decline");
  await pressButton(website.getByRole("alertdialog"), "Decline pencil");
  await expect(phone.getByRole("heading", { name: "Pencil declined" })).toBeVisible();
});
