import type { IncomingHttpHeaders } from "node:http";

import type { MiddlewareHandler } from "hono";

import { API_BASE_PATH } from "@dailies/api/http";
import { Refusal } from "@dailies/core/refusal";

import type { AppEnv } from "../http/env";

const SAFE_METHODS = new Set(["GET", "HEAD", "OPTIONS"]);

/** Neither reads nor sets the session cookie. */
const TOKEN_EXCHANGE_PATH = `${API_BASE_PATH}/sign-in/app`;

/**
 * Reports whether a browser sent the request from another origin's page. Browsers set Origin on
 * every write and WebSocket handshake, so one without it comes from another kind of client.
 */
export function isCrossOrigin({ origin, host }: IncomingHttpHeaders, publicUrl: string): boolean {
  if (origin === undefined || origin === publicUrl) return false;
  return origin !== `${new URL(publicUrl).protocol}//${host}`;
}

/** The CSRF check. An Authorization header is exempt, because it makes the server ignore cookies. */
export const refuseCrossOriginWrites: MiddlewareHandler<AppEnv> = (c, next) => {
  const { headers } = c.env.incoming;
  const isExempt =
    SAFE_METHODS.has(c.req.method) ||
    headers.authorization !== undefined ||
    c.req.path === TOKEN_EXCHANGE_PATH;
  if (!isExempt && isCrossOrigin(headers, c.get("context").settings.publicUrl)) {
    throw new Refusal(403, "cross_origin", "That request did not come from Dailies.");
  }
  return next();
};
