import { Hono } from "hono";

import { requireReadableFile } from "@dailies/core/files/read";

import { requireActor } from "../orpc/context";
import type { AppEnv } from "./env";

const FILE_NAMES = { "image/jpeg": "photo.jpg", "application/pdf": "document.pdf" };

export function createFileRoutes(): Hono<AppEnv> {
  return new Hono<AppEnv>().get("/:id", async (c) => {
    const context = c.get("context");
    const file = await requireReadableFile(context, c.req.param("id"), () => requireActor(context));
    return c.body(new Uint8Array(file.content), 200, {
      "content-type": file.contentType,
      "content-disposition": `inline; filename="${FILE_NAMES[file.contentType]}"`,
      // An upload that is opened as a page gets no scripts and no access to this origin.
      "content-security-policy": "default-src 'none'; sandbox; frame-ancestors 'self'",
      "cross-origin-resource-policy": file.isPublic ? "cross-origin" : "same-site",
      "cache-control": file.isPublic ? "private, max-age=31536000, immutable" : "no-store",
    });
  });
}
