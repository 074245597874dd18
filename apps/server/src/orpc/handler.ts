import { SmartCoercionPlugin } from "@orpc/json-schema";
import { OpenAPIHandler } from "@orpc/openapi/fetch";
import { ResponseHeadersPlugin } from "@orpc/server/plugins";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import type { MiddlewareHandler } from "hono";
import * as z from "zod";

import { API_BASE_PATH } from "@dailies/api/http";

import type { AppEnv } from "../http/env";
import { toErrorResponse } from "../http/errors";
import type { RequestContext } from "./context";
import { formatIssueMessage } from "./issue-messages";
import { normaliseInput } from "./normalise-input";
import { router } from "./router";

/** Serves the contract's procedures, and passes any other request to the next handler. */
export function serveProcedures(): MiddlewareHandler<AppEnv> {
  z.config({ customError: formatIssueMessage });

  const handler = new OpenAPIHandler<RequestContext>(router, {
    plugins: [
      new ResponseHeadersPlugin(),
      new SmartCoercionPlugin({ schemaConverters: [new ZodToJsonSchemaConverter()] }),
    ],
    interceptors: [
      async ({ context, next }) => {
        try {
          return await next();
        } catch (error) {
          const { status, body } = toErrorResponse(error, context.logger);
          return { matched: true, response: { status, headers: {}, body } };
        }
      },
    ],
    clientInterceptors: [
      ({ next, ...call }) => {
        call.context.setRoutePattern(`${API_BASE_PATH}${call.procedure["~orpc"].route.path}`);
        return next({ ...call, input: normaliseInput(call.procedure, call.input) });
      },
    ],
  });

  return async (c, next) => {
    const { response } = await handler.handle(c.req.raw, {
      prefix: API_BASE_PATH,
      context: c.get("context"),
    });
    return response ?? next();
  };
}
