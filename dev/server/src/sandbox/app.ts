import { Hono } from "hono";

import type { SandboxContext } from "./context";
import { createControlRoutes } from "./control-routes";
import { createPageRoutes } from "./page-routes";
import { createProtocolRoutes } from "./protocol-routes";

/** Creates the sandbox payment provider. Mount or serve it at `context.baseUrl`. */
export function createSandboxApp(context: SandboxContext) {
  return new Hono()
    .route("/v1", createProtocolRoutes(context))
    .route("/", createControlRoutes(context))
    .route("/", createPageRoutes(context));
}
