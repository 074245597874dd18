import { createHmac } from "node:crypto";

import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { getCookies } from "better-auth/cookies";
import { betterAuth } from "better-auth/minimal";
import { bearer } from "better-auth/plugins/bearer";
import { emailOTP } from "better-auth/plugins/email-otp";

import type { Database } from "@dailies/db/client";
import { users } from "@dailies/db/schema/accounts";
import { sessions, verifications } from "@dailies/db/schema/sessions";
import { SIGN_IN_CODE } from "@dailies/rules/sessions";

import { computeSessionExpiry } from "./session-expiry";

export interface AuthSettings {
  publicUrl: string;
  secret: string;
}

export interface AuthContext {
  db: Database;
  settings: AuthSettings;
}

const COOKIE_PREFIX = "dailies";

/** The longest that browsers allow. The session row, which renews with use, decides validity. */
const COOKIE_MAX_AGE_SECONDS = 400 * 24 * 60 * 60;

/** Builds Better Auth over `db`, so that its writes join the caller's transaction. */
export function createBetterAuth({ db, settings }: AuthContext) {
  return betterAuth({
    baseURL: settings.publicUrl,
    secret: settings.secret,
    database: drizzleAdapter(db, {
      provider: "pg",
      schema: { user: users, session: sessions, verification: verifications },
    }),
    // Its log lines would include bound query values. Its errors reach the server's logger.
    logger: { disabled: true },
    advanced: {
      cookiePrefix: COOKIE_PREFIX,
      // Schema validation requires an `account` table, which only passwords and OAuth use.
      database: { generateId: false, validateSchema: false },
    },
    session: { expiresIn: COOKIE_MAX_AGE_SECONDS },
    databaseHooks: {
      session: {
        create: {
          before: async (session) => ({
            data: { ...session, expiresAt: computeSessionExpiry(session.createdAt) },
          }),
        },
      },
    },
    plugins: [
      bearer({ requireSignature: true }),
      emailOTP({
        otpLength: SIGN_IN_CODE.length,
        expiresIn: SIGN_IN_CODE.lifetimeMinutes * 60,
        allowedAttempts: SIGN_IN_CODE.maxAttempts,
        // The hash is keyed because an unkeyed hash of six digits can be reversed by enumeration.
        storeOTP: {
          hash: async (code) =>
            createHmac("sha256", settings.secret).update(`sign-in-code:${code}`).digest("hex"),
        },
        sendVerificationOTP: () => {
          throw new Error("sendVerificationOTP is unsupported: call createCode and queue the mail");
        },
      }),
    ],
  });
}

/** Returns the name and attributes of the session cookie. */
export function getSessionCookieConfig({ publicUrl }: AuthSettings) {
  return getCookies({ baseURL: publicUrl, advanced: { cookiePrefix: COOKIE_PREFIX } }).sessionToken;
}
