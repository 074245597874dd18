import { getAccount } from "@dailies/core/accounts/account";

import { confirmEmailChange, requestEmailChange } from "../auth/email-changes";
import { limitCodeAttempts, limitCodeRequests } from "../auth/limits";
import { signedIn } from "../orpc/context";

const { emailChanges } = signedIn;

export const emailChangesProcedures = {
  request: emailChanges.request.handler(async ({ context, input: { email } }) => {
    await limitCodeRequests(context, email);
    return requestEmailChange(context, email);
  }),
  confirm: emailChanges.confirm.handler(async ({ context, input }) => {
    await limitCodeAttempts(context);
    await confirmEmailChange(context, input);
    return getAccount(context);
  }),
};
