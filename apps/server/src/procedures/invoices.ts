import { exportInvoices } from "@dailies/core/invoices/csv";
import { renderInvoicePdf } from "@dailies/core/invoices/pdf";
import { getInvoice, getInvoiceTotals, listInvoices } from "@dailies/core/invoices/read";

import { signedInOrSuspended } from "../orpc/context";

const { invoices } = signedInOrSuspended;

export const invoicesProcedures = {
  list: invoices.list.handler(({ context, input }) => listInvoices(context, input)),
  getTotals: invoices.getTotals.handler(({ context }) => getInvoiceTotals(context)),
  exportCsv: invoices.exportCsv.handler(({ context, input }) => exportInvoices(context, input)),
  get: invoices.get.handler(({ context, input }) => getInvoice(context, input.id)),
  getPdf: invoices.getPdf.handler(({ context, input }) => renderInvoicePdf(context, input.id)),
};
