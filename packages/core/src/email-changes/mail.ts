import * as z from "zod";

import {
  deleteEmailChange,
  type EmailChangeRow,
  findEmailChange,
} from "@dailies/db/queries/email-changes";
import { SIGN_IN_LABELS } from "@dailies/rules/sessions";

import type { Context, Settings } from "../context";
import { renderMail } from "../mail/layout";
import { formatMessageId } from "../mail/message-id";
import type { Task } from "../ports/task-queue";
import { CODE_WARNING } from "../sessions/code-mail";

/** Names the column of the change that holds the recipient's address. */
const Recipient = z.enum(["oldEmail", "newEmail"]);
type Recipient = z.infer<typeof Recipient>;

export const SEND_EMAIL_CHANGE_CODE_TASK: Task<{
  changeId: string;
  recipient: Recipient;
  encryptedCode: string;
}> = {
  name: "send-email-change-code",
  payloadSchema: z.object({ changeId: z.uuid(), recipient: Recipient, encryptedCode: z.string() }),
};

export const SEND_EMAIL_CHANGE_NOTICE_TASK: Task<{ changeId: string }> = {
  name: "send-email-change-notice",
  payloadSchema: z.object({ changeId: z.uuid() }),
};

function composeOldAddressMail(settings: Settings, { newEmail }: EmailChangeRow, code: string) {
  return {
    subject: `${code} is your code to move your Dailies account`,
    ...renderMail(settings, {
      heading: "Code for your current address",
      paragraphs: [
        `You asked to change your Dailies e-mail address to ${newEmail}.`,
        `To agree, type this code in the first box. ${SIGN_IN_LABELS.codeLifetime}`,
      ],
      code,
      footer: `${CODE_WARNING} If you did not ask for this, someone else is signed in as you. They cannot change the address without this code. Open Settings and choose “Sign out other devices”.`,
    }),
  };
}

/** Says nothing about the account, because a mistyped address belongs to a stranger. */
function composeNewAddressMail(settings: Settings, code: string) {
  return {
    subject: `${code} is your code to use this address with Dailies`,
    ...renderMail(settings, {
      heading: "Code for your new address",
      paragraphs: [
        `To sign in with this address from now on, type this code in the second box. ${SIGN_IN_LABELS.codeLifetime}`,
      ],
      code,
      footer: `${CODE_WARNING} If you did not ask for this, you can ignore this message.`,
    }),
  };
}

/** Mails `code`, unless its change ended or was replaced while the task was queued. */
export async function sendEmailChangeCodeMail(
  { db, mailer, settings }: Context,
  { changeId, recipient, code }: { changeId: string; recipient: Recipient; code: string },
): Promise<void> {
  const change = await findEmailChange(db, changeId);
  if (!change || change.isConfirmed || change.expiresAt <= new Date()) return;

  await mailer.sendMail({
    messageId: formatMessageId(settings, ["email-change", changeId, recipient]),
    to: change[recipient],
    ...(recipient === "oldEmail"
      ? composeOldAddressMail(settings, change, code)
      : composeNewAddressMail(settings, code)),
  });
}

/** Notifies the old address of a confirmed change, then deletes the last record of that address. */
export async function sendEmailChangeNoticeMail(
  { db, mailer, settings }: Context,
  { changeId }: { changeId: string },
): Promise<void> {
  const change = await findEmailChange(db, changeId);
  if (!change) return;

  await mailer.sendMail({
    messageId: formatMessageId(settings, ["email-change", changeId, "notice"]),
    to: change.oldEmail,
    subject: "Your Dailies e-mail address has changed",
    ...renderMail(settings, {
      heading: "Your e-mail address has changed",
      paragraphs: [
        `You now sign in to Dailies as ${change.newEmail}, and your e-mails go there.`,
        "This address no longer opens your account, and your other devices have been signed out.",
        `If you did not do this, write to ${settings.operator.email} straight away.`,
      ],
      footer: "This is the last e-mail that we will send to this address about your account.",
    }),
  });
  await deleteEmailChange(db, changeId);
}
