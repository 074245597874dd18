import { expect, type Page } from "@playwright/test";

import { createCrew, requireSuccess } from "@dailies/test/fixtures";
import { createPhoto } from "@dailies/test/photos";
import { createEndedBooking, createReview, CREDIT_INPUT } from "@dailies/test/reviews";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { fillFields } from "../support/forms";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

async function choosePhoto(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose photo");
  await (await fileChooser).setFiles({ name: "me.jpg", mimeType: "image/jpeg", buffer });
}

test("crew fill in their CV and preview it as productions see it", async ({ server, openAs }) => {
  const crew = await createCrew(server, {
    showreelUrl: "vimeo.com/123",
    kit: [{ name: "Focus kit", dailyHirePence: 75_00 }],
  });
  const { production, booking } = await createEndedBooking(server, { crew });
  await createReview(production, booking, { text: "Sharp on every take." });
  // The app shows one prompt at a time, and the CV prompt is last.
  await createReview(crew, booking);
  await requireSuccess(crew.post("/diary/confirm"));
  await requireSuccess(crew.put("/alert-prefs", { enabled: false }));
  const page = await openAs(crew, "/home");

  await followLink(page, "Start your CV");
  await choosePhoto(page, await createPhoto());
  await expectText(page, "Remove photo");
  await fillFields(page, { Bio: "Ten years on drama. Call 07700 900123" });
  await pressButton(page, "Save bio");
  await expectText(page, "Bio saved");
  await pressButton(page, "Add credit");
  await fillFields(page, {
    Title: "The Salt Road",
    Role: "Focus puller",
    Year: "2025",
    Company: "Quayside",
  });
  await checkScreen(page, "cv-credit");
  await pressButton(page, "Save credit");
  await expect(page.getByRole("button", { name: "Edit The Salt Road" })).toBeVisible();
  await checkScreen(page, "cv-edit");
  await followLink(page, "Preview profile");

  await expectText(page, "This is your profile as productions see it.");
  await expectText(page, "Ten years on drama. Call [hidden until booked]");
  await expectText(page, "Focus puller · Quayside");
  await expectText(page, "£75 a day");
  await expectText(page, "Sharp on every take.");
  await expect(
    page.locator('img[src*="/api/files/"]').filter({ visible: true }).last(),
  ).toHaveJSProperty("naturalWidth", 320);
  await checkScreen(page, "cv-preview");
});

test("crew edit a credit, then remove it", async ({ server, openAs }) => {
  const crew = await createCrew(server);
  await requireSuccess(crew.post("/profile/credits", CREDIT_INPUT));
  const page = await openAs(crew, "/profile/cv");

  await pressButton(page, "Edit The Salt Road");
  await fillFields(page, { Role: "B camera" });
  await pressButton(page, "Save credit");
  await expectText(page, "B camera · Quayside Pictures");
  await pressButton(page, "Remove The Salt Road");
  await pressButton(page.getByRole("alertdialog"), "Remove");

  await expectText(page, "No credits listed.");
});
