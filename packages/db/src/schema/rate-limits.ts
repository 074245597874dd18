import { bigint, integer, pgTable, text } from "drizzle-orm/pg-core";

/** rate-limiter-flexible's table. It inserts by position, so the column order is fixed. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** The end of the window, in milliseconds since the epoch. */
  expire: bigint({ mode: "number" }),
});
