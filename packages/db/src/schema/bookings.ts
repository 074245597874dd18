import { sql } from "drizzle-orm";
import { date, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { BOOKING_STATUSES } from "@dailies/rules/bookings";

import { users } from "./accounts";
import { instant, priceColumns, primaryId } from "./columns";
import { partyColumns, pencils } from "./pencils";

export const bookings = pgTable(
  "bookings",
  {
    id: primaryId(),
    pencilId: uuid()
      .notNull()
      .unique("bookings_pencil_id_unique")
      .references(() => pencils.id),
    ...partyColumns(),
    lastDate: date().notNull(),
    /** The amounts last shown to the payer or, once paid, the amounts charged. */
    ...priceColumns(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    paymentId: uuid(),
    paidByUserId: uuid().references(() => users.id),
    paidAt: instant(),
    reviewPromptedAt: instant(),
  },
  (table) => [
    index().on(table.jobId),
    index().on(table.companyId, table.lastDate, table.id),
    index().on(table.crewUserId, table.lastDate, table.id),
    index("bookings_paid_pair_index")
      .on(table.companyId, table.crewUserId)
      .where(sql`status = 'paid'`),
    index("bookings_review_prompt_index")
      .on(table.lastDate)
      .where(sql`status = 'paid' and review_prompted_at is null`),
  ],
);
