import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";

import {
  CheckoutRequest,
  OnboardingLinkRequest,
  PayoutAccountRequest,
} from "@dailies/server/adapters/payment-protocol";

import { openCheckout } from "./checkouts";
import type { SandboxContext } from "./context";
import { createErrorHandler } from "./errors";
import { capturePayment, findPaymentStatus, refundPayment, voidPayment } from "./payments";
import { createOnboardingLink, createPayoutAccount, getPayoutAccount } from "./payout-accounts";

/** The provider's side of docs/payment-provider.md. */
export function createProtocolRoutes(context: SandboxContext) {
  const { db, baseUrl } = context;

  return new Hono()
    .use(bearerAuth({ token: context.apiKey }))
    .post("/payout-accounts", async (c) => {
      const { crewUserId } = PayoutAccountRequest.parse(await c.req.json());
      return c.json(await createPayoutAccount(db, crewUserId));
    })
    .get("/payout-accounts/:id", async (c) => c.json(await getPayoutAccount(db, c.req.param("id"))))
    .post("/payout-accounts/:id/onboarding-links", async (c) => {
      const { returnUrl } = OnboardingLinkRequest.parse(await c.req.json());
      const linkId = await createOnboardingLink(db, c.req.param("id"), returnUrl);
      return c.json({ url: `${baseUrl}/onboarding/${linkId}` });
    })
    .post("/checkouts", async (c) => {
      const request = CheckoutRequest.parse(await c.req.json());
      await openCheckout(db, request);
      return c.json({ url: `${baseUrl}/checkout/${request.id}` });
    })
    .get("/payments/:id", async (c) => {
      const status = await findPaymentStatus(context, c.req.param("id"));
      return status ? c.json({ status }) : c.json({ code: "unknown_payment" }, 404);
    })
    .post("/payments/:id/capture", async (c) =>
      c.json({ status: await capturePayment(context, c.req.param("id")) }),
    )
    .post("/payments/:id/void", async (c) =>
      c.json({ status: await voidPayment(context, c.req.param("id")) }),
    )
    .post("/payments/:id/refund", async (c) =>
      c.json({ status: await refundPayment(context, c.req.param("id")) }),
    )
    .onError(createErrorHandler(context.logger));
}
