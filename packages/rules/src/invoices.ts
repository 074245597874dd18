import { formatFullDate, formatLongDay } from "./date-format";
import type { DateRange, IsoDate } from "./dates";
import type { BillingParty } from "./payments";
import { type PencilTerms, VAT_PERCENT } from "./pricing";

export const INVOICE_KINDS = ["invoice", "credit_note"] as const;
export type InvoiceKind = (typeof INVOICE_KINDS)[number];

export const INVOICE_KIND_LABELS: Record<InvoiceKind, string> = {
  invoice: "Invoice",
  credit_note: "Credit note",
};

export const INVOICE_STATUS_LABELS: Record<InvoiceKind, string> = {
  invoice: "Paid",
  credit_note: "Refunded",
};

export const INVOICE_ISSUERS = ["crew", "operator"] as const;
type InvoiceIssuer = (typeof INVOICE_ISSUERS)[number];

export interface InvoiceLine {
  description: string;
  quantity: number;
  unitPence: number;
}

/** What an invoice says besides its lines and amounts, as it was when the invoice was issued. */
export interface InvoiceSnapshot {
  supplier: BillingParty;
  customer: BillingParty;
  crewName: string;
  jobTitle: string;
  dates: IsoDate[];
  poNumber: string | null;
  paymentId: string;
  /** Set on a credit note. */
  creditedInvoice: { number: string; issuedOn: IsoDate } | null;
}

/** Invoices in one series are numbered consecutively from 1. */
export interface InvoiceSeries {
  kind: InvoiceKind;
  issuer: InvoiceIssuer;
  crewUserId: string;
}

export function getSeriesKey({ kind, issuer, crewUserId }: InvoiceSeries): string {
  return `${kind}:${issuer === "crew" ? crewUserId : issuer}`;
}

/** Examples: "INV-3F9A2C-0001" from a crew member, "CN-DLY-0042" from the operator. */
export function formatInvoiceNumber(series: InvoiceSeries, sequence: number): string {
  const prefix = series.kind === "invoice" ? "INV" : "CN";
  const issuerCode = series.issuer === "crew" ? series.crewUserId.slice(-6).toUpperCase() : "DLY";
  return `${prefix}-${issuerCode}-${String(sequence).padStart(4, "0")}`;
}

/** Returns one line for each date, then one for each kit item. */
export function listWorkLines(terms: PencilTerms, gradeName: string): InvoiceLine[] {
  const dayLines = terms.dates.map((date) => ({
    description: `${gradeName}, ${formatLongDay(date)} ${date.slice(0, 4)}`,
    quantity: 1,
    unitPence: terms.dayRatePence,
  }));
  const kitLines = terms.kit.map(({ name, dailyHirePence }) => ({
    description: `Kit hire: ${name}`,
    quantity: terms.dates.length,
    unitPence: dailyHirePence,
  }));
  return [...dayLines, ...kitLines];
}

/** Returns the VAT that the VAT-inclusive `grossPence` contains, rounded half up. */
export function calculateIncludedVat(grossPence: number): number {
  return Math.round((grossPence * VAT_PERCENT) / (100 + VAT_PERCENT));
}

/** A UK tax year runs from 6 April of `startYear` to the next 5 April. */
export function getTaxYearRange(startYear: number): DateRange {
  return { from: `${startYear}-04-06`, to: `${startYear + 1}-04-05` };
}

/** Returns the year in which the UK tax year that contains `date` starts. */
export function getTaxYear(date: IsoDate): number {
  const year = Number(date.slice(0, 4));
  return date >= getTaxYearRange(year).from ? year : year - 1;
}

/** Example: "2026–27". */
export function formatTaxYear(startYear: number): string {
  return `${startYear}–${String(startYear + 1).slice(2)}`;
}

/** Example: "6 April 2026 – 5 April 2027". */
export function formatPeriod({ from, to }: DateRange): string {
  return from === to ? formatFullDate(to) : `${formatFullDate(from)} – ${formatFullDate(to)}`;
}

export function getInvoicePdfPath(invoiceId: string): string {
  return `/api/v1/invoices/${invoiceId}/pdf`;
}

export function getExportFileName({ from, to }: DateRange): string {
  return `dailies-invoices-${from}-to-${to}.csv`;
}
