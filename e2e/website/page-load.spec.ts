import { expect } from "@playwright/test";

import { createCrew, createOfferedPencil } from "@dailies/test/fixtures";
import { TEST_START_TIME } from "@dailies/test/server";

import { expectText } from "../support/content";
import { measurePageLoad, SCRIPT_BUDGETS_KB, waitForContent } from "../support/page-load";
import { test } from "../support/test";

test("sign-in stays within its JavaScript budget", async ({ openAs }) => {
  const page = await openAs(null);

  const { scriptKb } = await measurePageLoad(page, "/sign-in");

  expect(scriptKb).toBeGreaterThan(0);
  expect(scriptKb).toBeLessThanOrEqual(SCRIPT_BUDGETS_KB.signIn);
});

for (const role of ["crew", "production"] as const) {
  test(`${role} home stays within its JavaScript and API budgets`, async ({ server, openAs }) => {
    const users = await createOfferedPencil(server);
    // The first visit stores the session hint, which a signed-in browser has.
    const page = await openAs(users[role], "/home");
    await waitForContent(page);
    // A device in another month than the server would request a second calendar range.
    await page.clock.setSystemTime(TEST_START_TIME);

    const { scriptKb, roundCount } = await measurePageLoad(page, "/home");

    expect(scriptKb).toBeLessThanOrEqual(SCRIPT_BUDGETS_KB.home);
    expect(roundCount).toBe(1);
  });
}

test("link previews get an absolute image URL", async ({ server }) => {
  const html = await (await fetch(server.url)).text();

  expect(html).toContain(`property="og:image" content="${server.url}/link-preview.png"`);
});

test("going back does not wait for the API", async ({ server, openAs }) => {
  const { production } = await createOfferedPencil(server);
  const page = await openAs(production, "/home");
  await page.getByRole("link", { name: /Brand film/ }).click();
  await expectText(page, "Best match first");

  await page.route("**/api/v1/**", () => {});
  await page.goBack();

  await expect(page.getByRole("list", { name: "Jobs" })).toContainText("Brand film");
});

test("a page first visited offline opens when the connection returns", async ({
  server,
  openAs,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/Offline: /, /ApiError/);
  const page = await openAs(await createCrew(server), "/home", { hasEmptyCache: true });
  await waitForContent(page);
  await page.context().setOffline(true);
  await page.getByRole("link", { name: "Bookings" }).click();
  await expectText(page, "This page needs a connection");

  await page.context().setOffline(false);

  await expect(page.getByRole("heading", { name: "Bookings", exact: true })).toBeVisible();
});
