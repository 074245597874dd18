import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { companies } from "./accounts";
import { crewProfiles } from "./profiles";

/** The crew that a company saved. Its crew list also includes everyone with a paid booking. */
export const savedCrew = pgTable(
  "saved_crew",
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    crewUserId: uuid()
      .notNull()
      .references(() => crewProfiles.userId),
    /** Readable only by the company's members. */
    note: text().notNull().default(""),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.crewUserId] }),
    index().on(table.crewUserId),
  ],
);
