import {
  checkCode,
  type CodeResult,
  createCode,
  encryptCode,
  type NewSession,
  redeemCode,
} from "@dailies/auth/codes";
import type { Context } from "@dailies/core/context";
import { SEND_SIGN_IN_CODE_TASK } from "@dailies/core/sessions/code-mail";
import {
  openSignInRequest,
  type SignInRequestInput,
} from "@dailies/core/sessions/sign-in-requests";
import { assertEmailNotBarred } from "@dailies/core/suspensions/barred-addresses";
import { runTransaction } from "@dailies/core/transaction";
import {
  deleteSignInRequest,
  lockSignInRequest,
  type SignInRequestKey,
} from "@dailies/db/queries/sessions";

import { CodeRefusal } from "./code-refusal";

export function requestSignInCode(context: Context, input: SignInRequestInput): Promise<void> {
  return runTransaction(context, async (tx) => {
    const request = await openSignInRequest(tx, input);
    const code = await createCode(tx, { type: "sign-in", email: request.email });
    const encryptedCode = await encryptCode(tx.settings.secret, code);
    await tx.queue.enqueue(tx.db, SEND_SIGN_IN_CODE_TASK, [
      { requestId: request.id, encryptedCode },
    ]);
  });
}

/** Runs `verify` with the request that `key` selects locked, which serialises concurrent attempts. */
async function attemptCode<Value>(
  context: Context,
  key: SignInRequestKey,
  verify: (tx: Context, request: { id: string; email: string }) => Promise<CodeResult<Value>>,
): Promise<Value> {
  const outcome = await runTransaction(context, async (tx): Promise<CodeResult<Value>> => {
    const request = await lockSignInRequest(tx.db, key);
    if (!request || request.expiresAt <= new Date()) return { failure: "expired" };

    const result = await verify(tx, request);
    // Only someone who holds the code may learn that the address is barred.
    if (!result.failure) await assertEmailNotBarred(tx, request.email);
    if (result.failure === "exhausted") await deleteSignInRequest(tx.db, request.id);
    return result;
  });
  // Thrown after the commit, because a rollback would undo the attempt count.
  if (outcome.failure) throw new CodeRefusal(outcome.failure, "code");
  return outcome.value;
}

/** Throws unless `code` belongs to the request that `key` selects. The code stays usable. */
export async function assertCodeValid(context: Context, key: SignInRequestKey, code: string) {
  await attemptCode(context, key, (tx, { email }) =>
    checkCode(tx, { type: "sign-in", email }, code),
  );
}

export function signInWithCode(
  context: Context,
  key: SignInRequestKey,
  code: string,
): Promise<NewSession> {
  return attemptCode(context, key, async (tx, request) => {
    const result = await redeemCode(tx, request.email, code);
    if (!result.failure) await deleteSignInRequest(tx.db, request.id);
    return result;
  });
}
