import { replaceSignInRequest } from "@dailies/db/queries/sessions";
import { SIGN_IN_CODE } from "@dailies/rules/sessions";

import type { Context } from "../context";

export interface SignInRequestInput {
  email: string;
  /** The app's PKCE challenge, or null for the website. */
  challenge: string | null;
}

/** Records a request for a code. Anyone can make one, so the result must not depend on `email`. */
export async function openSignInRequest(
  context: Context,
  { email, challenge }: SignInRequestInput,
) {
  const expiresAt = new Date(Date.now() + SIGN_IN_CODE.lifetimeMinutes * 60_000);
  return replaceSignInRequest(context.db, { email, challenge, expiresAt });
}
