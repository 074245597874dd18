import Papa from "papaparse";

import { type InvoiceSummaryRow, listInvoiceSummariesInRange } from "@dailies/db/queries/invoices";
import { type DateRange, getDateBounds } from "@dailies/rules/dates";
import { getExportFileName, INVOICE_KIND_LABELS } from "@dailies/rules/invoices";

import { requireParty } from "../access";
import type { ActorContext } from "../context";

/** Matches a cell that a spreadsheet would evaluate, other than a negative amount. */
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/;

function formatPounds(pence: number): string {
  return (pence / 100).toFixed(2);
}

const COLUMNS: Record<string, (invoice: InvoiceSummaryRow) => string | number | null> = {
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
  "Net (GBP)": ({ netPence }) => formatPounds(netPence),
  "VAT (GBP)": ({ vatPence }) => formatPounds(vatPence),
  "Total (GBP)": ({ totalPence }) => formatPounds(totalPence),
  "Credits invoice": ({ snapshot }) => snapshot.creditedInvoice?.number ?? null,
};

export async function exportInvoices({ db, actor }: ActorContext, range: DateRange): Promise<File> {
  const invoices = await listInvoiceSummariesInRange(db, requireParty(actor), range);
  const rows = invoices.map((invoice) => Object.values(COLUMNS).map((getCell) => getCell(invoice)));
  const csv = Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_PATTERN });
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  return new File([Papa.BYTE_ORDER_MARK, csv], getExportFileName(range), {
    type: "text/csv;charset=utf-8",
  });
}
