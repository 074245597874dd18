import { randomUUID } from "node:crypto";

import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from "vitest";

import { ProviderRefusalError } from "@dailies/core/ports/payment-provider";
import { signCallback } from "@dailies/dev-server/sandbox/callbacks";
import { SANDBOX_CALLBACK_SECRET } from "@dailies/dev-server/start-dev-server";
import { createLogger } from "@dailies/logger/logger";
import { MINUTE_MS } from "@dailies/rules/dates";
import {
  completeProviderPage,
  createOpenCheckout,
  createUnpaidBooking,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

import {
  expectNotCharged,
  expectPaidOnce,
  getBooking,
  getPaymentId,
  listLedgerStatuses,
  postCallback,
  requestCheckout,
  sendSignedCallback,
  settleCheckout,
} from "./helpers";

const TIMEOUT_ERROR = new Error("Injected provider timeout");

const server = await startTestServer({ logger: createLogger("silent") });
const provider = server.context.paymentProvider!;
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

/** The card is authorised, and the server has not been told. */
async function createAuthorisedPayment() {
  const scenario = await createOpenCheckout(server);
  await completeProviderPage(server, scenario.checkout.url, { callback: "never" });
  return { ...scenario, paymentId: await getPaymentId(server, scenario) };
}

/** The days are secured, and every capture times out until the mocks are restored. */
async function createCapturingPayment() {
  const scenario = await createAuthorisedPayment();
  vi.spyOn(provider, "capturePayment").mockRejectedValue(TIMEOUT_ERROR);
  expect(await settleCheckout(scenario)).toMatchObject([{ outcome: "processing" }]);
  return scenario;
}

describe("a callback", () => {
  test("that is lost is replaced by the reconciler", async () => {
    const scenario = await createAuthorisedPayment();
    expect((await getBooking(scenario)).status).toBe("awaiting_payment");

    await server.advanceClock(MINUTE_MS);

    await expectPaidOnce(server, scenario);
  });

  test("that is lost is replaced by the payer's return in a new session", async () => {
    const scenario = await createAuthorisedPayment();
    const production = await server.signIn(scenario.production.email);

    expect(await settleCheckout({ ...scenario, production })).toMatchObject([
      { outcome: "paid", booking: { status: "paid" } },
    ]);
  });

  test("that arrives twice books once", async () => {
    const scenario = await createOpenCheckout(server);

    await completeProviderPage(server, scenario.checkout.url, { callback: "twice" });

    await expectPaidOnce(server, scenario);
  });

  test("for a decline that arrives after the success changes nothing", async () => {
    const scenario = await createOpenCheckout(server);
    await completeProviderPage(server, scenario.checkout.url, {
      outcome: "declined",
      callback: "never",
    });
    await completeProviderPage(server, scenario.checkout.url);

    const id = await getPaymentId(server, scenario);
    await sendSignedCallback(server, "payment.updated", { id, status: "declined" });

    await expectPaidOnce(server, scenario);
  });

  test("cannot claim a status that the provider does not report", async () => {
    const scenario = await createOpenCheckout(server);
    const id = await getPaymentId(server, scenario);

    const response = await sendSignedCallback(server, "payment.updated", {
      id,
      status: "captured",
    });

    expect(response.status).toBe(204);
    expect((await getBooking(scenario)).status).toBe("awaiting_payment");
  });

  test.each<[string, (payload: object) => RequestInit]>([
    ["no signature", (payload) => ({ method: "POST", body: JSON.stringify(payload) })],
    ["another secret", (payload) => signCallback(btoa("another-secret"), payload)],
    [
      "an expired timestamp",
      (payload) => signCallback(SANDBOX_CALLBACK_SECRET, payload, new Date(0)),
    ],
    [
      "another body's signature",
      (payload) => ({
        ...signCallback(SANDBOX_CALLBACK_SECRET, {}),
        body: JSON.stringify(payload),
      }),
    ],
  ])("with %s changes nothing", async (_description, buildRequest) => {
    const scenario = await createAuthorisedPayment();
    const payload = { type: "payment.updated", data: { id: scenario.paymentId } };

    const response = await postCallback(server, buildRequest(payload));

    expect(response.status).toBe(401);
    expect(await listLedgerStatuses(server, scenario)).toEqual(["authorised"]);
  });

  test.each([
    { type: "payment.updated", id: randomUUID(), expectedStatus: 204 },
    { type: "payment.updated", id: "not-a-uuid", expectedStatus: 204 },
    { type: "payout_account.updated", id: "unknown", expectedStatus: 204 },
    { type: "payout_account.updated", id: "\0", expectedStatus: 400 },
    { type: "unknown.type", id: "unknown", expectedStatus: 400 },
  ])("of $type for an unknown id answers $expectedStatus", async ({ type, id, expectedStatus }) => {
    expect((await sendSignedCallback(server, type, { id })).status).toBe(expectedStatus);
  });
});

describe("a capture", () => {
  test("that the server did not record before it stopped is recorded after a restart", async () => {
    const scenario = await createCapturingPayment();
    vi.restoreAllMocks();
    // A crash leaves this state: captured at the provider and `capturing` in the database.
    await provider.capturePayment(scenario.paymentId);
    expect((await getBooking(scenario)).status).toBe("awaiting_payment");

    const restartedServer = await server.startSecondServer();
    onTestFinished(() => restartedServer.stop());
    await restartedServer.advanceClock(MINUTE_MS);

    await expectPaidOnce(server, scenario);
  });

  test("whose response is lost is found by a look-up", async () => {
    const scenario = await createAuthorisedPayment();
    const { capturePayment } = provider;
    vi.spyOn(provider, "capturePayment").mockImplementation(async (paymentId) => {
      await capturePayment(paymentId);
      throw TIMEOUT_ERROR;
    });

    await settleCheckout(scenario);

    await expectPaidOnce(server, scenario);
  });

  test("that is refused voids the authorisation", async () => {
    const scenario = await createOpenCheckout(server);

    await completeProviderPage(server, scenario.checkout.url, { card: "capture_refused" });

    await expectNotCharged(server, scenario);
    expect(await settleCheckout(scenario)).toMatchObject([
      { problem: { code: "capture_refused" } },
    ]);
  });

  test("that is refused frees the days for another card", async () => {
    const scenario = await createOpenCheckout(server);
    await completeProviderPage(server, scenario.checkout.url, { card: "capture_refused" });

    const retry = await requireSuccess(requestCheckout(scenario));
    await completeProviderPage(server, retry.url);

    await expectPaidOnce(server, scenario);
  });

  test("whose authorisation lapses frees the days", async () => {
    const scenario = await createCapturingPayment();
    await provider.voidPayment(scenario.paymentId);

    await settleCheckout(scenario);

    await expectNotCharged(server, scenario);
    expect(await getBooking(scenario)).toMatchObject({
      paymentProblem: null,
      pencil: { isCapturing: false },
    });
  });
});

describe("while a payment is capturing", () => {
  test("its pencil does not expire, and is booked when the provider recovers", async () => {
    const scenario = await createCapturingPayment();

    await server.setClock(scenario.pencil.expiresAt);
    expect((await getBooking(scenario)).pencil).toMatchObject({
      status: "held",
      isCapturing: true,
    });
    vi.restoreAllMocks();
    await server.advanceClock(MINUTE_MS);

    await expectPaidOnce(server, scenario);
  });

  test("its pencil cannot be ended", async () => {
    const { crew, production, job, pencil } = await createCapturingPayment();

    const responses = await Promise.all([
      production.post(`/pencils/${pencil.id}/release`),
      production.post(`/jobs/${job.id}/cancel`),
      crew.post(`/pencils/${pencil.id}/decline`),
      crew.put(`/unavailable/${pencil.dates[0]}`, { declinePencilIds: [pencil.id] }),
    ]);

    for (const { body } of responses) expect(body.code).toBe("payment_in_progress");
  });

  test("a new checkout for its booking is refused", async () => {
    const scenario = await createCapturingPayment();

    expect((await requestCheckout(scenario)).body.code).toBe("payment_in_progress");
  });

  test("it owns its days", async () => {
    const { crew } = await createCapturingPayment();
    const competing = await createUnpaidBooking(server, { crew });

    expect((await requestCheckout(competing)).body.code).toBe("days_taken");
  });

  test("it owns its place on the job", async () => {
    const { production, job } = await createCapturingPayment();
    const competing = await createUnpaidBooking(server, { production, job });

    expect((await requestCheckout(competing)).body.code).toBe("job_full");
  });
});

describe("a provider failure", () => {
  test.each([
    { error: TIMEOUT_ERROR, expectedCode: "provider_unavailable" },
    { error: new ProviderRefusalError("Over the limit."), expectedCode: "provider_refused" },
  ])("at checkout answers $expectedCode and allows a retry", async ({ error, expectedCode }) => {
    const scenario = await createUnpaidBooking(server);
    vi.spyOn(provider, "openCheckout").mockRejectedValueOnce(error);

    expect((await requestCheckout(scenario)).body.code).toBe(expectedCode);
    const retry = await requireSuccess(requestCheckout(scenario));
    await completeProviderPage(server, retry.url);

    await expectPaidOnce(server, scenario);
  });

  test("during a callback answers 500, so that the provider retries", async () => {
    const { paymentId } = await createAuthorisedPayment();
    vi.spyOn(provider, "getPaymentStatus").mockRejectedValue(TIMEOUT_ERROR);

    const response = await sendSignedCallback(server, "payment.updated", { id: paymentId });

    expect(response.status).toBe(500);
  });

  test("that leaves an old tab payable after a retry leaves no authorisation open", async () => {
    const scenario = await createOpenCheckout(server);
    vi.spyOn(provider, "voidPayment").mockRejectedValue(TIMEOUT_ERROR);
    const retry = await requireSuccess(requestCheckout(scenario));
    await completeProviderPage(server, retry.url);
    await completeProviderPage(server, scenario.checkout.url, { callback: "never" });
    expect(await listLedgerStatuses(server, scenario)).toEqual(["authorised", "captured"]);

    vi.restoreAllMocks();
    await server.advanceClock(MINUTE_MS);

    await expectPaidOnce(server, scenario);
  });
});
