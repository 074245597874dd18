import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { USER_ROLES } from "@dailies/rules/accounts";
import { CANCELLATION_STATUSES } from "@dailies/rules/cancellations";

import { users } from "./accounts";
import { bookings } from "./bookings";
import { instant, primaryId } from "./columns";

/** Requests to cancel a paid booking. They are written under the crew member's lock. */
export const cancellations = pgTable(
  "cancellations",
  {
    id: primaryId(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    status: text({ enum: CANCELLATION_STATUSES }).notNull(),
    requestedBy: text({ enum: USER_ROLES }).notNull(),
    requestedByUserId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().notNull(),
    answeredByUserId: uuid().references(() => users.id),
    isAgreed: boolean(),
    answer: text(),
    declineReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.bookingId, table.id),
    uniqueIndex("cancellations_open_index")
      .on(table.bookingId)
      .where(sql`status = 'open'`),
  ],
);
