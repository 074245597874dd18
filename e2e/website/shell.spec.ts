import { setTimeout } from "node:timers/promises";

import { expect } from "@playwright/test";

import { createCrew, createOfferedPencil, createProduction } from "@dailies/test/fixtures";

import { pressButton } from "../support/controls";
import { waitForContent } from "../support/page-load";
import { checkScreen } from "../support/screens";
import { signInByMail } from "../support/sign-in";
import { test } from "../support/test";

test("a page for the other role redirects home", async ({ server, openAs }) => {
  const page = await openAs(await createCrew(server), "/jobs/new");

  await expect(page).toHaveURL("/home");
});

test("an unknown address shows the not-found page", async ({ openAs }) => {
  const page = await openAs(null, "/no-such-page");

  await expect(page).toHaveTitle("Page not found · Dailies");
  await checkScreen(page, "not-found");
});

test("a new pencil reaches the bell without a reload, and opens from it", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server);
  const page = await openAs(crew, "/settings");
  await waitForContent(page, "Settings");
  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();

  const { pencil } = await createOfferedPencil(server, { crew });
  await server.drainTasks();
  await pressButton(page, /^Notifications, \d unread$/);
  const link = page.getByRole("link", { name: /^Unread:.*pencil/i });
  await expect(link).toBeVisible();
  await checkScreen(page, "bell");
  await link.click();

  await expect(page).toHaveURL(`/pencils/${pencil.id}`);
});

test("marking all notifications read clears the bell", async ({ server, openAs }) => {
  const { crew } = await createOfferedPencil(server);
  await server.drainTasks();
  const page = await openAs(crew, "/notifications");
  await expect(page.getByRole("list", { name: "Notifications" })).toBeVisible();
  await checkScreen(page, "notifications");

  await pressButton(page, "Mark all as read");

  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();
});

test("the command palette finds a crew member by keyboard", async ({ server, openAs }) => {
  const { crew, production } = await createOfferedPencil(server);
  const page = await openAs(production, "/notifications");
  await waitForContent(page, "Notifications");

  await page.keyboard.press("Control+k");
  await expect(page.getByRole("option", { name: /Brand film/ })).toBeVisible();
  await checkScreen(page, "command-palette");
  await page.keyboard.type("okaforx");
  await expect(page.getByRole("dialog").getByRole("status")).toContainText("Nothing matches");
  await page.keyboard.press("Backspace");
  await expect(page.getByRole("option", { name: /Tom Okafor/, selected: true })).toBeVisible();
  await page.keyboard.press("Enter");

  await expect(page).toHaveURL(`/crew/${crew.userId}`);
});

test("a page that failed to load recovers on retry", async ({
  server,
  openAs,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 500/, /ApiError/);
  const page = await openAs(await createCrew(server), "/data-credits");
  await page.route("**/api/v1/me", (route) => route.fulfill({ status: 500 }));
  await page.goto("/notifications");
  await expect(page.getByRole("alert")).toContainText("This didn’t load");
  await checkScreen(page, "load-failure");

  await page.unrouteAll();
  await pressButton(page, "Try again");

  await expect(page.getByRole("heading", { name: "Notifications" })).toBeVisible();
});

test("after a session ends, the next user sees nothing of the previous one", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server);
  const production = await createProduction(server);
  const page = await openAs(crew, "/settings");
  await expect(page.getByText(crew.email)).toBeVisible();

  await crew.post("/sign-out");
  await page.evaluate(() => window.dispatchEvent(new Event("visibilitychange")));
  await signInByMail(page, server, production.email);

  await expect(page.getByText(production.email)).toBeVisible();
  await expect(page.getByText(crew.email)).toBeHidden();
});

test("signing out also signs out the browser's other tabs", async ({ server, openAs }) => {
  const page = await openAs(await createCrew(server), "/notifications");
  const otherTab = await page.context().newPage();
  await otherTab.goto("/settings");
  await expect(otherTab).toHaveTitle("Settings · Dailies");

  await pressButton(page, "Account menu");
  await checkScreen(page, "account-menu");
  await pressButton(page, "Sign out");

  await expect(page.getByRole("link", { name: "Get started" })).toBeVisible();
  await expect(otherTab).toHaveTitle("Sign in · Dailies");
});

test("a slow redirect to sign-in logs no error", async ({ openAs }) => {
  const page = await openAs(null);
  // Only `/me` answers, and its 401 reaches the pending route before the redirect ends.
  await page.route(/\/api\/v1\/(?!me$)/, () => {});
  await page.route(/\/api\/v1\/me$|\/assets\/sign-in-/, async (route) => {
    await setTimeout(1000);
    await route.continue();
  });

  await page.goto("/settings");

  await expect(page).toHaveTitle("Sign in · Dailies");
});
