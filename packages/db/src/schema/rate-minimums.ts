import { date, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

export const rateMinimums = pgTable(
  "rate_minimums",
  {
    department: text().notNull(),
    grade: text().notNull(),
    effectiveFrom: date().notNull(),
    minDayRatePence: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.department, table.grade, table.effectiveFrom] })],
);
