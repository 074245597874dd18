import { expect } from "vitest";

import { signCallback } from "@dailies/dev-server/sandbox/callbacks";
import type { LedgerEntry } from "@dailies/dev-server/sandbox/payments";
import { SANDBOX_CALLBACK_SECRET } from "@dailies/dev-server/start-dev-server";
import { CALLBACK_PATH } from "@dailies/server/adapters/payment-protocol";
import { JOB_INPUT, listNotifications, requireSuccess } from "@dailies/test/fixtures";
import type { TestServer, TestUser } from "@dailies/test/server";

interface Scenario {
  crew: TestUser;
  production: TestUser;
  booking: { id: string };
}

export function getBooking({ production, booking }: Scenario) {
  return requireSuccess(production.get(`/bookings/${booking.id}`));
}

export function requestCheckout({ production, booking }: Scenario, input: object = {}) {
  return production.post("/checkouts", { bookingIds: [booking.id], ...input });
}

/** Does what the payer's return does, and gives the result of each payment. */
export async function settleCheckout(scenario: { production: TestUser; checkout: { id: string } }) {
  const { production, checkout } = scenario;
  return (await requireSuccess(production.post(`/checkouts/${checkout.id}/settle`))).payments;
}

/** Returns the id of the booking's latest payment. */
export async function getPaymentId(server: TestServer, { booking }: Scenario): Promise<string> {
  const [payment] = await server.query(
    "select id from payments where booking_id = $1 order by id desc",
    [booking.id],
  );
  return payment.id;
}

/** Lists the booking's payments as the provider records them. */
export async function listLedgerEntries(server: TestServer, { booking }: Scenario) {
  await server.drainTasks();
  const { items } = await requireSuccess<{ items: LedgerEntry[] }>(
    server.anonymous.get("/dev/provider/payments"),
  );
  return items.filter((entry) => entry.bookingId === booking.id);
}

export async function listLedgerStatuses(server: TestServer, scenario: Scenario) {
  return (await listLedgerEntries(server, scenario)).map((entry) => entry.status);
}

/** Lists the crew member's calendar state on each date of `JOB_INPUT`. */
export async function listDayStates({ crew }: Scenario): Promise<string[]> {
  const [from, to] = JOB_INPUT.dates;
  const { items } = await requireSuccess(crew.get(`/calendar?from=${from}&to=${to}`));
  return items.map((day: any) => day.state);
}

export function postCallback(server: TestServer, request: RequestInit) {
  return fetch(server.url + CALLBACK_PATH, request);
}

export function sendSignedCallback(server: TestServer, type: string, data: object) {
  return postCallback(server, signCallback(SANDBOX_CALLBACK_SECRET, { type, data }));
}

/** Disables the account at the provider without a callback, and returns its id. */
export async function disablePayoutAccount(server: TestServer, { crew }: Scenario) {
  const [account] = await server.query<{ id: string }>(
    `update sandbox_provider.payout_accounts set payouts_enabled = false
     where id = (select payout_account_id from public.payout_accounts where crew_user_id = $1)
     returning id`,
    [crew.userId],
  );
  return account!.id;
}

/** Lists the totals of the booking's invoices: the crew member's, then the operator's. */
export async function listInvoiceTotals(scenario: Scenario): Promise<number[]> {
  return (await getBooking(scenario)).invoices.map((invoice: any) => invoice.totalPence);
}

/**
 * Asserts one capture, no open authorisation, a paid booking, invoices that equal the capture, and
 * one notification and mail per side.
 */
export async function expectPaidOnce(server: TestServer, scenario: Scenario) {
  const entries = await listLedgerEntries(server, scenario);
  const charges = entries.filter(({ status }) => status !== "voided");
  expect(charges).toMatchObject([{ status: "captured" }]);
  expect(await listInvoiceTotals(scenario)).toEqual([charges[0]!.payeePence, charges[0]!.feePence]);
  expect(await getBooking(scenario)).toMatchObject({
    status: "paid",
    pencil: { status: "booked" },
  });
  for (const user of [scenario.crew, scenario.production]) {
    const notifications = await listNotifications(server, user, "booking_paid");
    expect(notifications.filter((item) => item.bookingId === scenario.booking.id)).toHaveLength(1);
    const mails = await server.readMail(user.email);
    const confirmations = mails.filter(
      ({ subject, text }) => /(is|has) booked/.test(subject) && text.includes(scenario.booking.id),
    );
    expect(confirmations).toHaveLength(1);
  }
}

/** Asserts no capture, no open authorisation, no invoice, and one notification that says so. */
export async function expectNotCharged(server: TestServer, scenario: Scenario) {
  const statuses = await listLedgerStatuses(server, scenario);
  expect(statuses.filter((status) => status !== "voided")).toEqual([]);
  expect(await getBooking(scenario)).toMatchObject({ paidAt: null, contact: null, invoices: [] });
  expect(await listNotifications(server, scenario.production, "payment_voided")).toMatchObject([
    { bookingId: scenario.booking.id, title: "You were not charged" },
  ]);
}
