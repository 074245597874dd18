import type { Context } from "../context";
import type { PaymentProvider } from "../ports/payment-provider";
import { ConflictError } from "../refusal";

export function requireProvider({ paymentProvider }: Context): PaymentProvider {
  if (!paymentProvider)
    throw new ConflictError("payments_not_configured", "Card payments are not set up");
  return paymentProvider;
}

/** Runs a provider call that a user is waiting for, and converts its failure to a refusal. */
export async function callProvider<Result>(
  context: Context,
  call: (provider: PaymentProvider) => Promise<Result>,
): Promise<Result> {
  const provider = requireProvider(context);
  try {
    return await call(provider);
  } catch (error) {
    context.logger.error({ err: error }, "Payment provider call failed");
    throw new ConflictError(
      "provider_unavailable",
      "We could not reach the payment provider. Nothing has been charged. Please try again.",
    );
  }
}
