import { oc } from "@orpc/contract";
import * as z from "zod";

import { ClientField } from "./payments";

export const PayoutStatus = z
  .object({ payoutsEnabled: z.boolean(), hasStartedOnboarding: z.boolean() })
  .meta({ id: "PayoutStatus" });
export type PayoutStatus = z.infer<typeof PayoutStatus>;

export const payoutsContract = {
  get: oc
    .route({ method: "GET", path: "/payouts", summary: "Get payout readiness" })
    .output(PayoutStatus),
  startOnboarding: oc
    .route({
      method: "POST",
      path: "/payouts/onboarding",
      summary: "Open the provider's onboarding page",
    })
    .input(z.object({ client: ClientField }).prefault({}))
    .output(PayoutStatus.extend({ url: z.string() })),
};
