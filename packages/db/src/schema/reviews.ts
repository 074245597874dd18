import { index, pgTable, smallint, text, unique, uuid } from "drizzle-orm/pg-core";

import { USER_ROLES } from "@dailies/rules/accounts";

import { users } from "./accounts";
import { bookings } from "./bookings";
import { instant, primaryId } from "./columns";
import { partyColumns } from "./pencils";

export const reviews = pgTable(
  "reviews",
  {
    id: primaryId(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    ...partyColumns(),
    /** The side that wrote the review. The other side is its subject. */
    authorRole: text({ enum: USER_ROLES }).notNull(),
    authorUserId: uuid()
      .notNull()
      .references(() => users.id),
    stars: smallint().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
    hiddenAt: instant(),
  },
  (table) => [
    unique("reviews_booking_side_unique").on(table.bookingId, table.authorRole),
    index().on(table.crewUserId, table.authorRole, table.id),
    index().on(table.companyId, table.authorRole, table.id),
  ],
);
