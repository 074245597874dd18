import { APP_SCHEME } from "./links";

export const SIGN_IN_CODE = { length: 6, lifetimeMinutes: 10, maxAttempts: 5 } as const;

/**
 * Identifies a mailed code, by Better Auth's types. A change of address mails "email-verification"
 * to the old address and "change-email" to the new one.
 */
export interface CodeKey {
  type: "sign-in" | "email-verification" | "change-email";
  email: string;
}

/** The hosted page that the app opens, with `challenge` and `redirect_uri` in the query string. */
export const APP_SIGN_IN_PATH = "/sign-in/app";

export const APP_SIGN_IN_REDIRECT_URI = `${APP_SCHEME}://sign-in`;

/** The wording that the website's sign-in page and the app's hosted page share. */
export const SIGN_IN_LABELS = {
  title: "Sign in",
  introduction: "We’ll e-mail you a six-digit code. There’s no password to remember.",
  email: "E-mail address",
  sendCode: "Send code",
  newUserQuestion: "New to Dailies?",
  newUserAnswer: "The same code creates your account, which works on the website and in the app.",
  codeTitle: "Check your e-mail",
  codeSentTo: "We sent a code to",
  codeLifetime: `It works once, for ${SIGN_IN_CODE.lifetimeMinutes} minutes.`,
  code: "Six-digit code",
  junkHint: "Nothing yet? Look in your junk folder.",
  resend: "Send a new code",
  resent: "New code sent. Use the latest one.",
  changeEmail: "Change address",
};
