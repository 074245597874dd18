import { oc } from "@orpc/contract";
import * as z from "zod";

import { Account } from "./accounts";

const EMAIL_MESSAGE = "Enter an e-mail address such as sam@example.com.";
const CODE_MESSAGE = "Enter the six-digit code from the e-mail.";
const VERIFIER_MESSAGE = "Sign-in could not be finished. Please start again.";

/** The longest address that SMTP can deliver (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;

export const EmailField = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email(EMAIL_MESSAGE));

export const CodeField = z
  .string(CODE_MESSAGE)
  .overwrite((text) => text.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, CODE_MESSAGE);

export const SignInCodeInput = z.object({ email: EmailField });

export const BrowserSignInInput = z.object({ email: EmailField, code: CodeField });

const AppSignInInput = z.object({
  code: CodeField,
  verifier: z
    .string(VERIFIER_MESSAGE)
    .regex(/^[\w.~-]{43,128}$/, VERIFIER_MESSAGE)
    .describe("The PKCE code verifier (RFC 7636) whose S256 challenge opened the hosted page."),
});

export const removeSecurity = <Operation extends object>(operation: Operation) => ({
  ...operation,
  security: [],
});

export const sessionsContract = {
  requestCode: oc
    .route({
      method: "POST",
      path: "/sign-in/codes",
      summary: "Mail a sign-in code for the website",
      spec: removeSecurity,
    })
    .input(SignInCodeInput)
    .output(z.object({ email: z.string() })),
  signInBrowser: oc
    .route({
      method: "POST",
      path: "/sign-in/browser",
      summary: "Exchange a code for a session cookie",
      spec: removeSecurity,
    })
    .input(BrowserSignInInput)
    .output(z.object({ userId: z.string(), account: Account })),
  signInApp: oc
    .route({
      method: "POST",
      path: "/sign-in/app",
      summary: "Exchange a code from the hosted page for a bearer token",
      spec: removeSecurity,
    })
    .input(AppSignInInput)
    .output(z.object({ token: z.string(), account: Account })),
  signOut: oc
    .route({ method: "POST", path: "/sign-out", summary: "End this session" })
    .output(z.object({})),
  signOutOthers: oc
    .route({
      method: "POST",
      path: "/sign-out/others",
      summary: "End the account's other sessions",
    })
    .output(z.object({})),
};
