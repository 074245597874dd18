import type { MiddlewareHandler } from "hono";

import { APP_SIGN_IN_REDIRECT_URI } from "@dailies/rules/sessions";

import type { RateLimiter } from "./rate-limiter";

/** The request guards that an entry point configures. */
export interface Guards {
  rateLimiter: RateLimiter;
  /** The number of reverse proxies that append to X-Forwarded-For. */
  trustedProxyCount: number;
  /** Decides whether the hosted sign-in page may send a code to `redirectUri`. */
  isRedirectAllowed(redirectUri: string): boolean;
  /** Runs before every API route. Without it, browsers let no other origin read the API. */
  cors?: MiddlewareHandler;
}

export function isAppRedirectUri(redirectUri: string): boolean {
  return redirectUri === APP_SIGN_IN_REDIRECT_URI;
}
