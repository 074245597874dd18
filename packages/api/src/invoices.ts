import { oc } from "@orpc/contract";
import * as z from "zod";

import { INVOICE_ISSUERS, INVOICE_KINDS } from "@dailies/rules/invoices";

import { DateField, IdParam } from "./fields";
import { definePage, PageQuery } from "./paging";

export const Invoice = z
  .object({
    id: z.string(),
    bookingId: z.string(),
    kind: z.enum(INVOICE_KINDS),
    issuer: z.enum(INVOICE_ISSUERS),
    number: z.string(),
    supplierName: z.string(),
    customerName: z.string(),
    jobTitle: z.string(),
    poNumber: z.string().nullable(),
    netPence: z.number(),
    vatPence: z.number(),
    totalPence: z.number().describe("Negative on a credit note, like the other amounts."),
    pdfUrl: z.string().describe("Requires the session of a party or of staff."),
    issuedAt: z.date(),
    issuedOn: z.string(),
  })
  .meta({ id: "Invoice" });
export type Invoice = z.infer<typeof Invoice>;

export const TaxYearTotal = z
  .object({
    startYear: z.number().describe("The tax year starts on 6 April of this year."),
    vatPence: z.number(),
    totalPence: z.number(),
  })
  .meta({ id: "TaxYearTotal" });
export type TaxYearTotal = z.infer<typeof TaxYearTotal>;

export const InvoiceExportInput = z
  .object({ from: DateField, to: DateField })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: "The last date cannot be before the first.",
  });

export const invoicesContract = {
  list: oc
    .route({
      method: "GET",
      path: "/invoices",
      summary: "List own invoices and credit notes, newest first",
    })
    .input(PageQuery)
    .output(definePage(Invoice)),
  getTotals: oc
    .route({
      method: "GET",
      path: "/invoices/totals",
      summary: "Sum own invoices less credit notes by UK tax year",
    })
    .output(z.object({ taxYears: z.array(TaxYearTotal) })),
  exportCsv: oc
    .route({
      method: "GET",
      path: "/invoices/export",
      summary: "Export own invoices of a date range as CSV",
    })
    .input(InvoiceExportInput)
    .output(z.file().mime("text/csv;charset=utf-8")),
  get: oc
    .route({ method: "GET", path: "/invoices/{id}", summary: "Get an invoice" })
    .input(IdParam)
    .output(Invoice),
  getPdf: oc
    .route({ method: "GET", path: "/invoices/{id}/pdf", summary: "Get an invoice as a PDF" })
    .input(IdParam)
    .output(z.file().mime("application/pdf")),
};
