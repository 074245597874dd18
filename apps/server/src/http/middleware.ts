import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";

import { SERVER_TIME_HEADER } from "@dailies/api/http";
import type { Actor, Context } from "@dailies/core/context";

import type { Auth } from "../auth/create-auth";
import { getClientAddress } from "../guards/client-address";
import type { Guards } from "../guards/guards";
import type { Metrics } from "../metrics";
import type { AppEnv } from "./env";

export function provideRequestContext(
  context: Context,
  auth: Auth,
  guards: Guards,
): MiddlewareHandler<AppEnv> {
  return (c, next) => {
    const { headers } = c.req.raw;
    let actorLookup: Promise<Actor | null> | undefined;
    c.set("context", {
      headers,
      ...context,
      logger: context.logger.child({ requestId: c.get("requestId") }),
      findActor: () => (actorLookup ??= auth.findActor(headers)),
      rateLimiter: guards.rateLimiter,
      getClientAddress: () => getClientAddress(c, guards.trustedProxyCount),
      setRoutePattern: (pattern) => c.set("routePattern", pattern),
    });
    return next();
  };
}

/** Logs and measures each request by route pattern, since URLs can hold tokens and postcodes. */
export function observeRequests(metrics: Metrics): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    await next();
    // Hono drops headers set before `next` when a handler returns its own Response.
    c.res.headers.set("x-request-id", c.get("requestId"));

    const route = c.get("routePattern") ?? routePath(c);
    const labels = { method: c.req.method, route, status: c.res.status };
    const durationMs = Math.round(stopTimer(labels) * 1000);
    c.get("context").logger.info({ ...labels, durationMs }, "Request completed");
  };
}

/** Adds the product time, and forbids caching unless the route set its own policy. */
export const setApiHeaders: MiddlewareHandler<AppEnv> = async (c, next) => {
  await next();
  const { headers } = c.res;
  headers.set(SERVER_TIME_HEADER, c.get("context").clock.now().toISOString());
  if (!headers.has("cache-control")) headers.set("cache-control", "no-store");
};
