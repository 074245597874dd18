import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import { expect, onTestFinished, test } from "vitest";

import { ProviderRefusalError } from "@dailies/core/ports/payment-provider";
import { createPaymentProvider } from "@dailies/server/adapters/payment-provider";

const REFUSAL_BODY = JSON.stringify({ code: "refused", message: "Card closed." });

async function createStubbedProvider(listener: RequestListener, timeoutMs?: number) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createPaymentProvider({ url, apiKey: "key", timeoutMs });
}

function respondWith(status: number, body: string): RequestListener {
  return (_request, response) => response.writeHead(status).end(body);
}

async function expectUnknownOutcome(call: Promise<unknown>) {
  await expect(call).rejects.not.toBeInstanceOf(ProviderRefusalError);
}

test("a 422 with the refusal code is a ProviderRefusalError with the provider's message", async () => {
  const provider = await createStubbedProvider(respondWith(422, REFUSAL_BODY));

  await expect(provider.capturePayment("id")).rejects.toStrictEqual(
    new ProviderRefusalError("Card closed."),
  );
});

test.each([400, 401, 403, 404, 409, 429, 500, 503])("HTTP %i is not a refusal", async (status) => {
  const provider = await createStubbedProvider(respondWith(status, REFUSAL_BODY));

  await expectUnknownOutcome(provider.capturePayment("id"));
});

test("a 422 without the refusal code is not a refusal", async () => {
  const provider = await createStubbedProvider(respondWith(422, "<h1>Unprocessable</h1>"));

  await expectUnknownOutcome(provider.capturePayment("id"));
});

test("a 200 with an unknown status is an error", async () => {
  const provider = await createStubbedProvider(respondWith(200, '{"status":"ok"}'));

  await expectUnknownOutcome(provider.capturePayment("id"));
});

test.each<[string, RequestListener]>([
  ["headers", () => {}],
  ["body", (_request, response) => response.writeHead(200).write("{")],
])("a call times out while waiting for the response's %s", async (_part, listener) => {
  const provider = await createStubbedProvider(listener, 50);

  await expectUnknownOutcome(provider.capturePayment("id"));
});

test("a redirect is not followed", async () => {
  const provider = await createStubbedProvider((request, response) =>
    request.method === "POST"
      ? response.writeHead(302, { location: "/moved" }).end()
      : response.end('{"status":"captured"}'),
  );

  await expectUnknownOutcome(provider.capturePayment("id"));
});

test("a 404 without the unknown_payment code does not mean an unknown payment", async () => {
  const provider = await createStubbedProvider(respondWith(404, "Not Found"));

  await expectUnknownOutcome(provider.getPaymentStatus("id"));
});

test("a page URL that is not http(s) is an error", async () => {
  const provider = await createStubbedProvider(respondWith(200, '{"url":"javascript:void(0)"}'));

  await expectUnknownOutcome(provider.createOnboardingLink("id", "dailies://payouts"));
});
