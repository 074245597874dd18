import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { bytes } from "./columns";

/** Uploaded files. A row is never updated, so its id identifies its content. */
export const files = pgTable(
  "files",
  {
    /** Random, because the id is all that protects a public file. */
    id: uuid().primaryKey().defaultRandom(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id),
    /** A file that is not public is readable only by its owner and by staff. */
    isPublic: boolean().notNull(),
    contentType: text({ enum: ["image/jpeg", "application/pdf"] }).notNull(),
    content: bytes().notNull(),
  },
  (table) => [index().on(table.ownerUserId)],
);
