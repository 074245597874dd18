import { createHash } from "node:crypto";

import { isAPIError } from "better-auth/api";
import { symmetricDecrypt, symmetricEncrypt } from "better-auth/crypto";

import type { CodeKey } from "@dailies/rules/sessions";

import { type AuthContext, createBetterAuth } from "./better-auth";

export type CodeFailure = "incorrect" | "expired" | "exhausted";

export type CodeResult<Value> = { failure: CodeFailure } | { failure: null; value: Value };

export interface NewSession {
  userId: string;
  /** The signed bearer token. */
  token: string;
  /** The value of a Set-Cookie header that carries the same token. */
  setCookie: string;
}

const FAILURES_BY_ERROR_CODE = new Map<string | undefined, CodeFailure>([
  ["INVALID_OTP", "incorrect"],
  ["OTP_EXPIRED", "expired"],
  ["TOO_MANY_ATTEMPTS", "exhausted"],
]);

function getErrorCode(error: unknown): string | undefined {
  return isAPIError(error) ? error.body?.code : undefined;
}

/** Converts Better Auth's rejection of a code to a result. Rethrows any other `error`. */
function toFailure(error: unknown): { failure: CodeFailure } {
  const failure = FAILURES_BY_ERROR_CODE.get(getErrorCode(error));
  if (!failure) throw error;
  return { failure };
}

/** Generates a code for `key`, invalidating the previous one. */
export function createCode(context: AuthContext, key: CodeKey): Promise<string> {
  return createBetterAuth(context).api.createVerificationOTP({ body: key });
}

/** Verifies `code` without consuming it. An incorrect code counts as an attempt. */
export async function checkCode(
  context: AuthContext,
  key: CodeKey,
  code: string,
): Promise<CodeResult<null>> {
  try {
    await createBetterAuth(context).api.checkVerificationOTP({ body: { ...key, otp: code } });
    return { failure: null, value: null };
  } catch (error) {
    // Better Auth looks for the user after it has verified the code. A new address has none.
    return getErrorCode(error) === "USER_NOT_FOUND"
      ? { failure: null, value: null }
      : toFailure(error);
  }
}

/** Consumes `code` and starts a session, creating the user if `email` is new. */
export async function redeemCode(
  context: AuthContext,
  email: string,
  code: string,
): Promise<CodeResult<NewSession>> {
  try {
    const { headers, response } = await createBetterAuth(context).api.signInEmailOTP({
      body: { email, otp: code },
      returnHeaders: true,
    });
    const token = headers.get("set-auth-token");
    const setCookie = headers.get("set-cookie");
    if (!token || !setCookie) throw new Error("Expected set-auth-token and set-cookie headers");
    return { failure: null, value: { userId: response.user.id, token, setCookie } };
  } catch (error) {
    return toFailure(error);
  }
}

export function encryptCode(secret: string, code: string): Promise<string> {
  return symmetricEncrypt({ key: secret, data: code });
}

export function decryptCode(secret: string, encryptedCode: string): Promise<string> {
  return symmetricDecrypt({ key: secret, data: encryptedCode });
}

/** Computes the PKCE S256 challenge of `verifier` (RFC 7636). */
export function computeChallenge(verifier: string): string {
  return createHash("sha256").update(verifier).digest("base64url");
}
