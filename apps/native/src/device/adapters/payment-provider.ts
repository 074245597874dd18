import { createHostedPaymentSheet } from "@/payments/hosted-payment-sheet";

import type { CreatePaymentSheet } from "../payment-sheet";
import type { PayoutOnboarding } from "../payout-onboarding";
import { authBrowser } from "./auth-browser";

function openProviderPage(url: string, returnPath: string) {
  return authBrowser.openSession(url, authBrowser.createReturnUrl(returnPath));
}

export const createPaymentSheet: CreatePaymentSheet = (api) =>
  createHostedPaymentSheet(api, openProviderPage);

export const payoutOnboarding: PayoutOnboarding = {
  open: (url) => openProviderPage(url, "/payouts"),
};
