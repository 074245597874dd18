import { openCheckout } from "@dailies/core/payments/open-checkout";
import { settleCheckout } from "@dailies/core/payments/settle";

import { signedIn } from "../orpc/context";

export const paymentsProcedures = {
  openCheckout: signedIn.payments.openCheckout.handler(({ context, input }) =>
    openCheckout(context, input),
  ),
  settleCheckout: signedIn.payments.settleCheckout.handler(({ context, input }) =>
    settleCheckout(context, input.id),
  ),
};
