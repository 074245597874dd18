import { decryptCode } from "@dailies/auth/codes";
import {
  SEND_EMAIL_CHANGE_CODE_TASK,
  SEND_EMAIL_CHANGE_NOTICE_TASK,
  sendEmailChangeCodeMail,
  sendEmailChangeNoticeMail,
} from "@dailies/core/email-changes/mail";

import { defineTaskHandler } from "./definitions";

export const emailChangeHandlers = [
  defineTaskHandler(SEND_EMAIL_CHANGE_CODE_TASK, async (context, { encryptedCode, ...payload }) => {
    const code = await decryptCode(context.settings.secret, encryptedCode);
    await sendEmailChangeCodeMail(context, { ...payload, code });
  }),
  defineTaskHandler(SEND_EMAIL_CHANGE_NOTICE_TASK, sendEmailChangeNoticeMail),
];
