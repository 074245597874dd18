import { bigserial, pgTable } from "drizzle-orm/pg-core";

import { bytes, instant } from "./columns";

/** Socket.IO's PostgreSQL adapter stores here the events that exceed NOTIFY's 8,000-byte limit. */
export const socketIoAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).primaryKey(),
  createdAt: instant().notNull().defaultNow(),
  payload: bytes().notNull(),
});
