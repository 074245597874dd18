import type { HttpBindings } from "@hono/node-server";
import type { RequestIdVariables } from "hono/request-id";

import type { RequestContext } from "../orpc/context";

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: RequestIdVariables & { context: RequestContext; routePattern?: string };
}
