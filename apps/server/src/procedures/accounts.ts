import { getAccount, updateAccount } from "@dailies/core/accounts/account";

import { signedIn, signedInOrSuspended } from "../orpc/context";

export const accountsProcedures = {
  get: signedInOrSuspended.accounts.get.handler(({ context }) => getAccount(context)),
  update: signedIn.accounts.update.handler(({ context, input }) => updateAccount(context, input)),
};
