import { expect } from "@playwright/test";

import { createCrew, createJob, createPaidBooking } from "@dailies/test/fixtures";
import { createEndedBooking, createReview, REVIEW_OPENING_TIME } from "@dailies/test/reviews";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { fillFields, getField } from "../support/forms";
import { checkScreen } from "../support/screens";
import { selectTab } from "../support/tabs";
import { test } from "../support/test";

test("a review is unavailable until the day after the booking ends", async ({ server, openAs }) => {
  const { crew, production, booking } = await createPaidBooking(server);
  await server.setClock("2027-03-03T12:00:00Z");
  const page = await openAs(production, `/bookings/${booking.id}/review`);
  await expectText(page, "Reviews open on Fri 5 March");
  await expect(page.getByRole("button", { name: "Post review" })).toBeHidden();

  await server.setClock(REVIEW_OPENING_TIME);
  await fillFields(page, { "Your review": "Sharp on every take." });
  await pressButton(page, "Post review");
  await expectText(page, "Choose from 1 to 5 stars.");
  await page.getByRole("radio", { name: "4 stars" }).click();
  await checkScreen(page, "review-form");
  await pressButton(page, "Post review");

  await expect(getField(page, "Your review")).toBeHidden();
  await expectText(page, "Sharp on every take.");
  expect((await crew.get("/profile")).body).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test("the Inbox lists reviews to write and received", async ({ server, openAs }) => {
  const { crew, production, booking } = await createEndedBooking(server);
  await createReview(production, booking, { text: "Sharp on every take." });
  const page = await openAs(crew, "/inbox?tab=reviews");
  await expect(page.getByRole("link", { name: "Write a review" })).toBeVisible();
  await checkScreen(page, "review-inbox");

  await selectTab(page, "Received");

  await expectText(page, "Sharp on every take.");
});

test("Home prompts for a review that has opened", async ({ server, openAs, surface }) => {
  const { crew, production } = await createEndedBooking(server);
  await createJob(production, { title: "Drama pick-ups", dates: ["2027-03-22"] });
  const page = await openAs(crew, "/home");
  if (surface === "phone") {
    // The app shows one prompt at a time.
    await pressButton(page, "Not now");
    await pressButton(page, "Confirm diary");
  }
  await expectText(page, "How was working with Northlight?");

  await followLink(page, "Write a review");

  await expect(getField(page, "Your review")).toBeVisible();
});

test("crew read a production's reviews from its job", async ({ server, openAs }) => {
  const { crew, production, booking } = await createEndedBooking(server);
  await createReview(crew, booking, { text: "Wrapped on time." });
  const job = await createJob(production, { dates: ["2027-03-22"] });
  const page = await openAs(await createCrew(server), `/jobs/${job.id}`);

  await followLink(page, "Read reviews");

  await expectText(page, "Wrapped on time.");
  await checkScreen(page, "review-company");
});
