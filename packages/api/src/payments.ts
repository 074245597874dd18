import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";
import { CLIENT_KINDS } from "@dailies/rules/links";
import { PAYMENT_OUTCOMES } from "@dailies/rules/payments";

import { Booking, PaymentProblem } from "./bookings";
import { Id, IdParam } from "./fields";

export const ClientField = z
  .enum(CLIENT_KINDS)
  .default("web")
  .describe("Where the provider's page returns to.");

export const Checkout = z
  .object({
    id: z.string(),
    payments: z.array(
      z.object({
        booking: Booking,
        outcome: z.enum(PAYMENT_OUTCOMES),
        problem: PaymentProblem.nullable(),
      }),
    ),
  })
  .meta({ id: "Checkout" });
export type Checkout = z.infer<typeof Checkout>;

const CheckoutInput = z.object({
  bookingIds: z
    .array(Id)
    .min(1, "Choose a booking to pay for.")
    .max(LIMITS.pageSize, `Pay for at most ${LIMITS.pageSize} bookings at once.`),
  expectedTotalPence: z
    .int("Check the total, then pay again.")
    .optional()
    .describe("The total on the payer's screen."),
  client: ClientField,
});
export type CheckoutInput = z.infer<typeof CheckoutInput>;

export const paymentsContract = {
  openCheckout: oc
    .route({ method: "POST", path: "/checkouts", summary: "Open the provider's card page" })
    .input(CheckoutInput)
    .output(z.object({ id: z.string(), url: z.string() })),
  settleCheckout: oc
    .route({
      method: "POST",
      path: "/checkouts/{id}/settle",
      summary: "Ask the provider what happened and return the result; repeatable",
    })
    .input(IdParam)
    .output(Checkout),
};
