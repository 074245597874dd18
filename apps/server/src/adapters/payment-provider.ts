import type * as z from "zod";

import { type PaymentProvider, ProviderRefusalError } from "@dailies/core/ports/payment-provider";

import {
  PageResponse,
  PaymentResponse,
  PayoutAccountResponse,
  RefusalResponse,
  UnknownPaymentResponse,
} from "./payment-protocol";

const DEFAULT_TIMEOUT_MS = 10_000;

interface PaymentProviderOptions {
  url: string;
  apiKey: string;
  timeoutMs?: number;
}

/** Returns null unless `response` has `status` and a JSON body that matches `schema`. */
async function matchErrorBody<Body>(response: Response, status: number, schema: z.ZodType<Body>) {
  if (response.status !== status) return null;
  return schema.safeParse(await response.json().catch(() => null)).data ?? null;
}

async function parseResponse<Body>(response: Response, schema: z.ZodType<Body>): Promise<Body> {
  if (response.ok) return schema.parse(await response.json());

  const refusal = await matchErrorBody(response, 422, RefusalResponse);
  if (refusal) throw new ProviderRefusalError(refusal.message);
  throw new Error(`Payment provider returned HTTP ${response.status} for ${response.url}`);
}

/** Creates the HTTP client for the protocol in docs/payment-provider.md. */
export function createPaymentProvider({
  url,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: PaymentProviderOptions): PaymentProvider {
  const baseUrl = `${url.replace(/\/$/, "")}/v1`;

  function sendRequest(method: "GET" | "POST", path: string, body?: object) {
    return fetch(`${baseUrl}${path}`, {
      method,
      headers: { authorization: `Bearer ${apiKey}`, "content-type": "application/json" },
      ...(body && { body: JSON.stringify(body) }),
      // Following a redirect can turn a POST into a GET, whose 200 would read as success.
      redirect: "error",
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  async function sendPaymentCommand(paymentId: string, command: "capture" | "void" | "refund") {
    const response = await sendRequest("POST", `/payments/${paymentId}/${command}`, {});
    return (await parseResponse(response, PaymentResponse)).status;
  }

  return {
    async createPayoutAccount(crewUserId) {
      const response = await sendRequest("POST", "/payout-accounts", { crewUserId });
      return parseResponse(response, PayoutAccountResponse);
    },
    async getPayoutAccount(payoutAccountId) {
      const response = await sendRequest("GET", `/payout-accounts/${payoutAccountId}`);
      return parseResponse(response, PayoutAccountResponse);
    },
    async createOnboardingLink(payoutAccountId, returnUrl) {
      const path = `/payout-accounts/${payoutAccountId}/onboarding-links`;
      return parseResponse(await sendRequest("POST", path, { returnUrl }), PageResponse);
    },
    async openCheckout(request) {
      return parseResponse(await sendRequest("POST", "/checkouts", request), PageResponse);
    },
    async getPaymentStatus(paymentId) {
      const response = await sendRequest("GET", `/payments/${paymentId}`);
      if (await matchErrorBody(response, 404, UnknownPaymentResponse)) return null;
      return (await parseResponse(response, PaymentResponse)).status;
    },
    capturePayment: (paymentId) => sendPaymentCommand(paymentId, "capture"),
    voidPayment: (paymentId) => sendPaymentCommand(paymentId, "void"),
    refundPayment: (paymentId) => sendPaymentCommand(paymentId, "refund"),
  };
}
