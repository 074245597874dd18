import {
  incrementInvoiceCounter,
  insertInvoice,
  type InvoiceRow,
  listBookingInvoiceRows,
} from "@dailies/db/queries/invoices";
import { getJobRow } from "@dailies/db/queries/jobs";
import type { PaymentView } from "@dailies/db/queries/payments";
import type { PencilRow } from "@dailies/db/queries/pencils";
import {
  calculateIncludedVat,
  formatInvoiceNumber,
  getSeriesKey,
  listWorkLines,
} from "@dailies/rules/invoices";
import { toLondonDate } from "@dailies/rules/london-time";
import { formatMoney } from "@dailies/rules/money";
import { calculatePayeePence, COMMISSION_PERCENT } from "@dailies/rules/pricing";
import { getGradeName } from "@dailies/rules/roles";

import type { Context } from "../context";

type InvoiceDraft = Omit<
  InvoiceRow,
  "id" | "seriesKey" | "sequence" | "number" | "issuedAt" | "issuedOn"
>;

/**
 * Every payment waits for the operator's counter, so callers issue last in their transaction,
 * and the crew member's document before the operator's.
 */
async function issueDraft(tx: Context, draft: InvoiceDraft): Promise<void> {
  const seriesKey = getSeriesKey(draft);
  const sequence = await incrementInvoiceCounter(tx.db, seriesKey);
  const issuedAt = tx.clock.now();
  await insertInvoice(tx.db, {
    ...draft,
    seriesKey,
    sequence,
    number: formatInvoiceNumber(draft, sequence),
    issuedAt,
    issuedOn: toLondonDate(issuedAt),
  });
}

/** Issues the crew member's and the operator's invoice from the frozen values of `payment`. */
export async function issueInvoices(
  tx: Context,
  payment: PaymentView,
  pencil: PencilRow,
): Promise<void> {
  const { parties, bookingId, jobId, companyId, crewUserId, subtotalPence, commissionPence } =
    payment;
  if (!parties) throw new Error(`Payment ${payment.id} has no parties`);
  const job = await getJobRow(tx.db, jobId);
  const references = { kind: "invoice", bookingId, jobId, companyId, crewUserId } as const;
  const snapshot = {
    customer: parties.company,
    crewName: parties.crewDisplayName,
    jobTitle: job.title,
    dates: pencil.dates,
    poNumber: job.poNumber,
    paymentId: payment.id,
    creditedInvoice: null,
  };

  await issueDraft(tx, {
    ...references,
    issuer: "crew",
    snapshot: { ...snapshot, supplier: parties.crew },
    lines: listWorkLines(pencil, getGradeName(job.grade)),
    netPence: subtotalPence,
    vatPence: payment.vatPence,
    totalPence: calculatePayeePence(payment),
  });

  const { name, address, vatNumber } = tx.settings.operator;
  const vatPence = vatNumber ? calculateIncludedVat(commissionPence) : 0;
  const netPence = commissionPence - vatPence;
  const description = `Booking commission, ${COMMISSION_PERCENT}% of ${formatMoney(subtotalPence)}${vatNumber ? " including VAT" : ""}`;
  await issueDraft(tx, {
    ...references,
    issuer: "operator",
    snapshot: { ...snapshot, supplier: { name, address, vatNumber } },
    lines: [{ description, quantity: 1, unitPence: netPence }],
    netPence,
    vatPence,
    totalPence: commissionPence,
  });
}

/** Issues a credit note that reverses each invoice of the booking. */
export async function issueCreditNotes(tx: Context, bookingId: string): Promise<void> {
  for (const invoice of await listBookingInvoiceRows(tx.db, bookingId)) {
    const { jobId, companyId, crewUserId, issuer, number, issuedOn } = invoice;
    await issueDraft(tx, {
      kind: "credit_note",
      bookingId,
      jobId,
      companyId,
      crewUserId,
      issuer,
      snapshot: { ...invoice.snapshot, creditedInvoice: { number, issuedOn } },
      lines: invoice.lines.map((line) => ({ ...line, unitPence: -line.unitPence })),
      netPence: -invoice.netPence,
      vatPence: -invoice.vatPence,
      totalPence: -invoice.totalPence,
    });
  }
}
