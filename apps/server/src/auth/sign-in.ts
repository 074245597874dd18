import {
  checkCode,
  type CodeFailure,
  createCode,
  encryptCode,
  type NewSession,
  redeemCode,
} from "@dailies/auth/codes";
import type { Context } from "@dailies/core/context";
import { Refusal } from "@dailies/core/refusal";
import { SEND_SIGN_IN_CODE_TASK } from "@dailies/core/sessions/code-mail";
import {
  openSignInRequest,
  type SignInRequestInput,
} from "@dailies/core/sessions/sign-in-requests";
import { runTransaction } from "@dailies/core/transaction";
import {
  deleteSignInRequest,
  lockSignInRequest,
  type SignInRequestKey,
} from "@dailies/db/queries/sessions";

// Each operation locks the address's sign-in request, so concurrent attempts run one at a time.
// A failure is thrown after the transaction, because a rollback would undo the attempt count.

const FAILURE_MESSAGES: Record<CodeFailure, string> = {
  incorrect: "That code is not right. Check the latest e-mail and try again.",
  expired: "That code has expired or has been used. Ask for a new one.",
  exhausted: "That code has had its five tries. Ask for a new one.",
};

class CodeRefusal extends Refusal {
  constructor(failure: CodeFailure) {
    super(400, `code_${failure}`, FAILURE_MESSAGES[failure], "code");
  }
}

export function requestSignInCode(context: Context, input: SignInRequestInput): Promise<void> {
  return runTransaction(context, async (tx) => {
    const request = await openSignInRequest(tx, input);
    const code = await createCode(tx, request.email);
    const encryptedCode = await encryptCode(tx.settings.secret, code);
    await tx.queue.enqueue(tx.db, SEND_SIGN_IN_CODE_TASK, [
      { requestId: request.id, encryptedCode },
    ]);
  });
}

/** Throws unless `code` belongs to the request that `key` selects. The code stays usable. */
export async function assertCodeValid(context: Context, key: SignInRequestKey, code: string) {
  const { failure } = await runTransaction(context, async (tx) => {
    const request = await lockSignInRequest(tx.db, key);
    return request ? checkCode(tx, request.email, code) : { failure: "expired" as const };
  });
  if (failure) throw new CodeRefusal(failure);
}

export async function signInWithCode(
  context: Context,
  key: SignInRequestKey,
  code: string,
): Promise<NewSession> {
  const result = await runTransaction(context, async (tx) => {
    const request = await lockSignInRequest(tx.db, key);
    if (!request) return { failure: "expired" as const };
    const redemption = await redeemCode(tx, request.email, code);
    if (!redemption.failure) await deleteSignInRequest(tx.db, request.id);
    return redemption;
  });
  if (result.failure) throw new CodeRefusal(result.failure);
  return result.session;
}
