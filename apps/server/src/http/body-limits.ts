import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { Refusal } from "@dailies/core/refusal";
import { LIMITS } from "@dailies/rules/limits";

import { requireActorOrSuspended } from "../orpc/context";
import type { AppEnv } from "./env";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const { jsonBodyBytes, uploadBytes, rateCardBytes, calendarFileBytes } = LIMITS;

function defineBodyLimit(maxSize: number, message: string): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new Refusal(413, "too_large", message);
    },
  });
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
