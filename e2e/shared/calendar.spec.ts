import { expect, type Page } from "@playwright/test";

import {
  createCrew,
  createHeldPencil,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
} from "@dailies/test/fixtures";

import { followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

async function expectDay(page: Page, name: string): Promise<void> {
  await expect(page.getByRole("button", { name, exact: true })).toBeVisible();
}

test("crew mark a day unavailable, then free again", async ({ server, openAs }) => {
  const page = await openAs(await createCrew(server), "/calendar");

  await pressButton(page, "Friday 19 February, Free");
  await pressButton(page, "Mark unavailable");
  await expectDay(page, "Friday 19 February, Unavailable");

  await pressButton(page, "Mark free");
  await expectDay(page, "Friday 19 February, Free");
});

test("a day lists its pencils in order and opens one", async ({ server, openAs }) => {
  const { crew } = await createHeldPencil(server);
  const production = await createProduction(server, { name: "Quayside Pictures" });
  const { pencil } = await createOfferedPencil(server, { crew, production });
  const page = await openAs(crew, "/calendar");

  await pressButton(page, "Next month");
  await pressButton(page, "Thursday 4 March, Pencilled");
  await expect(page.getByRole("link", { name: "expires" })).toHaveText([
    /^1stNorthlight.*Held/,
    /^2ndQuayside Pictures.*Offered/,
  ]);
  await checkScreen(page, "calendar");

  await followLink(page, "Offered · expires");
  await expect(page).toHaveURL(`/pencils/${pencil.id}`);
});

test("marking a pencilled day declines its pencil after one confirmation", async ({
  server,
  openAs,
}) => {
  const { crew, pencil } = await createHeldPencil(server);
  const page = await openAs(crew, "/calendar");
  await pressButton(page, "Next month");
  await pressButton(page, "Thursday 4 March, Pencilled");

  await pressButton(page, "Mark unavailable");
  await expect(page.getByRole("alertdialog")).toContainText("Northlight (Wed 3 – Thu 4 March)");
  await pressButton(page, "Decline and mark");

  await expectDay(page, "Thursday 4 March, Unavailable");
  await expectDay(page, "Wednesday 3 March, Free");
  expect((await crew.get(`/pencils/${pencil.id}`)).body.status).toBe("declined");
});

test("a booked day opens its booking and cannot be marked", async ({ server, openAs }) => {
  const { crew, booking } = await createPaidBooking(server, {
    jobInput: { dates: ["2027-02-19"] },
  });
  const page = await openAs(crew, "/calendar");

  await pressButton(page, "Friday 19 February, Booked");
  await expect(page.getByRole("button", { name: "Mark unavailable" })).toBeHidden();
  await followLink(page, "Paid");

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

// Each instant is on 28 March in London, when the clocks change, and on another date on the device.
const DEVICE_TIMES = [
  // Every device is in Los Angeles by default.
  { city: "Los Angeles", now: "2027-03-28T02:00:00Z" },
  { city: "Auckland", now: "2027-03-28T20:00:00Z", options: { timezoneId: "Pacific/Auckland" } },
];

for (const { city, now, options } of DEVICE_TIMES) {
  test(`home and calendar show London dates in ${city}`, async ({ server, openAs }) => {
    const { crew } = await createPaidBooking(server, { jobInput: { dates: ["2027-03-28"] } });
    await server.setClock(now);
    const page = await openAs(crew, "/home", options);
    await expect(page.getByRole("heading", { name: "You’re booked today" })).toBeVisible();
    await expect(page.getByText("Sunday 28 March")).toBeVisible();

    await page.goto("/calendar");
    await expect(page.getByRole("button", { name: /, Booked$/ })).toHaveText(/^28/);
    await pressButton(page, "Wednesday 31 March, Free");
    await pressButton(page, "Mark unavailable");

    await expectDay(page, "Wednesday 31 March, Unavailable");
    const { body } = await crew.get("/calendar?from=2027-03-31&to=2027-03-31");
    expect(body.items).toMatchObject([{ state: "unavailable" }]);
  });
}
