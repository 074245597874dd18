import { expect, type Locator, type Page } from "@playwright/test";

import { createPaidBooking, createProduction, requireSuccess } from "@dailies/test/fixtures";
import {
  acceptOpenPencil,
  createRoleCrew,
  createRoleHold,
  createShoot,
  SHOOT_INPUT,
} from "@dailies/test/shoots";

import { expectText, followLink } from "../support/content";
import { chooseOption, pressButton } from "../support/controls";
import { getField, pickDate } from "../support/forms";
import { submitCard } from "../support/payment-provider";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

const MAX_ACTION_COUNT = 60;

const ROLES = [
  ["camera", "director-of-photography", "Director of Photography", "950", "Inês Carvalho"],
  ["camera", "1st-ac", "1st AC", "480", "Tom Okafor"],
  ["camera", "2nd-ac", "2nd AC", "340", "Callum Reid"],
  ["camera", "steadicam-operator", "Steadicam Operator", "720", "Fraser Muir"],
  ["sound", "sound-recordist", "Sound Recordist", "480", "Hana Sato"],
  ["lighting", "gaffer", "Gaffer", "540", "Niamh O'Neill"],
  ["lighting", "lighting-technician", "Lighting Technician", "380", "Marek Nowak"],
  ["grip", "key-grip", "Key Grip", "510", "Kofi Mensah"],
  ["direction", "1st-ad", "1st AD", "650", "Dana Whitlock"],
  ["direction", "script-supervisor", "Script Supervisor", "450", "Siân Pritchard"],
  ["art", "art-director", "Art Director", "600", "Yusuf Demir"],
  ["costume", "stylist", "Stylist", "400", "Bea Lindqvist"],
] as const;

/** One action is one click, or typing the whole value of one field. */
function createActionCounter(page: Page) {
  let actionCount = 0;
  async function click(locator: Locator) {
    actionCount += 1;
    await locator.click();
  }
  async function type(locator: Locator, text: string) {
    actionCount += 1;
    await locator.fill(text);
  }
  return {
    click,
    type,
    pressButton: (name: string | RegExp) => click(page.getByRole("button", { name, exact: true })),
    followLink: (name: string) => click(page.getByRole("link", { name })),
    getCount: () => actionCount,
  };
}

function getCells(page: Page, name: string): Locator {
  return page.getByRole("table", { name: "Crew grid" }).getByRole("cell", { name, exact: true });
}

test("a production crews twelve roles over three days in at most 60 actions and one card entry", async ({
  server,
  openAs,
}) => {
  test.slow();
  const production = await createProduction(server);
  const crew = await Promise.all(
    ROLES.map(([department, grade, , , name]) =>
      createRoleCrew(server, { department, grade }, name),
    ),
  );
  const page = await openAs(production, "/home");
  const actions = createActionCounter(page);

  await actions.followLink("New shoot");
  await actions.type(getField(page, "Shoot name"), "Spring car commercial");
  await actions.type(getField(page, "Location postcode"), "SL0 0NH");
  await actions.type(getField(page, "PO number"), "NL-2041");
  await actions.pressButton("Next month");
  await actions.pressButton("Wednesday 3 March");
  await actions.pressButton("Thursday 4 March");
  await actions.pressButton("Friday 5 March");
  for (const [, , gradeName, dayRate] of ROLES) {
    await actions.type(page.getByRole("combobox", { name: "Add a role" }), gradeName);
    await actions.click(page.getByRole("option").getByText(gradeName, { exact: true }));
    await actions.type(getField(page, `${gradeName} day rate`), dayRate);
  }
  await expect(page.getByRole("combobox", { name: "Add a role" })).toHaveValue("");
  await checkScreen(page, "new-shoot");
  await actions.pressButton("Create shoot");
  await expect(getCells(page, "Open")).toHaveCount(36);

  await actions.pressButton("Choose best matches");
  await expect(getCells(page, "Chosen")).toHaveCount(36);
  await checkScreen(page, "shoot-chosen");
  await actions.pressButton("Send 12 pencils");
  await expect(page.getByRole("dialog", { name: "12 offered" })).toBeVisible();
  await actions.pressButton("Close");

  await Promise.all(crew.map(acceptOpenPencil));
  await expect(getCells(page, "Held")).toHaveCount(36);
  await actions.followLink("Pay for 12 holds");
  await actions.pressButton("Pay £21,450.00");
  await actions.followLink("Successful card");
  await actions.pressButton(/^Pay £/);
  await expect(page.getByRole("heading", { name: "12 of 12 booked" })).toBeVisible();
  await checkScreen(page, "shoot-paid");
  await actions.followLink("Back to shoot");
  await expect(getCells(page, "Booked")).toHaveCount(36);

  expect(actions.getCount()).toBeLessThanOrEqual(MAX_ACTION_COUNT);
  expect(await server.query("select id from checkouts")).toHaveLength(1);
  const { items } = await requireSuccess(server.anonymous.get("/dev/provider/payments"));
  expect(items).toMatchObject(ROLES.map(() => ({ status: "captured" })));
});

