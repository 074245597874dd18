import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import * as z from "zod";

import { ProviderRefusalError } from "@dailies/core/ports/payment-provider";
import { Refusal } from "@dailies/core/refusal";
import type { Logger } from "@dailies/logger/logger";

/** Maps the sandbox's errors to `{ code, message }` responses. */
export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const { message } = error;
    if (error instanceof HTTPException) return error.getResponse();
    if (error instanceof ProviderRefusalError) return c.json({ code: "refused", message }, 422);
    if (error instanceof Refusal) return c.json({ code: error.code, message }, error.status);
    if (error instanceof SyntaxError) return c.json({ code: "invalid_json", message }, 400);
    if (error instanceof z.ZodError) {
      return c.json({ code: "invalid_input", message: z.prettifyError(error) }, 400);
    }
    logger.error({ err: error }, "Sandbox request failed");
    return c.json({ code: "internal_error", message: "The sandbox provider failed." }, 500);
  };
}
