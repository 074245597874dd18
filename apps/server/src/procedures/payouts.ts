import { getPayoutStatus, startPayoutOnboarding } from "@dailies/core/payouts/onboarding";

import { signedIn } from "../orpc/context";

export const payoutsProcedures = {
  get: signedIn.payouts.get.handler(({ context }) => getPayoutStatus(context)),
  startOnboarding: signedIn.payouts.startOnboarding.handler(({ context, input }) =>
    startPayoutOnboarding(context, input.client),
  ),
};
