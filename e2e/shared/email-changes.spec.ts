import { expect } from "@playwright/test";

import { createCrew } from "@dailies/test/fixtures";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { fillFields, getField } from "../support/forms";
import { checkScreen } from "../support/screens";
import { readSignInCode } from "../support/sign-in";
import { test } from "../support/test";

test("a mistyped address is corrected, then confirmed with both codes", async ({
  server,
  openAs,
  surface,
}) => {
  const crew = await createCrew(server);
  const page = await openAs(crew, "/settings");
  await followLink(page, "Change e-mail address");
  await fillFields(page, { "New e-mail address": "sma@example.com" });
  await checkScreen(page, "change-email");
  await pressButton(page, "Send codes");
  await expectText(page, "Sent to sma@example.com");

  await pressButton(page, "Start again");
  await expect(getField(page, "New e-mail address")).toHaveValue("sma@example.com");
  await fillFields(page, { "New e-mail address": "Sam@Example.com " });
  await pressButton(page, "Send codes");
  await expectText(page, "Sent to sam@example.com");
  if (surface === "website") await page.reload();
  await fillFields(page, {
    "Code for your current address": await readSignInCode(server, crew.email),
    "Code for your new address": await readSignInCode(server, "sam@example.com"),
  });
  await checkScreen(page, "change-email-codes");
  await pressButton(page, "Change address");

  await expect(page).toHaveURL("/settings");
  await expectText(page, "sam@example.com");
});
