import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import type { ErrorBody } from "@dailies/api/errors";
import { formatSizeMessage } from "@dailies/api/files";
import { API_BASE_PATH } from "@dailies/api/http";
import { KILOBYTE, LIMITS } from "@dailies/rules/limits";

import { requireActor } from "../orpc/context";
import type { AppEnv } from "./env";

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

/** Admits a file of `maxFileBytes` plus the form's other fields. The contract checks the exact size. */
function defineUploadLimit(pathPrefix: string, maxFileBytes: number) {
  return {
    pathPrefix: API_BASE_PATH + pathPrefix,
    limitBody: defineBodyLimit(maxFileBytes + jsonBodyBytes, formatSizeMessage(maxFileBytes)),
  };
}

const UPLOAD_LIMITS = [
  defineUploadLimit("/badges/", uploadBytes),
  defineUploadLimit("/profile/photo", uploadBytes),
  defineUploadLimit("/calendar/imports", calendarFileBytes),
  defineUploadLimit("/staff/rate-minimums/preview", rateCardBytes),
];

export const limitRequestBody: MiddlewareHandler<AppEnv> = async (c, next) => {
  if (c.req.method === "GET") return next();
  const isMultipart = c.req.header("content-type")?.startsWith("multipart/form-data");
  const uploadLimit = UPLOAD_LIMITS.find(({ pathPrefix }) => c.req.path.startsWith(pathPrefix));
  if (!isMultipart || !uploadLimit) return limitJsonBody(c, next);

  // Bodies are buffered before a procedure authenticates, so anonymous uploads are refused here.
  await requireActor(c.get("context"));
  return uploadLimit.limitBody(c, next);
};
