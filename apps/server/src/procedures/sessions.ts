import { computeChallenge } from "@dailies/auth/codes";
import { loadAccount } from "@dailies/core/accounts/account";
import { signOut, signOutOtherSessions } from "@dailies/core/sessions/sign-out";

import { limitCodeAttempts, limitCodeRequests } from "../auth/limits";
import { clearSessionCookie } from "../auth/session-cookie";
import { requestSignInCode, signInWithCode } from "../auth/sign-in";
import { os, signedInOrSuspended } from "../orpc/context";

export const sessionsProcedures = {
  requestCode: os.sessions.requestCode.handler(async ({ context, input: { email } }) => {
    await limitCodeRequests(context, email);
    await requestSignInCode(context, { email, challenge: null });
    return { email };
  }),

  signInBrowser: os.sessions.signInBrowser.handler(async ({ context, input: { email, code } }) => {
    await limitCodeAttempts(context);
    const { userId, setCookie } = await signInWithCode(context, { email }, code);
    context.resHeaders?.append("set-cookie", setCookie);
    return { userId, account: await loadAccount(context, userId) };
  }),

  signInApp: os.sessions.signInApp.handler(async ({ context, input: { verifier, code } }) => {
    await limitCodeAttempts(context);
    const challenge = computeChallenge(verifier);
    const { token, userId } = await signInWithCode(context, { challenge }, code);
    return { token, account: await loadAccount(context, userId) };
  }),

  signOut: signedInOrSuspended.sessions.signOut.handler(async ({ context }) => {
    await signOut(context);
    clearSessionCookie(context);
    return {};
  }),

  signOutOthers: signedInOrSuspended.sessions.signOutOthers.handler(async ({ context }) => {
    await signOutOtherSessions(context);
    return {};
  }),
};
