import * as z from "zod";

import { LogLevel } from "@dailies/config/config";
import { DatabaseUrl, Origin, Port } from "@dailies/config/environment";

import { DEFAULT_DATABASE_URL } from "./database";

/** The development server's environment variables. All are optional. */
export const DevConfig = z.object({
  DATABASE_URL: DatabaseUrl.default(DEFAULT_DATABASE_URL),
  HOST: z.string().default("127.0.0.1"),
  PORT: Port.default(3000),
  /** Defaults to PORT + 1. */
  PHONE_PORT: Port.optional(),
  PUBLIC_URL: Origin.optional(),
  LOG_LEVEL: LogLevel.default("warn"),
});
