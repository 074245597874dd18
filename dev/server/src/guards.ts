import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";

import { SERVER_TIME_HEADER } from "@dailies/api/http";
import { type Guards, isAppRedirectUri } from "@dailies/server/guards/guards";

function isLoopbackUrl(url: string): boolean {
  return /^http:\/\/(localhost|127\.0\.0\.1):\d+(\/|$)/.test(url);
}

export const allowLoopbackOrigins = cors({
  origin: (origin) => (isLoopbackUrl(origin) ? origin : null),
  exposeHeaders: [SERVER_TIME_HEADER],
  maxAge: 600,
});

/** Lifts the rate limits and admits the phone's browser preview, which has its own loopback port. */
export const DEV_GUARDS: Guards = {
  rateLimiter: { consume: async () => {} },
  trustedProxyCount: 0,
  isRedirectAllowed: (redirectUri) => isAppRedirectUri(redirectUri) || isLoopbackUrl(redirectUri),
  cors: allowLoopbackOrigins,
};

/** Replaces the website's policy, whose form-action would block a form's redirect to the app. */
export const setDevPagePolicy: MiddlewareHandler = async (c, next) => {
  await next();
  c.res.headers.set("content-security-policy", "script-src 'self'; frame-ancestors 'self'");
};
