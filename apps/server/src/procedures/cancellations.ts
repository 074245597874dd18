import { declineCancellation } from "@dailies/core/cancellations/decline";
import {
  answerCancellation,
  requestCancellation,
  withdrawCancellation,
} from "@dailies/core/cancellations/request";

import { signedIn, signedInOrSuspended } from "../orpc/context";

const { cancellations } = signedInOrSuspended;

export const cancellationsProcedures = {
  request: cancellations.request.handler(({ context, input }) =>
    requestCancellation(context, input),
  ),
  answer: cancellations.answer.handler(({ context, input }) => answerCancellation(context, input)),
  withdraw: cancellations.withdraw.handler(({ context, input }) =>
    withdrawCancellation(context, input.id),
  ),
  decline: signedIn.cancellations.decline.handler(({ context, input }) =>
    declineCancellation(context, input),
  ),
};
