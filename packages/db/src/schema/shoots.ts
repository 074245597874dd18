import { date, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { companies } from "./accounts";
import { instant, primaryId } from "./columns";

/** The details that the jobs of one shoot share. Each job holds its own copy of them. */
export const shoots = pgTable(
  "shoots",
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    /** Sorted and unique. */
    dates: date().array().notNull(),
    callTime: text(),
    postcode: text().notNull(),
    town: text().notNull(),
    description: text().notNull(),
    poNumber: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.companyId, table.id)],
);
