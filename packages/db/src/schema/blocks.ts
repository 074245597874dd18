import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { USER_ROLES } from "@dailies/rules/accounts";

import { companies } from "./accounts";
import { instant } from "./columns";
import { crewProfiles } from "./profiles";

/** Each side has its own row, so that one side's unblocking leaves the other's block in force. */
export const blocks = pgTable(
  "blocks",
  {
    crewUserId: uuid()
      .notNull()
      .references(() => crewProfiles.userId),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    blockedBy: text({ enum: USER_ROLES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.crewUserId, table.companyId, table.blockedBy] }),
    index().on(table.companyId, table.crewUserId),
  ],
);
