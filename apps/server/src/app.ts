import { Hono } from "hono";
import { compress } from "hono/compress";
import { requestId } from "hono/request-id";

import { API_BASE_PATH } from "@dailies/api/http";
import { UNSUBSCRIBE_PATH } from "@dailies/core/alert-prefs/unsubscribe";
import type { Context } from "@dailies/core/context";
import { FEED_ROUTE } from "@dailies/core/diary/feed";
import { NotFoundError } from "@dailies/core/refusal";
import { FILES_PATH } from "@dailies/rules/files";
import { APP_SIGN_IN_PATH } from "@dailies/rules/sessions";

import { CALLBACK_PATH } from "./adapters/payment-protocol";
import type { Auth } from "./auth/create-auth";
import { createHostedPageRoutes } from "./auth/hosted-page/routes";
import { refuseCrossOriginWrites } from "./guards/cross-origin";
import type { Guards } from "./guards/guards";
import { setSecurityHeaders } from "./guards/security-headers";
import { limitRequestBody } from "./http/body-limits";
import { serveCalendarFeed } from "./http/calendar-feed";
import type { AppEnv } from "./http/env";
import { toErrorResponse } from "./http/errors";
import { createFileRoutes } from "./http/files";
import { checkHealth } from "./http/health";
import { observeRequests, provideRequestContext, setApiHeaders } from "./http/middleware";
import { handlePaymentCallback } from "./http/payment-callback";
import { createUnsubscribeRoutes } from "./http/unsubscribe";
import type { Metrics } from "./metrics";
import { serveProcedures } from "./orpc/handler";

interface AppOptions {
  context: Context;
  auth: Auth;
  guards: Guards;
  metrics: Metrics;
  paymentCallbackSecret?: string;
  /** Serves every path outside /api. */
  siteRoutes: Hono<AppEnv>;
}

export function createApp({
  context,
  auth,
  guards,
  metrics,
  paymentCallbackSecret,
  siteRoutes,
}: AppOptions): Hono<AppEnv> {
  const app = new Hono<AppEnv>();

  app.use(requestId(), provideRequestContext(context, auth, guards), observeRequests(metrics));
  app.use(setSecurityHeaders);
  if (guards.cors) app.use("/api/*", guards.cors);
  app.use("/api/*", setApiHeaders);
  app.use("/api/*", refuseCrossOriginWrites);
  app.use(limitRequestBody);

  app.get("/api/health", checkHealth);
  app.get(FEED_ROUTE, serveCalendarFeed);
  if (paymentCallbackSecret) app.post(CALLBACK_PATH, handlePaymentCallback(paymentCallbackSecret));
  app.route(FILES_PATH, createFileRoutes());
  // Two years of days are about 60 KB of repetitive JSON.
  app.use(`${API_BASE_PATH}/calendar`, compress());
  app.use(`${API_BASE_PATH}/*`, serveProcedures());
  app.all("/api/*", () => {
    throw new NotFoundError("address");
  });
  app.route(UNSUBSCRIBE_PATH, createUnsubscribeRoutes());
  app.route(APP_SIGN_IN_PATH, createHostedPageRoutes(guards));
  app.route("/", siteRoutes);

  app.onError((error, c) => {
    const { status, body } = toErrorResponse(error, c.get("context").logger);
    return c.json(body, status);
  });
  return app;
}
