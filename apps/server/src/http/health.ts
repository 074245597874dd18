import type { Handler } from "hono";

import { pingDatabase } from "@dailies/db/queries/health";

import type { AppEnv } from "./env";
import { UNAVAILABLE_BODY } from "./errors";

export const checkHealth: Handler<AppEnv> = async (c) => {
  const { db, logger } = c.get("context");
  try {
    await pingDatabase(db);
    return c.json({ status: "ok" });
  } catch (error) {
    logger.warn({ err: error }, "Health check failed");
    return c.json(UNAVAILABLE_BODY, 503);
  }
};
