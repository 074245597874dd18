import type { Handler, HonoRequest } from "hono";
import { Webhook, WebhookVerificationError } from "standardwebhooks";

import { settlePayment } from "@dailies/core/payments/settle";
import { refreshPayoutAccount } from "@dailies/core/payouts/refresh";
import { Refusal } from "@dailies/core/refusal";

import { ProviderCallback } from "../adapters/payment-protocol";
import type { AppEnv } from "./env";

const USE_CASES_BY_TYPE = {
  "payment.updated": settlePayment,
  "payout_account.updated": refreshPayoutAccount,
};

/** Checks the signature of `request` and its timestamp, against real time, then parses the body. */
export async function verifyCallback(
  webhook: Webhook,
  request: HonoRequest,
): Promise<ProviderCallback> {
  const body = new Uint8Array(await request.arrayBuffer());
  try {
    return ProviderCallback.parse(webhook.verify(body, request.header()));
  } catch (error) {
    throw error instanceof WebhookVerificationError
      ? new Refusal(401, "invalid_signature", error.message)
      : new Refusal(400, "invalid_callback", "The body is not a known callback.");
  }
}

/** The callback supplies only an id. The use case asks the provider for the state. */
export function handlePaymentCallback(callbackSecret: string): Handler<AppEnv> {
  const webhook = new Webhook(callbackSecret);
  return async (c) => {
    const { type, data } = await verifyCallback(webhook, c.req);
    await USE_CASES_BY_TYPE[type](c.get("context"), data.id);
    return c.body(null, 204);
  };
}
