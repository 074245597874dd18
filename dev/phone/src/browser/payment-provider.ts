import type { CreatePaymentSheet } from "@/device/payment-sheet";
import type { PayoutOnboarding } from "@/device/payout-onboarding";
import { createHostedPaymentSheet } from "@/payments/hosted-payment-sheet";

import { showAlert } from "./dialogs";

type OutcomesByLabel = Record<string, "success" | "declined" | "cancelled">;

const CARD_OUTCOMES: OutcomesByLabel = {
  "Successful card": "success",
  "Declined card": "declined",
  Cancel: "cancelled",
};
const ONBOARDING_OUTCOMES: OutcomesByLabel = { "Enable payouts": "success", Cancel: "cancelled" };

/** Asks for an outcome, and has the sandbox apply it to its page at `url`. */
async function completeSandboxPage(
  url: string,
  title: string,
  outcomes: OutcomesByLabel,
): Promise<void> {
  const label = await showAlert(title, "Choose a result. No money moves.", Object.keys(outcomes));
  const response = await fetch(new URL("/dev/provider/complete", url).href, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ url, outcome: outcomes[label] ?? "cancelled" }),
  });
  if (!response.ok) throw new Error(`The sandbox answered ${response.status} for ${url}.`);
}

export const createPaymentSheet: CreatePaymentSheet = (api) =>
  createHostedPaymentSheet(api, (url) => completeSandboxPage(url, "Test payment", CARD_OUTCOMES));

export const payoutOnboarding: PayoutOnboarding = {
  open: (url) => completeSandboxPage(url, "Test payout setup", ONBOARDING_OUTCOMES),
};
