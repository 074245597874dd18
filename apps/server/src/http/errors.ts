import { ORPCError, ValidationError } from "@orpc/server";
import { HTTPException } from "hono/http-exception";
import type { ContentfulStatusCode } from "hono/utils/http-status";

import type { ErrorBody } from "@dailies/api/errors";
import { Refusal } from "@dailies/core/refusal";
import type { Logger } from "@dailies/logger/logger";

const MAX_REPORTED_ISSUE_COUNT = 100;

const MALFORMED_REQUEST_BODY = {
  code: "malformed_request",
  message: "We could not read that request.",
};
const REFUSED_REQUEST_BODY = { code: "refused", message: "We could not accept that request." };
const INTERNAL_ERROR_BODY = {
  code: "internal_error",
  message: "Something went wrong on our side. Please try again.",
};
export const UNAVAILABLE_BODY = {
  code: "unavailable",
  message: "Dailies is unavailable right now. Please try again in a moment.",
};

function toValidationBody({ issues }: ValidationError): ErrorBody {
  const messagesByPath = new Map<string, string>();
  for (const { path = [], message } of issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
    const keys = path.map((segment) => (typeof segment === "object" ? segment.key : segment));
    const dottedPath = keys.join(".");
    if (dottedPath && !messagesByPath.has(dottedPath)) messagesByPath.set(dottedPath, message);
  }
  return {
    code: "invalid_input",
    message: issues[0]?.message ?? MALFORMED_REQUEST_BODY.message,
    fields: Object.fromEntries(messagesByPath),
  };
}

/** Maps `error` to a response. An unexpected error is logged, and its details are withheld. */
export function toErrorResponse(
  error: unknown,
  logger: Logger,
): { status: ContentfulStatusCode; body: ErrorBody } {
  if (error instanceof Refusal) {
    const { status, code, message, field } = error;
    return { status, body: { code, message, fields: field ? { [field]: message } : undefined } };
  }
  if (error instanceof ORPCError && error.code === "BAD_REQUEST") {
    const { cause } = error;
    const isInvalidInput = cause instanceof ValidationError;
    return { status: 400, body: isInvalidInput ? toValidationBody(cause) : MALFORMED_REQUEST_BODY };
  }
  if (error instanceof HTTPException && error.status < 500) {
    return { status: error.status, body: REFUSED_REQUEST_BODY };
  }

  const cause = error instanceof ORPCError ? error.cause : undefined;
  const invalidOutputPath = cause instanceof ValidationError ? cause.issues[0]?.path : undefined;
  logger.error({ err: error, invalidOutputPath }, "Request failed");
  return { status: 500, body: INTERNAL_ERROR_BODY };
}
