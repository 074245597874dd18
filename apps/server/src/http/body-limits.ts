import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import type { ErrorBody } from "@dailies/api/errors";
import { LIMITS } from "@dailies/rules/limits";

import { requireActorOrSuspended } from "../orpc/context";
import type { AppEnv } from "./env";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const { jsonBodyBytes, uploadBytes, rateCardBytes, calendarFileBytes } = LIMITS;

function defineBodyLimit(maxSize: number, message: string): MiddlewareHandler {
  const refusalBody: ErrorBody = { code: "too_large", message };
  const limitChunkedBody = bodyLimit({
    maxSize,
    // The rest of a partly read body blocks the connection, so the client must not reuse it.
    onError: (c) => c.json(refusalBody, 413, { connection: "close" }),
  });
  return async (c, next) => {
    if (c.req.header("transfer-encoding")) return limitChunkedBody(c, next);
    // `bodyLimit` would open the body stream, after which Node cannot discard a refused body.
    return Number(c.req.header("content-length")) > maxSize ? c.json(refusalBody, 413) : next();
  };
}

const limitJsonBody = defineBodyLimit(
  jsonBodyBytes,
  `That is too much to send at once. The limit is ${jsonBodyBytes / KILOBYTE} KB.`,
);

/** Admits the largest file plus the form's other fields. Each route enforces its own file limit. */
const limitMultipartBody = defineBodyLimit(
  Math.max(uploadBytes, rateCardBytes, calendarFileBytes) + jsonBodyBytes,
  `That file is too large. The limit is ${uploadBytes / MEGABYTE} MB for a photo or document, ` +
    `${calendarFileBytes / MEGABYTE} MB for a calendar and ${rateCardBytes / MEGABYTE} MB for a rate card.`,
);

export const limitRequestBody: MiddlewareHandler<AppEnv> = async (c, next) => {
  if (c.req.method === "GET") return next();
  const isMultipart = c.req.header("content-type")?.startsWith("multipart/form-data");
  if (!isMultipart) return limitJsonBody(c, next);

  // Bodies are buffered before a procedure authenticates, so anonymous uploads are refused here.
  await requireActorOrSuspended(c.get("context"));
  return limitMultipartBody(c, next);
};
