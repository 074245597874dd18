import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { crewProfiles } from "./profiles";

export const payoutAccounts = pgTable(
  "payout_accounts",
  {
    crewUserId: uuid()
      .primaryKey()
      .references(() => crewProfiles.userId),
    payoutAccountId: text().notNull().unique("payout_accounts_payout_account_id_unique"),
    payoutsEnabled: boolean().notNull(),
    onboardingStartedAt: instant().notNull(),
  },
  (table) => [
    index("payout_accounts_onboarding_index")
      .on(table.onboardingStartedAt)
      .where(sql`not payouts_enabled`),
  ],
);
