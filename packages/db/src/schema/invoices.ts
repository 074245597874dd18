import { date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import {
  INVOICE_ISSUERS,
  INVOICE_KINDS,
  type InvoiceLine,
  type InvoiceSnapshot,
} from "@dailies/rules/invoices";

import { bookings } from "./bookings";
import { instant, pence, primaryId } from "./columns";
import { partyColumns } from "./pencils";

/** A counter row instead of a PostgreSQL sequence, because a rollback must return its number. */
export const invoiceCounters = pgTable("invoice_counters", {
  seriesKey: text().primaryKey(),
  lastSequence: integer().notNull(),
});

/** Invoices and credit notes. Append-only, and kept when a party deletes their account. */
export const invoices = pgTable(
  "invoices",
  {
    id: primaryId(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    ...partyColumns(),
    kind: text({ enum: INVOICE_KINDS }).notNull(),
    issuer: text({ enum: INVOICE_ISSUERS }).notNull(),
    seriesKey: text().notNull(),
    sequence: integer().notNull(),
    number: text().notNull(),
    snapshot: jsonb().$type<InvoiceSnapshot>().notNull(),
    lines: jsonb().$type<InvoiceLine[]>().notNull(),
    /** The amounts, and each line's `unitPence`, are negative on a credit note. */
    netPence: pence().notNull(),
    vatPence: pence().notNull(),
    totalPence: pence().notNull(),
    issuedAt: instant().notNull(),
    /** The London date of `issuedAt`. */
    issuedOn: date().notNull(),
  },
  (table) => [
    uniqueIndex("invoices_booking_index").on(table.bookingId, table.kind, table.issuer),
    uniqueIndex("invoices_sequence_index").on(table.seriesKey, table.sequence),
    index().on(table.number),
    index().on(table.companyId, table.id),
    index().on(table.crewUserId, table.issuer, table.id),
  ],
);
