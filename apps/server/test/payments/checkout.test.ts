import { afterAll, describe, expect, test } from "vitest";

import {
  completeProviderPage,
  createCrew,
  createHeldPencil,
  createJob,
  createOpenCheckout,
  createPaidBooking,
  createProduction,
  createUnpaidBooking,
  CREW_PHONE,
  listNotifications,
  PRODUCTION_PHONE,
  PROFILE_INPUT,
  requireSuccess,
  buildPencilInput,
} from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

import {
  disablePayoutAccount,
  expectNotCharged,
  expectPaidOnce,
  getBooking,
  listDayStates,
  listInvoiceTotals,
  listLedgerEntries,
  listLedgerStatuses,
  requestCheckout,
  sendSignedCallback,
  settleCheckout,
} from "./helpers";

const VAT_PROFILE = { ...PROFILE_INPUT, vatNumber: "GB980780684" };
const TWO_DAY_PRICE = {
  subtotalPence: 800_00,
  vatPence: 0,
  commissionPence: 80_00,
  totalPence: 880_00,
};

const server = await startTestServer();
afterAll(() => server.stop());

describe("a successful card", () => {
  test("pays £800.00 and £80.00 commission for two days at £400", async () => {
    const scenario = await createOpenCheckout(server);
    expect(scenario.booking).toMatchObject({ ...TWO_DAY_PRICE, status: "awaiting_payment" });

    await completeProviderPage(server, scenario.checkout.url);

    await expectPaidOnce(server, scenario);
    expect(await listLedgerEntries(server, scenario)).toMatchObject([
      { payeePence: 800_00, feePence: 80_00 },
    ]);
  });

  test("reveals each side's contact details to the other", async () => {
    const { crew, production, booking } = await createPaidBooking(server);

    const crewBooking = await requireSuccess(crew.get(`/bookings/${booking.id}`));

    expect(booking.contact).toMatchObject({ email: crew.email, phone: CREW_PHONE });
    expect(crewBooking.contact).toMatchObject({ email: production.email, phone: PRODUCTION_PHONE });
  });

  test("releases a clashing pencil and notifies its production", async () => {
    const competing = await createHeldPencil(server, {
      jobInput: { dates: ["2027-03-04", "2027-03-05"] },
    });

    await createPaidBooking(server, { crew: competing.crew });

    expect(
      await requireSuccess(competing.production.get(`/pencils/${competing.pencil.id}`)),
    ).toMatchObject({
      status: "released",
      lostDates: ["2027-03-04"],
    });
    expect(await listNotifications(server, competing.production, "pencil_released")).toMatchObject([
      { pencilId: competing.pencil.id },
    ]);
  });

  test("makes a later pencil on its day fail with that day's name", async () => {
    const production = await createProduction(server);
    const job = await createJob(production, { dates: ["2027-03-02", "2027-03-03"] });
    const { crew } = await createPaidBooking(server);

    const response = await production.post("/pencils", buildPencilInput(job, crew));

    expect(response).toMatchObject({ status: 409, body: { code: "day_booked" } });
    expect(response.body.message).toMatch(/booked on (Wed )?3 Mar/);
  });
});

describe.each(["declined", "cancelled"])("a %s card entry", (outcome) => {
  test("releases and reveals nothing", async () => {
    const scenario = await createOpenCheckout(server);
    const competing = await createUnpaidBooking(server, { crew: scenario.crew });

    await completeProviderPage(server, scenario.checkout.url, { outcome });

    const expected = {
      status: "awaiting_payment",
      contact: null,
      invoices: [],
      pencil: { status: "held" },
    };
    expect(await settleCheckout(scenario)).toMatchObject([{ outcome }]);
    expect(await getBooking(scenario)).toMatchObject(expected);
    expect(await getBooking(competing)).toMatchObject(expected);
    expect(await listLedgerStatuses(server, scenario)).toEqual([]);
  });

  test("can be followed by a successful card on the same page", async () => {
    const scenario = await createOpenCheckout(server);
    await completeProviderPage(server, scenario.checkout.url, { outcome });

    await completeProviderPage(server, scenario.checkout.url);

    await expectPaidOnce(server, scenario);
  });

  test("can be followed by a new checkout", async () => {
    const scenario = await createOpenCheckout(server);
    await completeProviderPage(server, scenario.checkout.url, { outcome });

    const retry = await requireSuccess(requestCheckout(scenario));
    await completeProviderPage(server, retry.url);

    await expectPaidOnce(server, scenario);
    expect(await listNotifications(server, scenario.production, "payment_voided")).toEqual([]);
  });
});

describe("a checkout is refused", () => {
  test("for another production's booking", async () => {
    const scenario = await createUnpaidBooking(server);
    const production = await createProduction(server);

    expect((await requestCheckout({ ...scenario, production })).status).toBe(404);
  });

  test("for a paid booking", async () => {
    const scenario = await createPaidBooking(server);

    expect((await requestCheckout(scenario)).body.code).toBe("pencil_booked");
  });

  test("for an expired pencil, before the expiry is recorded", async () => {
    const scenario = await createUnpaidBooking(server);
    await server.setClock(scenario.pencil.expiresAt, { runDueWork: false });

    expect((await requestCheckout(scenario)).body.code).toBe("pencil_expired");
  });
});

