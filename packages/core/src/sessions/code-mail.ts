import * as z from "zod";

import { findSignInRequest } from "@dailies/db/queries/sessions";
import { SIGN_IN_CODE } from "@dailies/rules/sessions";

import type { Context } from "../context";
import { renderMail } from "../mail/layout";
import { formatMessageId } from "../mail/message-id";
import type { Task } from "../ports/task-queue";

export const SEND_SIGN_IN_CODE_TASK: Task<{ requestId: string; encryptedCode: string }> = {
  name: "send-sign-in-code",
  payloadSchema: z.object({ requestId: z.string(), encryptedCode: z.string() }),
};

export const CODE_WARNING = "Never share this code: nobody from Dailies will ask you for it.";

/** Mails `code`, unless its request has expired or was replaced while the task was queued. */
export async function sendSignInCodeMail(context: Context, requestId: string, code: string) {
  const request = await findSignInRequest(context.db, requestId);
  if (!request || request.expiresAt <= new Date()) return;

  await context.mailer.sendMail({
    messageId: formatMessageId(context.settings, ["sign-in", request.id]),
    to: request.email,
    subject: `${code} is your Dailies sign-in code`,
    ...renderMail(context.settings, {
      heading: "Your sign-in code",
      paragraphs: [
        `Type this code on the sign-in page. It works once, for ${SIGN_IN_CODE.lifetimeMinutes} minutes.`,
      ],
      code,
      footer: `${CODE_WARNING} If you did not ask to sign in, you can ignore this message.`,
    }),
  });
}
