import { replaceSignInRequest } from "@dailies/db/queries/sessions";
import { MINUTE_MS } from "@dailies/rules/dates";
import { SIGN_IN_CODE } from "@dailies/rules/sessions";

import type { Context } from "../context";

export interface SignInRequestInput {
  email: string;
  /** The app's PKCE challenge, or null for the website. */
  challenge: string | null;
}

/** Codes expire by system time, not by the product clock. */
export function computeCodeExpiry(): Date {
  return new Date(Date.now() + SIGN_IN_CODE.lifetimeMinutes * MINUTE_MS);
}

/** Records a request for a code. Anyone can make one, so the result must not depend on `email`. */
export async function openSignInRequest(
  context: Context,
  { email, challenge }: SignInRequestInput,
) {
  return replaceSignInRequest(context.db, { email, challenge, expiresAt: computeCodeExpiry() });
}
