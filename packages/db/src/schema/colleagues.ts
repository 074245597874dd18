import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { companies } from "./accounts";
import { instant, primaryId } from "./columns";

/** Addressed to an e-mail address, which may have no account. Deleted once answered or expired. */
export const invitations = pgTable(
  "invitations",
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    email: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    unique("invitations_company_email_unique").on(table.companyId, table.email),
    index().on(table.email),
  ],
);
