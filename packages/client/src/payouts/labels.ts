import type { PayoutStatus } from "@dailies/api/types.gen";

export const PAYOUT_LABELS = {
  prompt: "Productions can’t pay you until your payouts are set up.",
  setUp: "Set up payouts",
};

export const PAYOUT_NOTES = {
  fullRate: "You receive your full day rate and kit hire. The production pays our commission.",
  directPayment: "The money goes straight to your own account with the payment provider.",
  privacy: "You give your bank details to the provider. Dailies never sees them.",
};

export function summarisePayouts({ payoutsEnabled, hasStartedOnboarding }: PayoutStatus) {
  if (payoutsEnabled) {
    return {
      tone: "free",
      status: "Ready",
      title: "You’re ready to be paid",
      description: "Productions can pay for any hold that you accept.",
      action: { label: "Change bank details", variant: "secondary" },
    } as const;
  }
  return {
    tone: "primary",
    status: hasStartedOnboarding ? "Setup incomplete" : "Not set up",
    title: "You can’t be paid yet",
    description: hasStartedOnboarding
      ? "The payment provider needs more details, or is still checking the ones you gave."
      : "Add your bank details on the payment provider’s page. You’ll come back here afterwards.",
    action: { label: "Finish setup", variant: "primary" },
  } as const;
}
