import { getSessionCookieConfig } from "@dailies/auth/better-auth";
import { createCode, type NewSession } from "@dailies/auth/codes";
import { computeSessionExpiry, isRenewalDue } from "@dailies/auth/session-expiry";
import { readSignedToken, verifySignedToken } from "@dailies/auth/tokens";
import type { Actor, Context } from "@dailies/core/context";
import { openSignInRequest } from "@dailies/core/sessions/sign-in-requests";
import { runTransaction } from "@dailies/core/transaction";
import { findSessionByToken, updateSessionExpiry } from "@dailies/db/queries/sessions";

import { signInWithCode } from "./sign-in";

export interface Auth {
  /** Resolves the bearer token or session cookie in `headers`. Null means not signed in. */
  findActor(headers: Headers): Promise<Actor | null>;
  /** Starts a session for `email` without mailing a code, creating the user if it is new. */
  createSession(email: string): Promise<NewSession>;
}

export function createAuth(context: Context): Auth {
  const cookieName = getSessionCookieConfig(context.settings).name;

  return {
    async findActor(headers) {
      const signedToken = readSignedToken(headers, cookieName);
      const token = signedToken && verifySignedToken(signedToken, context.settings.secret);
      if (!token) return null;

      const session = await findSessionByToken(context.db, token);
      const now = new Date();
      if (!session || session.expiresAt <= now) return null;

      const { expiresAt, ...actor } = session;
      if (isRenewalDue(expiresAt, now)) {
        await updateSessionExpiry(context.db, actor.sessionId, computeSessionExpiry(now));
      }
      return actor;
    },

    createSession(rawEmail) {
      const email = rawEmail.trim().toLowerCase();
      return runTransaction(context, async (tx) => {
        await openSignInRequest(tx, { email, challenge: null });
        return signInWithCode(tx, { email }, await createCode(tx, { type: "sign-in", email }));
      });
    },
  };
}
