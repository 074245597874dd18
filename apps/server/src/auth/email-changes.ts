import type { EmailChange, EmailChangeCodes } from "@dailies/api/email-changes";
import { checkCode, createCode, encryptCode } from "@dailies/auth/codes";
import type { ActorContext } from "@dailies/core/context";
import {
  applyEmailChange,
  lockEmailChange,
  openEmailChange,
} from "@dailies/core/email-changes/change";
import { SEND_EMAIL_CHANGE_CODE_TASK } from "@dailies/core/email-changes/mail";
import { runTransaction } from "@dailies/core/transaction";
import { deletePendingEmailChange } from "@dailies/db/queries/email-changes";

import { CodeRefusal } from "./code-refusal";

// Better Auth's own change-email routes issue no code for an address that has an account. Attempts
// at such an address are then never exhausted, which reveals the account. Only its codes are used.

const REQUIRED_CODES = [
  { recipient: "oldEmail", type: "email-verification", field: "oldEmailCode" },
  { recipient: "newEmail", type: "change-email", field: "newEmailCode" },
] as const;

export function requestEmailChange(context: ActorContext, newEmail: string): Promise<EmailChange> {
  return runTransaction(context, async (tx) => {
    const change = await openEmailChange(tx, newEmail);
    for (const { recipient, type } of REQUIRED_CODES) {
      const code = await createCode(tx, { type, email: change[recipient] });
      const encryptedCode = await encryptCode(tx.settings.secret, code);
      await tx.queue.enqueue(tx.db, SEND_EMAIL_CHANGE_CODE_TASK, [
        { changeId: change.id, recipient, encryptedCode },
      ]);
    }
    return change;
  });
}

export async function confirmEmailChange(
  context: ActorContext,
  codes: EmailChangeCodes,
): Promise<void> {
  const refusal = await runTransaction(context, async (tx) => {
    const change = await lockEmailChange(tx);
    if (!change) return new CodeRefusal("expired", "oldEmailCode");

    for (const { recipient, type, field } of REQUIRED_CODES) {
      const { failure } = await checkCode(tx, { type, email: change[recipient] }, codes[field]);
      if (failure === "exhausted") await deletePendingEmailChange(tx.db, change.userId);
      if (failure) return new CodeRefusal(failure, field);
    }
    await applyEmailChange(tx, change);
    return null;
  });
  // Thrown after the commit, because a rollback would undo the attempt count.
  if (refusal) throw refusal;
}
