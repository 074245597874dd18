import { afterAll, describe, expect, test } from "vitest";

import { ProviderRefusalError } from "@dailies/core/ports/payment-provider";
import { TEST_CARDS } from "@dailies/dev-server/sandbox/test-cards";
import { MINUTE_MS } from "@dailies/rules/dates";
import {
  completeProviderPage,
  createCrew,
  createOpenCheckout,
  createPaidBooking,
  createUnpaidBooking,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

import { getPaymentId, requestCheckout, settleCheckout } from "./helpers";

const CARD_FIELDS = { cardNumber: TEST_CARDS.success.number, expiry: "12/34", securityCode: "123" };

const server = await startTestServer();
const provider = server.context.paymentProvider!;
afterAll(() => server.stop());

function submitForm(url: string, fields: Record<string, string>) {
  return fetch(url, { method: "POST", body: new URLSearchParams(fields), redirect: "manual" });
}

describe("the card page", () => {
  test.each<[string, Record<string, string>]>([
    ["paid", CARD_FIELDS],
    ["declined", { ...CARD_FIELDS, cardNumber: TEST_CARDS.declined.number }],
    ["cancelled", { cancel: "" }],
  ])("returns to the app when the payment is %s", async (outcome, fields) => {
    const scenario = await createUnpaidBooking(server);
    const checkout = await requireSuccess(requestCheckout(scenario, { client: "app" }));

    const response = await submitForm(checkout.url, fields);

    expect(response.headers.get("location")).toBe(`dailies://checkouts/${checkout.id}`);
    expect(await settleCheckout({ ...scenario, checkout })).toMatchObject([{ outcome }]);
  });

  test("has no form-action policy, which would block the return to the app", async () => {
    const { checkout } = await createOpenCheckout(server);

    const { headers } = await server.anonymous.get(checkout.url);

    expect(headers.get("content-security-policy")).not.toContain("form-action");
  });

  test("takes only test cards", async () => {
    const { checkout } = await createOpenCheckout(server);

    const response = await submitForm(checkout.url, { ...CARD_FIELDS, cardNumber: "1234" });

    expect(response.status).toBe(400);
    expect(await response.text()).toContain("Use one of the test cards below.");
  });

  test("escapes the description of a payment", async () => {
    const { checkout } = await createOpenCheckout(server);
    await server.query("update sandbox_provider.checkout_lines set description = '<b>Siân</b>'");

    expect((await server.anonymous.get(checkout.url)).body).toContain("&lt;b&gt;Siân");
  });

  test("has no form once it is paid", async () => {
    const { checkout } = await createPaidBooking(server);

    const { body } = await server.anonymous.get(checkout.url);

    expect(body).toContain("This payment page is closed");
    expect(body).not.toContain("<form");
  });

  test("ignores a card that is submitted after the payment", async () => {
    const { checkout, booking } = await createPaidBooking(server);

    await submitForm(checkout.url, CARD_FIELDS);

    expect(await provider.getPaymentStatus(booking.paymentId)).toBe("captured");
  });
});

test.each<[boolean, Record<string, string>]>([
  [true, { holderName: "Tom", sortCode: "108800", accountNumber: "00012345" }],
  [false, { cancel: "" }],
])("the onboarding page returns with payoutsEnabled %s", async (payoutsEnabled, fields) => {
  const crew = await createCrew(server, { payoutsEnabled: false });
  const { url } = await requireSuccess(crew.post("/payouts/onboarding"));

  const response = await submitForm(url, fields);

  expect(response.headers.get("location")).toBe(`${server.url}/payouts`);
  expect(await requireSuccess(crew.get("/profile"))).toMatchObject({ payoutsEnabled });
});

describe("a refund", () => {
  async function payWithCard(card: string) {
    const scenario = await createOpenCheckout(server);
    await requireSuccess(completeProviderPage(server, scenario.checkout.url, { card }));
    return getPaymentId(server, scenario);
  }

  test("to the refund_refused card leaves the payment captured", async () => {
    const paymentId = await payWithCard("refund_refused");

    await expect(provider.refundPayment(paymentId)).rejects.toBeInstanceOf(ProviderRefusalError);

    expect(await provider.getPaymentStatus(paymentId)).toBe("captured");
  });

  test("to the refund_pending card finishes a minute later", async () => {
    const paymentId = await payWithCard("refund_pending");
    expect(await provider.refundPayment(paymentId)).toBe("refund_pending");

    await server.advanceClock(MINUTE_MS);

    expect(await provider.getPaymentStatus(paymentId)).toBe("refunded");
  });
});

test("the ledger outlives the server that wrote it", async () => {
  const secondServer = await server.startSecondServer();
  const { booking } = await createPaidBooking(secondServer);

  await secondServer.stop();

  expect(await provider.getPaymentStatus(booking.paymentId)).toBe("captured");
});
