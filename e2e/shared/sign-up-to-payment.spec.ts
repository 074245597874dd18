import { expect, type Page } from "@playwright/test";

import { CREW_PHONE, PRODUCTION_PHONE } from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { chooseOption, pressButton } from "../support/controls";
import { fillFields, pickDate } from "../support/forms";
import { submitCard, submitOnboarding } from "../support/payment-provider";
import { checkScreen } from "../support/screens";
import { signInByMail } from "../support/sign-in";
import { selectTab } from "../support/tabs";
import { test } from "../support/test";

const CREW_EMAIL = "tom@example.com";
const PRODUCTION_EMAIL = "jo@example.com";

test("from an empty database, a production books crew and both see contact details", async ({
  server,
  openAs,
  surface,
  expectedConsoleErrors,
}) => {
  // No request on this path is refused, so not even Chromium's network log is expected.
  expectedConsoleErrors.length = 0;

  function openSignIn(page: Page): Promise<void> {
    return surface === "phone"
      ? pressButton(page, "Sign in or join")
      : followLink(page, "Get started");
  }

  const crewPage = await openAs(null, "/");
  await test.step("crew sign up", async () => {
    await expectText(crewPage, /Sign in or join|Get started/);
    await checkScreen(crewPage, "welcome");
    await openSignIn(crewPage);
    await expect(crewPage.getByLabel("E-mail address")).toBeVisible();
    await checkScreen(crewPage, "sign-in");
    await signInByMail(crewPage, server, CREW_EMAIL);
    await crewPage.getByRole("radio", { name: "I’m crew" }).click();
    await checkScreen(crewPage, "role");
    await pressButton(crewPage, "Continue");
  });

  await test.step("crew complete their profile and payout setup", async () => {
    await chooseOption(crewPage, "Department", "Camera");
    await chooseOption(crewPage, "Grade", "1st AC");
    await fillFields(crewPage, {
      "Your name": "Tom Okafor",
      "Phone number": CREW_PHONE,
      "Day rate": "400",
      "Home postcode": "w55ep",
    });
    await pressButton(crewPage, "Save profile");
    await expect(crewPage.getByRole("heading", { name: "You’re free today" })).toBeVisible();

    await followLink(crewPage, "Set up payouts");
    await pressButton(crewPage, "Finish setup");
    await submitOnboarding(crewPage, surface);
    await expectText(crewPage, "You’re ready to be paid");
    if (surface === "phone") await pressButton(crewPage, "Back");
    else await crewPage.getByRole("link", { name: "Home", exact: true }).click();
  });

  const productionPage = await openAs(null, "/");
  await test.step("the production signs up", async () => {
    await openSignIn(productionPage);
    await signInByMail(productionPage, server, PRODUCTION_EMAIL);
    await productionPage.getByRole("radio", { name: "I’m hiring crew" }).click();
    await pressButton(productionPage, "Continue");
  });

  await test.step("the production sets up its company and posts a job", async () => {
    await fillFields(productionPage, {
      "Company name": "Northlight",
      "Phone number": PRODUCTION_PHONE,
      "Billing address": "1 Wardour Street",
    });
    await pressButton(productionPage, "Save company");
    await expect(productionPage).toHaveURL("/home");

    await productionPage.getByText("Post job", { exact: true }).first().click();
    await chooseOption(productionPage, "Department", "Camera");
    await chooseOption(productionPage, "Grade", "1st AC");
    await fillFields(productionPage, {
      Title: "Brand film",
      "Day rate": "400",
      "Location postcode": "sl00nh",
    });
    await pickDate(productionPage, "Wednesday 24 February");
    await pickDate(productionPage, "Thursday 25 February");
    await pressButton(productionPage, "Publish");
  });

  await test.step("the production pencils the suggested crew member, who accepts", async () => {
    await pressButton(productionPage, "Pencil Tom Okafor");
    await pressButton(productionPage, "Offer pencil");
    await pressButton(crewPage, "Accept hold");
    await expectText(crewPage, "Held for Northlight");
  });

  await test.step("the production pays", async () => {
    if (surface === "phone") await selectTab(productionPage, "Pencils 1");
    await productionPage.getByText("Confirm and pay").click();
    await pressButton(productionPage, "Pay £880.00");
    await submitCard(productionPage, surface, "Successful card");
    await expectText(productionPage, "Tom Okafor is booked");
  });

  await expectText(productionPage, CREW_PHONE);
  await expectText(productionPage, CREW_EMAIL);
  await followLink(crewPage, "Paid Northlight");
  await expectText(crewPage, PRODUCTION_PHONE);
  await expectText(crewPage, PRODUCTION_EMAIL);
});
