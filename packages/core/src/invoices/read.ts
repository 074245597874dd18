import type { Invoice, TaxYearTotal } from "@dailies/api/invoices";
import type { Page, PageQuery } from "@dailies/api/paging";
import {
  findInvoice,
  type InvoiceRow,
  type InvoiceSummaryRow,
  listBookingInvoiceRows,
  listInvoiceSummaries,
  sumInvoicesByTaxYear,
} from "@dailies/db/queries/invoices";
import { getInvoicePdfPath } from "@dailies/rules/invoices";

import { requireParty } from "../access";
import type { Actor, ActorContext, Context } from "../context";
import { mapPage } from "../paging";
import { NotFoundError } from "../refusal";

function canReadInvoice(actor: Actor, invoice: InvoiceSummaryRow): boolean {
  const isSupplier = invoice.issuer === "crew" && invoice.crewUserId === actor.userId;
  return isSupplier || invoice.companyId === actor.companyId || actor.isStaff;
}

function toInvoice({ settings }: Context, { snapshot, ...row }: InvoiceSummaryRow): Invoice {
  return {
    ...row,
    supplierName: snapshot.supplier.name,
    customerName: snapshot.customer.name,
    jobTitle: snapshot.jobTitle,
    poNumber: snapshot.poNumber,
    pdfUrl: `${settings.publicUrl}${getInvoicePdfPath(row.id)}`,
  };
}

export async function requireInvoiceRow(
  { db, actor }: ActorContext,
  invoiceId: string,
): Promise<InvoiceRow> {
  const invoice = await findInvoice(db, invoiceId);
  if (!invoice || !canReadInvoice(actor, invoice)) throw new NotFoundError("invoice");
  return invoice;
}

export async function getInvoice(context: ActorContext, invoiceId: string): Promise<Invoice> {
  return toInvoice(context, await requireInvoiceRow(context, invoiceId));
}

export async function listInvoices(
  context: ActorContext,
  query: PageQuery,
): Promise<Page<Invoice>> {
  const page = await listInvoiceSummaries(context.db, requireParty(context.actor), query);
  return mapPage(page, (row) => toInvoice(context, row));
}

/** Lists the booking's invoices and credit notes that the actor may read, oldest first. */
export async function listBookingInvoices(
  context: ActorContext,
  bookingId: string,
): Promise<Invoice[]> {
  const rows = await listBookingInvoiceRows(context.db, bookingId);
  return rows
    .filter((row) => canReadInvoice(context.actor, row))
    .map((row) => toInvoice(context, row));
}

export async function getInvoiceTotals({
  db,
  actor,
}: ActorContext): Promise<{ taxYears: TaxYearTotal[] }> {
  return { taxYears: await sumInvoicesByTaxYear(db, requireParty(actor)) };
}
