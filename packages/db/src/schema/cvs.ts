import { index, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";

import { primaryId } from "./columns";
import { files } from "./files";
import { crewProfiles } from "./profiles";

/** Separate from `crew_profiles`, so that the rows that search reads stay narrow. */
export const cvs = pgTable(
  "cvs",
  {
    crewUserId: uuid()
      .primaryKey()
      .references(() => crewProfiles.userId),
    bio: text().notNull().default(""),
    /** The file behind `crew_profiles.photo_url`. */
    photoFileId: uuid().references(() => files.id, { onDelete: "set null" }),
  },
  (table) => [index().on(table.photoFileId)],
);

export const credits = pgTable(
  "credits",
  {
    id: primaryId(),
    crewUserId: uuid()
      .notNull()
      .references(() => crewProfiles.userId),
    title: text().notNull(),
    role: text().notNull(),
    company: text(),
    year: smallint().notNull(),
  },
  (table) => [index().on(table.crewUserId)],
);
