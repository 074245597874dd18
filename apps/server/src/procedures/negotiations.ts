import { challengePencilsAhead } from "@dailies/core/negotiations/challenge";
import { counterPencil } from "@dailies/core/negotiations/counter";
import { acceptRenewal, declineRenewal, requestRenewal } from "@dailies/core/negotiations/renewal";
import { reofferPencil } from "@dailies/core/negotiations/reoffer";

import { signedIn } from "../orpc/context";

export const negotiationsProcedures = {
  challenge: signedIn.negotiations.challenge.handler(({ context, input }) =>
    challengePencilsAhead(context, input.id),
  ),
  requestRenewal: signedIn.negotiations.requestRenewal.handler(({ context, input }) =>
    requestRenewal(context, input),
  ),
  acceptRenewal: signedIn.negotiations.acceptRenewal.handler(({ context, input }) =>
    acceptRenewal(context, input.id),
  ),
  declineRenewal: signedIn.negotiations.declineRenewal.handler(({ context, input }) =>
    declineRenewal(context, input.id),
  ),
  counter: signedIn.negotiations.counter.handler(({ context, input }) =>
    counterPencil(context, input),
  ),
  reoffer: signedIn.negotiations.reoffer.handler(({ context, input }) =>
    reofferPencil(context, input.id),
  ),
};
