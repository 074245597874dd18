import { createHmac } from "node:crypto";

import { parseCookies } from "better-auth/cookies";
import { constantTimeEqual } from "better-auth/crypto";

/** Reads the bearer token. The cookie applies only when there is no Authorization header. */
export function readSignedToken(headers: Headers, cookieName: string): string | undefined {
  const authorization = headers.get("authorization");
  if (authorization !== null) return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  return parseCookies(headers.get("cookie") ?? "").get(cookieName);
}

export function signToken(token: string, secret: string): string {
  return `${token}.${createHmac("sha256", secret).update(token).digest("base64")}`;
}

/**
 * Returns the token in Better Auth's `TOKEN.SIGNATURE` format, or null if `secret` did not sign it.
 * Its own `getSession` does the same at several times the cost per request.
 */
export function verifySignedToken(signedToken: string, secret: string): string | null {
  const [token = ""] = signedToken.split(".", 1);
  return constantTimeEqual(signedToken, signToken(token, secret)) ? token : null;
}
