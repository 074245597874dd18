import { and, between, desc, eq, getTableColumns, sql, sum } from "drizzle-orm";

import type { DateRange } from "@dailies/rules/dates";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, requireRow, toPage } from "../rows";
import { invoiceCounters, invoices } from "../schema/invoices";
import { hasParty, type Party } from "./parties";

export type InvoiceRow = typeof invoices.$inferSelect;
export type InvoiceSummaryRow = Omit<InvoiceRow, "lines">;

const { lines: _lines, ...summaryColumns } = getTableColumns(invoices);

/** Returns the next number of `seriesKey`, and locks that series until the transaction `db` ends. */
export async function incrementInvoiceCounter(db: Database, seriesKey: string): Promise<number> {
  const rows = await db
    .insert(invoiceCounters)
    .values({ seriesKey, lastSequence: 1 })
    .onConflictDoUpdate({
      target: invoiceCounters.seriesKey,
      set: { lastSequence: sql`${invoiceCounters.lastSequence} + 1` },
    })
    .returning();
  return requireRow(rows).lastSequence;
}

export async function insertInvoice(db: Database, invoice: typeof invoices.$inferInsert) {
  await db.insert(invoices).values(invoice);
}

export async function findInvoice(
  db: Database,
  invoiceId: string,
): Promise<InvoiceRow | undefined> {
  const [invoice] = await db.select().from(invoices).where(eq(invoices.id, invoiceId));
  return invoice;
}

export function listBookingInvoiceRows(db: Database, bookingId: string) {
  return db.select().from(invoices).where(eq(invoices.bookingId, bookingId)).orderBy(invoices.id);
}

/** A crew member is not a party to the operator's invoices. */
function hasInvoiceParty(party: Party) {
  return and(
    hasParty(invoices, party),
    "crewUserId" in party ? eq(invoices.issuer, "crew") : undefined,
  );
}

export async function listInvoiceSummaries(db: Database, party: Party, page: PageRequest) {
  const rows = await db
    .select(summaryColumns)
    .from(invoices)
    .where(and(hasInvoiceParty(party), isBeforeCursor(invoices.id, page)))
    .orderBy(desc(invoices.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

export function listInvoiceSummariesInRange(db: Database, party: Party, { from, to }: DateRange) {
  return db
    .select(summaryColumns)
    .from(invoices)
    .where(and(hasInvoiceParty(party), between(invoices.issuedOn, from, to)))
    .orderBy(invoices.id);
}

/** Sums the party's invoices less credit notes for each UK tax year, latest first. */
export function sumInvoicesByTaxYear(db: Database, party: Party) {
  // The interval moves 6 April to 1 January.
  const startYear = sql<number>`extract(year from ${invoices.issuedOn} - interval '3 months 5 days')::int`;
  return db
    .select({
      startYear,
      vatPence: sum(invoices.vatPence).mapWith(Number),
      totalPence: sum(invoices.totalPence).mapWith(Number),
    })
    .from(invoices)
    .where(hasInvoiceParty(party))
    .groupBy(startYear)
    .orderBy(desc(startYear));
}