test("a production previews new dates, then moves the shoot", async ({ server, openAs }) => {
  const production = await createProduction(server);
  const gripRole = { department: "grip", grade: "key-grip", dayRatePence: 450_00, places: 2 };
  const shoot = await createShoot(production, { roles: [...SHOOT_INPUT.roles, gripRole] });
  await createPaidBooking(server, { production, job: shoot.roles[0] });
  const free = await createRoleHold(server, production, shoot.roles[1], "Niamh O'Neill");
  const partlyFree = await createRoleHold(server, production, shoot.roles[2], "Kofi Mensah");
  await requireSuccess(partlyFree.crew.put("/unavailable/2027-03-12"));
  const page = await openAs(production, `/shoots/${shoot.id}`);

  await followLink(page, "Move dates");
  for (const day of ["Wednesday 10", "Thursday 11", "Friday 12"]) {
    await pickDate(page, `${day} March`);
  }
  await expect(page.getByRole("listitem", { name: "Niamh O'Neill" })).toContainText("Can move");
  await expect(page.getByRole("listitem", { name: "Kofi Mensah" })).toContainText("2 of 3 days");
  await expect(page.getByRole("listitem", { name: "Tom Okafor" })).toContainText("Stays booked");
  await checkScreen(page, "move-preview");
  await pressButton(page, "Move and re-offer 2 pencils");
  await expectText(page, "The shoot is now on Wed 10 – Fri 12 March.");
  await followLink(page, "Back to shoot");

  await expect(getCells(page, "Offered")).toHaveCount(5);
  await expect(page.getByRole("list", { name: "Paid bookings on the old dates" })).toHaveText(
    "Tom Okafor · 1st AC · Wed 3 – Fri 5 March",
  );
  expect((await free.crew.get("/pencils?openOnly=true")).body.items).toMatchObject([
    { status: "offered", dates: ["2027-03-10", "2027-03-11", "2027-03-12"] },
  ]);
});

test("a production pays for a backup, after another hold is lost", async ({
  server,
  surface,
  openAs,
}) => {
  const production = await createProduction(server);
  const shoot = await createShoot(production);
  await createRoleHold(server, production, shoot.roles[0], "Tom Okafor");
  await createRoleHold(server, production, shoot.roles[0], "Priya Nair");
  const gaffer = await createRoleHold(server, production, shoot.roles[1], "Niamh O'Neill");
  const page = await openAs(production, `/shoots/${shoot.id}/pay`);

  await page.getByRole("checkbox", { name: "Pay for Priya Nair" }).check();
  await expect(page.getByRole("checkbox", { name: "Pay for Tom Okafor" })).not.toBeChecked();
  await checkScreen(page, "shoot-pay");
  await requireSuccess(gaffer.crew.post(`/pencils/${gaffer.pencil.id}/decline`));
  await expectText(page, "Niamh O'Neill can no longer be booked");
  await pressButton(page, "Pay £1,320.00");
  await submitCard(page, surface, "Successful card");

  await expectText(page, "Priya Nair is booked");
});

test("a production releases every pencil in one step", async ({ server, openAs }) => {
  const production = await createProduction(server);
  const shoot = await createShoot(production);
  await createRoleHold(server, production, shoot.roles[0], "Tom Okafor");
  await createRoleHold(server, production, shoot.roles[1], "Niamh O'Neill");
  const page = await openAs(production, `/jobs/${shoot.roles[0].id}`);

  await page.getByRole("link", { name: shoot.name, exact: true }).click();
  await page.getByRole("checkbox", { name: "Select all pencils" }).check();
  await pressButton(page, "Release 2 pencils");
  await pressButton(page.getByRole("alertdialog"), "Release");
  await pressButton(page.getByRole("dialog", { name: "2 released" }), "Close");

  await expect(getCells(page, "Open")).toHaveCount(6);
});

test("a shoot started from an earlier one suggests the same people first", async ({
  server,
  openAs,
}) => {
  const production = await createProduction(server);
  const { roles } = await createShoot(production);
  await createRoleCrew(server, roles[0], "Priya Nair");
  const crew = await createRoleCrew(
    server,
    { department: "camera", grade: "2nd-ac" },
    "Callum Reid",
  );
  await createPaidBooking(server, { production, crew, job: roles[0] });
  const page = await openAs(production, "/shoots/new");

  await chooseOption(
    page,
    "Start from an earlier shoot",
    "Spring car commercial · Wed 3 – Fri 5 March",
  );
  await expect(getField(page, "Gaffer day rate")).toHaveValue("500");
  await pressButton(page, "Next month");
  await pickDate(page, "Monday 22 March");
  await pressButton(page, "Create shoot");
  await pressButton(page, "Find crew for 1st AC");

  const panel = page.getByRole("region", { name: "Suggested crew" });
  await expect(panel.getByRole("listitem").getByRole("link")).toHaveText([
    "Callum Reid",
    "Priya Nair",
  ]);
  await pressButton(page, "Choose best matches");
  await expect(page.getByRole("row", { name: /^1st AC/ })).toContainText("Callum Reid");
});

test("choosing a template asks before it discards a started form", async ({ server, openAs }) => {
  const production = await createProduction(server);
  await createShoot(production);
  const page = await openAs(production, "/shoots/new");
  await pickDate(page, "Friday 26 February");

  await page.getByRole("combobox", { name: "Start from an earlier shoot" }).click();
  await page.getByRole("option", { name: SHOOT_INPUT.name }).click();

  await expect(page.getByRole("alertdialog")).toBeVisible();
});
