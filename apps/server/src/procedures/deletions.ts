import { deleteAccount } from "@dailies/core/deletions/delete-account";
import { previewDeletion } from "@dailies/core/deletions/preview";

import { clearSessionCookie } from "../auth/session-cookie";
import { signedInOrSuspended } from "../orpc/context";

const { deletions } = signedInOrSuspended;

export const deletionsProcedures = {
  preview: deletions.preview.handler(({ context }) => previewDeletion(context, context.actor)),
  deleteAccount: deletions.deleteAccount.handler(async ({ context }) => {
    await deleteAccount(context);
    clearSessionCookie(context);
    return {};
  }),
};
