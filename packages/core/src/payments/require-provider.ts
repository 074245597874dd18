import type { Context } from "../context";
import { type PaymentProvider, ProviderRefusalError } from "../ports/payment-provider";
import { ConflictError } from "../refusal";

export const NO_PROVIDER_PROBLEM = {
  code: "payments_not_configured",
  message: "Card payments are not set up",
};

export function requireProvider({ paymentProvider }: Context): PaymentProvider {
  if (!paymentProvider) {
    throw new ConflictError(NO_PROVIDER_PROBLEM.code, NO_PROVIDER_PROBLEM.message);
  }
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
    if (error instanceof ProviderRefusalError) {
      throw new ConflictError(
        "provider_refused",
        "The payment provider turned this down. Nothing has been charged. Please contact us.",
      );
    }
    throw new ConflictError(
      "provider_unavailable",
      "We could not reach the payment provider. Nothing has been charged. Please try again.",
    );
  }
}
