import type { InvoiceRow } from "@dailies/db/queries/invoices";
import { formatFullDate } from "@dailies/rules/date-format";
import { getDateBounds } from "@dailies/rules/dates";
import {
  formatPeriod,
  INVOICE_KIND_LABELS,
  INVOICE_STATUS_LABELS,
  type InvoiceLine,
} from "@dailies/rules/invoices";
import { formatMoney } from "@dailies/rules/money";
import type { BillingParty } from "@dailies/rules/payments";
import { VAT_PERCENT } from "@dailies/rules/pricing";
import { formatCount } from "@dailies/rules/text";

import type { ActorContext } from "../context";
import { renderPdf } from "../pdf/document";
import {
  type Cell,
  createLabel,
  drawRow,
  drawRule,
  drawTable,
  type TableColumn,
} from "../pdf/layout";
import { COLORS, type PdfText } from "../pdf/text";
import { requireInvoiceRow } from "./read";

const SECTION_GAP = 20;
const ROW_GAP = 6;
/** Enough for the totals and the payment note, which stay with the last line. */
const TOTALS_HEIGHT = 190;
const MAX_ADDRESS_LINE_COUNT = 8;
const TOTALS_START_RATIO = 0.5;

const LINE_COLUMNS: TableColumn<InvoiceLine>[] = [
  { heading: "Description", widthRatio: 0.56, getText: (line) => line.description },
  { heading: "Qty", widthRatio: 0.08, align: "right", getText: (line) => String(line.quantity) },
  {
    heading: "Unit price",
    widthRatio: 0.17,
    align: "right",
    getText: (line) => formatMoney(line.unitPence),
  },
  {
    heading: "Net amount",
    widthRatio: 0.19,
    align: "right",
    getText: (line) => formatMoney(line.quantity * line.unitPence),
  },
];

/** Joins the lines of an `address` that would otherwise fill the page. */
function formatAddress(address: string): string {
  const lines = address.split(/\s*[\r\n]\s*/);
  return lines.join(lines.length > MAX_ADDRESS_LINE_COUNT ? ", " : "\n");
}

function createPartyCell(label: string, { name, address, vatNumber }: BillingParty): Cell {
  const details = [address && formatAddress(address), vatNumber && `VAT number ${vatNumber}`]
    .filter(Boolean)
    .join("\n");
  return {
    widthRatio: 0.5,
    paragraphs: [createLabel(label), { text: name, style: "heading" }, { text: details }],
  };
}

function createFactCell(label: string, text: string, widthRatio: number): Cell {
  return { widthRatio, paragraphs: [createLabel(label), { text }] };
}

function drawHeader(document: PDFKit.PDFDocument, { kind, number, snapshot }: InvoiceRow): void {
  const kindLabel = INVOICE_KIND_LABELS[kind];
  const title = snapshot.supplier.vatNumber ? `VAT ${kindLabel.toLowerCase()}` : kindLabel;
  drawRow(document, [
    { widthRatio: 0.6, paragraphs: [{ text: title, style: "title" }] },
    {
      widthRatio: 0.4,
      align: "right",
      paragraphs: [
        { text: number, style: "heading" },
        { text: `${INVOICE_STATUS_LABELS[kind]} in full`, style: "strong" },
      ],
    },
  ]);
  document.y += SECTION_GAP;
  drawRow(document, [
    createPartyCell("From", snapshot.supplier),
    createPartyCell("To", snapshot.customer),
  ]);
}

function drawFacts(document: PDFKit.PDFDocument, { issuedOn, snapshot }: InvoiceRow): void {
  const { supplier, jobTitle, crewName, dates, poNumber } = snapshot;
  const workDates = `${formatPeriod(getDateBounds(dates))} (${formatCount(dates.length, "day")})`;
  drawRule(document);
  document.y += SECTION_GAP;
  drawRow(document, [
    createFactCell("Job", jobTitle, 0.5),
    createFactCell(
      supplier.vatNumber ? "Date and tax point" : "Date",
      formatFullDate(issuedOn),
      0.25,
    ),
    ...(poNumber ? [createFactCell("PO number", poNumber, 0.25)] : []),
  ]);
  document.y += 2 * ROW_GAP;
  drawRow(document, [
    createFactCell("Crew member", crewName, 0.5),
    createFactCell("Dates of work", workDates, 0.5),
  ]);
}

function drawAmount(
  document: PDFKit.PDFDocument,
  label: string,
  pence: number,
  style?: PdfText["style"],
): void {
  document.y += ROW_GAP;
  drawRow(document, [
    { widthRatio: TOTALS_START_RATIO, paragraphs: [] },
    { widthRatio: 0.22, paragraphs: [{ text: label, style }] },
    { widthRatio: 0.28, align: "right", paragraphs: [{ text: formatMoney(pence), style }] },
  ]);
}

function drawTotals(document: PDFKit.PDFDocument, invoice: InvoiceRow): void {
  drawAmount(document, "Subtotal", invoice.netPence);
  if (invoice.snapshot.supplier.vatNumber) {
    drawAmount(document, `VAT at ${VAT_PERCENT}%`, invoice.vatPence);
  }
  document.y += ROW_GAP;
  drawRule(document, { color: COLORS.text, startRatio: TOTALS_START_RATIO });
  drawAmount(document, "Total (GBP)", invoice.totalPence, "heading");
  if (invoice.kind === "invoice") {
    drawAmount(document, "Amount paid", invoice.totalPence);
    drawAmount(document, "Balance due", 0);
  }
}

function drawPaymentNote(document: PDFKit.PDFDocument, { issuedOn, snapshot }: InvoiceRow): void {
  const { creditedInvoice, supplier, paymentId } = snapshot;
  const date = formatFullDate(issuedOn);
  const paragraphs: PdfText[] = creditedInvoice
    ? [
        { text: `Refunded to the original card on ${date}.`, style: "strong" },
        {
          text: `The booking was cancelled. This credits invoice ${creditedInvoice.number} of ${formatFullDate(creditedInvoice.issuedOn)} in full.`,
        },
      ]
    : [{ text: `Paid by card on ${date}. There is nothing to pay.`, style: "strong" }];
  if (!supplier.vatNumber) paragraphs.push({ text: "No VAT has been charged." });
  paragraphs.push({ text: `Payment reference ${paymentId}`, style: "caption" });
  drawRow(document, [{ widthRatio: 1, paragraphs }]);
}

/** Renders an invoice from its stored row alone, so later edits and deletions do not change it. */
export async function renderInvoicePdf(context: ActorContext, invoiceId: string): Promise<File> {
  const invoice = await requireInvoiceRow(context, invoiceId);
  const title = `${INVOICE_KIND_LABELS[invoice.kind]} ${invoice.number}`;
  const origin =
    invoice.issuer === "crew" ? "Issued through Dailies on the supplier’s behalf" : "Dailies";
  const options = {
    fileName: `${invoice.number}.pdf`,
    title,
    author: invoice.snapshot.supplier.name,
    createdAt: invoice.issuedAt,
    footer: `${title} · ${origin}`,
  };
  return renderPdf(options, (document) => {
    drawHeader(document, invoice);
    document.y += SECTION_GAP;
    drawFacts(document, invoice);
    document.y += SECTION_GAP;
    drawTable(document, LINE_COLUMNS, invoice.lines, { trailingHeight: TOTALS_HEIGHT });
    document.y += ROW_GAP;
    drawTotals(document, invoice);
    document.y += SECTION_GAP;
    drawPaymentNote(document, invoice);
  });
}
