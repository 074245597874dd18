import { type InvoiceSummaryRow, listInvoiceSummariesInRange } from "@dailies/db/queries/invoices";
import { type DateRange, getDateBounds } from "@dailies/rules/dates";
import { getExportFileName, INVOICE_KIND_LABELS } from "@dailies/rules/invoices";

import { requireParty } from "../access";
import type { ActorContext } from "../context";
import { createCsvFile, type CsvColumns, formatCsvPounds } from "../csv";

const COLUMNS: CsvColumns<InvoiceSummaryRow> = {
  Date: ({ issuedOn }) => issuedOn,
  Type: ({ kind }) => INVOICE_KIND_LABELS[kind],
  Number: ({ number }) => number,
  Supplier: ({ snapshot }) => snapshot.supplier.name,
  "Supplier VAT number": ({ snapshot }) => snapshot.supplier.vatNumber,
  Customer: ({ snapshot }) => snapshot.customer.name,
  Job: ({ snapshot }) => snapshot.jobTitle,
  "Crew member": ({ snapshot }) => snapshot.crewName,
  "PO number": ({ snapshot }) => snapshot.poNumber,
  "First day": ({ snapshot }) => getDateBounds(snapshot.dates).from,
  "Last day": ({ snapshot }) => getDateBounds(snapshot.dates).to,
  Days: ({ snapshot }) => snapshot.dates.length,
  "Net (GBP)": ({ netPence }) => formatCsvPounds(netPence),
  "VAT (GBP)": ({ vatPence }) => formatCsvPounds(vatPence),
  "Total (GBP)": ({ totalPence }) => formatCsvPounds(totalPence),
  "Credits invoice": ({ snapshot }) => snapshot.creditedInvoice?.number ?? null,
};

export async function exportInvoices({ db, actor }: ActorContext, range: DateRange): Promise<File> {
  const invoices = await listInvoiceSummariesInRange(db, requireParty(actor), range);
  return createCsvFile(getExportFileName(range), COLUMNS, invoices);
}
