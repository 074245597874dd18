import { decryptCode } from "@dailies/auth/codes";
import { SEND_SIGN_IN_CODE_TASK, sendSignInCodeMail } from "@dailies/core/sessions/code-mail";
import { deleteExpiredCredentials } from "@dailies/db/queries/sessions";

import { defineScheduledTask, defineTaskHandler } from "./definitions";

export const signInCodeHandler = defineTaskHandler(
  SEND_SIGN_IN_CODE_TASK,
  async (context, { requestId, encryptedCode }) => {
    const code = await decryptCode(context.settings.secret, encryptedCode);
    await sendSignInCodeMail(context, requestId, code);
  },
);

/** Sessions and codes expire by system time, not by the product clock. */
export const credentialCleanupTask = defineScheduledTask(
  "delete-expired-credentials",
  "17 * * * *",
  async ({ db, liveEvents }) => {
    const sessionIds = await deleteExpiredCredentials(db, new Date());
    for (const sessionId of sessionIds) liveEvents.disconnect({ sessionId });
  },
);
