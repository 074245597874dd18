import * as z from "zod";

import { PROVIDER_PAYMENT_STATUSES } from "@dailies/core/ports/payment-provider";
import { APP_SCHEME } from "@dailies/rules/links";

/** The path on our server to which the provider posts a `ProviderCallback`. */
export const CALLBACK_PATH = "/api/callbacks/payment-provider";

const ProviderId = z.string().regex(/^[\w-]{1,128}$/);

const ReturnUrl = z.url({ protocol: new RegExp(`^(https?|${APP_SCHEME})$`) });

export const PayoutAccountRequest = z.object({ crewUserId: ProviderId });
export const PayoutAccountResponse = z.object({ id: ProviderId, payoutsEnabled: z.boolean() });

export const OnboardingLinkRequest = z.object({ returnUrl: ReturnUrl });

export const CheckoutRequest = z.object({
  id: ProviderId,
  returnUrl: ReturnUrl,
  payments: z
    .array(
      z.object({
        id: ProviderId,
        bookingId: ProviderId,
        description: z.string(),
        payoutAccountId: ProviderId,
        payeePence: z.int().positive(),
        feePence: z.int().nonnegative(),
      }),
    )
    .min(1),
});

/** Clients navigate to `url`, so any scheme other than http(s) is rejected. */
export const PageResponse = z.object({ url: z.url({ protocol: /^https?$/ }) });

export const PaymentResponse = z.object({ status: z.enum(PROVIDER_PAYMENT_STATUSES) });

/** The body of a 422. `code` distinguishes it from a response of a proxy or a framework. */
export const RefusalResponse = z.object({ code: z.literal("refused"), message: z.string() });

/** The body of a 404. `code` distinguishes it from the response to a misconfigured URL. */
export const UnknownPaymentResponse = z.object({ code: z.literal("unknown_payment") });

export const ProviderCallback = z.object({
  type: z.enum(["payment.updated", "payout_account.updated"]),
  data: z.object({ id: ProviderId }),
});
export type ProviderCallback = z.infer<typeof ProviderCallback>;