describe("payout readiness", () => {
  test("blocks the checkout of crew who have not finished setup", async () => {
    const crew = await createCrew(server, { payoutsEnabled: false });

    const response = await requestCheckout(await createUnpaidBooking(server, { crew }));

    expect(response).toMatchObject({
      status: 409,
      body: { message: "Crew payout setup incomplete" },
    });
  });

  test("is requested from the crew member once for repeated attempts", async () => {
    const crew = await createCrew(server, { payoutsEnabled: false });
    const scenario = await createUnpaidBooking(server, { crew });

    await requestCheckout(scenario);
    await requestCheckout(scenario);

    expect(await listNotifications(server, crew, "payout_setup_needed")).toHaveLength(1);
  });

  test("is announced only to a production that has tried to pay", async () => {
    const crew = await createCrew(server, { payoutsEnabled: false });
    const payer = (await createUnpaidBooking(server, { crew })).production;
    const holder = (await createHeldPencil(server, { crew })).production;

    const { url } = await requireSuccess(crew.post("/payouts/onboarding"));
    await completeProviderPage(server, url);

    expect(await listNotifications(server, payer, "payout_setup_finished")).toHaveLength(1);
    expect(await listNotifications(server, holder, "payout_setup_finished")).toEqual([]);
  });

  test("blocks the checkout when the provider disabled the account without a callback", async () => {
    const scenario = await createUnpaidBooking(server);
    await disablePayoutAccount(server, scenario);

    expect((await requestCheckout(scenario)).body.code).toBe("payouts_incomplete");
  });

  test("allows the checkout when onboarding finished without a callback", async () => {
    const crew = await createCrew(server, { payoutsEnabled: false });
    const { url } = await requireSuccess(crew.post("/payouts/onboarding"));
    await completeProviderPage(server, url, { callback: "never" });

    const response = await requestCheckout(await createUnpaidBooking(server, { crew }));

    expect(response.status).toBe(200);
  });

  test("is checked again when the card is authorised", async () => {
    const scenario = await createOpenCheckout(server);
    const id = await disablePayoutAccount(server, scenario);
    await sendSignedCallback(server, "payout_account.updated", { id });

    await completeProviderPage(server, scenario.checkout.url);

    await expectNotCharged(server, scenario);
    expect(await listDayStates(scenario)).toEqual(["pencilled", "pencilled"]);
  });
});

describe("amounts", () => {
  test("the commission on £333.35 is £33.34 on the booking, at the provider and on the invoice", async () => {
    const scenario = await createPaidBooking(server, {
      jobInput: { dates: ["2027-03-03"], dayRatePence: 333_35 },
    });

    expect(scenario.booking).toMatchObject({ commissionPence: 33_34, totalPence: 366_69 });
    expect(await listLedgerEntries(server, scenario)).toMatchObject([
      { payeePence: 333_35, feePence: 33_34 },
    ]);
    expect(await listInvoiceTotals(scenario)).toEqual([333_35, 33_34]);
  });

  test("a rate and kit hire that change after pencilling do not change the charge", async () => {
    const crew = await createCrew(server, { kit: [{ name: "Monitor", dailyHirePence: 50_00 }] });
    const scenario = await createUnpaidBooking(server, {
      crew,
      pencilInput: { kit: [{ name: "Monitor" }] },
    });
    const kit = [{ name: "Monitor", dailyHirePence: 90_00 }];
    await requireSuccess(crew.put("/profile", { ...PROFILE_INPUT, dayRatePence: 600_00, kit }));

    const { url } = await requireSuccess(requestCheckout(scenario));
    await completeProviderPage(server, url);

    expect(await listLedgerEntries(server, scenario)).toMatchObject([
      { payeePence: 900_00, feePence: 90_00 },
    ]);
    expect(await listInvoiceTotals(scenario)).toEqual([900_00, 90_00]);
  });

  test.each([undefined, 880_00])(
    "a new VAT number refuses a checkout whose expectedTotalPence is %s",
    async (expectedTotalPence) => {
      const scenario = await createUnpaidBooking(server);
      await requireSuccess(scenario.crew.put("/profile", VAT_PROFILE));

      const { body } = await requestCheckout(scenario, { expectedTotalPence });

      expect(body).toMatchObject({
        code: "total_changed",
        message: expect.stringContaining("£1,040.00"),
      });
      expect((await getBooking(scenario)).totalPence).toBe(1040_00);
    },
  );

  test("VAT goes to the crew member and carries no commission", async () => {
    const scenario = await createPaidBooking(server, {
      crew: await createCrew(server, VAT_PROFILE),
    });

    expect(await listLedgerEntries(server, scenario)).toMatchObject([
      { payeePence: 960_00, feePence: 80_00 },
    ]);
  });

  test("a VAT number added while the card page is open does not change the charge", async () => {
    const scenario = await createOpenCheckout(server);
    await requireSuccess(scenario.crew.put("/profile", VAT_PROFILE));
    await requireSuccess(scenario.production.post("/bookings", { pencilId: scenario.pencil.id }));

    await completeProviderPage(server, scenario.checkout.url);

    expect(await getBooking(scenario)).toMatchObject({ ...TWO_DAY_PRICE, status: "paid" });
    expect(await listInvoiceTotals(scenario)).toEqual([800_00, 80_00]);
    expect(await listLedgerEntries(server, scenario)).toMatchObject([
      { payeePence: 800_00, feePence: 80_00 },
    ]);
  });

  test("reopening a paid booking does not re-price it", async () => {
    const { crew, production, pencil } = await createPaidBooking(server);
    await requireSuccess(crew.put("/profile", VAT_PROFILE));

    const { body } = await production.post("/bookings", { pencilId: pencil.id });

    expect(body).toMatchObject({ ...TWO_DAY_PRICE, status: "paid" });
  });
});
