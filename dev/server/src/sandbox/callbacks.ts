import { randomUUID } from "node:crypto";

import { Webhook } from "standardwebhooks";

import type { ProviderCallback } from "@dailies/server/adapters/payment-protocol";

import type { SandboxContext } from "./context";

const CALLBACK_TIMEOUT_MS = 30_000;

/** Builds the POST of `payload` with its Standard Webhooks signature. */
export function signCallback(secret: string, payload: object, signedAt = new Date()) {
  const messageId = `msg_${randomUUID()}`;
  const body = JSON.stringify(payload);
  const headers = {
    "content-type": "application/json",
    "webhook-id": messageId,
    "webhook-timestamp": String(Math.floor(signedAt.getTime() / 1000)),
    "webhook-signature": new Webhook(secret).sign(messageId, signedAt, body),
  };
  return { method: "POST", headers, body };
}

/** Creates a `deliverCallback` that posts to `callbackUrl` once, without retries. */
export function createCallbackSender(callbackUrl: string, secret: string) {
  return async (callback: ProviderCallback): Promise<void> => {
    const response = await fetch(callbackUrl, {
      ...signCallback(secret, callback),
      signal: AbortSignal.timeout(CALLBACK_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`${callbackUrl} returned HTTP ${response.status}`);
  };
}

/** Delivers `callbacks` in order. A failed delivery is logged and does not fail the caller. */
export async function deliverCallbacks(context: SandboxContext, callbacks: ProviderCallback[]) {
  for (const callback of callbacks) {
    try {
      await context.deliverCallback(callback);
    } catch (error) {
      context.logger.warn({ err: error, callback }, "Sandbox callback delivery failed");
    }
  }
}
