import { expect } from "@playwright/test";

import { createCrew } from "@dailies/test/fixtures";

import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import {
  readSignInCode,
  requestSignInCode,
  signInByMail,
  submitSignInCode,
} from "../support/sign-in";
import { test } from "../support/test";

test("a malformed address is refused beside its field", async ({ openAs }) => {
  const page = await openAs(null, "/sign-in");

  await page.getByLabel("E-mail address").fill("sam@");
  await pressButton(page, "Send code");

  await expect(page.getByLabel("E-mail address")).toHaveAccessibleDescription(
    /such as sam@example/,
  );
  await expect(page.getByLabel("E-mail address")).toBeFocused();
});

test("the correct code still works after an incorrect one", async ({ server, openAs }) => {
  const page = await openAs(null, "/sign-in");
  await requestSignInCode(page, "sam@example.com");
  const code = await readSignInCode(server, "sam@example.com");

  await submitSignInCode(page, code === "000000" ? "111111" : "000000");
  await expect(page.getByLabel("Six-digit code")).toHaveAttribute("aria-invalid", "true");
  await checkScreen(page, "sign-in-code");
  await submitSignInCode(page, code);

  await expect(page).toHaveURL("/role");
});

test("the code can be entered after a reload", async ({ server, openAs }) => {
  const page = await openAs(null, "/sign-in");
  await requestSignInCode(page, "sam@example.com");

  await page.reload();
  await submitSignInCode(page, await readSignInCode(server, "sam@example.com"));

  await expect(page).toHaveURL("/role");
});

test("sign-in returns to the requested path", async ({ server, openAs }) => {
  const crew = await createCrew(server);
  const page = await openAs(null, "/notifications");

  await signInByMail(page, server, crew.email);

  await expect(page.getByRole("heading", { name: "Notifications" })).toBeVisible();
});

test("the first screen after sign-in does not wait for the account request", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server);
  const page = await openAs(null, "/sign-in");
  await page.route("**/api/v1/me", () => {});

  await signInByMail(page, server, crew.email);

  await expect(page.getByRole("heading", { name: "You’re free today" })).toBeVisible();
});

test("sign-in ignores a return address that is not a path", async ({ server, openAs }) => {
  const crew = await createCrew(server);
  const page = await openAs(null, `/sign-in?returnTo=//${new URL(server.url).host}/settings`);

  await signInByMail(page, server, crew.email);

  await expect(page).toHaveURL("/home");
});
