import { expect, type Page } from "@playwright/test";

import { CALL_SHEET_INPUT, createBookedShoot, sendCallSheet } from "@dailies/test/call-sheets";
import { createCrew, createPaidBooking, PRODUCTION_PHONE } from "@dailies/test/fixtures";
import { TEST_START_TIME, type TestServer } from "@dailies/test/server";
import { openThread, sendMessages } from "@dailies/test/threads";

import { expectText } from "../support/content";
import { pressButton } from "../support/controls";
import { fillFields, getField } from "../support/forms";
import { test } from "../support/test";

const QUERY_CACHE_KEY = "dailies.store.query-cache";
const NEXT_MONTH_TIME = "2027-03-01T09:00:00Z";

async function expectStored(page: Page, text: string): Promise<void> {
  const readCache = () => page.evaluate((key) => localStorage.getItem(key) ?? "", QUERY_CACHE_KEY);
  await expect.poll(readCache).toContain(text);
}

/** Opens only Home while online, then cold-starts at `path` in the next month with no server. */
async function restartOffline(
  page: Page,
  server: TestServer,
  path: string,
  cachedRoutes: string[] = [],
): Promise<void> {
  await page.clock.setSystemTime(TEST_START_TIME);
  await page.goto("/home");
  for (const route of ["/calendar", "/profile", ...cachedRoutes]) {
    await expectStored(page, `"${route}"`);
  }

  await page.route(`${server.url}/**`, (route) => route.abort("internetdisconnected"));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.clock.setSystemTime(NEXT_MONTH_TIME);
  await page.goto(path);
  await expectText(page, "You’re offline.");
}

test("the calendar is read-only after an offline cold start", async ({ server, openAs }) => {
  const { crew } = await createPaidBooking(server);
  const page = await openAs(crew);
  await restartOffline(page, server, "/calendar");

  await expect(page.getByRole("button", { name: "Mark unavailable" })).toBeDisabled();
  await pressButton(page, "Wednesday 3 March, Booked");
  await expectText(page, "Brand film");
});

test("the profile is readable and cannot be saved after an offline cold start", async ({
  server,
  openAs,
}) => {
  const page = await openAs(await createCrew(server));
  await restartOffline(page, server, "/profile/edit");
  await expect(getField(page, "Your name")).toHaveValue("Tom Okafor");

  await fillFields(page, { "Day rate": "500" });
  await pressButton(page, "Save profile");

  await expectText(page, "You’re offline, so nothing was changed.");
  await expect(getField(page, "Day rate")).toHaveValue("500");
});

test("a booking, its call sheet and its thread are readable offline without having been opened", async ({
  server,
  openAs,
}) => {
  const scenario = await createBookedShoot(server);
  const { crew, production } = scenario;
  await sendCallSheet(scenario);
  await sendMessages(server, production, await openThread(production, scenario), "Gate code 41");
  const page = await openAs(crew);
  await restartOffline(page, server, "/bookings", [
    "/bookings/{id}",
    "/call-sheets",
    "/threads/{id}",
    "/threads/{id}/messages",
  ]);

  await page.getByText("Northlight").click();
  await expectText(page, PRODUCTION_PHONE);
  await page.getByText("07:30 call").click();
  await expectText(page, CALL_SHEET_INPUT.notes);
  await page.goBack();
  await pressButton(page, "Message");
  await expectText(page, "Gate code 41");
});

test("a booking, call sheet and message that arrive while the app is open are stored", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server);
  const page = await openAs(crew, "/account");
  for (const route of ["/bookings", "/call-sheets", "/threads"]) {
    await expectStored(page, `"${route}"`);
  }

  const scenario = await createBookedShoot(server, { crew });
  await expectStored(page, PRODUCTION_PHONE);
  await sendCallSheet(scenario);
  await expectStored(page, CALL_SHEET_INPUT.notes);
  const thread = await openThread(scenario.production, scenario);
  await sendMessages(server, scenario.production, thread, "Gate code 41");
  await expectStored(page, '"/threads/{id}/messages"');
});

test("an offline sign-out revokes the session on reconnection", async ({ server, openAs }) => {
  const crew = await createCrew(server);
  const page = await openAs(crew, "/settings");
  await expectText(page, "Save contact details");
  await page.context().setOffline(true);
  await expectText(page, "You’re offline.");

  await pressButton(page, "Sign out");
  await pressButton(page.getByRole("alertdialog"), "Sign out");
  await expect(page.getByRole("button", { name: "Sign in or join" })).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(async () => (await crew.get("/me")).status).toBe(401);
});
