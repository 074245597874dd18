import type { Invoice, TaxYearTotal } from "@dailies/api/types.gen";
import { formatFullDate } from "@dailies/rules/date-format";
import { formatTaxYear, INVOICE_KIND_LABELS, INVOICE_STATUS_LABELS } from "@dailies/rules/invoices";
import { formatMoney } from "@dailies/rules/money";

import { useIsCrew } from "../accounts/queries";
import { useJobsLinkLabel } from "../bookings/jobs-link";
import type { DownloadedFile } from "../http/read-file";

export const INVOICE_LABELS = {
  invoices: "Invoices",
  export: "Export",
  exportCsv: "Export CSV",
  firstDate: "First date",
  lastDate: "Last date",
  viewAll: "View invoices",
};

export const EARNINGS_TEXT = {
  title: "Paid to you",
  empty: "Nothing yet. Each paid booking is added up here by tax year.",
  note: "Counted by the day you were paid, less refunds. Calendar counts by the day you work, so its totals can differ. A tax year starts on 6 April.",
};

export function useEmptyInvoicesText() {
  return {
    title: "No invoices yet",
    actionLabel: useJobsLinkLabel(),
    description: useIsCrew()
      ? "When a production pays you, Dailies writes your invoice and files it here."
      : "Each booking that you pay for comes with the crew member’s invoice and ours.",
  };
}

export function useInvoiceRow(invoice: Invoice) {
  const { kind, issuer, jobTitle, number } = invoice;
  return {
    name: useIsCrew() ? invoice.customerName : invoice.supplierName,
    subject: issuer === "operator" ? `Commission · ${jobTitle}` : jobTitle,
    reference: `${INVOICE_KIND_LABELS[kind]} ${number}`,
    date: formatFullDate(invoice.issuedOn),
    amount: formatMoney(invoice.totalPence),
    status: INVOICE_STATUS_LABELS[kind],
    tone: kind === "invoice" ? "free" : "neutral",
  } as const;
}

export function listInvoiceDetails(invoice: Invoice) {
  const { poNumber, vatPence } = invoice;
  return [
    { label: "From", value: invoice.supplierName },
    { label: "To", value: invoice.customerName },
    { label: "Date", value: formatFullDate(invoice.issuedOn) },
    ...(poNumber ? [{ label: "PO number", value: poNumber }] : []),
    { label: "VAT", value: vatPence === 0 ? "None" : formatMoney(vatPence) },
  ];
}

export function describeTaxYear({ startYear, totalPence, vatPence }: TaxYearTotal) {
  return {
    label: `Tax year ${formatTaxYear(startYear)}`,
    amount: formatMoney(totalPence),
    vatNote: vatPence === 0 ? undefined : `Includes ${formatMoney(vatPence)} VAT`,
  };
}

export function toInvoiceFile({ number }: Invoice, bytes: DownloadedFile["bytes"]): DownloadedFile {
  return { fileName: `${number}.pdf`, mimeType: "application/pdf", bytes };
}
