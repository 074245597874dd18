import { afterAll, afterEach, describe, expect, test, vi } from "vitest";

import {
  type ProviderPaymentStatus,
  ProviderRefusalError,
} from "@dailies/core/ports/payment-provider";
import { createLogger } from "@dailies/logger/logger";
import { MINUTE_MS } from "@dailies/rules/dates";
import {
  completeProviderPage,
  createCrew,
  createOpenCheckout,
  createPaidBooking,
  createStaff,
  createUnpaidBooking,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

import { getBooking, listDayStates, listLedgerStatuses } from "../payments/helpers";

type Scenario = Awaited<ReturnType<typeof createUnpaidBooking>>;

/** Runs in place of each refund call. `sendRefund` makes the call to the sandbox provider. */
const interceptRefund = vi.fn<
  (sendRefund: () => Promise<ProviderPaymentStatus>) => Promise<ProviderPaymentStatus>
>((sendRefund) => sendRefund());

const server = await startTestServer({
  logger: createLogger("silent"),
  wrapPaymentProvider: (provider) => ({
    ...provider,
    refundPayment: (paymentId) => interceptRefund(() => provider.refundPayment(paymentId)),
  }),
});
const staff = await createStaff(server);
afterEach(() => {
  interceptRefund.mockReset();
});
afterAll(() => server.stop());

function requestRefund({ booking }: Scenario) {
  return staff.post(`/staff/bookings/${booking.id}/refund`, { reason: "Shoot cancelled" });
}

async function payWithCard(card: "refund_refused" | "refund_pending") {
  const scenario = await createOpenCheckout(server);
  await requireSuccess(completeProviderPage(server, scenario.checkout.url, { card }));
  return scenario;
}

/** Returns the booking's flags in the staff list `filter`, or undefined if it is not listed. */
async function findListedFlags({ booking }: Scenario, filter: string) {
  const { items } = await requireSuccess(staff.get(`/staff/bookings?filter=${filter}&limit=100`));
  return items.find((item: any) => item.id === booking.id)?.flags;
}

async function expectRefundedOnce(scenario: Scenario) {
  const { status, invoices } = await getBooking(scenario);
  expect(status).toBe("refunded");
  expect(invoices.map((invoice: any) => invoice.totalPence)).toEqual([
    800_00, 80_00, -800_00, -80_00,
  ]);
  expect(await listLedgerStatuses(server, scenario)).toEqual(["refunded"]);
  for (const user of [scenario.crew, scenario.production]) {
    expect(await listNotifications(server, user, "booking_refunded")).toHaveLength(1);
  }
}

describe("a confirmed refund", () => {
  test("returns the money, issues credit notes and tells both sides", async () => {
    const scenario = await createPaidBooking(server);

    await requestRefund(scenario);

    await expectRefundedOnce(scenario);
  });

  test("frees the days", async () => {
    const scenario = await createPaidBooking(server);

    await requestRefund(scenario);

    expect(await listDayStates(scenario)).toEqual(["free", "free"]);
  });

  test("reopens the job", async () => {
    const scenario = await createPaidBooking(server);

    await requestRefund(scenario);

    expect((await getBooking(scenario)).pencil.job.status).toBe("open");
  });

  test("lets the same days be booked again", async () => {
    const scenario = await createPaidBooking(server);
    await requestRefund(scenario);

    expect((await createPaidBooking(server, scenario)).booking.status).toBe("paid");
  });

  test("hides the contact details again", async () => {
    const scenario = await createPaidBooking(server);

    await requestRefund(scenario);

    expect((await getBooking(scenario)).contact).toBeNull();
    expect(
      (await scenario.production.get(`/crew/${scenario.crew.userId}`)).body.contact,
    ).toBeNull();
  });

  test("leaves the contact details while another paid booking stands", async () => {
    const scenario = await createPaidBooking(server);
    const { crew, production } = scenario;
    await createPaidBooking(server, { crew, production, jobInput: { dates: ["2027-03-10"] } });

    await requestRefund(scenario);

    expect((await getBooking(scenario)).contact).toMatchObject({ email: crew.email });
  });

  test("appears in the history as the work of Dailies staff", async () => {
    const scenario = await createPaidBooking(server);

    await requestRefund(scenario);

    expect((await getBooking(scenario)).history.slice(-2)).toMatchObject([
      { label: "Refund started", actorName: "Dailies staff" },
      { label: "Refunded in full" },
    ]);
  });

  test("is made and audited once for concurrent requests", async () => {
    const scenario = await createPaidBooking(server);

    await Promise.all([requestRefund(scenario), requestRefund(scenario), requestRefund(scenario)]);

    await expectRefundedOnce(scenario);
    expect(
      await server.query(
        "select action, staff_user_id from audit_entries where details->>'bookingId' = $1",
        [scenario.booking.id],
      ),
    ).toEqual([{ action: "booking.refund", staff_user_id: staff.userId }]);
  });
});

describe("a refund that the provider has not confirmed", () => {
  test("leaves the booking paid", async () => {
    const scenario = await payWithCard("refund_pending");

    expect((await requestRefund(scenario)).body).toMatchObject({
      status: "paid",
      refund: { reason: "Shoot cancelled" },
    });
    expect(await listDayStates(scenario)).toEqual(["booked", "booked"]);
  });

  test("is finished by the reconciler when no callback comes", async () => {
    const scenario = await payWithCard("refund_pending");
    await requestRefund(scenario);

    await server.advanceClock(2 * MINUTE_MS);

    await expectRefundedOnce(scenario);
  });

  test("is finished once when the call timed out after taking effect", async () => {
    const scenario = await createPaidBooking(server);
    interceptRefund.mockImplementationOnce(async (sendRefund) => {
      await sendRefund();
      throw new Error("Request timed out");
    });
    await requireSuccess(requestRefund(scenario));

    await server.advanceClock(MINUTE_MS);

    await expectRefundedOnce(scenario);
  });

  test("is recorded when it succeeds after a concurrent call was refused", async () => {
    const scenario = await createPaidBooking(server);
    interceptRefund
      .mockImplementationOnce(async (sendRefund) => {
        await requestRefund(scenario);
        return sendRefund();
      })
      .mockRejectedValueOnce(new ProviderRefusalError("The balance is too low."));

    await requestRefund(scenario);

    await expectRefundedOnce(scenario);
  });

  test("is listed for staff after ten minutes", async () => {
    const scenario = await createPaidBooking(server);
    interceptRefund.mockRejectedValue(new Error("Connection refused"));
    await requestRefund(scenario);
    expect(await findListedFlags(scenario, "attention")).toBeUndefined();

    await server.advanceClock(10 * MINUTE_MS);

    expect(await findListedFlags(scenario, "attention")).toEqual(["payment_unresolved"]);
  });
});

describe("a refund that the provider refuses", () => {
  test("leaves the booking paid, with no credit notes", async () => {
    const scenario = await payWithCard("refund_refused");

    await requestRefund(scenario);

    expect(await getBooking(scenario)).toMatchObject({
      status: "paid",
      refund: null,
      invoices: [{ kind: "invoice" }, { kind: "invoice" }],
    });
    expect(await listDayStates(scenario)).toEqual(["booked", "booked"]);
  });

  test("is listed for staff with the provider's reason", async () => {
    const scenario = await payWithCard("refund_refused");

    const { body } = await requestRefund(scenario);

    expect(body.payments).toMatchObject([{ refundRefusal: "The card issuer refused the refund." }]);
    expect(await findListedFlags(scenario, "attention")).toEqual(["refund_refused"]);
  });

  test("leaves the list once dismissed", async () => {
    const scenario = await payWithCard("refund_refused");
    await requestRefund(scenario);

    await requireSuccess(
      staff.post(`/staff/bookings/${scenario.booking.id}/dismiss-refund-refusal`),
    );

    expect(await findListedFlags(scenario, "attention")).toBeUndefined();
  });
});

describe("a refund is refused", () => {
  test("for an unpaid booking", async () => {
    expect((await requestRefund(await createUnpaidBooking(server))).body.code).toBe(
      "booking_not_paid",
    );
  });

  test("for a caller who is not staff", async () => {
    const { production, booking } = await createPaidBooking(server);

    expect(
      (await production.post(`/staff/bookings/${booking.id}/refund`, { reason: "Mine" })).status,
    ).toBe(403);
  });
});

describe("the staff list of bookings", () => {
  test("finds a booking by name, PO number, e-mail address, invoice number or payment reference", async () => {
    const crew = await createCrew(server, { displayName: "Zofia Quill" });
    const { production, booking } = await createPaidBooking(server, {
      crew,
      jobInput: { poNumber: "PO-77812" },
    });

    for (const query of [
      "quill",
      "77812",
      crew.email,
      production.email,
      booking.invoices[0].number,
      booking.paymentId,
    ]) {
      const { items } = await requireSuccess(
        staff.get(`/staff/bookings?query=${encodeURIComponent(query)}`),
      );
      expect({ query, items }).toMatchObject({ query, items: [{ id: booking.id }] });
    }
  });

  test("treats a wildcard as text", async () => {
    await createPaidBooking(server);

    expect((await staff.get("/staff/bookings?query=%25")).body.items).toEqual([]);
  });

  test.each(["crew", "production"] as const)(
    "lists the paid booking of a suspended %s account",
    async (side) => {
      const scenario = await createPaidBooking(server);

      await server.query("update users set suspended_at = now() where id = $1", [
        scenario[side].userId,
      ]);

      expect(await findListedFlags(scenario, "attention")).toEqual(["party_suspended"]);
    },
  );
});
