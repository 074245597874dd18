import { Hono } from "hono";
import { requestId } from "hono/request-id";

import { API_BASE_PATH } from "@dailies/api/http";
import type { Context } from "@dailies/core/context";
import { NotFoundError } from "@dailies/core/refusal";

import type { Auth } from "./auth/create-auth";
import { limitRequestBody } from "./http/body-limits";
import type { AppEnv } from "./http/env";
import { toErrorResponse } from "./http/errors";
import { checkHealth } from "./http/health";
import { observeRequests, provideRequestContext, setApiHeaders } from "./http/middleware";
import type { Metrics } from "./metrics";
import { serveProcedures } from "./orpc/handler";

interface AppOptions {
  context: Context;
  auth: Auth;
  metrics: Metrics;
  /** Serves every path outside /api. */
  siteRoutes: Hono<AppEnv>;
}

export function createApp({ context, auth, metrics, siteRoutes }: AppOptions): Hono<AppEnv> {
  const app = new Hono<AppEnv>();

  app.use(requestId(), provideRequestContext(context, auth), observeRequests(metrics));
  app.use("/api/*", setApiHeaders);
  app.use(limitRequestBody);

  app.get("/api/health", checkHealth);
  app.use(`${API_BASE_PATH}/*`, serveProcedures());
  app.all("/api/*", () => {
    throw new NotFoundError("address");
  });
  app.route("/", siteRoutes);

  app.onError((error, c) => {
    const { status, body } = toErrorResponse(error, c.get("context").logger);
    return c.json(body, status);
  });
  return app;
}
